import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon.js';
import KeyboardText from '../text/KeyboardText.js';

/** A quiet, centred line in the candidate bar, after an optional `icon` and bold `title`. */
export default function BarCaption({icon, title, message, ...viewProps}) {
  return (
    <View style={styles.caption} {...viewProps}>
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
    </View>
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
