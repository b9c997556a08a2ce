import {expect, openPhone, test} from './phone.js';

test('hardware keys type 你好 into the host field', async ({page}) => {
  const {pressKeys} = await openPhone(page);

  await pressKeys('s u c l Space');

  await expect(page.getByTestId('hostField')).toHaveValue('你好');
});

test('the Home test field receives text as any host does', async ({page}) => {
  const {pressKeys} = await openPhone(page, {path: '/'});
  await page.getByLabel('Test field').click();

  await pressKeys('f d Space');

  await expect(page.getByLabel('Test field')).toHaveValue('情況');
});

test('a learned word survives a reload', async ({page}) => {
  const {pressKeys} = await openPhone(page);
  await pressKeys('s u c l Space wait:1000 Enter');

  await openPhone(page, {path: '/dictionary'});

  await expect(
    page.locator('#bopomelo').getByText('你好', {exact: true}),
  ).toBeVisible();
});

test('auto-tap sends from a field in which Enter adds a line', async ({
  page,
}) => {
  const {pressKeys} = await openPhone(page, {
    settings: {autoTapSend: true},
    phone: {fieldType: 'multiline', isAccessibilityGranted: true},
  });

  await pressKeys('s u c l Shift+Enter');

  await expect(page.getByTestId('sentMessage')).toHaveText(['你好']);
});

test('the side panel changes the field type', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 800});
  const {pressKeys} = await openPhone(page);
  await page.getByLabel('Field type').selectOption('password');

  await pressKeys('s u c l');

  await expect(page.getByTestId('hostField')).toHaveValue('sucl');
});
