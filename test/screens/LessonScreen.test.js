import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTextEditor} from '../../dev/fakes/ime/createTextEditor.js';
import {renderApp} from '../support/renderApp.js';

const SYMBOLS_LESSON_KEYS =
  's u c l Space j i a p Space d k u Space x l g Space z j r u p Space';

/** Opens a lesson with the keyboard's commits connected to its field. */
async function openLesson(lessonId, settings) {
  const {services, platform} = await renderApp(`/lesson/${lessonId}`, {
    settings,
  });
  const {simulator} = platform.imeModule;
  let eventTime = 0;

  await act(async () => {
    simulator.focusEditor({
      ...createTextEditor({isOwnApp: true}),
      commitText: text =>
        fireEvent.changeText(screen.getByLabelText('Key capture'), text),
    });
    await simulator.waitUntilIdle();
  });

  async function pressSoftKeys(keys) {
    for (const key of keys.split(' ')) {
      eventTime += 100;
      await act(() => services.inputController.pressSoftKey({key, eventTime}));
    }
  }

  return {services, pressSoftKeys};
}

test('the hint names the key of the next symbol', async () => {
  const {pressSoftKeys} = await openLesson('symbols');

  await pressSoftKeys('s');

  expect(screen.getByText('Press U for ㄧ')).toBeOnTheScreen();
});

test('the correct word advances to the next drill', async () => {
  const {pressSoftKeys} = await openLesson('symbols');

  await pressSoftKeys('s u c l Space');

  expect(screen.getByTestId('drillWord')).toHaveTextContent('我們');
});

test('a wrong word is pointed out', async () => {
  const {pressSoftKeys} = await openLesson('symbols');

  await pressSoftKeys('j i Space');

  expect(screen.getByText('That was “我”. Try again.')).toBeVisible();
});

test('a lesson can be finished with Simplified output set', async () => {
  const {pressSoftKeys} = await openLesson('symbols', {script: 'simp'});

  await pressSoftKeys(SYMBOLS_LESSON_KEYS);

  expect(screen.getByText('Lesson complete')).toBeVisible();
});

test('finishing stores the result', async () => {
  const {services, pressSoftKeys} = await openLesson('symbols');

  await pressSoftKeys(`q Backspace ${SYMBOLS_LESSON_KEYS}`);

  expect(
    services.settings.store.getState().lessonResults.symbols.accuracy,
  ).toBe(95);
});

test('practice adds nothing to the dictionary', async () => {
  const {services, pressSoftKeys} = await openLesson('symbols');

  await pressSoftKeys(SYMBOLS_LESSON_KEYS);

  expect(services.userDictionary.countWords()).toBe(0);
});

test('"Next lesson" opens the following lesson', async () => {
  const {pressSoftKeys} = await openLesson('symbols');
  await pressSoftKeys(SYMBOLS_LESSON_KEYS);

  fireEvent.press(screen.getByRole('button', {name: 'Next lesson'}));

  expect(await screen.findByTestId('drillWord')).toHaveTextContent('天氣');
});

test('offers the picker when Bopomelo is not the current keyboard', async () => {
  await renderApp('/lesson/symbols', {
    prepare: ({platform}) =>
      platform.imeModule.simulator.store.setState({isSelected: false}),
  });

  expect(
    await screen.findByRole('button', {name: 'Switch keyboard'}),
  ).toBeVisible();
});

test('an unknown lesson shows the not-found screen', async () => {
  await renderApp('/lesson/unknown');

  expect(screen.getByText('Page not found')).toBeVisible();
});
