import {useStore} from 'zustand';
import useServices from '../hooks/useServices.js';

/** Returns the task runner's outcome if its type is one of `taskTypes`, else null. */
export default function useTaskOutcome(taskTypes) {
  const {taskRunner} = useServices();

  return useStore(taskRunner.store, ({outcome}) =>
    taskTypes.includes(outcome?.type) ? outcome : null,
  );
}
