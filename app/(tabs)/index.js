export {default} from '../../screens/Home/HomeScreen.js';
