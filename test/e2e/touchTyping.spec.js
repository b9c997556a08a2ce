import {expect, openPhone, test} from './phone.js';

/** The longest multi-tap timeout, so that a slow machine still makes a double tap. */
const SETTINGS = {multiTapMs: 1500};

test.beforeEach(async ({page}) => {
  await openPhone(page, {
    settings: SETTINGS,
    phone: {hasHardwareKeyboard: false},
  });
});

/** `script` is the names of soft keys, separated by spaces. */
async function tapKeys(page, script) {
  for (const name of script.split(' ')) {
    await page.getByTestId(`softKey-${name}`).tap();
  }
}

function tapText(page, text) {
  return page.getByTestId('keyboard').getByLabel(text, {exact: true}).tap();
}

async function getTouchPoint(page, keyName, id) {
  const {x, y, width, height} = await page
    .getByTestId(`softKey-${keyName}`)
    .boundingBox();
  return {id, x: x + width / 2, y: y + height / 2};
}

test('soft keys type 你好 into the host field', async ({page}) => {
  await tapKeys(page, 's u c l Space');

  await expect(page.getByTestId('hostField')).toHaveValue('你好');
});

test('a mouse works the soft keys and the candidates', async ({page}) => {
  for (const testId of ['softKey-f', 'softKey-d', 'candidate-0']) {
    await page.getByTestId(testId).click();
  }

  await expect(page.getByTestId('hostField')).toHaveValue('情況');
});

test('touch types a sentence with digits, English, punctuation and an emoji', async ({
  page,
}) => {
  await tapKeys(page, 'a u n n w w u o o');
  await tapText(page, '明天');
  await tapKeys(page, 'Space Numbers 1 0 : 3 0 Space Letters y i i');
  await tapText(page, '在');
  await tapKeys(
    page,
    'Space Language Shift c o s t c o Space Language r u o o d d',
  );
  await tapText(page, '見');
  await tapKeys(page, 'Comma c l a u u');
  await tapText(page, '好嗎');
  await tapKeys(page, 'Numbers ? Emoji');
  await tapText(page, '😊');

  await expect(page.getByTestId('hostField')).toHaveValue(
    '明天 10:30 在 Costco 見，好嗎？😊',
  );
});

test('two overlapping thumbs type in the order that they landed', async ({
  page,
}) => {
  await tapKeys(page, 's u');
  const firstThumb = await getTouchPoint(page, 'c', 0);
  const secondThumb = await getTouchPoint(page, 'l', 1);
  const session = await page.context().newCDPSession(page);

  for (const [type, touchPoints] of [
    ['touchStart', [firstThumb]],
    ['touchStart', [firstThumb, secondThumb]],
    ['touchEnd', [secondThumb]],
    ['touchEnd', [firstThumb]],
  ]) {
    await session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  await expect(page.getByLabel('ㄋㄧㄏㄠ [ni hao]')).toBeVisible();
});
