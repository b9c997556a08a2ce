import {expect, openPhone, test} from './phone.js';

test('swaps two selection keys by pressing one of them', async ({page}) => {
  const {pressKeys} = await openPhone(page, {
    path: '/device',
    phone: {profileId: 'blackberry-keyone'},
  });

  await page.getByLabel('Candidate 2: Sym').click();
  await expect(page.getByLabel('Key capture')).toBeFocused();
  await pressKeys('Shift');
  await page.getByRole('button', {name: 'Change', exact: true}).click();

  await expect(page.getByLabel('Candidate 4: Sym')).toBeVisible();
});

test('names the candidate that an upward drag on the test pad selects', async ({
  page,
}) => {
  await openPhone(page, {path: '/gestures'});
  const pad = await page.getByTestId('swipePadArea').boundingBox();
  const centerX = pad.x + pad.width / 2;

  await page.mouse.move(centerX, pad.y + 140);
  await page.mouse.down();
  await page.mouse.move(centerX, pad.y + 60, {steps: 5});
  await page.mouse.up();

  await expect(page.getByText('Selects candidate 3')).toBeVisible();
});
