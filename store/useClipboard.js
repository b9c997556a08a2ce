import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useClipboard(selector) {
  return useStore(useServices().clipboard.store, selector);
}
