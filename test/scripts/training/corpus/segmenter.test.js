import {
  CLAUSE_END,
  createSegmenter,
  NON_WORD,
} from '../../../../scripts/training/corpus/segmenter.js';

const WORDS = ['大學', '大學生', '生活', '活'];

test('chooses the more probable split over the longest first word', () => {
  expect([...createSegmenter(WORDS, [9, 5, 9, 1])('大學生活\n')]).toEqual([
    0,
    2,
    CLAUSE_END,
  ]);
});

test('marks a character that is in no word', () => {
  expect([...createSegmenter(WORDS, [1, 1, 1, 1])('活x活\n')]).toEqual([
    3,
    NON_WORD,
    3,
    CLAUSE_END,
  ]);
});

test('matches no word across two clauses', () => {
  expect([...createSegmenter(WORDS, [1, 1, 9, 1])('生\n活\n')]).toEqual([
    NON_WORD,
    CLAUSE_END,
    3,
    CLAUSE_END,
  ]);
});
