export {default} from '../screens/Clipboard/ClipboardScreen.js';
