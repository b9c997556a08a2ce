import {createStore} from 'zustand/vanilla';

/**
 * Runs one import, export, backup or restore at a time. The task outlives its
 * screen: `store` holds `{runningTask: {type, progress}, outcome: {type, result,
 * error}}`, each null when there is none. `progress` is null while a picker is open.
 */
export function createTaskRunner() {
  const store = createStore(() => ({runningTask: null, outcome: null}));
  let abortController = null;

  /** Runs `task({signal, onProgress})`. A cancelled task or a nullish result leaves no outcome. */
  async function runTask(type, task) {
    if (store.getState().runningTask) {
      return;
    }
    abortController = new AbortController();
    store.setState({runningTask: {type, progress: null}, outcome: null});

    function onProgress(exactProgress) {
      const progress = Math.floor(exactProgress * 100) / 100;
      if (progress !== store.getState().runningTask.progress) {
        store.setState({runningTask: {type, progress}});
      }
    }

    let outcome;
    try {
      const result = await task({signal: abortController.signal, onProgress});
      outcome = result ? {type, result} : null;
    } catch (error) {
      outcome = error.code === 'cancelled' ? null : {type, error};
    }
    store.setState({runningTask: null, outcome});
  }

  return {
    store,
    runTask,
    cancelTask: () => abortController?.abort(),
    dismissOutcome: () => store.setState({outcome: null}),
  };
}
