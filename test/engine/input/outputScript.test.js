import {getOutputText} from '../../../engine/input/outputScript.js';

test('converts 穿著|名牌 to 穿着名牌, although it contains 著名', () => {
  const words = [{hanzi: '穿著'}, {hanzi: '名牌'}];

  expect(getOutputText({text: '穿著名牌', words}, 'simp')).toBe('穿着名牌');
});
