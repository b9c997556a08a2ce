import {expect, openPhone, test} from './phone.js';

const DRAG_STEP_COUNT = 40;

async function openFavourites(page) {
  const controls = await openPhone(page, {
    path: '/clipboard',
    prepare: ({services}) =>
      ['甲', '乙', '丙'].forEach(services.clipboard.addFavourite),
  });
  await page.getByRole('radio', {name: 'Favourites'}).click();
  // The list ignores drags until it has positioned its rows, 100 ms after it mounts.
  await page
    .locator('[style*="position: absolute"]')
    .getByTestId('dragHandle')
    .first()
    .waitFor();
  return {...controls, rows: page.getByTestId('clipPreview')};
}

/** Playwright's touchscreen can only tap, so the touch goes through the DevTools protocol. */
async function dragBy(locator, {deltaX = 0, deltaY = 0}) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.tap({trial: true});
  const {x, y, width, height} = await locator.boundingBox();

  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + deltaX * progress,
          y: y + height / 2 + deltaY * progress,
        },
      ],
    });
    // A touchscreen reports one position a frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('dragging a favourite by its handle stores the new order', async ({
  page,
}) => {
  const {runInPage} = await openFavourites(page);

  await dragBy(page.getByTestId('dragHandle').first(), {deltaY: 140});

  await expect
    .poll(() =>
      runInPage(({services}) =>
        services.clipboard.store.getState().favourites.map(({text}) => text),
      ),
    )
    .toEqual(['乙', '丙', '甲']);
});

test('swiping a favourite reveals a button that deletes it', async ({page}) => {
  const {rows} = await openFavourites(page);

  await dragBy(rows.nth(1), {deltaX: -150});
  await page.getByTestId('swipeDeleteButton').nth(1).click();

  await expect(rows).toHaveText(['甲', '丙']);
});

test('a favourite can be typed with the keyboard itself', async ({page}) => {
  const {pressKeys, rows} = await openFavourites(page);
  await page.getByRole('button', {name: 'Add favourite'}).click();
  await page.getByLabel('Text', {exact: true}).click();

  await pressKeys('s u c l Space');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(rows).toHaveText(['甲', '乙', '丙', '你好']);
});

test('a form that no longer fits above the keyboard rises to show Save', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 360});
  await openFavourites(page);
  const saveButton = page.getByRole('button', {name: 'Save'});
  await page.getByRole('button', {name: 'Add favourite'}).click();
  await saveButton.click({trial: true});

  await page.getByLabel('Text', {exact: true}).click();

  await expect(page.getByTestId('keyboard')).toBeVisible();
  await expect(saveButton).toBeInViewport({ratio: 1});
});
