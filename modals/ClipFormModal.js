import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import Sheet from '../components/Sheet.js';
import TextField from '../components/TextField.js';
import useClipErrorMessage from '../hooks/useClipErrorMessage.js';
import useServices from '../hooks/useServices.js';
import useToast from '../hooks/useToast.js';

/** Edits the text of `entry`, or adds a favourite if `entry` is null. */
export default function ClipFormModal({isVisible, entry, onClose}) {
  const {t} = useTranslation('clipboard');
  const {clipboard} = useServices();
  const getErrorMessage = useClipErrorMessage();
  const showToast = useToast();
  const [draftText, setDraftText] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const savedText = entry?.text ?? '';
  const text = draftText ?? savedText;

  function updateDraft(nextText) {
    setDraftText(nextText);
    setErrorCode(null);
  }

  function handleClose() {
    updateDraft(null);
    onClose();
  }

  function handleSave() {
    const saveErrorCode = entry
      ? clipboard.updateText(entry.id, text)
      : clipboard.addFavourite(text);
    if (saveErrorCode) {
      setErrorCode(saveErrorCode);
      return;
    }
    handleClose();
    if (!entry) {
      showToast(t('results.added'));
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleClose}
      title={t(entry ? 'form.editTitle' : 'form.addTitle')}
      hasUnsavedChanges={text !== savedText}>
      <TextField
        label={t('form.label')}
        placeholder={t('form.placeholder')}
        value={text}
        onChangeText={updateDraft}
        error={errorCode && getErrorMessage(errorCode)}
        multiline
      />
      <AppButton
        label={t('common:save')}
        disabled={!isVisible}
        onPress={handleSave}
      />
    </Sheet>
  );
}
