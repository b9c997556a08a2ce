export {default} from '../screens/Appearance/AppearanceScreen.js';
