import {useEffect, useState} from 'react';
import useServices from '../../hooks/useServices.js';

/** What a backup made now would hold; null while it cannot be read. */
export default function useContentCounts() {
  const {backup, clipboard, userDictionary} = useServices();
  const [counts, setCounts] = useState(null);

  useEffect(() => {
    function refreshCounts() {
      try {
        setCounts(backup.countContents());
      } catch {
        setCounts(null);
      }
    }

    refreshCounts();
    const unsubscribers = [userDictionary, clipboard].map(({store}) =>
      store.subscribe(refreshCounts),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [backup, clipboard, userDictionary]);

  return counts;
}
