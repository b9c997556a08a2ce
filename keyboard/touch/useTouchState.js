import {useStore} from 'zustand';
import useTouchController from './useTouchController.js';

export default function useTouchState(selector) {
  return useStore(useTouchController().store, selector);
}
