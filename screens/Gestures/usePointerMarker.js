import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const FADE_DURATION_MS = 400;

/** The dot that follows the finger on the test pad. `x` and `y` run from 0 to 1. */
export default function usePointerMarker() {
  const position = useSharedValue({x: 0, y: 0});
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    left: `${position.get().x * 100}%`,
    top: `${position.get().y * 100}%`,
    opacity: opacity.get(),
  }));

  function showMarker(x, y) {
    position.set({x, y});
    opacity.set(0.7);
  }

  function hideMarker() {
    opacity.set(withTiming(0, {duration: FADE_DURATION_MS}));
  }

  return {style, showMarker, hideMarker};
}
