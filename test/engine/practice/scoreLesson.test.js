import {scoreLesson} from '../../../engine/practice/scoreLesson.js';

const LESSON = {drills: [{hanzi: '他', symbols: 'ㄊㄚ'}]};

function createKeyPresses(keys) {
  return keys.split(' ').map((key, index) => ({key, eventTime: index * 500}));
}

test('one character in two seconds is 30 characters a minute', () => {
  expect(
    scoreLesson(LESSON, createKeyPresses('w w u u Space')).charactersPerMinute,
  ).toBe(30);
});

test('one wrong press among five is 80% accuracy', () => {
  expect(
    scoreLesson(LESSON, createKeyPresses('a Backspace w w u u Space')).accuracy,
  ).toBe(80);
});

test('single-tap mode requires one press a symbol', () => {
  expect(
    scoreLesson(
      {...LESSON, singleTapOn: true},
      createKeyPresses('w w u u Space'),
    ).accuracy,
  ).toBe(50);
});
