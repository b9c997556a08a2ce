// Choosing from the candidate bar. An empty slot changes nothing.

import {canLearn, getBarCandidates} from '../inputState.js';
import {createTransition} from '../transition.js';
import {commitResult} from './calculation.js';
import {commitCandidate} from './commit.js';
import {markFirstTone} from './zhuyin.js';

export function selectCandidate(state, {slotIndex}, context) {
  if (state.calculation) {
    return commitResult(state, slotIndex);
  }
  const candidate = getBarCandidates(state)[slotIndex];
  return candidate
    ? commitCandidate(state, candidate, context)
    : createTransition(state);
}

/**
 * Commits candidate 1, unless `spaceAsFirstTone` finds a syllable to mark.
 * After a page turn the user is choosing, so no tone is marked.
 */
export function selectWithSpace(state, command, context) {
  const toneTransition =
    context.settings.spaceAsFirstTone && state.composition?.pageIndex === 0
      ? markFirstTone(state, context)
      : null;
  return toneTransition ?? selectCandidate(state, {slotIndex: 0}, context);
}

export function forgetCandidate(state, {slotIndex}, context) {
  const candidate = getBarCandidates(state)[slotIndex];
  if (!candidate?.isLearned || !canLearn(state, context)) {
    return createTransition(state);
  }
  return createTransition(
    state,
    ...candidate.words.map(word => ({type: 'forgetWord', word})),
  );
}
