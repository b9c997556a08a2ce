import {getClipPreview} from '../../../services/clipboard/clipText.js';

test('a preview joins lines with one space', () => {
  expect(getClipPreview('\n第一行\r\n\t第二行 ')).toBe('第一行 第二行');
});

test('a preview of long text is its first 200 characters and an ellipsis', () => {
  expect(getClipPreview('字'.repeat(5000))).toBe(`${'字'.repeat(200)}…`);
});

test('a preview does not split a surrogate pair', () => {
  expect(getClipPreview(`a${'😊'.repeat(200)}`)).toBe(`a${'😊'.repeat(99)}…`);
});
