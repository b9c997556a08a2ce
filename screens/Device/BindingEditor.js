import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import KeyCapture from '../../components/KeyCapture.js';
import Keycap from '../../components/Keycap.js';
import {
  INITIAL_BINDING_CAPTURE,
  reduceBindingCapture,
} from '../../engine/input/devices/bindingCapture.js';
import {MODIFIER_BY_ACTION} from '../../engine/input/devices/bindings.js';
import {getProfile} from '../../engine/input/devices/profiles.js';
import {
  getActionValue,
  planRebinding,
} from '../../engine/input/devices/rebinding.js';
import BindingConflict from './BindingConflict.js';
import useActionKeyLabel from './useActionKeyLabel.js';
import useKeyEventReader from './useKeyEventReader.js';

/**
 * Assigns the next key or chord to `action`. `isActive` is false while the sheet
 * closes, so that a further key does not replace the saved one.
 */
export default function BindingEditor({profile, action, isActive, onSave}) {
  const {t} = useTranslation('device');
  const getActionKeyLabel = useActionKeyLabel();
  const readKeyEvent = useKeyEventReader();
  const captureRef = useRef(INITIAL_BINDING_CAPTURE);
  const [pendingPlan, setPendingPlan] = useState(null);

  const isConfirming = Boolean(pendingPlan?.nextProfile);
  const isModifier = action in MODIFIER_BY_ACTION;
  const defaultProfile = getProfile(profile.id);
  const defaultValue = getActionValue(defaultProfile, action);
  const canRestoreDefault =
    defaultValue !== undefined &&
    defaultValue !== getActionValue(profile, action);

  function assignValue(value) {
    const plan = planRebinding(profile, action, value);
    if (plan.errorCode || plan.affectedActions.length > 0) {
      setPendingPlan(plan);
    } else {
      savePlan(plan);
    }
  }

  function savePlan(plan) {
    setPendingPlan(null);
    onSave(plan.nextProfile.overrides);
  }

  // Key-ups are not captured during the confirmation, so held keys are forgotten.
  function cancelPlan() {
    captureRef.current = INITIAL_BINDING_CAPTURE;
    setPendingPlan(null);
  }

  function handleEvent(event) {
    if (event.type !== 'key') {
      return;
    }
    const {profile: eventProfile, keyEvent} = readKeyEvent(event);
    const {state, binding} = reduceBindingCapture(captureRef.current, keyEvent);
    captureRef.current = state;

    if (eventProfile.id !== profile.id) {
      setPendingPlan({errorCode: 'otherKeyboard'});
    } else if (binding) {
      assignValue(isModifier ? event.keyCode : binding);
    }
  }

  return (
    <>
      {isActive && !isConfirming && <KeyCapture onEvent={handleEvent} />}
      {pendingPlan?.errorCode && (
        <Banner
          isError
          message={t(`errors.${pendingPlan.errorCode}`, {
            action: t(`actions.${pendingPlan.conflictingAction ?? action}`),
          })}
        />
      )}
      {isConfirming ? (
        <BindingConflict
          action={action}
          plan={pendingPlan}
          onConfirm={() => savePlan(pendingPlan)}
          onCancel={cancelPlan}
        />
      ) : (
        <Card isPadded style={styles.prompt}>
          <Keycap isLarge label={getActionKeyLabel(profile, action)} />
          <AppText variant="label" color="secondaryText" isCentered>
            {t(isModifier ? 'editor.pressKey' : 'editor.pressChord')}
          </AppText>
          {canRestoreDefault && (
            <AppButton
              variant="text"
              label={t('editor.restoreDefault', {
                key: getActionKeyLabel(defaultProfile, action),
              })}
              onPress={() => assignValue(defaultValue)}
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({prompt: {alignItems: 'center'}});
