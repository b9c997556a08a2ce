import {createContext, use} from 'react';

export const TouchControllerContext = createContext(null);

export default function useTouchController() {
  return use(TouchControllerContext);
}
