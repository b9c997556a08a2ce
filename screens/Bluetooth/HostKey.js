import {StyleSheet} from 'react-native';
import {CARD_RADIUS, TOUCH_TARGET} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import useTheme from '../../hooks/useTheme.js';

/** An on-screen key for the host. It shows `icon` if given, or else `label`. */
export default function HostKey({
  label,
  icon,
  iconSize,
  isHighlighted = false,
  style,
  ...touchableProps
}) {
  const colors = useTheme();
  const contentColor = isHighlighted ? 'onAccent' : 'text';

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.key,
        {backgroundColor: isHighlighted ? colors.accent : colors.track},
        style,
      ]}
      {...touchableProps}>
      {icon ? (
        <Icon name={icon} size={iconSize} color={contentColor} />
      ) : (
        <AppText
          variant="label"
          color={contentColor}
          isBold
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
});
