import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useHostConnection(selector) {
  return useStore(useServices().bluetooth.connection.store, selector);
}
