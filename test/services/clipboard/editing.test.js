import {
  MAX_CLIP_LENGTH,
  MAX_FAVOURITE_COUNT,
} from '../../../services/clipboard/limits.js';
import {createTestClipboard, createTexts} from './createTestClipboard.js';

/** The history is 三, 二, 一 and the favourites are 甲, 乙, 丙. */
async function createFilledClipboard() {
  const fixture = await createTestClipboard();
  ['甲', '乙', '丙'].forEach(fixture.clipboard.addFavourite);
  await fixture.copyTexts(['一', '二', '三']);
  return fixture;
}

test('pinning moves an entry from the history to the end of the favourites', async () => {
  const {clipboard, getEntry, getFavourites, getHistory} =
    await createFilledClipboard();

  clipboard.setPinned(getEntry('二').id, true);

  expect(getHistory()).toEqual(['三', '一']);
  expect(getFavourites()).toEqual(['甲', '乙', '丙', '二']);
});

test('unpinning moves an entry to the top of a full history', async () => {
  const {clipboard, copyTexts, getEntry, getHistory} =
    await createFilledClipboard();
  await copyTexts(createTexts(100));

  clipboard.setPinned(getEntry('甲').id, false);

  expect(getHistory()).toEqual(['甲', ...createTexts(100).slice(1).reverse()]);
});

test('adding the text of a history entry pins that entry', async () => {
  const {clipboard, getFavourites, getHistory} = await createFilledClipboard();

  clipboard.addFavourite('二');

  expect(getHistory()).not.toContain('二');
  expect(getFavourites()).toContain('二');
});

describe.each([
  ['blank', '  '],
  ['tooLong', 'a'.repeat(MAX_CLIP_LENGTH + 1)],
  ['duplicate', '甲'],
])('text with the error %s', (errorCode, text) => {
  test('is not added', async () => {
    const {clipboard, getFavourites} = await createFilledClipboard();

    expect(clipboard.addFavourite(text)).toBe(errorCode);
    expect(getFavourites()).toEqual(['甲', '乙', '丙']);
  });

  test('does not replace the text of an entry', async () => {
    const {clipboard, getEntry, getHistory} = await createFilledClipboard();

    expect(clipboard.updateText(getEntry('二').id, text)).toBe(errorCode);
    expect(getHistory()).toEqual(['三', '二', '一']);
  });
});

test('refuses a favourite beyond the limit', async () => {
  const {clipboard} = await createTestClipboard();
  createTexts(MAX_FAVOURITE_COUNT).forEach(clipboard.addFavourite);

  expect(clipboard.addFavourite('地址')).toBe('tooManyFavourites');
});

test('an edited entry keeps its position', async () => {
  const {clipboard, getEntry, getHistory} = await createFilledClipboard();

  clipboard.updateText(getEntry('二').id, '貳');

  expect(getHistory()).toEqual(['三', '貳', '一']);
});

test('editing a deleted entry gives notFound', async () => {
  const {clipboard, getEntry} = await createFilledClipboard();
  const {id} = getEntry('二');

  clipboard.deleteEntry(id);

  expect(clipboard.updateText(id, '貳')).toBe('notFound');
});

test.each([
  ['甲', 2, ['乙', '丙', '甲']],
  ['丙', 0, ['丙', '甲', '乙']],
  ['乙', -1, ['乙', '甲', '丙']],
  ['乙', 9, ['甲', '丙', '乙']],
])('moving %s to index %i gives %j', async (text, index, expectedOrder) => {
  const {clipboard, getEntry, getFavourites} = await createFilledClipboard();

  clipboard.moveFavourite(getEntry(text).id, index);

  expect(getFavourites()).toEqual(expectedOrder);
});

test.each(['二', '乙'])(
  'restoring the deleted entry %s returns it to its position',
  async text => {
    const {clipboard, getEntry, getFavourites, getHistory} =
      await createFilledClipboard();
    const entry = getEntry(text);
    clipboard.deleteEntry(entry.id);

    clipboard.restoreEntry(entry);

    expect([...getHistory(), ...getFavourites()].join('')).toBe('三二一甲乙丙');
  },
);

test('restoring an entry keeps a newer entry that reused its id', async () => {
  const {clipboard, copyTexts, getEntry, getHistory} =
    await createFilledClipboard();
  const entry = getEntry('三');
  clipboard.deleteEntry(entry.id);
  await copyTexts(['四']);

  clipboard.restoreEntry(entry);

  expect(getHistory()).toEqual(['四', '三', '二', '一']);
});

test('restoring text that was copied again does not duplicate it', async () => {
  const {clipboard, copyTexts, getEntry, getHistory} =
    await createFilledClipboard();
  const entry = getEntry('一');
  clipboard.deleteEntry(entry.id);
  await copyTexts(['一']);

  clipboard.restoreEntry(entry);

  expect(getHistory()).toEqual(['一', '三', '二']);
});
