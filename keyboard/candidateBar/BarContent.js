import {useMemo} from 'react';
import useInputState from '../../store/useInputState.js';
import useTouchState from '../touch/useTouchState.js';
import useTouchTargets from '../touch/useTouchTargets.js';
import BarMessage from './BarMessage.js';
import CandidateSlot from './CandidateSlot.js';
import ForgetPrompt from './ForgetPrompt.js';
import {layOutSlots} from './slotLayout.js';

/** The visible page of candidates or predictions, or a message when there are none. */
export default function BarContent({left, width, height}) {
  const candidates = useInputState(state => state.candidates);
  // The request lapses as soon as another key changes the candidates.
  const forgetRequest = useTouchState(state =>
    state.forgetRequest?.candidates === candidates ? state.forgetRequest : null,
  );
  const slots = useMemo(
    () => (forgetRequest ? [] : layOutSlots(candidates, {width, height})),
    [forgetRequest, candidates, width, height],
  );
  useTouchTargets('bar', slots, left);

  return (
    <>
      {slots.map(slot => (
        <CandidateSlot key={slot.id} slot={slot} />
      ))}
      {forgetRequest && <ForgetPrompt {...forgetRequest} />}
      {candidates.length === 0 && <BarMessage />}
    </>
  );
}
