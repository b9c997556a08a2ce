import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import useSetting from '../../store/useSetting.js';
import StripButton from '../controls/StripButton.js';
import LanguageButton from './LanguageButton.js';
import ModifierBadges from './ModifierBadges.js';

/**
 * The top row of the strip while nothing is being composed. While a screen
 * consumes the keys, nothing is converted, so the language is left out.
 */
function Toolbar() {
  const {t} = useTranslation('keyboard');
  const {inputController, imeBridge} = useServices();
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const isDeviceLocked = useInputState(state => state.isDeviceLocked);
  const isPassword = useInputState(state => state.field.isPassword);
  const hasKeyConsumer = useInputState(state => state.hasKeyConsumer);
  const [isForced, setIsForced] = useSetting('softKeyboardForce');

  const keyboardButton = hasHardwareKeyboard
    ? {
        name: isForced ? 'hideSoftKeys' : 'showSoftKeys',
        icon: 'keyboard',
        color: isForced ? 'accentText' : undefined,
        onPress: () => setIsForced(!isForced),
      }
    : {
        name: 'hideKeyboard',
        icon: 'keyboard-hide',
        onPress: () => imeBridge.hideKeyboard(),
      };

  const buttons = [
    {
      name: 'symbols',
      icon: 'mood',
      onPress: () => inputController.openPanel('symbols'),
    },
    {
      name: 'clipboard',
      icon: 'content-paste',
      disabled: isDeviceLocked,
      onPress: () => inputController.openPanel('clipboard'),
    },
    {
      name: 'calculator',
      icon: 'calculate',
      disabled: isPassword || hasKeyConsumer,
      onPress: () => inputController.toggleCalculator(),
    },
    keyboardButton,
    {
      name: 'settings',
      icon: 'settings',
      disabled: isDeviceLocked,
      onPress: () => imeBridge.openApp('/settings'),
    },
  ];

  return (
    <>
      {!hasKeyConsumer && <LanguageButton />}
      {hasHardwareKeyboard && <ModifierBadges />}
      <View style={styles.buttons}>
        {buttons.map(({name, ...buttonProps}) => (
          <StripButton
            key={name}
            label={t(`toolbar.${name}`)}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </View>
    </>
  );
}

export default memo(Toolbar);

const styles = StyleSheet.create({
  buttons: {
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  button: {flexShrink: 1, minWidth: 26},
});
