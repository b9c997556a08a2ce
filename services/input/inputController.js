import {normalizeKeyEvent} from '../../engine/input/devices/normalizeKey.js';
import {createEngineRunner} from './engineRunner.js';
import {createProfileTracker} from './profileTracker.js';
import {createScreenHooks} from './screenHooks.js';
import {createSerialQueue} from './serialQueue.js';

/** A change to one of these alters the candidates already in the bar. */
const CANDIDATE_SETTING_KEYS = ['abbrevOn', 'toneOptional', 'predictOn'];

/**
 * Connects the input method service and the keyboard view to the engine. Native
 * events and touches share one serial queue, so they take effect in order.
 */
export function createInputController(services) {
  const {imeBridge, settings, notices, converter, clipboard, buildInfo} =
    services;
  const {enqueueTask, waitUntilIdle} = createSerialQueue(() =>
    notices.show('unexpectedError'),
  );
  let isOwnEditorFocused = false;

  const profileTracker = createProfileTracker(services);
  const screenHooks = createScreenHooks({
    isOwnEditorFocused: () => isOwnEditorFocused,
    onChange: () => enqueueTask(handleScreenHooksChange),
  });
  const engine = createEngineRunner({...services, getContext});

  function getContext() {
    const practice = screenHooks.getPractice();
    const values = settings.store.getState();
    return {
      settings: practice ? {...values, ...practice.settingOverrides} : values,
      profile: profileTracker.getProfile(),
      converter,
      clips: clipboard.store.getState(),
      apiLevel: buildInfo.apiLevel,
      isPractice: practice !== null,
      hasKeyConsumer: screenHooks.getKeyConsumer() !== null,
    };
  }

  function bindKeyCodes() {
    return profileTracker.bindKeyCodes(screenHooks.getKeyConsumer() !== null);
  }

  function handleScreenHooksChange() {
    if (isOwnEditorFocused) {
      engine.applyEvent({type: 'resetInput'});
      bindKeyCodes();
    }
  }

  async function handleKey(event) {
    const {sessionId, sequenceNumber} = event;
    profileTracker.setInputDevice(event.device);
    bindKeyCodes();

    const consumeKey = screenHooks.getKeyConsumer();
    if (consumeKey) {
      await imeBridge.applyOperations(sessionId, sequenceNumber, []);
      consumeKey(event);
      return;
    }
    const keyEvent = {
      type: 'key',
      ...normalizeKeyEvent(event, profileTracker.getProfile()),
    };
    if (keyEvent.action === 'down') {
      reportPracticeKey(keyEvent);
    }
    await engine.handleInput(keyEvent, sequenceNumber);
  }

  function reportPracticeKey({key, eventTime, isRepeat}) {
    if (!isRepeat) {
      screenHooks.getPractice()?.onKey?.({key, eventTime});
    }
  }

  /** Handles a soft key, a soft character or a motion event. */
  async function handleTouch(event) {
    const consumeKey = screenHooks.getKeyConsumer();
    if (consumeKey) {
      consumeKey(event);
    } else if (event.type === 'motion' && event.action !== 'up') {
      engine.applyEvent(event);
    } else {
      await engine.handleInput(event);
    }
  }

  function handleSession(event) {
    isOwnEditorFocused = Boolean(event.editor?.isOwnApp);
    engine.applyEvent(event);
    bindKeyCodes();
  }

  /** Native has given the pending keys to the host, and bypasses us until we attach. */
  function handleTimeout() {
    notices.show('inputTimeout');
    return imeBridge.attachEngine();
  }

  function handleSettingsChange(values, previousValues) {
    bindKeyCodes();
    if (
      CANDIDATE_SETTING_KEYS.some(key => values[key] !== previousValues[key])
    ) {
      engine.applyEvent({type: 'refreshCandidates'});
    }
  }

  const nativeEventHandlers = {
    key: handleKey,
    motion: handleTouch,
    session: handleSession,
    selection: engine.applyEvent,
    timeout: handleTimeout,
  };

  async function start() {
    imeBridge.subscribeToInputEvents(event => {
      enqueueTask(() => nativeEventHandlers[event.type](event));
    });
    settings.store.subscribe((values, previousValues) => {
      // The script toggle shows at once, even while the queue waits for a send.
      engine.publishView();
      enqueueTask(() => handleSettingsChange(values, previousValues));
    });
    clipboard.store.subscribe(() => {
      enqueueTask(() => engine.applyEvent({type: 'refreshClipboardPanel'}));
    });
    await bindKeyCodes();
    await imeBridge.attachEngine();
  }

  function enqueueCommand(type, parameters) {
    return enqueueTask(() => engine.handleInput({...parameters, type}));
  }

  return {
    store: engine.store,
    start,
    waitUntilIdle,
    registerKeyConsumer: screenHooks.registerKeyConsumer,
    startPractice: screenHooks.startPractice,
    pressSoftKey: softKey =>
      enqueueTask(() => {
        reportPracticeKey(softKey);
        return handleTouch({...softKey, type: 'softKey'});
      }),
    typeCharacter: (character, eventTime) =>
      enqueueTask(() => handleTouch({type: 'character', character, eventTime})),
    selectCandidate: slotIndex =>
      enqueueCommand('selectCandidate', {slotIndex}),
    forgetCandidate: slotIndex =>
      enqueueCommand('forgetCandidate', {slotIndex}),
    turnPage: delta => enqueueCommand('turnPage', {delta}),
    applySwipe: swipe => enqueueCommand('applySwipe', swipe),
    toggleLanguage: () => enqueueCommand('toggleLanguage'),
    toggleCalculator: () => enqueueCommand('toggleCalculator'),
    openPanel: panelType => enqueueCommand('openPanel', {panelType}),
    closePanel: () => enqueueCommand('closePanel'),
    selectPanelTab: tabIndex => enqueueCommand('selectPanelTab', {tabIndex}),
    selectPanelItem: itemIndex =>
      enqueueCommand('selectPanelItem', {itemIndex, keepsSymbolsOpen: true}),
    toggleClipPin: itemIndex => enqueueCommand('toggleClipPin', {itemIndex}),
    deleteClip: itemIndex => enqueueCommand('deleteClip', {itemIndex}),
  };
}
