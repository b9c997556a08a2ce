export {default} from '../screens/Backup/BackupScreen.js';
