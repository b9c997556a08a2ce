import {isGestureAreaActive} from '../gestures/gestureArea.js';
import {reduceTouchSurface} from '../gestures/touchSurface.js';
import {createTransition} from '../transition.js';
import {turnPage} from './composition.js';
import {cyclePanelBlock, cyclePanelTab} from './panel.js';
import {selectCandidate} from './selection.js';

/**
 * Up commits the candidate in column `slotIndex`, down commits candidate 1, and
 * left brings in the next page. In a panel, swipes change the tab or the block.
 */
export function applySwipe(state, {direction, slotIndex}, context) {
  if (!context.settings.gestureOn) {
    return createTransition(state);
  }
  const isHorizontal = direction === 'left' || direction === 'right';
  const delta = direction === 'left' || direction === 'up' ? 1 : -1;
  if (state.panel) {
    return isHorizontal
      ? cyclePanelTab(state, {delta})
      : cyclePanelBlock(state, {delta});
  }
  if (isHorizontal) {
    return turnPage(state, {delta});
  }
  return selectCandidate(
    state,
    {slotIndex: direction === 'up' ? slotIndex : 0},
    context,
  );
}

/** Handles a motion event from a touch-sensitive hardware keyboard. */
export function trackMotion(state, motionEvent, context) {
  const {settings} = context;
  const lastKeyTime = Math.max(
    state.lastPress?.eventTime ?? -Infinity,
    state.lastRelease?.eventTime ?? -Infinity,
  );
  const {state: touchSurface, swipe} = reduceTouchSurface(
    state.touchSurface,
    motionEvent,
    {sensitivity: settings.gestureSensitivity, lastKeyTime},
  );
  const nextState = {...state, touchSurface};
  return swipe && isGestureAreaActive(settings, 'keys')
    ? applySwipe(nextState, swipe, context)
    : createTransition(nextState);
}
