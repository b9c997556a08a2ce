export {default} from '../screens/Device/DeviceScreen.js';
