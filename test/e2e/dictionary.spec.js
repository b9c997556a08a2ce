import {expect, openPhone, test} from './phone.js';

const WORDS_FILE = {
  name: 'words.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('\ufeff文旦\tㄨㄣˊ ㄉㄢˋ\r\n', 'utf16le'),
};

async function chooseFile(page, locator, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await locator.click();
  await (await chooserPromise).setFiles(file);
}

async function openDictionaryWithOneWord(page) {
  const phone = await openPhone(page, {path: '/dictionary'});
  await chooseFile(
    page,
    page.getByText('Import from another keyboard'),
    WORDS_FILE,
  );
  await expect(page.getByText('文旦')).toBeVisible();
  return phone;
}

test('a word is added with hardware keys alone', async ({page}) => {
  const {pressKeys} = await openPhone(page, {path: '/dictionary'});
  await page.getByRole('button', {name: 'Add a word'}).click();
  await expect(page.getByLabel('Word', {exact: true})).toBeFocused();

  await pressKeys('s u c l Space');
  await expect(page.getByLabel('Zhuyin', {exact: true})).toHaveValue(
    'ㄋㄧˇ ㄏㄠˇ',
  );
  await pressKeys('Enter');

  await expect(page.getByLabel(/^你好, ㄋㄧˇ ㄏㄠˇ, Manual/)).toBeVisible();
});

test('a word typed into the search field is not learned', async ({page}) => {
  const {pressKeys} = await openDictionaryWithOneWord(page);
  await page.getByLabel('Search word, Zhuyin or Pinyin').focus();

  await pressKeys('s u c l Space');

  await expect(page.getByText('No matching words')).toBeVisible();
});

test('a saved backup file is restored', async ({page}) => {
  await openDictionaryWithOneWord(page);
  await page.getByRole('button', {name: 'Import and export'}).click();
  await page.getByText('Backup and restore').click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Back up'}).click();
  const backupPath = await (await downloadPromise).path();

  await chooseFile(page, page.getByText('Choose a backup'), backupPath);
  await page.getByRole('button', {name: 'Restore', exact: true}).click();

  await expect(page.getByText('Backup restored')).toBeVisible();
});
