import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from './renderApp.js';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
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
  fireEvent.press(await screen.findByText(title));
}
