import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import useServices from '../../hooks/useServices.js';
import KeyboardText from '../text/KeyboardText.js';

/** The buttons that replace a clip's text while its menu is open. */
export default function ClipActions({index, pinned, onClose}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const actions = [
    {
      icon: 'push-pin',
      label: t(pinned ? 'clipboard.unpin' : 'clipboard.pin'),
      runAction: inputController.toggleClipPin,
    },
    {
      icon: 'delete-outline',
      label: t('common:delete'),
      runAction: inputController.deleteClip,
    },
    {icon: 'close', label: t('common:cancel')},
  ];

  return actions.map(({icon, label, runAction}) => (
    <Touchable
      key={icon}
      aria-label={label}
      onPress={() => {
        runAction?.(index);
        onClose();
      }}
      style={styles.action}>
      <Icon
        name={icon}
        size={18}
        color={runAction ? 'accentText' : 'secondaryText'}
      />
      <KeyboardText size={11}>{label}</KeyboardText>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  action: {alignItems: 'center', flex: 1, gap: 1, justifyContent: 'center'},
});
