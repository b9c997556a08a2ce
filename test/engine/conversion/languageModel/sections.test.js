import {
  packSections,
  readSections,
} from '../../../../engine/conversion/languageModel/sections.js';

const FORMAT = {
  name: 'sample',
  signature: 7,
  version: 2,
  sectionTypes: {flags: Uint8Array, offsets: Uint32Array},
};
const bytes = packSections({flags: [1, 2, 3], offsets: [70000]}, FORMAT);

test('reads back sections of different element sizes', () => {
  expect(readSections(bytes, FORMAT)).toEqual({
    flags: Uint8Array.of(1, 2, 3),
    offsets: Uint32Array.of(70000),
  });
});

test('returns views that share the buffer of the file', () => {
  expect(readSections(bytes, FORMAT).offsets.buffer).toBe(bytes.buffer);
});

test('throws for a file truncated at any length', () => {
  for (let length = 0; length < bytes.length; length++) {
    expect(() => readSections(bytes.subarray(0, length), FORMAT)).toThrow(
      'The sample is truncated',
    );
  }
});

test('throws for another format version', () => {
  expect(() => readSections(bytes, {...FORMAT, version: 3})).toThrow(
    'format version 2, expected 3',
  );
});

test('throws for another signature', () => {
  expect(() => readSections(bytes, {...FORMAT, signature: 8})).toThrow(
    'signature',
  );
});
