// The switches for language, script and calculator.

import {createTransition} from '../transition.js';
import {endCalculation, startCalculation} from './calculation.js';
import {runAfterCommit} from './commit.js';
import {clearCursorContext} from './host.js';

export function toggleLanguage(state, command, {converter}) {
  if (state.field.isDirect || !converter) {
    return createTransition(state);
  }
  const language = state.language === 'chinese' ? 'english' : 'chinese';
  return createTransition({
    ...clearCursorContext(state),
    textBeforeCursor: state.textBeforeCursor,
    language,
    preferredLanguage: state.field.startsInEnglish
      ? state.preferredLanguage
      : language,
  });
}

export function toggleScript(state, command, {settings}) {
  return createTransition(state, {
    type: 'updateSettings',
    changes: {script: settings.script === 'trad' ? 'simp' : 'trad'},
  });
}

/** Never starts in a password field, because the box would show the digits. */
export function toggleCalculator(state, command, context) {
  return state.calculation || state.field.isPassword
    ? createTransition(endCalculation(state))
    : runAfterCommit(state, context, startCalculation);
}
