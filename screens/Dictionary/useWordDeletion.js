import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useServices from '../../hooks/useServices.js';
import useToast from '../../hooks/useToast.js';
import {toUserDataError} from '../../services/dictionary/userDataError.js';

/** Deletes words, and keeps the last one for undo. A failed write shows a toast. */
export default function useWordDeletion() {
  const {t} = useTranslation('dictionary');
  const {userDictionary} = useServices();
  const showToast = useToast();
  const [deletion, setDeletion] = useState(null);

  function reportFailure(write) {
    try {
      write();
    } catch (error) {
      showToast(t(`errors.${toUserDataError(error, 'saveFailed').code}`));
    }
  }

  function deleteWord(word) {
    reportFailure(() => setDeletion(userDictionary.deleteWord(word)));
  }

  function undoDeletion() {
    reportFailure(() => {
      userDictionary.undoDeletion(deletion);
      setDeletion(null);
    });
  }

  return {
    deletedWord: deletion?.words[0],
    deleteWord,
    undoDeletion,
    discardUndo: () => setDeletion(null),
  };
}
