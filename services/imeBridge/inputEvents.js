/** The session until the engine attaches. Native session ids start at 1. */
const DETACHED_SESSION = {
  type: 'session',
  sessionId: 0,
  editor: null,
  hasHardwareKeyboard: false,
  isDeviceLocked: false,
};

/** The ordered stream of session, key, selection, motion and timeout events. */
export function createInputEvents(imeModule) {
  const listeners = new Set();
  let session = DETACHED_SESSION;
  let lastSequenceNumber = 0;

  imeModule.addListener('onInputEvent', event => {
    if (event.type === 'key') {
      // attachEngine emits every unanswered key again.
      if (event.sequenceNumber <= lastSequenceNumber) {
        return;
      }
      lastSequenceNumber = event.sequenceNumber;
    } else if (event.type === 'session') {
      session = event;
    }
    listeners.forEach(listener => listener(event));
  });

  function subscribeToInputEvents(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {subscribeToInputEvents, getSession: () => session};
}
