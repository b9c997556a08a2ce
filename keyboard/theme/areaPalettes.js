// Each area of the keyboard (box, bar, keys) has a palette with the tokens of
// assets/constants/colors.js, so shared components follow the user's colours.

import {colord} from 'colord';
import {COLOUR_KEYS} from '../../services/settings/schema.js';
import {
  ensureContrast,
  isDarkColor,
  isReadable,
  mixColors,
} from './contrast.js';

/** Below this chroma, on a scale of 0 to 255, a colour counts as grey. */
const MIN_ACCENT_CHROMA = 16;

/** Returns the six colours that the theme's `palette` gives the keyboard. */
export function getDefaultColourScheme(palette) {
  return {
    id: 'default',
    barBg: palette.keyboard,
    barText: palette.text,
    boxBg: palette.surface,
    boxText: palette.text,
    keyBg: palette.key,
    keyLabel: palette.text,
  };
}

function getChroma(color) {
  const {r, g, b} = colord(color).toRgb();
  return Math.max(r, g, b) - Math.min(r, g, b);
}

/** The accent has the hue of the scheme's most colourful member. */
function deriveAccent(colourScheme, palette) {
  const source = COLOUR_KEYS.map(key => colourScheme[key]).reduce(
    (best, color) => (getChroma(color) > getChroma(best) ? color : best),
  );
  if (getChroma(source) < MIN_ACCENT_CHROMA) {
    return palette.accent;
  }
  return colord({h: colord(source).hue(), s: 64, l: 72}).toHex();
}

/** Returns `shade` of `background`, unless `text` would be unreadable on it. */
function chooseShade(shade, {background, text}) {
  return isReadable(text, shade) ? shade : background;
}

function deriveTokens(pair, accent) {
  const {background, text} = pair;
  const isDark = isDarkColor(background);
  const accentTint = mixColors(background, accent, isDark ? 0.18 : 0.35);
  const baseAccentText = isDark ? accent : colord(accent).darken(0.32).toHex();
  const accentText = ensureContrast(
    ensureContrast(baseAccentText, accentTint),
    background,
  );

  return {
    background,
    text,
    secondaryText: ensureContrast(mixColors(text, background, 0.3), background),
    track: chooseShade(mixColors(background, text, 0.1), pair),
    accent,
    onAccent: ensureContrast(mixColors(accent, '#000000', 0.85), accent),
    accentText,
    accentTint: chooseShade(accentTint, {background, text: accentText}),
  };
}

/** Returns `{box, bar, keys}`. A null `colourScheme` follows the theme's `palette`. */
export function deriveAreaPalettes(palette, colourScheme) {
  if (!colourScheme) {
    const keyboardPalette = {...palette, background: palette.keyboard};
    return {
      box: {...palette, background: palette.surface},
      bar: keyboardPalette,
      keys: {
        ...keyboardPalette,
        pressedKey: mixColors(palette.key, palette.text, 0.22),
      },
    };
  }

  const {barBg, barText, boxBg, boxText, keyBg, keyLabel} = colourScheme;
  const accent = deriveAccent(colourScheme, palette);
  const keyPair = {background: keyBg, text: keyLabel};
  const functionKey = isDarkColor(keyBg)
    ? mixColors(keyBg, barBg, 0.5)
    : mixColors(barBg, keyLabel, 0.1);

  return {
    box: {
      ...palette,
      ...deriveTokens({background: boxBg, text: boxText}, accent),
    },
    bar: {
      ...palette,
      ...deriveTokens({background: barBg, text: barText}, accent),
    },
    keys: {
      ...palette,
      ...deriveTokens(keyPair, accent),
      background: barBg,
      key: keyBg,
      functionKey: chooseShade(functionKey, keyPair),
      pressedKey: mixColors(keyBg, keyLabel, 0.22),
    },
  };
}
