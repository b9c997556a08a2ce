import {toSimplified} from '../conversion/script.js';

/** Converts Traditional `text` for display or commit. `script` is 'trad' or 'simp'. */
export function toOutputScript(text, script) {
  return script === 'simp' ? toSimplified(text) : text;
}
