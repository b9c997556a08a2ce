import {
  estimateEms,
  truncateEnd,
  truncateStart,
} from '../../../keyboard/text/textWidth.js';

test.each(['👨‍👩‍👧‍👦', '🇹🇼', '👍🏽', '❤️', '1️⃣'])(
  'measures the sequence %s as one emoji',
  sequence => {
    expect(estimateEms(sequence)).toBe(estimateEms('😊'));
  },
);

test('truncates the start without splitting a supplementary Han character', () => {
  expect(truncateStart('𠮷𠮷𠮷𠮷', 3)).toBe('…𠮷𠮷');
});

test('truncates the end to the given width, ellipsis included', () => {
  expect(truncateEnd('一二三四五', 3)).toBe('一二…');
});
