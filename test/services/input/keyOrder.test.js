import * as fc from 'fast-check';
import {parseKeyScript} from '../../../dev/replay/keyScript.js';
import {assertKeyboardProperty} from '../../support/assertKeyboardProperty.js';
import {
  inputSettings,
  keyPressAction,
  performAction,
} from '../../support/inputActions.js';

/** The fake native module runs on microtasks, so delays are counted in them. */
const delayCounts = fc.array(fc.nat(40), {minLength: 1});

/** Returns a function that waits for each of `microtaskCounts` in turn. */
function createDelay(microtaskCounts) {
  let callCount = 0;
  return async () => {
    const count = microtaskCounts[callCount++ % microtaskCounts.length];
    for (let index = 0; index < count; index++) {
      await Promise.resolve();
    }
  };
}

async function pressWithoutWaiting(keyboard, script, delayKey) {
  for (const press of parseKeyScript(script)) {
    keyboard.dispatchPress(press);
    await delayKey();
  }
}

function getOutcome(keyboard) {
  return {
    hostText: keyboard.getHostText(),
    sentMessages: keyboard.getSentMessages(),
    phoneticText: keyboard.getPhoneticText(),
    userWords: keyboard.getUserWords(),
  };
}

test('English keys reach the host once and in order under delayed replies', async () => {
  const text = fc.stringMatching(/^[a-z0-9]{1,40}$/);
  await assertKeyboardProperty(
    {typedText: text, keyDelays: delayCounts, replyDelays: delayCounts},
    async ({typedText, keyDelays, replyDelays}, createKeyboard) => {
      const keyboard = await createKeyboard({fieldType: 'email'});
      keyboard.simulator.setReplyDelay(createDelay(replyDelays));

      await pressWithoutWaiting(
        keyboard,
        [...typedText].join(' '),
        createDelay(keyDelays),
      );
      await keyboard.waitUntilIdle();

      expect(keyboard.getHostText()).toBe(typedText);
    },
  );
});

test('any keys give the same outcome with delayed and with immediate replies', async () => {
  const keyPresses = fc.array(keyPressAction, {maxLength: 60, size: 'max'});
  await assertKeyboardProperty(
    {settings: inputSettings, actions: keyPresses, delays: delayCounts},
    async ({settings, actions, delays}, createKeyboard) => {
      const immediate = await createKeyboard({
        ...settings,
        fieldType: 'chat',
      });
      const delayed = await createKeyboard({
        ...settings,
        fieldType: 'chat',
      });
      const waitForDelay = createDelay(delays);
      delayed.simulator.setReplyDelay(waitForDelay);

      for (const action of actions) {
        performAction(immediate, action);
        await immediate.waitUntilIdle();
      }
      for (const action of actions) {
        performAction(delayed, action);
        await waitForDelay();
      }
      await delayed.waitUntilIdle();

      expect(getOutcome(delayed)).toEqual(getOutcome(immediate));
    },
  );
});

test('text typed for one field never lands in another', async () => {
  const field = fc.constantFrom(
    {fieldType: 'password', keys: 'p p p p', pattern: /^p{0,4}$/},
    {fieldType: 'number', keys: '7 7 7', pattern: /^7{0,3}$/},
    {fieldType: 'text', keys: 's u Space t j', pattern: /^你?$/},
    {fieldType: 'chat', keys: 'Space c l ,', pattern: /^( (好，)?)?$/},
  );
  await assertKeyboardProperty(
    {
      fields: fc.array(field, {minLength: 2}),
      keyDelays: delayCounts,
      replyDelays: delayCounts,
    },
    async ({fields, keyDelays, replyDelays}, createKeyboard) => {
      const keyboard = await createKeyboard();
      const delayKey = createDelay(keyDelays.map(count => count * 4));
      keyboard.simulator.setReplyDelay(createDelay(replyDelays));
      const editors = [];

      for (const {fieldType, keys} of fields) {
        editors.push(keyboard.focusField({fieldType}));
        await pressWithoutWaiting(keyboard, keys, delayKey);
      }
      await keyboard.waitUntilIdle();

      expect(editors.map(editor => editor.getText())).toEqual(
        fields.map(({pattern}) => expect.stringMatching(pattern)),
      );
    },
  );
});
