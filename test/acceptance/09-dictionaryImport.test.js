import {act, screen} from '@testing-library/react-native';
import {createTextEditor} from '../../dev/fakes/ime/createTextEditor.js';
import {createTextFile} from '../support/userData.js';
import {renderDictionary, selectMenuItem} from '../support/userDataScreens.js';

const LINES = [
  '柚安\tㄧㄡˋ ㄢ',
  '蚊蛋\tㄨㄣˊ ㄉㄢˋ\t3',
  'this line has no reading',
  '擬郝\tㄋㄧˇ ㄏㄠˇ',
];

async function importLines() {
  const app = await renderDictionary();
  app.platform.files.simulator.selectFile(createTextFile(LINES.join('\n')));
  await selectMenuItem('Import a file');
  return app;
}

test('reads "3 added, 1 skipped" for 3 valid lines and 1 bad line', async () => {
  await importLines();

  expect(await screen.findByText('3 added, 1 skipped')).toBeOnTheScreen();
});

test('offers an imported word when its Zhuyin is typed', async () => {
  const {services, platform} = await importLines();
  await screen.findByText('3 words', {includeHiddenElements: true});
  const {simulator} = platform.imeModule;

  await act(async () => {
    simulator.focusEditor(createTextEditor({fieldType: 'text'}));
    await simulator.waitUntilIdle();
    for (const [index, key] of ['s', 'u', 'c', 'l'].entries()) {
      await services.inputController.pressSoftKey({
        key,
        eventTime: index * 100,
      });
    }
  });

  const {candidates} = services.inputController.store.getState();
  expect(candidates.map(({text}) => text)).toContain('擬郝');
});
