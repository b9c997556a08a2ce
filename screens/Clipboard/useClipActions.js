import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useClipErrorMessage from '../../hooks/useClipErrorMessage.js';
import useServices from '../../hooks/useServices.js';
import useToast from '../../hooks/useToast.js';

/** From Android 13, the system itself confirms a copy. */
const COPY_CONFIRMATION_API_LEVEL = 33;

/** The actions on an entry, each with its feedback. */
export default function useClipActions() {
  const {t} = useTranslation('clipboard');
  const {buildInfo, clipboard} = useServices();
  const getErrorMessage = useClipErrorMessage();
  const showToast = useToast();
  const [deletedEntry, setDeletedEntry] = useState(null);

  function reportError(errorCode) {
    // The service reports a failed write as a notice.
    if (errorCode !== null && errorCode !== 'saveFailed') {
      showToast(getErrorMessage(errorCode));
    }
  }

  async function copyEntry({text}) {
    try {
      await clipboard.copyText(text);
      if (buildInfo.apiLevel < COPY_CONFIRMATION_API_LEVEL) {
        showToast(t('results.copied'));
      }
    } catch {
      reportError('copyFailed');
    }
  }

  function togglePin({id, pinned}) {
    const errorCode = clipboard.setPinned(id, !pinned);
    if (errorCode) {
      reportError(errorCode);
    } else {
      showToast(t(pinned ? 'results.unpinned' : 'results.pinned'));
    }
  }

  const deleteEntry = useCallback(
    entry => {
      if (clipboard.deleteEntry(entry.id) === null) {
        setDeletedEntry(entry);
      }
    },
    [clipboard],
  );

  function undoDeletion() {
    const errorCode = clipboard.restoreEntry(deletedEntry);
    if (errorCode) {
      reportError(errorCode);
    } else {
      setDeletedEntry(null);
    }
  }

  return {
    deletedEntry,
    copyEntry,
    togglePin,
    deleteEntry,
    undoDeletion,
    discardUndo: () => setDeletedEntry(null),
    moveEntry: ({id}, index) => reportError(clipboard.moveFavourite(id, index)),
  };
}
