import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useSettings(selector) {
  return useStore(useServices().settings.store, selector);
}
