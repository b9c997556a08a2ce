import * as fc from 'fast-check';
import {MAX_KEY_RUN_COUNT} from '../../../engine/conversion/converter.js';
import {assertKeyboardProperty} from '../../support/assertKeyboardProperty.js';
import {
  inputSettings,
  performAction,
  systemAction,
  userAction,
} from '../../support/inputActions.js';

function listActions(action) {
  return fc.array(action, {maxLength: 120, size: 'max'});
}

const VIEW_INVARIANTS = {
  'symbols are shown exactly while composing': view =>
    view.symbols.length > 0 === (view.mode === 'composing'),
  'the composition is within its maximum length': view =>
    view.symbols.length <= MAX_KEY_RUN_COUNT,
  'the bar holds at most five candidates': view => view.candidates.length <= 5,
  'the page exists': view =>
    view.pageIndex >= 0 && view.pageIndex < Math.max(view.pageCount, 1),
  'an error has no candidates': view =>
    !view.errorCode || view.candidates.length === 0,
  'predictions need an empty box and an unlocked phone': view =>
    !view.isPredicting || (view.mode === 'idle' && !view.isDeviceLocked),
  'only Chinese composes': view =>
    view.mode !== 'composing' || view.language === 'chinese',
  'a password is never in the box': view =>
    !view.field.isPassword || (view.mode === 'idle' && !view.isPredicting),
  'the candidate grid is the only panel of a composition': view =>
    !view.panel ||
    (view.panel.type === 'candidates') === (view.mode === 'composing'),
  'the clipboard needs an unlocked phone': view =>
    view.panel?.type !== 'clipboard' || !view.isDeviceLocked,
};

function listViolations(view) {
  return Object.keys(VIEW_INVARIANTS).filter(
    name => !VIEW_INVARIANTS[name](view),
  );
}

test('any sequence of actions keeps the invariants and raises no error', async () => {
  const action = fc.oneof(
    {weight: 15, arbitrary: userAction},
    {weight: 1, arbitrary: systemAction},
  );
  await assertKeyboardProperty(
    {settings: inputSettings, actions: listActions(action)},
    async ({settings, actions}, createKeyboard) => {
      const keyboard = await createKeyboard(settings);

      for (const nextAction of actions) {
        performAction(keyboard, nextAction);
        await keyboard.waitUntilIdle();
        expect(listViolations(keyboard.getView())).toEqual([]);
      }

      expect(keyboard.services.notices.store.getState().codes).toEqual([]);
    },
  );
});

test('only Escape and Backspace end a composition without committing it', async () => {
  const action = userAction.filter(
    candidateAction =>
      !/Escape|Backspace/.test(JSON.stringify(candidateAction)),
  );
  await assertKeyboardProperty(
    {settings: inputSettings, actions: listActions(action)},
    async ({settings, actions}, createKeyboard) => {
      const keyboard = await createKeyboard(settings);
      const commitText = jest.spyOn(keyboard.getEditor(), 'commitText');

      for (const nextAction of actions) {
        const wasComposing = keyboard.getView().mode === 'composing';
        commitText.mockClear();
        performAction(keyboard, nextAction);
        await keyboard.waitUntilIdle();
        const hasEnded =
          wasComposing && keyboard.getView().mode !== 'composing';
        expect(hasEnded && commitText.mock.calls.length === 0).toBe(false);
      }
    },
  );
});

test.each(['password', 'incognito'])(
  'no action in a field of type %s writes to the database or the settings',
  async fieldType => {
    await assertKeyboardProperty(
      {settings: inputSettings, actions: listActions(userAction)},
      async ({settings, actions}, createKeyboard) => {
        // Sym+Del stores the chosen script, which is a preference and not typed text.
        const keyboard = await createKeyboard({
          ...settings,
          fieldType,
          symDelShortcut: false,
        });
        const {storage, userDatabaseFile} = keyboard.platform;
        const writeSettings = jest.spyOn(storage, 'multiSet');
        const inspectStatement = jest.fn();
        userDatabaseFile.simulator.injectFault(inspectStatement);

        actions.forEach(action => performAction(keyboard, action));
        await keyboard.waitUntilIdle();

        expect(writeSettings).not.toHaveBeenCalled();
        expect(inspectStatement).not.toHaveBeenCalledWith(
          expect.objectContaining({isWrite: true}),
        );
      },
    );
  },
);
