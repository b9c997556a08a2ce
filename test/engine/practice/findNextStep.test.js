import lessons from '../../../assets/data/lessons.json' with {type: 'json'};
import {findNextStep} from '../../../engine/practice/findNextStep.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

const DRILL = {hanzi: '他', symbols: 'ㄊㄚ'};
const SELECTION_KEYS = ['Space', 'Up', 'Down', 'Left', 'Right'];
const MAX_STEP_COUNT = 40;

test.each([
  [{symbols: []}, {type: 'pressTwice', letter: 'w', matchedCount: 0}],
  [{symbols: ['ㄉ']}, {type: 'pressAgain', letter: 'w', matchedCount: 0}],
  [{symbols: ['ㄊ', 'ㄇ']}, {type: 'delete', matchedCount: 1}],
  [{symbols: ['ㄊ', 'ㄚ', 'ㄇ']}, {type: 'delete', matchedCount: 2}],
  [
    {symbols: ['ㄊ', 'ㄚ'], candidates: [{text: '她'}, {text: '他'}]},
    {type: 'select', slotIndex: 1},
  ],
  [{symbols: ['ㄊ', 'ㄚ'], candidates: [{text: '她'}]}, {type: 'turnPage'}],
  [{language: 'english'}, {type: 'switchLanguage'}],
])('for 他, the state %j gives %j', (inputState, expectedStep) => {
  expect(
    findNextStep(DRILL, {language: 'chinese', ...inputState}, {}),
  ).toMatchObject(expectedStep);
});

test('in single-tap mode either symbol of the key counts as typed', () => {
  const step = findNextStep(
    DRILL,
    {language: 'chinese', symbols: ['ㄉ']},
    {singleTapOn: true},
  );

  expect(step).toMatchObject({type: 'press', letter: 'u', matchedCount: 1});
});

describe.each(lessons)('lesson $id', lesson => {
  test.each(lesson.drills)(
    'following the steps types $hanzi without paging',
    async drill => {
      const keyboard = await createTestKeyboard({
        singleTapOn: Boolean(lesson.singleTapOn),
      });

      for (
        let stepCount = 0;
        stepCount < MAX_STEP_COUNT && keyboard.getHostText() === '';
        stepCount++
      ) {
        const {letter, slotIndex} = findNextStep(
          drill,
          keyboard.getView(),
          lesson,
        );
        await keyboard.pressKeys(letter ?? SELECTION_KEYS[slotIndex]);
      }

      expect(keyboard.getHostText()).toBe(drill.hanzi);
    },
  );
});
