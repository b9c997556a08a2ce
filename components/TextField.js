import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import LiveRegion from './LiveRegion.js';

/** A labelled input with its `error`, or else its `hint`, below. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accentText : colors.outline;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.dangerText : borderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint) && (
        <LiveRegion>
          <AppText
            variant="caption"
            color={error ? 'dangerText' : 'secondaryText'}>
            {error || hint}
          </AppText>
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  input: {
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  multiline: {maxHeight: 180, minHeight: 96, textAlignVertical: 'top'},
});
