export {default} from '../screens/QuickSend/QuickSendScreen.js';
