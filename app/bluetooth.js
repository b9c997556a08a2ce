export {default} from '../screens/Bluetooth/BluetoothScreen.js';
