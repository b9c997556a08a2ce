import {useEffect, useState} from 'react';
import useServices from './useServices.js';

/** Returns the connected Bluetooth and USB keyboards, or null until they are read. */
export default function useExternalKeyboards() {
  const {imeBridge} = useServices();
  const [keyboards, setKeyboards] = useState(null);

  useEffect(() => {
    imeBridge.getExternalKeyboards().then(setKeyboards);
    return imeBridge.subscribeToExternalKeyboards(setKeyboards);
  }, [imeBridge]);

  return keyboards;
}
