import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useNotices(selector) {
  return useStore(useServices().notices.store, selector);
}
