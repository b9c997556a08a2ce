// A USB HID boot keyboard with the US layout. Numbers are from the USB-IF's
// "HID Usage Tables" (page 0x07) and "Device Class Definition for HID".

export const REPORT_DESCRIPTOR = [
  [0x05, 0x01], // Usage page: generic desktop
  [0x09, 0x06], // Usage: keyboard
  [0xa1, 0x01], // Collection: application
  // Byte 0: one bit for each of the usages 0xe0 to 0xe7, the modifiers.
  [0x05, 0x07, 0x19, 0xe0, 0x29, 0xe7, 0x15, 0x00, 0x25, 0x01],
  [0x75, 0x01, 0x95, 0x08, 0x81, 0x02],
  // Byte 1: reserved.
  [0x75, 0x08, 0x95, 0x01, 0x81, 0x01],
  // Bytes 2 to 7: the usages, 0x00 to 0xff, of the pressed keys.
  [0x05, 0x07, 0x19, 0x00, 0x29, 0xff, 0x15, 0x00, 0x26, 0xff, 0x00],
  [0x75, 0x08, 0x95, 0x06, 0x81, 0x00],
  [0xc0], // End collection
].flat();

export const MODIFIER_BITS = {Ctrl: 0x01, Shift: 0x02, Alt: 0x04, Meta: 0x08};

export const NAMED_KEY_USAGES = {
  Enter: 0x28,
  Escape: 0x29,
  Backspace: 0x2a,
  Tab: 0x2b,
  Space: 0x2c,
  Home: 0x4a,
  PageUp: 0x4b,
  Delete: 0x4c,
  End: 0x4d,
  PageDown: 0x4e,
  Right: 0x4f,
  Left: 0x50,
  Down: 0x51,
  Up: 0x52,
  Menu: 0x65,
  Mute: 0x7f,
  VolumeUp: 0x80,
  VolumeDown: 0x81,
};

/** Keys with consecutive usages: [first usage, characters, characters with Shift]. */
const CHARACTER_RANGES = [
  [0x04, 'abcdefghijklmnopqrstuvwxyz', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  [0x1e, '1234567890', '!@#$%^&*()'],
  [0x2c, ' ', ''],
  [0x2d, '-=[]\\', '_+{}|'],
  [0x33, ";'`,./", ':"~<>?'],
];

function listKeystrokes(characters, firstUsage, modifiers) {
  return [...characters].map((character, index) => [
    character,
    {code: firstUsage + index, modifiers},
  ]);
}

/** Key name or printable ASCII character -> `{code, modifiers}`. */
export const KEYSTROKES = new Map([
  ...Object.entries(NAMED_KEY_USAGES).map(([name, code]) => [
    name,
    {code, modifiers: 0},
  ]),
  ...CHARACTER_RANGES.flatMap(([firstUsage, characters, shiftCharacters]) => [
    ...listKeystrokes(characters, firstUsage, 0),
    ...listKeystrokes(shiftCharacters, firstUsage, MODIFIER_BITS.Shift),
  ]),
]);

export function createReport(code, modifiers) {
  return [modifiers, 0, code, 0, 0, 0, 0, 0];
}

export const RELEASE_REPORT = createReport(0, 0);
