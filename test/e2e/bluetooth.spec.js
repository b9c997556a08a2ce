import {expect, openPhone, test} from './phone.js';

async function openConnectedPhone(page) {
  const phone = await openPhone(page, {path: '/bluetooth'});
  await page.getByRole('button', {name: 'Start pairing'}).click();
  await phone.runInPage(({platform}) =>
    platform.bluetoothModule.simulator.connectFromHost(),
  );
  await expect(page.getByLabel('Key capture')).toBeFocused();

  function readReceivedText() {
    return phone.runInPage(
      ({platform}) =>
        platform.bluetoothModule.simulator.store.getState().receivedText,
    );
  }

  return {...phone, readReceivedText};
}

test('hardware keys reach the host while the TV remote is open', async ({
  page,
}) => {
  const {pressKeys, readReceivedText} = await openConnectedPhone(page);
  await page.getByRole('button', {name: 'TV remote'}).click();
  await page.getByRole('button', {name: 'OK', exact: true}).click();

  await pressKeys('h i');

  await expect.poll(readReceivedText).toBe('[Enter]hi');
});

test('a clip chosen on the keyboard is typed on the host', async ({page}) => {
  const {runInPage, readReceivedText} = await openConnectedPhone(page);
  await runInPage(({platform}) =>
    platform.imeModule.simulator.copyText('example.com/a?b=1'),
  );
  await runInPage(({services}) =>
    services.inputController.openPanel('clipboard'),
  );

  await page.getByTestId('panelItem-0').click();

  await expect.poll(readReceivedText).toBe('example.com/a?b=1');
});
