export {default} from '../screens/Tutorial/ShortcutsScreen.js';
