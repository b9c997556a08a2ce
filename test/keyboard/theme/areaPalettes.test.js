import {colord} from 'colord';
import * as fc from 'fast-check';
import PALETTES from '../../../assets/constants/colors.js';
import COLOUR_PRESETS from '../../../assets/constants/colourPresets.js';
import {
  deriveAreaPalettes,
  getDefaultColourScheme,
} from '../../../keyboard/theme/areaPalettes.js';
import {ensureContrast, isReadable} from '../../../keyboard/theme/contrast.js';

const STRIP_PAIRS = [
  ['text', 'background'],
  ['text', 'track'],
  ['secondaryText', 'background'],
  ['accentText', 'background'],
  ['accentText', 'accentTint'],
  ['onAccent', 'accent'],
];

/** Each [text, fill] pair of tokens that the keyboard draws. */
const PAIRS_BY_AREA = {
  box: STRIP_PAIRS,
  bar: STRIP_PAIRS,
  keys: [
    ['text', 'key'],
    ['text', 'functionKey'],
    ['secondaryText', 'key'],
    ['accentText', 'key'],
    ['onAccent', 'accent'],
  ],
};

function findUnreadablePairs(areaPalettes) {
  return Object.entries(areaPalettes).flatMap(([area, palette]) =>
    PAIRS_BY_AREA[area]
      .filter(([text, fill]) => !isReadable(palette[text], palette[fill]))
      .map(([text, fill]) => `${area}: ${text} on ${fill}`),
  );
}

test.each(['light', 'dark'])(
  'keeps all text readable in the %s theme',
  theme => {
    expect(
      findUnreadablePairs(deriveAreaPalettes(PALETTES[theme], null)),
    ).toEqual([]);
  },
);

test.each(COLOUR_PRESETS)(
  'keeps all text readable in the $id preset',
  preset => {
    expect(
      findUnreadablePairs(deriveAreaPalettes(PALETTES.dark, preset)),
    ).toEqual([]);
  },
);

test('derives readable hints and highlights from any readable pairs', () => {
  const colourArbitrary = fc
    .nat(0xffffff)
    .map(value => `#${value.toString(16).padStart(6, '0')}`);
  const pairArbitrary = fc
    .tuple(colourArbitrary, colourArbitrary)
    .map(([background, text]) => [
      background,
      ensureContrast(text, background),
    ]);

  fc.assert(
    fc.property(
      pairArbitrary,
      pairArbitrary,
      pairArbitrary,
      ([barBg, barText], [boxBg, boxText], [keyBg, keyLabel]) => {
        const colourScheme = {barBg, barText, boxBg, boxText, keyBg, keyLabel};

        expect(
          findUnreadablePairs(deriveAreaPalettes(PALETTES.light, colourScheme)),
        ).toEqual([]);
      },
    ),
    {seed: 1},
  );
});

test('keeps the yellow accent for a grey scheme', () => {
  const {bar} = deriveAreaPalettes(
    PALETTES.dark,
    getDefaultColourScheme(PALETTES.dark),
  );

  expect(bar.accent).toBe(PALETTES.dark.accent);
});

test('takes the accent from the hue of the chosen colours', () => {
  const colourScheme = {
    ...getDefaultColourScheme(PALETTES.dark),
    keyBg: '#000080',
  };

  expect(
    colord(deriveAreaPalettes(PALETTES.dark, colourScheme).bar.accent).hue(),
  ).toBe(240);
});
