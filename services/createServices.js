import {createConverter} from '../engine/conversion/converter.js';
import {createUserLexicon} from '../engine/conversion/userLexicon.js';
import {rollBackRestore} from './backup/restoreJournal.js';
import {createClipboard} from './clipboard/clipboard.js';
import {openUserDatabase} from './database/userDatabase.js';
import {createUserDictionary} from './dictionary/userDictionary.js';
import {createImeBridge} from './imeBridge/imeBridge.js';
import {createInputController} from './input/inputController.js';
import {openLexicon} from './lexicon.js';
import {createNotices} from './notices.js';
import {createQuickSend} from './quickSend/quickSend.js';
import {openSettings} from './settings/settings.js';
import {createSystemStatus} from './systemStatus.js';

/** Without a lexicon the keyboard still types Latin text. */
async function openLexiconOrNull(lexiconFiles, notices) {
  try {
    return await openLexicon(lexiconFiles);
  } catch {
    notices.show('lexiconUnavailable');
    return null;
  }
}

/** Creates the services that typing needs, and attaches them to the input method. */
export async function createServices(platform) {
  const {storage, lexiconFiles, userDatabaseFile, systemClipboard} = platform;
  const notices = createNotices();
  const imeBridge = createImeBridge(platform);
  const systemStatus = createSystemStatus({imeBridge});

  const [settings, lexicon, userDatabase, buildInfo] = await Promise.all([
    openSettings({storage, notices}),
    openLexiconOrNull(lexiconFiles, notices),
    openUserDatabase({userDatabaseFile, notices}),
    imeBridge.getBuildInfo(),
    systemStatus.refresh(),
  ]);

  await rollBackRestore({userDatabase, settings});

  const userLexicon = createUserLexicon();
  const converter =
    lexicon &&
    createConverter({conversionData: lexicon.conversionData, userLexicon});
  const userDictionary = createUserDictionary({
    userDatabase,
    userLexicon,
    converter,
    notices,
  });
  const clipboard = createClipboard({
    userDatabase,
    imeBridge,
    settings,
    systemClipboard,
    notices,
  });
  const quickSend = createQuickSend({
    imeBridge,
    settings,
    notices,
    systemStatus,
  });
  const inputController = createInputController({
    imeBridge,
    settings,
    notices,
    converter,
    userDictionary,
    clipboard,
    quickSend,
    buildInfo,
  });
  await inputController.start();

  return {
    buildInfo,
    clipboard,
    converter,
    imeBridge,
    inputController,
    lexicon,
    notices,
    quickSend,
    settings,
    systemStatus,
    userDatabase,
    userDictionary,
  };
}
