import {
  DEVICE_PROFILES,
  getProfile,
} from '../../../engine/input/devices/profiles.js';
import {createKeyEvent} from '../../fakes/createKeyEvent.js';

const ON_KEY2 = {path: '/device', phone: {profileId: 'blackberry-key2'}};
const SHEET_ANIMATION_MS = 600;

async function openRow({page, t}, titleKey) {
  await page.getByText(t(`device:${titleKey}`), {exact: true}).click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}

function createSheetScene(name, titleKey, keys) {
  return {
    name,
    ...ON_KEY2,
    async act(controls) {
      await openRow(controls, titleKey);
      if (keys) {
        await controls.pressKeys(keys);
      }
    },
  };
}

export default [
  ...DEVICE_PROFILES.map(({id, isAccessory}) => ({
    name: `device-model-${id}`,
    path: '/device',
    phone: {profileId: id},
    settings: {deviceId: isAccessory ? id : null},
  })),
  {
    name: 'device-picker',
    path: '/device',
    act: controls => openRow(controls, 'model.choose'),
  },
  {
    name: 'device-external',
    ...ON_KEY2,
    prepare: ({platform}) =>
      platform.imeModule.simulator.store.setState({
        externalKeyboards: [{id: 7, name: 'Bluetooth Keyboard'}],
      }),
    act: controls => openRow(controls, 'target.external'),
  },
  {
    name: 'device-hardware',
    path: '/device',
    phone: {profileId: 'fxtec-pro1'},
    settings: {keyBindings: {'fxtec-pro1': {cut: 'Sym+z'}}},
    act: ({page, t}) =>
      page
        .getByText(t('device:softKeyboard.description'))
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'device-shortcuts',
    ...ON_KEY2,
    settings: {keyBindings: {'blackberry-key2': {cursorUp: 'Sym+i'}}},
    async act(controls) {
      await openRow(controls, 'shortcuts.description');
      await controls.page.mouse.wheel(0, 120);
    },
  },
  createSheetScene('device-rebind', 'actions.candidate2'),
  createSheetScene('device-rebind-conflict', 'actions.candidate2', 'Shift'),
  createSheetScene('device-rebind-error', 'actions.candidate2', 'q'),
  {
    ...createSheetScene('device-rebind-unselected', 'actions.symKey'),
    phone: {profileId: 'blackberry-key2', isImeSelected: false},
  },
  {
    ...createSheetScene('device-reset', 'reset.action'),
    settings: {keyBindings: {'blackberry-key2': {cut: 'Sym+z'}}},
  },
  createSheetScene('device-tester-empty', 'tester.title'),
  createSheetScene('device-tester', 'tester.title', 'q w Sym Space e'),
  {
    name: 'device-tester-bounce',
    ...ON_KEY2,
    async act(controls) {
      await openRow(controls, 'tester.title');
      const keyEvents = ['down', 'up', 'down', 'up'].map((action, index) =>
        createKeyEvent('w', getProfile('blackberry-key2'), {
          action,
          eventTime: index * 12,
        }),
      );
      await controls.page.evaluate(events => {
        events.forEach(event =>
          window.phone.platform.imeModule.simulator.dispatchKey(event),
        );
      }, keyEvents);
    },
  },
  {
    ...createSheetScene('device-tester-no-keyboard', 'tester.title'),
    phone: {hasHardwareKeyboard: false},
  },
];
