import {
  KEYSTROKES,
  RELEASE_REPORT,
  REPORT_DESCRIPTOR,
} from '../../../services/bluetooth/hidKeyboard.js';

const ITEM_TAGS = {reportSize: 0x74, reportCount: 0x94, input: 0x80};

function countInputBits(descriptor) {
  const valueByTag = {};
  let bitCount = 0;
  for (
    let index = 0;
    index < descriptor.length;
    index += 1 + (descriptor[index] & 0x03)
  ) {
    const tag = descriptor[index] & 0xfc;
    valueByTag[tag] = descriptor[index + 1];
    if (tag === ITEM_TAGS.input) {
      bitCount +=
        valueByTag[ITEM_TAGS.reportSize] * valueByTag[ITEM_TAGS.reportCount];
    }
  }
  return bitCount;
}

test('declares an input report as long as the reports that are sent', () => {
  expect(countInputBits(REPORT_DESCRIPTOR)).toBe(RELEASE_REPORT.length * 8);
});

test('has a distinct keystroke for each of the 95 printable ASCII characters', () => {
  const keystrokes = Array.from({length: 95}, (_, index) => {
    const {code, modifiers} = KEYSTROKES.get(String.fromCharCode(0x20 + index));
    return `${code} ${modifiers}`;
  });

  expect(new Set(keystrokes).size).toBe(95);
});

test.each([
  ['a', 0x04, 0],
  ['Z', 0x1d, 2],
  ['0', 0x27, 0],
  ['@', 0x1f, 2],
  ['\\', 0x31, 0],
  ['"', 0x34, 2],
  ['?', 0x38, 2],
])('maps %s to usage %i with modifiers %i', (character, code, modifiers) => {
  expect(KEYSTROKES.get(character)).toEqual({code, modifiers});
});
