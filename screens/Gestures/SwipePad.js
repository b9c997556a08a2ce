import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useSharedValue} from 'react-native-reanimated';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import {getSlotIndex} from '../../engine/input/gestures/touchSurface.js';
import useTheme from '../../hooks/useTheme.js';
import SwipeResult from './SwipeResult.js';

const SLOT_INDICES = [0, 1, 2, 3, 4];
const MARKER_SIZE = 40;

function getSelectedSlotIndex(result) {
  return {up: result?.slotIndex, down: 0}[result?.direction];
}

function createPanGesture({size, startTouch, marker, onMovement}) {
  const showTouch = ({x, y}) =>
    marker.showMarker(x / size.width, y / size.height);

  // With no minimum distance, the pan activates before the screen can scroll.
  return Gesture.Pan()
    .withTestId('swipePad')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(event => {
      startTouch.set({x: event.x, y: event.y, time: Date.now()});
      showTouch(event);
    })
    .onUpdate(showTouch)
    .onFinalize(event => {
      const {x, y, time} = startTouch.get();
      const movement = {
        deltaX: event.x - x,
        deltaY: event.y - y,
        durationMs: Date.now() - time,
        msSinceLastKey: Infinity,
      };
      marker.hideMarker();
      onMovement(movement, getSlotIndex(x / size.width));
    });
}

/** Five columns, one for each candidate slot, that report any touch on them. */
export default function SwipePad({result, marker, onMovement}) {
  const colors = useTheme();
  const [size, setSize] = useState({width: 1, height: 1});
  const startTouch = useSharedValue({x: 0, y: 0, time: 0});
  const selectedSlotIndex = getSelectedSlotIndex(result);

  return (
    <GestureDetector
      gesture={createPanGesture({size, startTouch, marker, onMovement})}>
      <View
        testID="swipePadArea"
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[styles.pad, {backgroundColor: colors.background}]}>
        <View style={styles.slots} aria-hidden>
          {SLOT_INDICES.map(slotIndex => {
            const isSelected = slotIndex === selectedSlotIndex;
            return (
              <View
                key={slotIndex}
                style={[
                  styles.slot,
                  {
                    backgroundColor: isSelected
                      ? colors.accent
                      : colors.divider,
                  },
                ]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'onAccent' : 'secondaryText'}
                  isBold
                  isCentered>
                  {slotIndex + 1}
                </AppText>
              </View>
            );
          })}
        </View>
        <SwipeResult result={result} />
        <Animated.View
          style={[
            styles.marker,
            {backgroundColor: colors.accent, borderColor: colors.accentText},
            marker.style,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    borderRadius: CARD_RADIUS,
    margin: 12,
    minHeight: 176,
    overflow: 'hidden',
    padding: 8,
  },
  slots: {flexDirection: 'row', gap: 6},
  slot: {borderRadius: 6, flex: 1, paddingVertical: 4},
  marker: {
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: MARKER_SIZE,
  },
});
