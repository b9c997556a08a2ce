import {isReadable} from '../../keyboard/theme/contrast.js';

/** The six colours, as the background and the text of each keyboard area. */
export const COLOUR_PAIRS = [
  {area: 'box', backgroundKey: 'boxBg', textKey: 'boxText'},
  {area: 'bar', backgroundKey: 'barBg', textKey: 'barText'},
  {area: 'keys', backgroundKey: 'keyBg', textKey: 'keyLabel'},
];

export function findColourPair(colourKey) {
  return COLOUR_PAIRS.find(({backgroundKey, textKey}) =>
    [backgroundKey, textKey].includes(colourKey),
  );
}

export function isPairReadable(colourScheme, {backgroundKey, textKey}) {
  return isReadable(colourScheme[textKey], colourScheme[backgroundKey]);
}
