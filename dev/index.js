import '@expo/metro-runtime';
import {registerRootComponent} from 'expo';
import {createPhone} from './phone/createPhone.js';
import Simulator from './Simulator.js';

createPhone().then(phone => {
  // Browser tests and the screenshot command drive the phone through this global.
  window.phone = phone;
  registerRootComponent(() => <Simulator phone={phone} />);
});
