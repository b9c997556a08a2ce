import {useEffect, useState} from 'react';
import useServices from './useServices.js';

/** False while another app or a system dialog is in front of the app. */
export default function useAppFocus() {
  const {subscribeToAppFocus} = useServices();
  const [isFocused, setIsFocused] = useState(true);

  useEffect(() => subscribeToAppFocus(setIsFocused), [subscribeToAppFocus]);

  return isFocused;
}
