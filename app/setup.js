export {default} from '../screens/Setup/SetupScreen.js';
