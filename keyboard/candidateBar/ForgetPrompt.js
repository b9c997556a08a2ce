import {useTranslation} from 'react-i18next';
import useServices from '../../hooks/useServices.js';
import StripButton from '../controls/StripButton.js';
import useTouchController from '../touch/useTouchController.js';
import BarAlert from './BarAlert.js';

export default function ForgetPrompt({candidates, slotIndex}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const {clearForgetRequest} = useTouchController();

  function forgetCandidate() {
    clearForgetRequest();
    inputController.forgetCandidate(slotIndex);
  }

  return (
    <BarAlert
      icon="delete-outline"
      message={t('forget.question', {word: candidates[slotIndex].text})}>
      <StripButton
        label={t('common:cancel')}
        color="secondaryText"
        onPress={() => clearForgetRequest()}
      />
      <StripButton label={t('forget.confirm')} onPress={forgetCandidate} />
    </BarAlert>
  );
}
