import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {createTexts} from '../../services/clipboard/createTestClipboard.js';
import {renderApp} from '../../support/renderApp.js';

// Reanimated warns about a ScrollView without a native tag.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

// Lists and toasts update on timers, which would fire outside act().
jest.useFakeTimers();

async function renderClipboard({history = [], favourites = [], settings} = {}) {
  return renderApp('/clipboard', {
    settings,
    async prepare({services, platform}) {
      const {simulator} = platform.imeModule;
      favourites.forEach(services.clipboard.addFavourite);
      [...history].reverse().forEach(text => simulator.copyText(text));
      await simulator.waitUntilIdle();
    },
  });
}

async function renderFavourites(favourites) {
  const app = await renderClipboard({favourites});
  pressText('Favourites');
  return app;
}

function pressText(text) {
  fireEvent.press(screen.getByText(text));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText('Text'), text);
}

function getRowTexts() {
  return screen
    .queryAllByTestId('clipPreview', {includeHiddenElements: true})
    .map(row => row.props.children);
}

describe('History', () => {
  test('shows "Nothing copied yet" when empty', async () => {
    await renderClipboard();

    expect(screen.getByText('Nothing copied yet')).toBeOnTheScreen();
  });

  test('the pin button moves a row to Favourites', async () => {
    await renderClipboard({history: ['一']});

    pressButton('Pin to favourites');
    pressText('Favourites');

    expect(getRowTexts()).toEqual(['一']);
  });

  test('Copy puts the whole of a shortened text on the system clipboard', async () => {
    const longText = '第一行\n'.repeat(100);
    const {platform} = await renderClipboard({history: ['一', longText]});

    fireEvent.press(screen.getAllByTestId('clipPreview')[1]);
    pressText('Copy');
    await act(platform.imeModule.simulator.waitUntilIdle);

    expect(platform.imeModule.simulator.getClipboardText()).toBe(longText);
  });

  test('saving an edit changes the row', async () => {
    await renderClipboard({history: ['一', '二']});

    pressText('二');
    pressText('Edit');
    enterText('貳');
    pressButton('Save');

    expect(getRowTexts()).toEqual(['一', '貳']);
  });

  test('the button behind a swiped row deletes it', async () => {
    await renderClipboard({history: ['一', '二']});

    fireEvent.press(
      screen.getAllByTestId('swipeDeleteButton', {
        includeHiddenElements: true,
      })[0],
    );

    expect(getRowTexts()).toEqual(['二']);
  });

  test('Undo returns a deleted row to its position', async () => {
    await renderClipboard({history: ['一', '二', '三']});
    pressText('二');
    pressText('Delete');
    expect(getRowTexts()).toEqual(['一', '三']);

    pressButton('Undo');

    expect(getRowTexts()).toEqual(['一', '二', '三']);
  });

  test.each([
    ['Clear history', []],
    ['Cancel', ['一']],
  ])('Clear followed by %s leaves %j', async (answer, expectedTexts) => {
    await renderClipboard({history: ['一']});

    pressButton('Clear');
    pressButton(answer);

    expect(getRowTexts()).toEqual(expectedTexts);
  });
});

describe('recording', () => {
  test('a copy made after the switch is turned off adds no row', async () => {
    const {platform} = await renderClipboard({history: ['一']});

    pressButton('Clipboard settings');
    fireEvent.press(screen.getByRole('switch', {name: 'Save copied text'}));
    platform.imeModule.simulator.copyText('二');
    await act(platform.imeModule.simulator.waitUntilIdle);

    expect(getRowTexts()).toEqual(['一']);
  });

  test('"Turn on history" resumes recording', async () => {
    const {services} = await renderClipboard({
      settings: {clipboardHistoryOn: false},
    });

    pressButton('Turn on history');

    expect(services.settings.store.getState().clipboardHistoryOn).toBe(true);
  });

  test('offers the keyboard picker when another input method is selected', async () => {
    const {platform, services} = await renderClipboard();

    await act(async () => {
      platform.imeModule.simulator.store.setState({isSelected: false});
      await services.systemStatus.refresh();
    });

    expect(
      screen.getByRole('button', {name: 'Switch keyboard'}),
    ).toBeOnTheScreen();
  });

  test('"Try again" shows the rows after a failed read', async () => {
    const {services} = await renderClipboard({history: ['一']});
    jest
      .spyOn(services.userDatabase, 'getAllSync')
      .mockImplementationOnce(() => {
        throw new Error('disk I/O error');
      });
    act(services.clipboard.reload);

    pressButton('Try again');

    expect(getRowTexts()).toEqual(['一']);
  });
});

describe('Favourites', () => {
  test('a favourite added by hand is the last row', async () => {
    await renderFavourites(['甲']);

    pressButton('Add favourite');
    enterText('乙');
    pressButton('Save');

    expect(getRowTexts()).toEqual(['甲', '乙']);
  });

  test('saving blank text shows an error beside the field', async () => {
    await renderFavourites([]);

    pressButton('Add favourite');
    pressButton('Save');

    expect(screen.getByText('Enter some text')).toBeOnTheScreen();
  });

  test('a failed save shows the error and keeps the typed text', async () => {
    const {platform} = await renderFavourites([]);
    platform.userDatabaseFile.simulator.fillDisk();

    pressButton('Add favourite');
    enterText('地址');
    pressButton('Save');

    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('地址');
  });

  test('closing the form with typed text asks first', async () => {
    await renderFavourites([]);

    pressButton('Add favourite');
    enterText('地址');
    pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['Move up', ['乙', '甲', '丙']],
    ['Move down', ['甲', '丙', '乙']],
  ])('%s on the second row gives %j', async (buttonName, expectedTexts) => {
    await renderFavourites(['甲', '乙', '丙']);

    pressText('乙');
    pressButton(buttonName);

    expect(getRowTexts()).toEqual(expectedTexts);
  });

  test('"Show more" reveals the favourites after the first 30', async () => {
    await renderFavourites(createTexts(32));
    expect(getRowTexts()).toHaveLength(30);

    pressText('Show more');

    expect(getRowTexts()).toEqual(createTexts(32));
  });

  test('Unpin moves a row to History', async () => {
    await renderFavourites(['甲']);

    pressText('甲');
    pressText('Unpin');
    pressText('History');

    expect(getRowTexts()).toEqual(['甲']);
  });
});
