import {expect, openPhone, test} from './phone.js';

async function completeSystemStep(page, buttonName) {
  await page.getByRole('button', {name: buttonName}).click();
  await page.getByRole('switch', {name: 'Bopomelo'}).click();
  await page.getByRole('button', {name: 'Return to the app'}).click();
}

test('a new user goes through the wizard and a lesson to a sent message', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  const {pressKeys} = await openPhone(page, {
    settings: {isSetupComplete: false},
    phone: {
      foregroundApp: 'bopomelo',
      isImeEnabled: false,
      isImeSelected: false,
    },
  });

  await completeSystemStep(page, 'Open settings');
  await completeSystemStep(page, 'Choose keyboard');
  await page.getByRole('button', {name: 'Skip'}).click();
  await expect(page.getByText('Ready to type')).toBeVisible();

  await page.getByRole('tab', {name: 'Tutorial'}).click();
  await page.getByText('Find Zhuyin on 26 keys').click();
  await expect(page.getByText('Press S for ㄋ')).toBeVisible();
  await pressKeys(
    's u c l Space j i a p Space d k u Space x l g Space z j r u p Space',
  );
  await expect(page.getByText('100%', {exact: true})).toBeVisible();

  await page.getByRole('radio', {name: 'Sample chat'}).click();
  await pressKeys('s u c l Shift+Enter');
  await expect(page.getByTestId('sentMessage')).toHaveText(['你好']);
});
