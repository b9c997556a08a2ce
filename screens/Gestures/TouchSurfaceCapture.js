import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner.js';
import KeyCapture from '../../components/KeyCapture.js';
import {KEY_CODES} from '../../engine/input/devices/keyCodes.js';
import {
  INITIAL_TOUCH_SURFACE,
  reduceTouchSurface,
} from '../../engine/input/gestures/touchSurface.js';
import useImeProblem from '../../hooks/useImeProblem.js';
import useSettings from '../../store/useSettings.js';

const ARROW_KEY_CODES = [
  KEY_CODES.DPAD_UP,
  KEY_CODES.DPAD_DOWN,
  KEY_CODES.DPAD_LEFT,
  KEY_CODES.DPAD_RIGHT,
];

/** Reads a touch-sensitive keyboard, and shows whether its events arrive. */
export default function TouchSurfaceCapture({profile, marker, onMovement}) {
  const {t} = useTranslation('gestures');
  const sensitivity = useSettings(state => state.gestureSensitivity);
  const imeProblem = useImeProblem();
  const surfaceRef = useRef(INITIAL_TOUCH_SURFACE);
  const lastKeyTimeRef = useRef(null);
  const [status, setStatus] = useState(
    profile.touchSurface === 'scrollAssistant' ? 'scrollAssistant' : 'waiting',
  );

  function handleKey(event) {
    lastKeyTimeRef.current = event.eventTime;
    // These phones have no arrow keys, so a built-in arrow is a converted swipe.
    if (
      profile.touchSurface &&
      !event.device.isExternal &&
      ARROW_KEY_CODES.includes(event.keyCode)
    ) {
      setStatus('arrowKeys');
    }
  }

  function handleMotion(event) {
    const {state, swipe, movement} = reduceTouchSurface(
      surfaceRef.current,
      event,
      {
        sensitivity,
        lastKeyTime: lastKeyTimeRef.current,
      },
    );
    surfaceRef.current = state;
    setStatus('receiving');
    if (state.startEvent) {
      marker.showMarker(event.x, event.y);
    } else {
      marker.hideMarker();
    }
    if (movement) {
      onMovement(movement, swipe?.slotIndex);
    }
  }

  function handleEvent(event) {
    if (event.type === 'key') {
      handleKey(event);
    } else if (event.type === 'motion') {
      handleMotion(event);
    }
  }

  return (
    <View style={styles.container}>
      <KeyCapture onEvent={handleEvent} />
      {!imeProblem && (
        <Banner
          icon={status === 'receiving' ? 'check-circle' : 'info-outline'}
          message={t(`surface.${status}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 8, padding: 12, paddingTop: 0},
});
