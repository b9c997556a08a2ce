import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from './renderApp.js';

/** Also flushes the updates that the handler makes before its first timer or query. */
function pressElement(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name) {
  await pressElement(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

/** Renders the Dictionary screen with `words`, and waits for its list. */
export async function renderDictionary(words = []) {
  const app = await renderApp('/dictionary', {
    prepare: ({services}) => words.forEach(services.userDictionary.addWord),
  });
  await screen.findByRole('button', {name: 'Add a word'});
  return app;
}

export async function selectMenuItem(title) {
  await pressButton('Import and export');
  await pressElement(await screen.findByText(title));
}
