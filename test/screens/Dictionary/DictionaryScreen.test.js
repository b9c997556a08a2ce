import {fireEvent, screen, within} from '@testing-library/react-native';
import {MADOU, POMELO} from '../../support/userData.js';
import {pressButton, renderDictionary} from '../../support/userDataScreens.js';

// Lists and toasts update on timers, which would fire outside act().
jest.useFakeTimers();

function changeField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function searchFor(query) {
  changeField('Search word, Zhuyin or Pinyin', query);
}

describe('the list', () => {
  test('explains an empty dictionary', async () => {
    await renderDictionary();

    expect(screen.getByText('No words yet')).toBeOnTheScreen();
  });

  test('shows each word with its Zhuyin, source and frequency', async () => {
    await renderDictionary([{...POMELO, freq: 42}]);

    expect(
      screen.getByLabelText('文旦, ㄨㄣˊ ㄉㄢˋ, Manual, 42×'),
    ).toBeOnTheScreen();
  });

  test('shows only the words that match the search', async () => {
    await renderDictionary([POMELO, MADOU]);

    searchFor('madou');

    expect(await screen.findByText('1 found')).toBeOnTheScreen();
    expect(screen.queryByText('文旦')).toBeNull();
  });

  test('says so when no word matches', async () => {
    await renderDictionary([POMELO]);

    searchFor('柚');

    expect(await screen.findByText('No matching words')).toBeOnTheScreen();
  });

  test('starts a new word from a search without matches', async () => {
    await renderDictionary([POMELO]);
    searchFor('麻豆');
    await screen.findByText('No matching words');

    await pressButton('Add a word');

    expect(await screen.findByDisplayValue(MADOU.zhuyin)).toBeOnTheScreen();
  });

  test('loads more matches at the end of the list', async () => {
    await renderDictionary(
      Array.from({length: 130}, (_, index) => ({
        ...POMELO,
        hanzi: `文旦${index}`,
      })),
    );
    searchFor('文旦');
    await screen.findByText('More than 100 found');

    fireEvent(screen.getByTestId('wordList'), 'endReached');

    expect(await screen.findByText('130 found')).toBeOnTheScreen();
  });

  test('shows the words on retry after a read error', async () => {
    const {platform} = await renderDictionary([POMELO]);
    platform.userDatabaseFile.simulator.injectFault(() => 'disk I/O error');
    searchFor('文');
    await screen.findByText('Your words could not be read');

    platform.userDatabaseFile.simulator.clearFault();
    await pressButton('Try again');

    expect(await screen.findByText('文旦')).toBeOnTheScreen();
  });

  test('brings a swiped word back on undo', async () => {
    await renderDictionary([POMELO]);
    fireEvent.press(
      screen.getByTestId('swipeDeleteButton', {includeHiddenElements: true}),
    );
    await screen.findByText('No words yet');

    await pressButton('Undo');

    expect(await screen.findByText('文旦')).toBeOnTheScreen();
  });

  test('keeps the word and says why when it cannot be deleted', async () => {
    const {platform} = await renderDictionary([POMELO]);
    platform.userDatabaseFile.simulator.fillDisk();

    fireEvent.press(screen.getByText('文旦'));
    await pressButton('Delete');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('文旦')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function openAddForm() {
    const app = await renderDictionary();
    await pressButton('Add a word');
    return app;
  }

  test('adds a word with the suggested reading', async () => {
    await openAddForm();

    changeField('Word', '銀行');
    await screen.findByDisplayValue('ㄧㄣˊ ㄏㄤˊ');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(/^銀行, ㄧㄣˊ ㄏㄤˊ/),
    ).toBeOnTheScreen();
  });

  test('keeps a typed reading when the word changes', async () => {
    await openAddForm();

    changeField('Zhuyin', 'ㄗㄥㄐㄧㄥ');
    changeField('Word', '曾經');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(/^曾經, ㄗㄥ ㄐㄧㄥ/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Word', '', 'The word is missing'],
    ['Word', '一二三四五六七八九十一', 'A word has at most 10 characters'],
    ['Zhuyin', '', 'The Zhuyin is missing'],
    ['Zhuyin', 'wendan', 'The Zhuyin does not form valid syllables'],
    ['Frequency', '1.5', 'Enter 1 to 999,999'],
  ])('refuses %s %j with "%s"', async (label, text, message) => {
    await renderDictionary([POMELO]);
    fireEvent.press(screen.getByText('文旦'));

    changeField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('shows an edited frequency in the list', async () => {
    await renderDictionary([POMELO]);
    fireEvent.press(screen.getByText('文旦'));

    changeField('Frequency', '77');
    await pressButton('Save');

    expect(
      await within(screen.getByTestId('wordList')).findByText('77×'),
    ).toBeOnTheScreen();
  });

  test('refuses an edit that duplicates another word', async () => {
    await renderDictionary([POMELO, MADOU]);
    fireEvent.press(screen.getByText('文旦'));

    changeField('Word', '麻豆');
    await screen.findByDisplayValue(MADOU.zhuyin);
    await pressButton('Save');

    expect(
      await screen.findByText(/already in your dictionary/),
    ).toBeOnTheScreen();
  });

  test('keeps the typed text and says why when the disk is full', async () => {
    const {platform} = await openAddForm();
    platform.userDatabaseFile.simulator.fillDisk();

    changeField('Word', '文旦');
    await screen.findByDisplayValue(POMELO.zhuyin);
    await pressButton('Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('文旦')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await openAddForm();
    changeField('Zhuyin', 'ㄨㄣˊ');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
