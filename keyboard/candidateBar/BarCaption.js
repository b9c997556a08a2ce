import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon.js';
import LiveRegion from '../../components/LiveRegion.js';
import KeyboardText from '../text/KeyboardText.js';

/** A centred line of secondary text in the candidate bar, after optional `children`, `icon` and `title`. */
export default function BarCaption({
  icon,
  title,
  message,
  isAnnounced,
  children,
}) {
  const Container = isAnnounced ? LiveRegion : View;

  return (
    <Container style={styles.caption}>
      {children}
      {icon && (
        <Icon
          name={icon}
          size={title ? 20 : 16}
          color={title ? 'text' : 'secondaryText'}
        />
      )}
      {title && (
        <KeyboardText size={17} isBold>
          {title}
        </KeyboardText>
      )}
      <KeyboardText
        size={13}
        color="secondaryText"
        numberOfLines={2}
        style={styles.message}>
        {message}
      </KeyboardText>
    </Container>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  message: {flexShrink: 1},
});
