import {useStore} from 'zustand';
import AppText from '../../components/AppText.js';
import {EXTERNAL_KEYBOARD} from '../fakes/createKeyEvent.js';
import Control from './Control.js';
import ControlGroup from './ControlGroup.js';

export default function BluetoothControls({platform}) {
  const {store, connectFromHost} = platform.bluetoothModule.simulator;
  const imeStore = platform.imeModule.simulator.store;
  const receivedText = useStore(store, state => state.receivedText);
  const hasExternalKeyboard = useStore(
    imeStore,
    state => state.externalKeyboards.length > 0,
  );

  function toggleExternalKeyboard() {
    imeStore.setState({
      externalKeyboards: hasExternalKeyboard
        ? []
        : [{id: 1, name: EXTERNAL_KEYBOARD.name}],
    });
  }

  return (
    <ControlGroup title="Bluetooth">
      <Control label="Adapter on" store={store} field="isEnabled" />
      <Control
        label="Phone has the HID profile"
        store={store}
        field="hasHidProfile"
      />
      <Control
        label="Another app is registered"
        store={store}
        field="isRegistrationBlocked"
      />
      <Control
        label="Connecting ends"
        store={store}
        field="connectionResult"
        options={['connected', 'connecting', 'disconnected']}
      />
      <button onClick={() => connectFromHost()}>A host connects</button>
      <button onClick={() => store.setState({connection: 'disconnected'})}>
        The host disconnects
      </button>
      <button onClick={toggleExternalKeyboard}>
        {hasExternalKeyboard ? 'Detach' : 'Attach'} an external keyboard
      </button>
      <AppText variant="caption" color="secondaryText">
        Host received: {receivedText || 'nothing'}
      </AppText>
    </ControlGroup>
  );
}
