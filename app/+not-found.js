export {default} from '../screens/NotFoundScreen.js';
