import {StyleSheet, View} from 'react-native';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';

export default function Keycap({label, isHighlighted, isLarge}) {
  const colors = useTheme();

  return (
    <View
      style={[
        styles.keycap,
        isLarge && styles.large,
        isHighlighted
          ? {backgroundColor: colors.accent, borderColor: colors.accentText}
          : {backgroundColor: colors.key, borderColor: colors.outline},
      ]}>
      <AppText
        variant={isLarge ? 'title' : 'caption'}
        color={isHighlighted ? 'onAccent' : 'text'}
        isBold
        isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  keycap: {
    borderBottomWidth: 2,
    borderRadius: 6,
    borderWidth: 1,
    minWidth: 30,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  large: {
    borderBottomWidth: 3,
    borderRadius: 10,
    minWidth: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
