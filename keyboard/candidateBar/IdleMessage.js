import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import PomeloMark from '../../components/PomeloMark.js';
import useInputState from '../../store/useInputState.js';
import ShortcutHints from '../controls/ShortcutHints.js';
import BarCaption from './BarCaption.js';

/** What the bar shows with nothing typed: the privacy state, or else the main shortcuts. */
export default function IdleMessage() {
  const {t} = useTranslation('keyboard');
  const field = useInputState(state => state.field);
  const isDeviceLocked = useInputState(state => state.isDeviceLocked);
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const hasKeyConsumer = useInputState(state => state.hasKeyConsumer);
  const shortcutBindings = useInputState(
    state => state.profile.shortcutBindings,
  );

  if (hasKeyConsumer) {
    return <BarCaption icon="keyboard" message={t('idle.keyConsumer')} />;
  }
  if (field.isPassword) {
    return <BarCaption icon="lock-outline" message={t('idle.password')} />;
  }
  if (isDeviceLocked) {
    return <BarCaption icon="lock-outline" message={t('idle.locked')} />;
  }
  if (field.isPrivate) {
    return <BarCaption icon="visibility-off" message={t('idle.incognito')} />;
  }
  if (!hasHardwareKeyboard || field.isDirect) {
    return (
      <BarCaption message={t('common:appName')}>
        <PomeloMark size={18} />
      </BarCaption>
    );
  }
  const hints = [
    {binding: 'Sym', label: t('idle.symbols')},
    {binding: shortcutBindings.toggleLanguage, label: t('idle.language')},
    {binding: shortcutBindings.clipboard, label: t('toolbar.clipboard')},
  ];
  return <ShortcutHints hints={hints} style={styles.hints} />;
}

const styles = StyleSheet.create({hints: {flex: 1}});
