// Tells the user's cursor moves from the host's late reports of our own edits.

import {clearCursorContext} from './commands/host.js';
import {createTransition} from './transition.js';

/** After a pause this long, an edit that is still unreported did not move the cursor. */
const REPORT_TIMEOUT_MS = 1000;

const EDIT_EFFECT_TYPES = new Set([
  'commitText',
  'sendKeyEvent',
  'forwardKeyEvent',
  'performEditorAction',
  'performContextMenuAction',
]);

/** The host reports once for all operations of a reply, and again when a send clears it. */
function countReports(effects) {
  const hasEdit = effects.some(({type}) => EDIT_EFFECT_TYPES.has(type));
  const hasSend = effects.some(({type}) => type === 'sendMessage');
  return Number(hasEdit) + Number(hasSend);
}

/** Adds the reports that the transition's effects will cause. A tap has no `eventTime`. */
export function expectReports(
  {state, effects},
  eventTime = state.cursor.lastEventTime,
) {
  const {lastEventTime, pendingReportCount, start, end} = state.cursor;
  const earlierCount =
    eventTime - lastEventTime > REPORT_TIMEOUT_MS ? 0 : pendingReportCount;
  const cursor = {
    start,
    end,
    pendingReportCount: earlierCount + countReports(effects),
    lastEventTime: eventTime,
  };
  return {state: {...state, cursor}, effects};
}

/** A move that we did not cause clears the predictions, never the composition. */
export function trackSelection(state, {start, end}) {
  const {cursor} = state;
  if (start === cursor.start && end === cursor.end) {
    return createTransition(state);
  }
  const isOwnEdit = cursor.pendingReportCount > 0;
  const pendingReportCount = isOwnEdit ? cursor.pendingReportCount - 1 : 0;
  return createTransition({
    ...(isOwnEdit ? state : clearCursorContext(state)),
    cursor: {...cursor, start, end, pendingReportCount},
  });
}
