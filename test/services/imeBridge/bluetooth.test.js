import * as fc from 'fast-check';
import {createFakeBluetoothModule} from '../../../dev/fakes/createFakeBluetoothModule.js';
import {createFakePermissions} from '../../../dev/fakes/createFakePermissions.js';
import {createBluetoothBridge} from '../../../services/imeBridge/bluetooth.js';

const USAGE_A = 0x04;
const USAGE_B = 0x05;
const RELEASE = [0, 0, 0, 0, 0, 0, 0, 0];

/** `outcomes` gives each report's fate in turn: 'sent', 'dropped' or 'throws'. Later reports are sent. */
async function connectBridge(outcomes = []) {
  const fakeModule = createFakeBluetoothModule();
  const pendingOutcomes = [...outcomes];
  const reports = [];

  async function sendReport(report) {
    const outcome = pendingOutcomes.shift() ?? 'sent';
    if (outcome === 'throws') {
      throw new Error('Native failure');
    }
    const wasSent = outcome === 'sent' && (await fakeModule.sendReport(report));
    if (wasSent) {
      reports.push(report);
    }
    return wasSent;
  }

  const bt = createBluetoothBridge({
    bluetoothModule: {...fakeModule, sendReport},
    permissions: createFakePermissions(),
  });
  await bt.registerKeyboard();
  fakeModule.simulator.connectFromHost();
  return {bt, reports, getHostState: fakeModule.simulator.store.getState};
}

test('releases each key before it presses the next', async () => {
  const {bt, reports} = await connectBridge();

  await Promise.all([bt.sendKey(USAGE_A), bt.sendKey(USAGE_B, 0x02)]);

  expect(reports).toEqual([
    [0, 0, USAGE_A, 0, 0, 0, 0, 0],
    RELEASE,
    [2, 0, USAGE_B, 0, 0, 0, 0, 0],
    RELEASE,
  ]);
});

test('resolves false when the press is dropped', async () => {
  const {bt} = await connectBridge(['dropped']);

  expect(await bt.sendKey(USAGE_A)).toBe(false);
});

test('sends no more of a key list after a dropped press', async () => {
  const {bt, reports} = await connectBridge(['dropped']);

  await bt.sendKeys([USAGE_A, USAGE_B].map(code => ({code, modifiers: 0})));

  expect(reports).toEqual([]);
});

test('repeats a dropped release', async () => {
  const {bt, reports} = await connectBridge(['sent', 'dropped', 'throws']);

  await bt.sendKey(USAGE_A);

  expect(reports.at(-1)).toEqual(RELEASE);
});

test('disconnects the host when three releases are dropped', async () => {
  const {bt} = await connectBridge(['sent', 'dropped', 'dropped', 'dropped']);

  await bt.sendKey(USAGE_A);

  expect(await bt.getStatus()).toMatchObject({state: 'no-host'});
});

test('releases a pending key before it unregisters', async () => {
  const {bt, reports} = await connectBridge();

  bt.sendKey(USAGE_A);
  await bt.unregisterKeyboard();

  expect(reports.at(-1)).toEqual(RELEASE);
});

test('leaves no key pressed on the host, whichever reports fail', async () => {
  const outcomeLists = fc.array(fc.constantFrom('sent', 'dropped', 'throws'));

  await fc.assert(
    fc.asyncProperty(outcomeLists, async outcomes => {
      const {bt, getHostState} = await connectBridge(outcomes);

      await Promise.all([bt.sendKey(USAGE_A), bt.sendKey(USAGE_B)]);

      expect(getHostState().isKeyPressed).toBe(false);
    }),
    {seed: 1},
  );
});
