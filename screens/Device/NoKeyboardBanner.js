import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.js';
import useInputState from '../../store/useInputState.js';

/** `hasHardwareKeyboard` is current only while a field has focus. */
export default function NoKeyboardBanner() {
  const {t} = useTranslation('device');
  const isKeyboardMissing = useInputState(
    state => state.field.kind !== 'none' && !state.hasHardwareKeyboard,
  );

  return (
    isKeyboardMissing && <Banner icon="keyboard" message={t('noKeyboard')} />
  );
}
