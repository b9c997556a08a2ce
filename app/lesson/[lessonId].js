export {default} from '../../screens/Lesson/LessonScreen.js';
