import * as indexedStorage from 'idb-keyval';
import {DEVICE_PROFILES} from '../../engine/input/devices/profiles.js';
import {FIELD_TYPES} from '../fakes/ime/fieldTypes.js';
import {PHONE_STATE_KEY, SCREEN_SIZES} from '../phone/phoneState.js';
import Control from './Control.js';
import ControlGroup from './ControlGroup.js';

async function reinstallApp() {
  await indexedStorage.clear();
  localStorage.clear();
  localStorage.setItem(
    PHONE_STATE_KEY,
    JSON.stringify({
      foregroundApp: 'bopomelo',
      isImeEnabled: false,
      isImeSelected: false,
    }),
  );
  window.location.assign('/');
}

export default function PhoneControls({phone}) {
  const {simulator} = phone.platform.imeModule;

  // The app reads the model once, at start-up.
  function changeModel(profileId) {
    phone.store.setState({profileId});
    window.location.reload();
  }

  function copySampleText() {
    simulator.copyText(`取貨編號 ${Date.now() % 10000}`);
  }

  return (
    <ControlGroup title="Phone">
      <Control
        label="Model"
        store={phone.store}
        field="profileId"
        options={DEVICE_PROFILES.map(profile => profile.id)}
        onChange={changeModel}
      />
      <Control
        label="Screen"
        store={phone.store}
        field="screenSize"
        options={SCREEN_SIZES}
      />
      <Control
        label="Field type"
        store={phone.store}
        field="fieldType"
        options={Object.keys(FIELD_TYPES)}
      />
      <Control
        label="Hardware keyboard"
        store={simulator.store}
        field="hasHardwareKeyboard"
      />
      <Control
        label="Lock screen"
        store={simulator.store}
        field="isDeviceLocked"
      />
      <button onClick={phone.pressBack}>Press Back</button>
      <button onClick={copySampleText}>Copy some text</button>
      <button onClick={reinstallApp}>Erase data and run the wizard</button>
    </ControlGroup>
  );
}
