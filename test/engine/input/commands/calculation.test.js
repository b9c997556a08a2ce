import {MAX_EXPRESSION_LENGTH} from '../../../../engine/calculator/calculator.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

test.each([
  ['generic', '= 1 0 * 3 + 4', '= 10 * 3 + 4'],
  ['generic', '= 1 a 2', '= 12'],
  ['generic', '= 1 2 Backspace', '= 1'],
  ['generic', '= Backspace', ''],
  ['generic', '= 1 Escape', ''],
  ['blackberry-key2', 'Sym+e w 0 a r o s', '= 10 * 3 + 4'],
  ['blackberry-key2', 'Sym+e Alt+w Alt 0', '= 10'],
  ['titan-2', 'Sym+e t w q j e y o s', '= (10 + 2) / 4'],
  ['clicks', 'Sym+e w Sym . d', '= 10.5'],
  ['minimal-phone', 'Alt+g w Code666 Sym+s r s', '= 10 / 4'],
])(
  'on %s, "%s" shows "%s" and commits nothing',
  async (deviceId, keys, expectedText) => {
    const keyboard = await createTestKeyboard({deviceId});

    await keyboard.pressKeys(keys);

    expect(keyboard.getPhoneticText()).toBe(expectedText);
    expect(keyboard.getHostText()).toBe('');
  },
);

test.each([
  ['= 6 * 7 Space', '42'],
  ['= 6 * 7 Enter', '42'],
  ['= 6 * 7 =', '42'],
  ['= 6 * 7 Up', '6 * 7 = 42'],
  ['= 6 * 7 ,', '42，'],
  ['= Space = Enter', '= ='],
  ['Shift+Space = 1', '=1'],
])('"%s" commits "%s" and leaves the box empty', async (keys, expectedText) => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(keys);

  expect(keyboard.getHostText()).toBe(expectedText);
  expect(keyboard.getPhoneticText()).toBe('');
});

test('an incomplete expression has no candidate and no error', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('= 6 * Space');

  expect(keyboard.getView()).toMatchObject({
    expressionText: '= 6 *',
    candidates: [],
    errorCode: null,
  });
});

test('an expression stops growing at its maximum length', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(`= ${'1 '.repeat(MAX_EXPRESSION_LENGTH + 5)}`);

  expect(keyboard.getPhoneticText()).toBe(
    `= ${'1'.repeat(MAX_EXPRESSION_LENGTH)}`,
  );
});

test('the toolbar button calculates into a number field', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'number'});

  await keyboard.controller.toggleCalculator();
  await keyboard.pressKeys('9 0 / 4 Space');

  expect(keyboard.getHostText()).toBe('22.5');
});

test('the toolbar button does not start the calculator in a password field', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'password'});

  await keyboard.controller.toggleCalculator();

  expect(keyboard.getView().mode).toBe('idle');
});
