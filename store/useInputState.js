import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useInputState(selector) {
  return useStore(useServices().inputController.store, selector);
}
