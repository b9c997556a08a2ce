import {useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import useTouchController from './useTouchController.js';

/**
 * React Native on Android sends every pointer to the view that the first one
 * hit, so a Pressable for each key would lose the second thumb. Gesture Handler
 * hit-tests each pointer, and delivers touch events in order without coalescing.
 * The gesture never activates, so buttons inside it still work.
 *
 * The events carry no time. Worklets stamp them on the UI thread, so that a
 * stall of the JavaScript thread does not change the interval between two taps.
 */
function createGesture(surface, onTouch) {
  const createListener = type => event => {
    'worklet';
    const time = performance.now();
    for (const {id, x, y} of event.changedTouches ?? []) {
      scheduleOnRN(onTouch, {type, surface, pointerId: id, x, y, time});
    }
  };
  return Gesture.Manual()
    .withTestId(`${surface}Surface`)
    .onTouchesDown(createListener('down'))
    .onTouchesMove(createListener('move'))
    .onTouchesUp(createListener('up'))
    .onTouchesCancelled(createListener('cancel'));
}

/** One multi-touch view. `useTouchTargets` registers what a touch on it can hit. */
export default function TouchSurface({surface, style, children}) {
  const touchController = useTouchController();
  const gesture = useMemo(
    () => createGesture(surface, touchController.dispatchEvent),
    [surface, touchController],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
