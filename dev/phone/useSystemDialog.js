import {useEffect, useState} from 'react';

const IME_DIALOGS = {
  openInputMethodSettings: {
    title: 'On-screen keyboards',
    label: 'Bopomelo',
    field: 'isEnabled',
  },
  showInputMethodPicker: {
    title: 'Choose input method',
    label: 'Bopomelo',
    field: 'isSelected',
  },
};

/** A fake sets `flag` in its store when the app opens one of Android's settings screens. */
const SETTINGS_DIALOGS = [
  {
    fake: 'accessibilityModule',
    flag: 'isSettingsOpen',
    title: 'Accessibility',
    label: 'Bopomelo',
    field: 'isGranted',
  },
  {
    fake: 'accessibilityModule',
    flag: 'isAppInfoOpen',
    title: 'App info',
    label: 'Accessibility',
    field: 'isGranted',
  },
  {
    fake: 'permissions',
    flag: 'isAppSettingsOpen',
    title: 'App permissions',
    label: 'Nearby devices',
    field: 'isGranted',
  },
  {
    fake: 'contacts',
    flag: 'isSettingsOpen',
    title: 'App permissions',
    label: 'Contacts',
    field: 'isGranted',
  },
  {
    fake: 'bluetoothModule',
    flag: 'isSettingsOpen',
    title: 'Connected devices',
    label: 'Use Bluetooth',
    field: 'isEnabled',
  },
];

/** Returns the props of the system screen that the app has opened, or null. */
export default function useSystemDialog(platform) {
  const [dialog, setDialog] = useState(null);

  useEffect(() => {
    const imeSimulator = platform.imeModule.simulator;
    const unsubscribeFunctions = [
      imeSimulator.subscribeToRequests(({type}) => {
        if (type in IME_DIALOGS) {
          setDialog({...IME_DIALOGS[type], store: imeSimulator.store});
        }
      }),
      ...SETTINGS_DIALOGS.map(({fake, flag, ...dialogProps}) => {
        const {store} = platform[fake].simulator;
        return store.subscribe(state => {
          if (state[flag]) {
            store.setState({[flag]: false});
            setDialog({...dialogProps, store});
          }
        });
      }),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [platform]);

  return {dialog, closeDialog: () => setDialog(null)};
}
