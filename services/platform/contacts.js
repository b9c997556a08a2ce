import {Contact, ContactField, requestPermissionsAsync} from 'expo-contacts';
import {Linking} from 'react-native';

export function createContacts() {
  /** Asks for the permission, then reads the names and no other field. */
  async function readNames() {
    const {granted, canAskAgain} = await requestPermissionsAsync();
    const names = granted
      ? await Contact.getAllDetails([
          ContactField.FULL_NAME,
          ContactField.FAMILY_NAME,
          ContactField.MIDDLE_NAME,
          ContactField.GIVEN_NAME,
        ])
      : [];
    return {isGranted: granted, canAskAgain, names};
  }

  return {readNames, openPermissionSettings: () => Linking.openSettings()};
}
