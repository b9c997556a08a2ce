import {createKeyEvent} from '../../dev/fakes/createKeyEvent.js';
import {FIELD_TYPES} from '../../dev/fakes/ime/fieldTypes.js';
import {parseKeyScript} from '../../dev/replay/keyScript.js';
import {openConversionData} from '../../engine/conversion/conversionData.js';
import {createConverter} from '../../engine/conversion/converter.js';
import {createUserLexicon} from '../../engine/conversion/userLexicon.js';
import {normalizeKeyEvent} from '../../engine/input/devices/normalizeKey.js';
import {getProfile} from '../../engine/input/devices/profiles.js';
import {INITIAL_INPUT_STATE} from '../../engine/input/inputState.js';
import {reduceInput} from '../../engine/input/reduceInput.js';
import {createViewSelector} from '../../services/input/inputView.js';

const SESSION_EVENT = {
  type: 'session',
  sessionId: 1,
  editor: FIELD_TYPES.text,
  hasHardwareKeyboard: true,
  isDeviceLocked: false,
};
const USER_WORD = {
  hanzi: '林柚安',
  zhuyin: 'ㄌㄧㄣˊ ㄧㄡˋ ㄢ',
  freq: 3,
  source: 'manual',
};

function createPressEvents(keyNames, eventTime, profile) {
  const createEvent = action => keyName => ({
    type: 'key',
    ...normalizeKeyEvent(
      createKeyEvent(keyName, profile, {action, eventTime}),
      profile,
    ),
  });
  return [
    ...keyNames.map(createEvent('down')),
    ...keyNames.map(createEvent('up')).reverse(),
  ];
}

/**
 * Types each of `samples` (`{keys, settings}`) into the engine. Returns one line
 * of JSON a key press, with what the keyboard shows and what the host receives.
 */
export function typeSamples(conversionBytes, samples) {
  const userLexicon = createUserLexicon();
  userLexicon.setWord(USER_WORD);
  const converter = createConverter({
    conversionData: openConversionData(conversionBytes),
    userLexicon,
  });
  const selectView = createViewSelector();
  const profile = getProfile('generic');

  return samples.flatMap(({keys, settings}) => {
    const context = {
      settings,
      profile,
      converter,
      clips: {history: [], favourites: []},
      apiLevel: 36,
    };
    let {state} = reduceInput(INITIAL_INPUT_STATE, SESSION_EVENT, context);
    let eventTime = 0;

    return parseKeyScript(keys).map(({intervalMs, keyNames}) => {
      eventTime += intervalMs;
      const effects = createPressEvents(keyNames, eventTime, profile).flatMap(
        event => {
          const transition = reduceInput(state, event, context);
          state = transition.state;
          return transition.effects;
        },
      );
      const {symbols, pinyin, expressionText, candidates, pageCount} =
        selectView(state, context);
      return JSON.stringify({
        keyNames,
        symbols,
        pinyin,
        expressionText,
        candidates,
        pageCount,
        effects,
      });
    });
  });
}
