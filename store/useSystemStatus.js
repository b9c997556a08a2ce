import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useSystemStatus(selector) {
  return useStore(useServices().systemStatus.store, selector);
}
