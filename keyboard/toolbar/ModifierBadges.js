import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import Icon from '../../components/Icon.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useTheme from '../../hooks/useTheme.js';
import useInputState from '../../store/useInputState.js';
import KeyboardText from '../text/KeyboardText.js';

const MODIFIER_KEYS = {shift: 'AnyShift', alt: 'Alt', sym: 'Sym'};

/** One badge for each modifier that will apply to the next key. */
export default function ModifierBadges() {
  const {t} = useTranslation('keyboard');
  const colors = useTheme();
  const modifiers = useInputState(state => state.modifiers);
  const formatBinding = useBindingLabel(useInputState(state => state.profile));

  return Object.entries(MODIFIER_KEYS)
    .filter(([modifier]) => modifiers[modifier] !== 'off')
    .map(([modifier, keyName]) => {
      const name = formatBinding(keyName);
      const isLocked = modifiers[modifier] === 'locked';
      const color = isLocked ? 'onAccent' : 'accentText';
      return (
        <View
          key={modifier}
          accessible
          aria-label={t(`modifiers.${modifiers[modifier]}`, {name})}
          style={[
            styles.badge,
            {backgroundColor: isLocked ? colors.accent : colors.accentTint},
          ]}>
          {isLocked && <Icon name="lock" size={11} color={color} />}
          <KeyboardText size={12} color={color} isBold>
            {name}
          </KeyboardText>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    flexDirection: 'row',
    gap: 2,
    height: 22,
    marginRight: 3,
    paddingHorizontal: 8,
  },
});
