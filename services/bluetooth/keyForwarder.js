import {createStore} from 'zustand/vanilla';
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

const INITIAL_STATE = {
  /** MODIFIER_BITS that the on-screen keys add to the next key. */
  latchedModifiers: 0,
  hardwareModifiers: INITIAL_MODIFIERS,
  /** `status` is 'idle', 'pending', 'sent', 'unsupported' or 'failed'. */
  lastKey: {key: null, status: 'idle'},
};

/** Sends hardware, soft and on-screen keys to the connected host, in order. */
export function createKeyForwarder({bt, settings, buildInfo}) {
  const store = createStore(() => INITIAL_STATE);
  let translation = INITIAL_TRANSLATION;
  let multiTapTimer = null;

  async function sendKey(key, modifierBits, displayedKey = key) {
    const keystroke = KEYSTROKES.get(key);
    const showStatus = status =>
      store.setState({lastKey: {key: displayedKey, status}});
    if (!keystroke) {
      showStatus('unsupported');
      return;
    }
    showStatus('sent');
    const wasSent = await bt.sendKey(
      keystroke.code,
      keystroke.modifiers | modifierBits,
    );
    if (!wasSent) {
      showStatus('failed');
    }
  }

  function applyTranslation({state, symbols}) {
    translation = state;
    clearTimeout(multiTapTimer);
    symbols.forEach(symbol => sendKey(getDachenKey(symbol), 0, symbol));
    const pendingSymbol = getPendingSymbol(state);
    if (pendingSymbol) {
      store.setState({lastKey: {key: pendingSymbol, status: 'pending'}});
      multiTapTimer = setTimeout(
        flushPendingSymbol,
        settings.store.getState().multiTapMs,
      );
    }
  }

  function flushPendingSymbol() {
    applyTranslation(flushTranslation(translation));
  }

  /** Sends a character or a named key, with the latched modifiers. */
  function pressKey(key, modifierBits = 0) {
    const {latchedModifiers} = store.getState();
    flushPendingSymbol();
    // Any key other than a Zhuyin symbol ends the syllable.
    translation = INITIAL_TRANSLATION;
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
    const {modifiers, hostKey} = reduceHostKey(
      store.getState().hardwareModifiers,
      keyEvent,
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

  return {store, handleInputEvent, pressKey, toggleModifier, resetKeys};
}
