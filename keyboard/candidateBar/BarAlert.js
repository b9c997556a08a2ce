import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon.js';
import LiveRegion from '../../components/LiveRegion.js';
import KeyboardText from '../text/KeyboardText.js';
import {estimateEms} from '../text/textWidth.js';

/** A longer message would not fit two lines beside its buttons on a narrow phone. */
const MAX_SHORT_MESSAGE_EMS = 26;

/** A message in the candidate bar. `children` are the buttons that resolve it. */
export default function BarAlert({icon, message, children}) {
  const isShort = estimateEms(message) <= MAX_SHORT_MESSAGE_EMS;

  return (
    <LiveRegion style={styles.alert}>
      <Icon name={icon} size={21} color="accentText" />
      <KeyboardText
        size={isShort ? 14 : 12}
        numberOfLines={isShort ? 2 : 3}
        style={[styles.message, !isShort && styles.longMessage]}>
        {message}
      </KeyboardText>
      {children}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  alert: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    paddingLeft: 11,
    paddingRight: 2,
  },
  message: {flex: 1, marginLeft: 10},
  longMessage: {lineHeight: 14},
});
