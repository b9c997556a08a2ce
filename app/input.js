export {default} from '../screens/InputSettingsScreen.js';
