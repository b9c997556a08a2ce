export {default} from '../screens/Gestures/GesturesScreen.js';
