/** The SVG stroke of each tone mark, in a 24×24 box with round line caps. */
const TONE_STROKES = {
  ˉ: {d: 'M5 12H19', strokeWidth: 2.4},
  ˊ: {d: 'M7 18L17 7', strokeWidth: 2.4},
  ˇ: {d: 'M5 8L12 18L19 8', strokeWidth: 2.4},
  ˋ: {d: 'M7 7L17 18', strokeWidth: 2.4},
  '˙': {d: 'M12 12.5h0.1', strokeWidth: 6},
};

export default TONE_STROKES;
