export {default} from '../screens/Dictionary/DictionaryScreen.js';
