import {createStore} from 'zustand/vanilla';
import {isBounce} from '../../engine/input/debounce.js';
import {normalizeKeyEvent} from '../../engine/input/devices/normalizeKey.js';
import {resolveProfile} from '../../engine/input/devices/profiles.js';
import {getHardwareLayoutId} from '../../engine/input/keys/zhuyinKeys.js';
import {INITIAL_MODIFIERS} from '../../engine/input/modifiers.js';
import {findLayoutKey, getLayout} from '../../engine/zhuyin/layouts.js';
import {
  flushTranslation,
  getDachenKey,
  getPendingSymbol,
  INITIAL_TRANSLATION,
  translateKeyPress,
} from './dachenTranslation.js';
import {KEYSTROKES, MODIFIER_BITS} from './hidKeyboard.js';
import {reduceHostKey} from './hostKeys.js';

/** At two paced reports a character, this much text takes about 10 s. */
export const MAX_TEXT_LENGTH = 500;

const INITIAL_STATE = {
  /** MODIFIER_BITS that the on-screen keys add to the next key. */
  latchedModifiers: 0,
  hardwareModifiers: INITIAL_MODIFIERS,
  /** `status` is 'idle', 'pending', 'sent', 'unsupported', 'tooLong' or 'failed'. */
  lastKey: {key: null, status: 'idle'},
};

/** Sends hardware, soft and on-screen keys to the connected host, in order. */
export function createKeyForwarder({bt, settings, buildInfo}) {
  const store = createStore(() => INITIAL_STATE);
  let translation = INITIAL_TRANSLATION;
  let multiTapTimer = null;
  let lastRelease = null;

  function showKey(key, status) {
    store.setState({lastKey: {key, status}});
  }

  async function showDelivery(key, delivery) {
    showKey(key, 'sent');
    if (!(await delivery)) {
      showKey(key, 'failed');
    }
  }

  function sendKey(key, modifierBits, displayedKey = key) {
    if (!KEYSTROKES.has(key)) {
      showKey(key, 'unsupported');
      return;
    }
    const {code, modifiers} = KEYSTROKES.get(key);
    showDelivery(displayedKey, bt.sendKey(code, modifiers | modifierBits));
  }

  function applyTranslation({state, symbols}) {
    translation = state;
    clearTimeout(multiTapTimer);
    symbols.forEach(symbol => sendKey(getDachenKey(symbol), 0, symbol));
    const pendingSymbol = getPendingSymbol(state);
    if (pendingSymbol) {
      showKey(pendingSymbol, 'pending');
      multiTapTimer = setTimeout(
        flushPendingSymbol,
        settings.store.getState().multiTapMs,
      );
    }
  }

  function flushPendingSymbol() {
    applyTranslation(flushTranslation(translation));
  }

  /** Precedes every key other than a Zhuyin symbol. */
  function endSyllable() {
    flushPendingSymbol();
    translation = INITIAL_TRANSLATION;
  }

  /** Sends a character or a named key, with the latched modifiers. */
  function pressKey(key, modifierBits = 0) {
    const {latchedModifiers} = store.getState();
    endSyllable();
    store.setState({latchedModifiers: 0});
    sendKey(key, modifierBits | latchedModifiers);
  }

  /** Sends a key of a keyboard: as Zhuyin if that is on and no modifier applies. */
  function pressKeyboardKey(press, layoutId) {
    const {key, positionalKey = key, modifierBits = 0, isRepeat} = press;
    const {bluetoothZhuyinOn, multiTapMs} = settings.store.getState();
    const hasModifier =
      (modifierBits | store.getState().latchedModifiers) !== 0;
    const layoutKey = findLayoutKey(getLayout(layoutId), positionalKey);
    if (!bluetoothZhuyinOn || hasModifier || !layoutKey) {
      pressKey(key, modifierBits);
    } else if (!isRepeat) {
      applyTranslation(
        translateKeyPress(translation, {...press, layoutKey}, multiTapMs),
      );
    }
  }

  /** Types a clip or a symbol from one of the keyboard's panels: all of it, or nothing. */
  function typeText(text) {
    const characters = [...text];
    const unsupportedCharacter = characters.find(
      character => !KEYSTROKES.has(character),
    );
    endSyllable();
    if (unsupportedCharacter) {
      showKey(unsupportedCharacter.replace(/[\r\n]/, '↵'), 'unsupported');
    } else if (characters.length > MAX_TEXT_LENGTH) {
      showKey(null, 'tooLong');
    } else {
      showDelivery(
        null,
        bt.sendKeys(characters.map(character => KEYSTROKES.get(character))),
      );
    }
  }

  function toggleModifier(name) {
    store.setState(({latchedModifiers}) => ({
      latchedModifiers: latchedModifiers ^ MODIFIER_BITS[name],
    }));
  }

  function handleHardwareKey(event) {
    const currentSettings = settings.store.getState();
    const profile = resolveProfile({
      settings: currentSettings,
      buildInfo,
      inputDevice: event.device,
    });
    const keyEvent = normalizeKeyEvent(event, profile);
    const hasBounced = isBounce(
      lastRelease,
      keyEvent,
      currentSettings.debounceMs,
    );
    if (keyEvent.action === 'up') {
      lastRelease = keyEvent;
    }
    const {modifiers, hostKey} = reduceHostKey(
      store.getState().hardwareModifiers,
      {...keyEvent, hasBounced},
      profile,
    );
    store.setState({hardwareModifiers: modifiers});
    if (hostKey) {
      const {eventTime, isRepeat} = keyEvent;
      const layoutId = getHardwareLayoutId({
        settings: currentSettings,
        profile,
      });
      pressKeyboardKey({...hostKey, eventTime, isRepeat}, layoutId);
    }
  }

  /** The key consumer to register with the input controller. */
  function handleInputEvent(event) {
    if (event.type === 'key') {
      handleHardwareKey(event);
    } else if (event.type === 'character') {
      pressKey(event.character);
    } else if (event.type === 'softKey' && event.key === 'Shift') {
      toggleModifier('Shift');
    } else if (event.type === 'softKey') {
      pressKeyboardKey(event, settings.store.getState().softLayoutId);
    }
  }

  /** Forgets the latched modifiers and the pending symbol. */
  function resetKeys() {
    clearTimeout(multiTapTimer);
    translation = INITIAL_TRANSLATION;
    store.setState(INITIAL_STATE);
  }

  return {
    store,
    handleInputEvent,
    pressKey,
    typeText,
    toggleModifier,
    resetKeys,
  };
}
