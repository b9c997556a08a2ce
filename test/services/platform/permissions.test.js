import {PermissionsAndroid} from 'react-native';
import {createPermissions} from '../../../services/platform/permissions.js';

const NAMES = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_ADVERTISE',
];

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'never_ask_again', 'blocked'],
])(
  'reports the prompt results %s and %s as %s',
  async (first, second, expected) => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({[NAMES[0]]: first, [NAMES[1]]: second});

    expect(await createPermissions().requestPermissions(NAMES)).toBe(expected);
  },
);

test('reports false when one of the permissions is missing', async () => {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => name === NAMES[0]);

  expect(await createPermissions().hasPermissions(NAMES)).toBe(false);
});
