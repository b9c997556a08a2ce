import about from './about.json' with {type: 'json'};
import appearance from './appearance.json' with {type: 'json'};
import backup from './backup.json' with {type: 'json'};
import bluetooth from './bluetooth.json' with {type: 'json'};
import clipboard from './clipboard.json' with {type: 'json'};
import common from './common.json' with {type: 'json'};
import device from './device.json' with {type: 'json'};
import dictionary from './dictionary.json' with {type: 'json'};
import gestures from './gestures.json' with {type: 'json'};
import home from './home.json' with {type: 'json'};
import inputSettings from './inputSettings.json' with {type: 'json'};
import keyboard from './keyboard.json' with {type: 'json'};
import keys from './keys.json' with {type: 'json'};
import notices from './notices.json' with {type: 'json'};
import quickSend from './quickSend.json' with {type: 'json'};
import settings from './settings.json' with {type: 'json'};
import setup from './setup.json' with {type: 'json'};
import symbols from './symbols.json' with {type: 'json'};
import tutorial from './tutorial.json' with {type: 'json'};

export default {
  about,
  appearance,
  backup,
  bluetooth,
  clipboard,
  common,
  device,
  dictionary,
  gestures,
  home,
  inputSettings,
  keyboard,
  keys,
  notices,
  quickSend,
  settings,
  setup,
  symbols,
  tutorial,
};
