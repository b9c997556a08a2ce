/** Runs asynchronous tasks one at a time, in the order given. */
export function createSerialQueue(onError) {
  let lastTask = Promise.resolve();

  /** Resolves when `task` has ended. A failure goes to `onError`, and later tasks still run. */
  function enqueueTask(task) {
    lastTask = lastTask.then(task).catch(onError);
    return lastTask;
  }

  /** Also waits for the tasks that are added meanwhile. */
  async function waitUntilIdle() {
    let awaitedTask;
    while (awaitedTask !== lastTask) {
      awaitedTask = lastTask;
      await awaitedTask;
    }
  }

  return {enqueueTask, waitUntilIdle};
}
