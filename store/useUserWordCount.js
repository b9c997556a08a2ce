import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

/** Returns null while the database cannot be read. */
export default function useUserWordCount() {
  const {userDictionary} = useServices();
  return useStore(userDictionary.store, () => {
    try {
      return userDictionary.countWords();
    } catch {
      return null;
    }
  });
}
