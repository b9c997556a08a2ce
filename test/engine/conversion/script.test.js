import {toSimplified} from '../../../engine/conversion/script.js';

test('converts by the character map', () => {
  expect(toSimplified('情況變了')).toBe('情况变了');
});

test.each([
  ['著急', '着急'],
  ['著名', '著名'],
  ['原著', '原著'],
  ['乾杯', '干杯'],
  ['乾隆', '乾隆'],
  ['瞭解', '了解'],
])('converts the ambiguous character of %s to give %s', (text, expected) => {
  expect(toSimplified(text)).toBe(expected);
});

test('applies a phrase exception inside a sentence', () => {
  expect(toSimplified('看著這本著作')).toBe('看着这本著作');
});

test('does not translate Taiwan vocabulary', () => {
  expect(toSimplified('軟體')).toBe('软体');
});

test('leaves other scripts, emoji and line breaks unchanged', () => {
  expect(toSimplified('OK，ㄏㄏ😀\n1')).toBe('OK，ㄏㄏ😀\n1');
});
