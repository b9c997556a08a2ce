import {createKeyEvent, getMetaState, hasKey} from '../fakes/createKeyEvent.js';

const KEY_NAMES = {
  Space: 'Space',
  Enter: 'Enter',
  Backspace: 'Backspace',
  Delete: 'Delete',
  Escape: 'Escape',
  Tab: 'Tab',
  ShiftLeft: 'Shift',
  ShiftRight: 'RightShift',
  AltLeft: 'Alt',
  AltRight: 'Sym',
  ControlLeft: 'Ctrl',
  ControlRight: 'Ctrl',
  ArrowUp: 'Up',
  ArrowDown: 'Down',
  ArrowLeft: 'Left',
  ArrowRight: 'Right',
  PageUp: 'PageUp',
  PageDown: 'PageDown',
  Home: 'Home',
  End: 'End',
  Backquote: '`',
  Minus: '-',
  Equal: '=',
  BracketLeft: '[',
  BracketRight: ']',
  Backslash: '\\',
  Semicolon: ';',
  Quote: "'",
  Comma: ',',
  Period: '.',
  Slash: '/',
};

/** The backquote key stands for the phone's currency or Fn key, where it has one. */
function getKeyName(code, profile) {
  const phoneKey =
    code === 'Backquote' &&
    ['Currency', 'Fn'].find(key => hasKey(profile, key));
  return (
    phoneKey ||
    (KEY_NAMES[code] ?? /^(?:Key|Digit)(.)$/.exec(code)?.[1].toLowerCase())
  );
}

/** Sends the laptop's keys to the input method as the phone of `profile` would. */
export function connectLaptopKeyboard({simulator, profile}) {
  const heldKeys = new Set();

  function handleKey(event) {
    const keyName = getKeyName(event.code, profile);
    if (!event.isTrusted || !keyName || event.metaKey) {
      return;
    }
    const action = event.type === 'keydown' ? 'down' : 'up';
    if (action === 'down') {
      heldKeys.add(keyName);
    } else {
      heldKeys.delete(keyName);
    }
    if (!simulator.getEditor()) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    simulator.dispatchKey(
      createKeyEvent(keyName, profile, {
        action,
        eventTime: Math.round(event.timeStamp),
        repeatCount: event.repeat ? 1 : 0,
        metaState: [...heldKeys].reduce(
          (flags, heldKey) => flags | getMetaState(heldKey, profile),
          0,
        ),
      }),
    );
  }

  window.addEventListener('keydown', handleKey, {capture: true});
  window.addEventListener('keyup', handleKey, {capture: true});
  window.addEventListener('blur', () => heldKeys.clear());
}
