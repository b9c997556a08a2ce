// Adds Zhuyin key presses to the composition.

import {MAX_KEY_RUN_COUNT} from '../../conversion/converter.js';
import {createKeyRun} from '../../zhuyin/keyRun.js';
import {FIRST_TONE, isToneMark} from '../../zhuyin/symbols.js';
import {NO_PREDICTIONS} from '../inputState.js';
import {cycleLastKeyRun, isMultiTap} from '../multiTap.js';
import {chainTransition, createTransition} from '../transition.js';
import {commitSymbols, commitWords} from './commit.js';
import {convertKeyRuns, EMPTY_COMPOSITION, setKeyRuns} from './composition.js';

/** Returns the first word of the longest convertible prefix, or null if there is none. */
function findOldestWord(state, context) {
  const {keyRuns, conversion} = state.composition;
  for (let runCount = keyRuns.length; runCount > 0; runCount--) {
    const prefixConversion =
      runCount === keyRuns.length
        ? conversion
        : convertKeyRuns(state, keyRuns.slice(0, runCount), context);
    const word = prefixConversion.isValid && prefixConversion.getLeadingWord();
    if (word) {
      const remainingKeyRuns = word.remainingKeyRuns.concat(
        keyRuns.slice(runCount),
      );
      return {...word, remainingKeyRuns};
    }
  }
  return null;
}

/** Commits the oldest word, or the oldest symbol when no word starts there. */
function commitOldestWord(state, context) {
  const [oldestRun, ...laterRuns] = state.composition.keyRuns;
  const word = findOldestWord(state, context);
  const commit = word
    ? commitWords(state, word, context)
    : commitSymbols(state, [oldestRun.symbol]);
  // The user did not choose this word, so it ends any phrase being assembled.
  const composition = {...state.composition, chosenWords: []};
  return createTransition(
    setKeyRuns(
      {...commit.state, composition},
      word?.remainingKeyRuns ?? laterRuns,
      context,
    ),
    ...commit.effects,
  );
}

function appendKeyRun(state, {keyRun, isSingleTap, tap}, context) {
  const composition = state.composition ?? {...EMPTY_COMPOSITION, isSingleTap};
  if (composition.keyRuns.length >= MAX_KEY_RUN_COUNT) {
    return chainTransition(commitOldestWord(state, context), nextState =>
      appendKeyRun(nextState, {keyRun, isSingleTap, tap}, context),
    );
  }
  return createTransition(
    setKeyRuns(
      {...state, composition, predictions: NO_PREDICTIONS},
      [...composition.keyRuns, keyRun],
      context,
      tap,
    ),
  );
}

/**
 * Applies a press of `layoutKey`. A long press gives the key's last symbol. In
 * single-tap mode every press is a run of its own.
 */
export function typeZhuyin(state, command, context) {
  const {layoutKey, eventTime, isLongPress} = command;
  const {composition} = state;
  const isSingleTap = composition?.isSingleTap ?? command.isSingleTap;
  const tap = isLongPress || isSingleTap ? null : {layoutKey, eventTime};

  if (
    tap &&
    isMultiTap(composition?.lastTap, tap, context.settings.multiTapMs)
  ) {
    const keyRuns = cycleLastKeyRun(composition.keyRuns);
    return createTransition(setKeyRuns(state, keyRuns, context, tap));
  }
  const keyRun = createKeyRun(
    isLongPress ? layoutKey.symbols.slice(-1) : layoutKey.symbols,
  );
  return appendKeyRun(state, {keyRun, isSingleTap, tap}, context);
}

/** Returns null unless the box ends in a toneless syllable that has a first tone. */
export function markFirstTone(state, context) {
  const {keyRuns, isSingleTap} = state.composition;
  const {symbol} = keyRuns[keyRuns.length - 1];
  if (isSingleTap || symbol === FIRST_TONE || isToneMark(symbol)) {
    return null;
  }
  const keyRun = createKeyRun([FIRST_TONE]);
  const transition = appendKeyRun(state, {keyRun, isSingleTap}, context);
  return transition.state.composition.conversion.isValid ? transition : null;
}
