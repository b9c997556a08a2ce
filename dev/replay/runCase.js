import {createI18n} from '../../services/i18n.js';
import {createKeyboardDriver} from './createKeyboardDriver.js';
import {parseCase} from './parseCase.js';

const {t} = createI18n('en');

function getNoticeText({getView, services}) {
  const {errorCode, mode, candidates} = getView();
  const [noticeCode] = services.notices.store.getState().codes;
  if (errorCode) {
    return t(`keyboard:errors.${errorCode}`);
  }
  if (mode === 'composing' && candidates.length === 0) {
    return t('keyboard:noCandidates');
  }
  return noticeCode ? t(`notices:${noticeCode}`) : '';
}

async function importDictionary(driver, filePath) {
  // Loaded on demand, because the file parsers would slow every start.
  const {importDictionaryFile} = await import('./importDictionaryFile.js');
  return importDictionaryFile(driver.services, filePath, t);
}

async function replayCase({keys, settings, fieldType, importFilePath}) {
  const driver = await createKeyboardDriver({settings, fieldType});
  try {
    const importSummary =
      importFilePath === undefined
        ? undefined
        : await importDictionary(driver, importFilePath);
    await driver.pressKeys(keys);
    return {
      phoneticText: driver.getPhoneticText(),
      candidates: driver.getCandidates(),
      hostText: driver.getHostText(),
      noticeText: getNoticeText(driver),
      sentMessages: driver.getSentMessages(),
      importSummary,
    };
  } finally {
    driver.closeDatabase();
  }
}

/** Returns the result of the JSON case in `line`, or `{error}` if it cannot run. */
export async function runCase(line) {
  try {
    return await replayCase(parseCase(line));
  } catch (error) {
    return {error: error.message};
  }
}
