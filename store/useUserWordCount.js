import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

export default function useUserWordCount() {
  const {userDictionary} = useServices();
  return useStore(userDictionary.store, () => userDictionary.countWords());
}
