import {useLayoutEffect, useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import useTouchController from './useTouchController.js';

/**
 * React Native on Android sends every pointer to the view that the first one
 * hit, so a Pressable for each key would lose the second thumb. Gesture Handler
 * hit-tests each pointer, and delivers `runOnJS` touch events in order without
 * coalescing. The gesture never activates, so buttons inside it still work.
 */
function createGesture(surface, touchController) {
  const createListener = type => event => {
    for (const {id, x, y} of event.changedTouches ?? []) {
      touchController.dispatchEvent({type, surface, pointerId: id, x, y});
    }
  };
  return Gesture.Manual()
    .runOnJS(true)
    .withTestId(`${surface}Surface`)
    .onTouchesDown(createListener('down'))
    .onTouchesMove(createListener('move'))
    .onTouchesUp(createListener('up'))
    .onTouchesCancelled(createListener('cancel'));
}

/**
 * One multi-touch view over `targets`, whose frames are relative to it.
 * `left` is its offset from the keyboard's left edge.
 */
export default function TouchSurface({
  surface,
  targets,
  left = 0,
  style,
  children,
}) {
  const touchController = useTouchController();
  const gesture = useMemo(
    () => createGesture(surface, touchController),
    [surface, touchController],
  );

  useLayoutEffect(() => {
    touchController.setSurface(surface, {targets, left});
  }, [touchController, surface, targets, left]);

  useLayoutEffect(
    () => () => touchController.removeSurface(surface),
    [touchController, surface],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
