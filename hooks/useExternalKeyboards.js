import {useEffect, useState} from 'react';
import useServices from './useServices.js';

/** Returns the connected Bluetooth and USB keyboards. */
export default function useExternalKeyboards() {
  const {imeBridge} = useServices();
  const [keyboards, setKeyboards] = useState([]);

  useEffect(() => {
    imeBridge.getExternalKeyboards().then(setKeyboards);
    return imeBridge.subscribeToExternalKeyboards(setKeyboards);
  }, [imeBridge]);

  return keyboards;
}
