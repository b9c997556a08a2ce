import {StyleSheet, Text} from 'react-native';
import useTheme from '../hooks/useTheme.js';

/** `variant` is display, title, heading, body, label or caption; `color` is a palette token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...textProps
}) {
  const colors = useTheme();

  return (
    <Text
      style={[
        styles.base,
        styles[variant],
        {color: colors[color]},
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  base: {fontFamily: 'Raleway', fontVariant: ['lining-nums']},
  display: {fontSize: 26, fontWeight: '700', lineHeight: 36},
  title: {fontSize: 21, fontWeight: '700', lineHeight: 29},
  heading: {fontSize: 17, fontWeight: '700', lineHeight: 24},
  body: {fontSize: 16, lineHeight: 23},
  label: {fontSize: 14, lineHeight: 21},
  caption: {fontSize: 13, lineHeight: 19},
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
});
