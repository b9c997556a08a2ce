import {fitComposition} from '../../../keyboard/phoneticBox/fitComposition.js';

const LONG_COMPOSITION = {
  symbols: [...'ㄨㄛㄇㄣㄇㄧㄥㄊㄧㄢㄒㄧㄚㄨㄐㄧㄢㄇㄧㄢ'],
  pinyin: 'wo men ming tian xia wu jian mian',
};

test('leaves a composition that fits unchanged', () => {
  expect(fitComposition(LONG_COMPOSITION, 800)).toMatchObject(LONG_COMPOSITION);
});

test('moves the whole Pinyin to a second line when one line is too short', () => {
  expect(fitComposition(LONG_COMPOSITION, 320)).toMatchObject({
    ...LONG_COMPOSITION,
    isStacked: true,
  });
});

test('keeps the last symbols of a long composition', () => {
  expect(fitComposition(LONG_COMPOSITION, 220).symbols.join('')).toMatch(
    /^….*ㄐㄧㄢㄇㄧㄢ$/,
  );
});

test('keeps the last whole syllables of long Pinyin', () => {
  expect(fitComposition(LONG_COMPOSITION, 80).pinyin).toBe('…jian mian');
});
