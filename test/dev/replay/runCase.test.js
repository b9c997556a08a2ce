import {runCase} from '../../../dev/replay/runCase.js';

function runObjectCase(replayCase) {
  return runCase(JSON.stringify(replayCase));
}

test('reports "Error" for a division by zero', async () => {
  expect(await runObjectCase({keys: '= 5 / 0'})).toMatchObject({
    phoneticText: '= 5 / 0',
    noticeText: 'Error',
  });
});

test('reports the messages sent from a chat field', async () => {
  const result = await runObjectCase({
    keys: 's u c l Shift+Enter',
    fieldType: 'chat',
  });

  expect(result).toMatchObject({sentMessages: ['你好'], hostText: ''});
});

test('starts every case with empty user data', async () => {
  const firstResult = await runObjectCase({keys: 't j'});

  await runObjectCase({keys: 't j Right '.repeat(8)});

  expect(await runObjectCase({keys: 't j'})).toEqual(firstResult);
});

test.each([
  [{keys: 't Spacebar'}, 'Spacebar'],
  [{keys: 'wait:soon'}, 'wait:soon'],
  [{keys: ['t']}, 'keys'],
  [{fieldType: 'secret'}, 'fieldType'],
  [{settings: {multiTapMs: 20}}, 'settings.multiTapMs'],
  [{settings: {deviceId: 'titan-9'}}, 'settings.deviceId'],
  [{settings: {abbrev: true}}, 'settings.abbrev'],
  [null, 'case'],
])('the error for %j names %s', async (replayCase, expectedName) => {
  expect(await runObjectCase(replayCase)).toEqual({
    error: expect.stringContaining(expectedName),
  });
});
