import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../components/AppButton.js';
import useServices from '../../hooks/useServices.js';
import ConfirmModal from '../../modals/ConfirmModal.js';
import {DEFAULT_SETTINGS} from '../../services/settings/schema.js';
import useSettings from '../../store/useSettings.js';

const SETTING_KEYS = [
  'theme',
  'colourScheme',
  'softLayoutId',
  'hapticsOn',
  'keyPreviewOn',
];

/** Restores every setting of the Appearance screen, after confirmation. */
export default function ResetButton() {
  const {t} = useTranslation('appearance');
  const {settings} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDefault = useSettings(state =>
    SETTING_KEYS.every(key => state[key] === DEFAULT_SETTINGS[key]),
  );

  function resetSettings() {
    settings.update(
      Object.fromEntries(SETTING_KEYS.map(key => [key, DEFAULT_SETTINGS[key]])),
    );
  }

  return (
    <>
      <AppButton
        variant="secondary"
        icon="restart-alt"
        label={t('reset.button')}
        disabled={isDefault}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('common:reset')}
        onConfirm={resetSettings}
      />
    </>
  );
}
