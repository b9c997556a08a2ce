import {describeField} from '../../../engine/input/field.js';

const ACTION_SEND = 4;
const NO_ENTER_ACTION = 0x40000000;
const NO_PERSONALIZED_LEARNING = 0x1000000;

test.each([
  [0x1, 'text'],
  [0x11, 'url'],
  [0x21, 'email'],
  [0xd1, 'email'],
  [0x81, 'password'],
  [0x91, 'password'],
  [0x800e1, 'password'],
  [0x12, 'password'],
  [0x2002, 'number'],
  [0x14, 'number'],
  [0x3, 'phone'],
])('gives inputType %i the kind %s', (inputType, expectedKind) => {
  expect(describeField({inputType, imeOptions: 0}).kind).toBe(expectedKind);
});

test.each([
  ['url', 0x10, 'url'],
  ['visible-password', 0x90, 'password'],
])(
  "gives React Native's keyboardType %s, inputType %i without a class, the kind %s",
  (_keyboardType, inputType, expectedKind) => {
    expect(describeField({inputType, imeOptions: 0}).kind).toBe(expectedKind);
  },
);

test('gives a missing editor the kind none', () => {
  expect(describeField(null).kind).toBe('none');
});

test('marks a PIN field numeric, direct and private', () => {
  expect(describeField({inputType: 0x12, imeOptions: 0})).toMatchObject({
    isNumeric: true,
    isDirect: true,
    isPrivate: true,
  });
});

test('marks an incognito field private but not direct', () => {
  expect(
    describeField({inputType: 1, imeOptions: NO_PERSONALIZED_LEARNING}),
  ).toMatchObject({isPrivate: true, isDirect: false});
});

test('reads the Enter action from imeOptions', () => {
  expect(describeField({inputType: 1, imeOptions: ACTION_SEND})).toMatchObject({
    enterAction: 'send',
    actionId: ACTION_SEND,
  });
});

test('gives a newline when the editor sets IME_FLAG_NO_ENTER_ACTION', () => {
  const imeOptions = ACTION_SEND | NO_ENTER_ACTION;

  expect(describeField({inputType: 1, imeOptions}).enterAction).toBe('newline');
});
