import {createTestKeyboard} from '../../support/createTestKeyboard.js';

const GREETING_KEYS = 's u c l Space';

async function createFaultyKeyboard(faultName) {
  const keyboard = await createTestKeyboard();
  keyboard.platform.userDatabaseFile.simulator[faultName]();
  const noticeCodes = new Set();
  keyboard.services.notices.store.subscribe(({codes}) =>
    codes.forEach(code => noticeCodes.add(code)),
  );
  return {...keyboard, getNoticeCodes: () => [...noticeCodes]};
}

test.each([
  ['fillDisk', 'saveFailed'],
  ['corruptFile', 'userDatabaseReset'],
])('commits the text after %s, with the notice %s', async (faultName, code) => {
  const keyboard = await createFaultyKeyboard(faultName);

  await keyboard.pressKeys(GREETING_KEYS);

  expect(keyboard.getHostText()).toBe('你好');
  expect(keyboard.getNoticeCodes()).toEqual([code]);
});

test('learns again once the disk has space', async () => {
  const keyboard = await createFaultyKeyboard('fillDisk');
  await keyboard.pressKeys(GREETING_KEYS);

  keyboard.platform.userDatabaseFile.simulator.clearFault();
  await keyboard.pressKeys(GREETING_KEYS);

  expect(keyboard.getUserWords()).toEqual([{hanzi: '你好', freq: 1}]);
});

test('learns into a new file after corruption', async () => {
  const keyboard = await createFaultyKeyboard('corruptFile');

  await keyboard.pressKeys(`${GREETING_KEYS} ${GREETING_KEYS}`);

  expect(keyboard.getUserWords()).toEqual([{hanzi: '你好', freq: 1}]);
});

test('stops offering the words of a quarantined file', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.services.userDictionary.addWord({hanzi: '侏', zhuyin: 'ㄓㄨ'});
  keyboard.platform.userDatabaseFile.simulator.corruptFile();

  await keyboard.pressKeys(`${GREETING_KEYS} t j`);

  expect(keyboard.getCandidates()).not.toContain('侏');
});
