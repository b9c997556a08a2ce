import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import ButtonRow from '../components/ButtonRow.js';
import Sheet from '../components/Sheet.js';

/** Asks before a destructive action. Confirming calls `onClose`, then `onConfirm`. */
export default function ConfirmModal({
  isVisible,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  children,
}) {
  const {t} = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('cancel')}
          onPress={() => onClose()}
        />
        <AppButton
          variant="danger"
          label={confirmLabel}
          disabled={!isVisible}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
