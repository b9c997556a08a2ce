import {StyleSheet, View} from 'react-native';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import IconCircle from './IconCircle.js';

/** An empty, error or denied state, with the action that resolves it. */
export default function StatusView({
  icon,
  iconVariant,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} variant={iconVariant} size={68} />
      <View style={styles.texts}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="label" color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {onAction && (
        <AppButton
          label={actionLabel}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 16,
    justifyContent: 'center',
    padding: 20,
  },
  texts: {gap: 4, maxWidth: 340},
  action: {minWidth: 200},
});
