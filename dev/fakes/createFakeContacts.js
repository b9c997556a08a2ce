import {createStore} from 'zustand/vanilla';

const SAMPLE_NAMES = [
  {familyName: '曾', givenName: '雅婷'},
  {familyName: '單', givenName: '志豪'},
  {familyName: '解', givenName: '淑芬'},
  {familyName: '歐陽', givenName: '家瑋'},
  {fullName: '林柚安'},
  {familyName: 'Rivera', givenName: 'Alex', fullName: 'Alex Rivera'},
];

/** The address book. `isGranted` is the answer that the permission prompt gets. */
export function createFakeContacts() {
  const store = createStore(() => ({
    isGranted: true,
    canAskAgain: true,
    names: SAMPLE_NAMES,
    isSettingsOpen: false,
  }));

  async function readNames() {
    const {isGranted, canAskAgain, names} = store.getState();
    return {isGranted, canAskAgain, names: isGranted ? names : []};
  }

  async function openPermissionSettings() {
    store.setState({isSettingsOpen: true});
  }

  return {readNames, openPermissionSettings, simulator: {store}};
}
