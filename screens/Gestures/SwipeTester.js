import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Divider from '../../components/Divider.js';
import Section from '../../components/Section.js';
import SwitchRow from '../../components/SwitchRow.js';
import {GENERIC_PROFILE_ID} from '../../engine/input/devices/profiles.js';
import {
  classifySwipe,
  getSwipeRejection,
} from '../../engine/input/gestures/classifySwipe.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useInputState from '../../store/useInputState.js';
import useSettings from '../../store/useSettings.js';
import SwipePad from './SwipePad.js';
import TouchSurfaceCapture from './TouchSurfaceCapture.js';
import usePointerMarker from './usePointerMarker.js';

/** The test pad, fed by the touchscreen and by a touch-sensitive keyboard. */
export default function SwipeTester() {
  const {t} = useTranslation('gestures');
  const {profile} = useDeviceProfile();
  const sensitivity = useSettings(state => state.gestureSensitivity);
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const marker = usePointerMarker();
  const [result, setResult] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);

  const mayHaveTouchSurface =
    profile.id === GENERIC_PROFILE_ID
      ? hasHardwareKeyboard
      : Boolean(profile.touchSurface);

  function showMovement(movement, slotIndex) {
    setResult({
      direction: classifySwipe(movement, sensitivity),
      rejection: getSwipeRejection(movement, sensitivity),
      slotIndex,
    });
  }

  return (
    <Section title={t('sections.test')}>
      <SwipePad result={result} marker={marker} onMovement={showMovement} />
      {mayHaveTouchSurface && (
        <>
          <Divider />
          <SwitchRow
            title={t('surface.title')}
            description={t('surface.description')}
            value={isCapturing}
            onChange={setIsCapturing}
          />
        </>
      )}
      {mayHaveTouchSurface && isCapturing && (
        <TouchSurfaceCapture
          profile={profile}
          marker={marker}
          onMovement={showMovement}
        />
      )}
    </Section>
  );
}
