import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';

test.each([
  ['version', /^Version \d+\.\d+\.\d+$/],
  ['privacy statement', 'Nothing is collected'],
  ['licence of the lexicon', /LGPL-2\.1/],
  ['licence of the font', /OFL-1\.1/],
])('shows the %s', async (_description, expectedText) => {
  await renderApp('/about');

  expect(screen.getByText(expectedText)).toBeVisible();
});
