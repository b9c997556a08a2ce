import {useEffect, useState} from 'react';
import useServices from '../../hooks/useServices.js';

/** The connected keyboards as `{id, name}`, or null until they have been read. */
export default function useExternalKeyboards() {
  const {imeBridge} = useServices();
  const [keyboards, setKeyboards] = useState(null);

  useEffect(() => {
    imeBridge.getExternalKeyboards().then(setKeyboards);
    return imeBridge.subscribeToExternalKeyboards(setKeyboards);
  }, [imeBridge]);

  return keyboards;
}
