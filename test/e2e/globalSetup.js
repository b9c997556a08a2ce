export {startDevServer as default} from '../../dev/automation/devServer.js';
