// The Zhuyin in the phonetic box, with its conversion and its page of candidates.

import {endsWithForeignText} from '../../conversion/context.js';
import {PAGE_SIZE} from '../inputState.js';
import {createTransition} from '../transition.js';

/** `setKeyRuns` adds `conversion`, `pageIndex` and that page's `candidates`. */
export const EMPTY_COMPOSITION = {
  keyRuns: [],
  isSingleTap: false,
  /** The press that the next one may continue as a multi-tap. */
  lastTap: null,
  /** The words already committed from this composition as prefixes. */
  chosenWords: [],
};

export function convertKeyRuns(state, keyRuns, {converter, settings}) {
  return converter.convert(keyRuns, {
    abbrevOn: settings.abbrevOn,
    toneOptional: settings.toneOptional,
    singleTapOn: state.composition.isSingleTap,
    previousWords: endsWithForeignText(state.textBeforeCursor)
      ? [state.textBeforeCursor]
      : state.previousWords,
    userWordsOn: !state.isDeviceLocked,
  });
}

function showPage(state, composition, pageIndex) {
  const candidates = composition.conversion.getCandidates(
    pageIndex * PAGE_SIZE,
    PAGE_SIZE,
  );
  return {...state, composition: {...composition, pageIndex, candidates}};
}

/** Converts `keyRuns` and shows the first page. No key runs end the composition. */
export function setKeyRuns(state, keyRuns, context, lastTap = null) {
  const nextState = {...state, panel: null, composition: null};
  if (keyRuns.length === 0) {
    return nextState;
  }
  const conversion = convertKeyRuns(state, keyRuns, context);
  const composition = {...state.composition, keyRuns, conversion, lastTap};
  return showPage(nextState, composition, 0);
}

export function getPageCount({conversion}) {
  return Math.ceil(conversion.candidateCount / PAGE_SIZE);
}

/** Moves by `delta` pages, clamped at both ends. */
export function turnPage(state, {delta}) {
  const {composition} = state;
  if (!composition) {
    return createTransition(state);
  }
  const pageIndex = Math.max(
    0,
    Math.min(composition.pageIndex + delta, getPageCount(composition) - 1),
  );
  return createTransition(
    showPage(state, {...composition, lastTap: null}, pageIndex),
  );
}
