import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import useTheme from '../../hooks/useTheme.js';

export default function ChatBubble({text, isOutgoing = false}) {
  const colors = useTheme();

  return (
    <View
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        {backgroundColor: isOutgoing ? colors.accent : colors.divider},
      ]}>
      <AppText variant="label" color={isOutgoing ? 'onAccent' : 'text'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: 18,
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  incoming: {alignSelf: 'flex-start', borderBottomLeftRadius: 4},
  outgoing: {alignSelf: 'flex-end', borderBottomRightRadius: 4},
});
