import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import LiveRegion from './LiveRegion.js';

/** An inline note or error, with an optional action. */
export default function Banner({
  message,
  isError = false,
  icon = isError ? 'error-outline' : 'info-outline',
  actionLabel,
  onAction,
}) {
  const colors = useTheme();

  return (
    <LiveRegion
      style={[
        styles.banner,
        {backgroundColor: isError ? colors.dangerTint : colors.accentTint},
      ]}>
      <View style={styles.content}>
        <Icon
          name={icon}
          size={22}
          color={isError ? 'dangerText' : 'accentText'}
        />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
      {onAction && (
        <AppButton
          variant="text"
          label={actionLabel}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: CARD_RADIUS},
  content: {flexDirection: 'row', gap: 10, padding: 14},
  message: {flex: 1},
  action: {alignSelf: 'flex-end', marginRight: 4, marginTop: -16},
});
