import * as fc from 'fast-check';
import {layOutSlots} from '../../../keyboard/candidateBar/slotLayout.js';

function layOutTexts(texts, width = 360) {
  return layOutSlots(
    texts.map(text => ({text})),
    {width, height: 52},
  );
}

test('gives a longer candidate a wider slot', () => {
  const [sentence, word, character] = layOutTexts([
    '我想吃飯',
    '我想',
    '我',
    '握',
    '窩',
  ]);

  expect(sentence.frame.width).toBeGreaterThan(word.frame.width);
  expect(word.frame.width).toBeGreaterThan(character.frame.width);
});

test('shows a 15-character sentence whole beside four words at 360 dp', () => {
  const texts = ['我們明天下午三點在台北車站見面', '我們', '我', '握', '窩'];

  expect(layOutTexts(texts).map(slot => slot.fittedText.text)).toEqual(texts);
});

test('keeps the end of a sentence that does not fit two lines', () => {
  const [slot] = layOutTexts([
    `${'很'.repeat(30)}長的句子`,
    '很',
    '狠',
    '恨',
    '痕',
  ]);

  expect(slot.fittedText.text).toMatch(/^…很+長的句子$/);
});

test('shows where a long second sentence differs from the first', () => {
  const [, slot] = layOutTexts([
    '我們明天下午在台北車站的大廳見面',
    '我們明天下午再台北車站的大廳見面',
    '我們',
    '我',
    '握',
  ]);

  expect(slot.fittedText.text).toMatch(/^…再.*…$/);
});

test('fills the bar exactly, with every text inside a slot of at least 46 dp', () => {
  const textsArbitrary = fc.array(
    fc.integer({min: 1, max: 40}).map(length => '字'.repeat(length)),
    {minLength: 1, maxLength: 5},
  );

  fc.assert(
    fc.property(
      textsArbitrary,
      fc.integer({min: 320, max: 900}),
      (texts, width) => {
        const slots = layOutTexts(texts, width);

        const lastFrame = slots.at(-1).frame;
        expect(lastFrame.left + lastFrame.width).toBeCloseTo(
          width - slots[0].frame.left,
        );
        for (const {frame, fittedText} of slots) {
          const lineLength = Math.ceil(
            fittedText.text.length / fittedText.lineCount,
          );
          expect(frame.width).toBeGreaterThanOrEqual(
            Math.max(46, lineLength * fittedText.fontSize),
          );
        }
      },
    ),
    {seed: 1},
  );
});
