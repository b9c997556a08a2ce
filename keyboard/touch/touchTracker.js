/**
 * Turns the pointer events of the soft keys and the candidate bar into presses
 * and swipes. Pure: time enters as `event.time`, in milliseconds.
 *
 * Only the newest pointer is tracked. A new pointer first completes the one
 * before it, so two overlapping thumbs type in the order that they landed.
 *
 * Event: `{type: 'down'|'move'|'up'|'cancel', surface, pointerId, x, y, time}`,
 *   or `{type: 'hold', time}` once `state.touch.holdTime` is reached.
 * Target: `{id, longPressAction, isRepeatable, ignoresDrags}`, a key or a
 *   candidate slot. With `ignoresDrags`, a failed swipe does not tap it.
 * Effect: `{type: 'contact'|'tap'|'longPress'|'repeat', target, time}`, or
 *   `{type: 'swipe', direction, surface, x}`.
 */

export const LONG_PRESS_MS = 400;
export const REPEAT_INTERVAL_MS = 50;

/** Movement within this distance, in dp, is a thumb rolling on one spot. */
const TOUCH_SLOP = 12;

/** A touch that ends farther than this from where it landed, in dp, is a drag. */
const MIN_DRAG_DISTANCE = 24;

/** A briefer touch types the key that it landed on, however far it skids. */
const MIN_SLIDE_MS = 150;

export const INITIAL_TOUCH_STATE = {touch: null, lastKeyTime: -Infinity};

function getTarget({surface, anchor}, context) {
  return context.findTarget(surface, anchor);
}

/** The target is looked up now, since an earlier tap may have changed the layer. */
function getTapEffects(touch, context) {
  const target = touch?.phase === 'pending' ? getTarget(touch, context) : null;
  return target ? [{type: 'tap', target, time: touch.startTime}] : [];
}

function startTouch(state, {surface, pointerId, x, y, time}, context) {
  const touch = {
    surface,
    pointerId,
    phase: 'pending',
    origin: {x, y},
    anchor: {x, y},
    startTime: time,
    holdTime: time + LONG_PRESS_MS,
  };
  const target = getTarget(touch, context);
  return {
    state: {touch, lastKeyTime: state.touch ? time : state.lastKeyTime},
    effects: [
      ...getTapEffects(state.touch, context),
      ...(target ? [{type: 'contact', target, time}] : []),
    ],
  };
}

function updateTouch(state, changes, effects = []) {
  return {state: {...state, touch: {...state.touch, ...changes}}, effects};
}

function moveTouch(state, {x, y, time}) {
  const {phase, anchor, startTime} = state.touch;
  if (
    phase !== 'pending' ||
    Math.hypot(x - anchor.x, y - anchor.y) <= TOUCH_SLOP
  ) {
    return {state, effects: []};
  }
  return updateTouch(state, {
    anchor: time - startTime >= MIN_SLIDE_MS ? {x, y} : anchor,
    holdTime: null,
  });
}

function holdTouch(state, {time}, context) {
  const {touch} = state;
  const target = getTarget(touch, context);
  if (target?.isRepeatable) {
    const type = touch.phase === 'pending' ? 'tap' : 'repeat';
    return updateTouch(
      state,
      {phase: 'repeating', holdTime: time + REPEAT_INTERVAL_MS},
      [{type, target, time}],
    );
  }
  if (target?.longPressAction && touch.phase === 'pending') {
    return updateTouch(state, {phase: 'longPressed', holdTime: null}, [
      {type: 'longPress', target, time},
    ]);
  }
  return updateTouch(state, {holdTime: null});
}

function endTouch({touch, lastKeyTime}, {x, y, time}, context) {
  const {surface, origin, startTime, phase} = touch;
  const deltaX = x - origin.x;
  const deltaY = y - origin.y;
  const direction =
    phase === 'pending' &&
    context.classifySwipe(surface, {
      deltaX,
      deltaY,
      durationMs: time - startTime,
      msSinceLastKey: startTime - lastKeyTime,
    });
  if (direction) {
    return {
      state: {touch: null, lastKeyTime},
      effects: [{type: 'swipe', direction, surface, x: origin.x}],
    };
  }
  const isIgnored =
    Math.hypot(deltaX, deltaY) > MIN_DRAG_DISTANCE &&
    getTarget(touch, context)?.ignoresDrags;
  return {
    state: {touch: null, lastKeyTime: time},
    effects: isIgnored ? [] : getTapEffects(touch, context),
  };
}

function cancelTouch(state) {
  return {state: {...state, touch: null}, effects: []};
}

const REDUCERS = {
  down: startTouch,
  move: moveTouch,
  hold: holdTouch,
  up: endTouch,
  cancel: cancelTouch,
};

function isRelevantEvent(event, touch) {
  if (event.type === 'down') {
    return true;
  }
  if (!touch) {
    return false;
  }
  return event.type === 'hold'
    ? touch.holdTime !== null
    : event.surface === touch.surface && event.pointerId === touch.pointerId;
}

/**
 * Returns `{state, effects}`. `context.findTarget(surface, {x, y})` returns a
 * target or null; `context.classifySwipe(surface, movement)` a direction or null.
 */
export function reduceTouch(state, event, context) {
  return isRelevantEvent(event, state.touch)
    ? REDUCERS[event.type](state, event, context)
    : {state, effects: []};
}
