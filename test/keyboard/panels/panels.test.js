import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {PANEL_ROW_HEIGHT} from '../../../keyboard/metrics.js';
import {renderKeyboard} from '../../support/renderKeyboard.js';

describe('symbols', () => {
  test('inserts several emoji from the emoji key, and deletes one with its Backspace', async () => {
    const keyboard = await renderKeyboard();
    await keyboard.tapKeys('Numbers Emoji');

    await keyboard.pressButton('😊');
    await keyboard.pressButton('😊');
    await keyboard.tapKeys('Backspace');

    expect(keyboard.getHostText()).toBe('😊');
  });

  test('returns to the letters when it closes', async () => {
    const keyboard = await renderKeyboard();

    await keyboard.tapKeys('Numbers Emoji ClosePanel t');

    expect(keyboard.getSymbols()).toEqual(['ㄓ']);
  });

  test('keeps the height of the soft keyboard', async () => {
    const keyboard = await renderKeyboard();
    const expectedHeight = keyboard.getHeight();

    await keyboard.pressButton('Symbols and emoji');

    expect(keyboard.getHeight()).toBe(expectedHeight);
  });

  test('mounts only the first rows of a long category', async () => {
    const keyboard = await renderKeyboard();
    await keyboard.pressButton('Symbols and emoji');

    await keyboard.pressButton('Flags', 'tab');

    expect(keyboard.getView().panel.items.length).toBeGreaterThan(200);
    expect(screen.getAllByTestId(/^panelItem-/).length).toBeLessThan(50);
  });

  test('doubles its columns when a touchscreen rotates', async () => {
    const keyboard = await renderKeyboard();
    await keyboard.pressButton('Symbols and emoji');
    await keyboard.pressButton('Flags', 'tab');
    const portraitItemCount = screen.getAllByTestId(/^panelItem-/).length;

    fireEvent(screen.getByTestId('keyboard'), 'layout', {
      nativeEvent: {layout: {width: 800}},
    });

    expect(screen.getAllByTestId(/^panelItem-/)).toHaveLength(
      2 * portraitItemCount,
    );
  });

  test('shows the letter that selects an item', async () => {
    const keyboard = await renderKeyboard({hasHardwareKeyboard: true});

    await keyboard.pressKeys('Sym');

    expect(screen.getByTestId('panelItem-7')).toHaveTextContent(/A$/);
  });

  test('marks the item that has the hardware-key focus', async () => {
    const keyboard = await renderKeyboard({hasHardwareKeyboard: true});

    await keyboard.pressKeys('Sym Right');

    expect(screen.getByRole('button', {selected: true})).toHaveProp(
      'testID',
      'panelItem-1',
    );
  });

  test('scrolls to the next three rows when the focus enters them', async () => {
    const keyboard = await renderKeyboard({hasHardwareKeyboard: true});
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await keyboard.pressKeys('Sym Tab Down Down Down');

    expect(scrollToOffset).toHaveBeenLastCalledWith({
      offset: 3 * PANEL_ROW_HEIGHT,
      animated: false,
    });
  });
});

test('commits a candidate from the grid that the page number opens', async () => {
  const keyboard = await renderKeyboard();
  await keyboard.tapKeys('t j');
  await keyboard.pressButton(/Show all candidates/);
  const {text} = keyboard.getView().panel.items[12];

  await keyboard.pressButton(text);

  expect(keyboard.getHostText()).toBe(text);
});
