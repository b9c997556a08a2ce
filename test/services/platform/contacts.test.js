import {Contact, requestPermissionsAsync} from 'expo-contacts';
import {createContacts} from '../../../services/platform/contacts.js';

jest.mock('expo-contacts', () => ({
  Contact: {getAllDetails: jest.fn()},
  requestPermissionsAsync: jest.fn(),
}));

test('reads no contact when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  const result = await createContacts().readNames();

  expect(result).toEqual({isGranted: false, canAskAgain: false, names: []});
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
});
