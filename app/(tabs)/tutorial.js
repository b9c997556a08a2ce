export {default} from '../../screens/Tutorial/TutorialScreen.js';
