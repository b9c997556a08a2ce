/**
 * The asynchronous boundary between JavaScript and a native module. Events and
 * calls each arrive later and in order. It runs on microtasks, so it needs no
 * timer and works under a virtual clock.
 */
export function createTransport() {
  const subscriptions = new Set();
  const progressCallbacks = [];
  let lastCall = Promise.resolve();
  let inFlightCount = 0;

  function finishMessage() {
    inFlightCount -= 1;
    progressCallbacks.splice(0).forEach(callback => callback());
  }

  function addListener(eventName, listener) {
    const subscription = {eventName, listener};
    subscriptions.add(subscription);
    return {remove: () => void subscriptions.delete(subscription)};
  }

  /** As on the phone, an event that has no listener is lost. */
  async function emitEvent(eventName, payload) {
    inFlightCount += 1;
    await Promise.resolve();
    try {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) {
          subscription.listener(payload);
        }
      }
    } finally {
      finishMessage();
    }
  }

  /** Wraps `implementation` as an asynchronous function of the main thread. */
  function defineFunction(implementation) {
    return (...parameters) => {
      inFlightCount += 1;
      const result = lastCall.then(() => implementation(...parameters));
      // The second step lets the caller see the result before any waiter runs.
      lastCall = Promise.allSettled([result]).then(finishMessage);
      return result;
    };
  }

  /** Resolves once no message is in flight and `isBusy` returns false. */
  async function waitUntilIdle(isBusy) {
    while (inFlightCount > 0 || isBusy()) {
      await new Promise(resolve => progressCallbacks.push(resolve));
    }
  }

  return {addListener, emitEvent, defineFunction, waitUntilIdle};
}
