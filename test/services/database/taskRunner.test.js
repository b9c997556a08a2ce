import {createTaskRunner} from '../../../services/database/taskRunner.js';

test('keeps the result of a task as its outcome', async () => {
  const runner = createTaskRunner();

  await runner.runTask('importFile', async () => ({addedCount: 1}));

  expect(runner.store.getState()).toEqual({
    runningTask: null,
    outcome: {type: 'importFile', result: {addedCount: 1}},
  });
});

test('ignores a second task while one is running', async () => {
  const runner = createTaskRunner();
  const secondTask = jest.fn();

  await runner.runTask('importFile', () =>
    runner.runTask('exportFile', secondTask),
  );

  expect(secondTask).not.toHaveBeenCalled();
});

test('publishes progress once for each whole percent', async () => {
  const runner = createTaskRunner();
  const values = [];
  runner.store.subscribe(({runningTask}) => values.push(runningTask?.progress));

  await runner.runTask('importFile', ({onProgress}) =>
    [0.501, 0.502, 0.75].forEach(onProgress),
  );

  expect(values).toEqual([null, 0.5, 0.75, undefined]);
});
