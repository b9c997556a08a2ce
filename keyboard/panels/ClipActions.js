import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import useServices from '../../hooks/useServices.js';
import {MAX_FAVOURITE_COUNT} from '../../services/clipboard/limits.js';
import KeyboardText from '../text/KeyboardText.js';

/** The buttons that replace a clip's text while its menu is open. */
export default function ClipActions({id, pinned, onClose}) {
  const {t} = useTranslation('keyboard');
  const {clipboard} = useServices();
  const [errorCode, setErrorCode] = useState(null);
  const actions = [
    {
      icon: 'push-pin',
      label: t(pinned ? 'clipboard.unpin' : 'clipboard.pin'),
      run: () => clipboard.setPinned(id, !pinned),
    },
    {
      icon: 'delete-outline',
      label: t('common:delete'),
      run: () => clipboard.deleteEntry(id),
    },
    {icon: 'close', label: t('common:cancel')},
  ];

  function runAction(run) {
    const nextErrorCode = run?.();
    if (nextErrorCode) {
      setErrorCode(nextErrorCode);
    } else {
      onClose();
    }
  }

  if (errorCode) {
    return (
      <Touchable
        aria-live="polite"
        onPress={() => onClose()}
        style={styles.action}>
        <KeyboardText size={11} numberOfLines={2} isCentered>
          {t(`clipboard:errors.${errorCode}`, {maxCount: MAX_FAVOURITE_COUNT})}
        </KeyboardText>
      </Touchable>
    );
  }
  return actions.map(({icon, label, run}) => (
    <Touchable
      key={icon}
      aria-label={label}
      onPress={() => runAction(run)}
      style={styles.action}>
      <Icon
        name={icon}
        size={18}
        color={run ? 'accentText' : 'secondaryText'}
      />
      <KeyboardText size={11}>{label}</KeyboardText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  action: {alignItems: 'center', flex: 1, gap: 1, justifyContent: 'center'},
});
