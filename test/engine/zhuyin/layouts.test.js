import {
  findLayoutKey,
  findSymbolKey,
  getLayout,
} from '../../../engine/zhuyin/layouts.js';
import {ZHUYIN_SYMBOLS} from '../../../engine/zhuyin/symbols.js';

test.each(['dachen26', 'dachen'])(
  '%s has each of the 37 symbols and four tone marks once',
  layoutId => {
    const symbols = getLayout(layoutId)
      .rows.flat()
      .flatMap(key => key.symbols);

    expect(symbols.sort()).toEqual([...ZHUYIN_SYMBOLS, ...'ˊˇˋ˙'].sort());
  },
);

test('finds ㄉ and ㄊ on W in Dachen-26', () => {
  expect(findLayoutKey(getLayout('dachen26'), 'w')).toEqual({
    letter: 'w',
    symbols: ['ㄉ', 'ㄊ'],
    isTone: false,
  });
});

test('finds no key for a digit in Dachen-26', () => {
  expect(findLayoutKey(getLayout('dachen26'), '0')).toBeNull();
});

test.each([
  ['dachen26', {letter: 'o', pressCount: 2}],
  ['dachen', {letter: '0', pressCount: 1}],
])('finds the key of ㄢ in %s', (layoutId, expected) => {
  expect(findSymbolKey(getLayout(layoutId), 'ㄢ')).toEqual(expected);
});
