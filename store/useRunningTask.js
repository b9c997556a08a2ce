import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

/** Returns `selector(runningTask)`; runningTask is null while the task runner is idle. */
export default function useRunningTask(selector) {
  const {taskRunner} = useServices();

  return useStore(taskRunner.store, state => selector(state.runningTask));
}
