import AppText from '../../components/AppText.js';

const LINE_HEIGHT_RATIO = 1.3;

/** Text at a fixed `size`: the keyboard's rows cannot grow with the system font. */
export default function KeyboardText({size, style, ...textProps}) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        {fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIO)},
        style,
      ]}
      {...textProps}
    />
  );
}
