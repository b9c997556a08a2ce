import {toSimplified} from '../conversion/script.js';

/**
 * Returns a candidate's text for display or commit; `script` is 'trad' or 'simp'.
 * Words are converted one by one, or 穿著|名牌 would match the exception 著名.
 */
export function getOutputText(candidate, script) {
  // A calculator result has no words.
  return script === 'simp' && candidate.words
    ? candidate.words.map(({hanzi}) => toSimplified(hanzi)).join('')
    : candidate.text;
}
