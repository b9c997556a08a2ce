import {
  createKeyEvent,
  getMetaState,
} from '../../../../dev/fakes/createKeyEvent.js';
import {createTextEditor} from '../../../../dev/fakes/ime/createTextEditor.js';
import {EDITOR_ACTIONS} from '../../../../dev/fakes/ime/fieldTypes.js';
import {getProfile} from '../../../../engine/input/devices/profiles.js';

/** Returns an editor that held `text` and then received `keys`, such as 'Shift+Left x'. */
function editText(text, keys, fieldType = 'multiline') {
  const profile = getProfile('generic');
  const editor = createTextEditor({fieldType});
  let clipboardText = '';
  const clipboard = {
    getText: () => clipboardText,
    setText(copiedText) {
      clipboardText = copiedText;
    },
  };

  editor.commitText(text);
  for (const chord of keys.split(' ')) {
    const [keyName, modifier] = chord.split('+').reverse();
    const metaState = modifier ? getMetaState(modifier, profile) : 0;
    editor.sendKeyEvent(
      createKeyEvent(keyName, profile, {metaState}),
      clipboard,
    );
  }
  return editor;
}

test.each([
  ['', 'a Space Shift+b', 'a B'],
  ['a', 'Tab Escape', 'a'],
  ['', 'Backspace', ''],
  ['好👨‍👩‍👧', 'Backspace', '好'],
  ['你好嗎', 'Shift+Left Shift+Left Backspace', '你'],
  ['你好嗎', 'Shift+Left Shift+Left Shift+Right x', '你好x'],
  ['你好嗎', 'Shift+Left Shift+Left Left x', '你x好嗎'],
  ['你好', 'Home Delete', '好'],
  ['😊😊', 'Left x', '😊x😊'],
  ['ab\ncd', 'Left Up x', 'axb\ncd'],
  ['ab\ncd', 'Up Home Down x', 'ab\nxcd'],
  ['ab\ncd', 'Alt+Backspace', 'ab\n'],
  ['a', 'Enter b', 'a\nb'],
  ['你好', 'Shift+Left Ctrl+x Home Ctrl+v', '好你'],
  ['你好', 'Ctrl+a Ctrl+c Right Ctrl+v', '你好你好'],
])('%j followed by %s gives %j', (text, keys, expectedText) => {
  expect(editText(text, keys).getText()).toBe(expectedText);
});

test('Enter in a chat field sends the text and clears the field', () => {
  const editor = editText('你好', 'Enter', 'chat');

  expect(editor.sentMessages).toEqual(['你好']);
  expect(editor.getText()).toBe('');
});

test('Shift+Enter in a chat field inserts a line break', () => {
  expect(editText('你好', 'Shift+Enter', 'chat').getText()).toBe('你好\n');
});

test('Enter in a single-line field performs its action', () => {
  const editor = editText('天氣', 'Enter', 'search');

  expect(editor.performedActionIds).toEqual([EDITOR_ACTIONS.SEARCH]);
});

test('a password field refuses to cut', () => {
  expect(editText('secret', 'Ctrl+a Ctrl+x', 'password').getText()).toBe(
    'secret',
  );
});
