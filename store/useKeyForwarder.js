import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useKeyForwarder(selector) {
  return useStore(useServices().bluetooth.keyForwarder.store, selector);
}
