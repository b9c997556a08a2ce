import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import AppButton from '../../components/AppButton.js';
import ButtonRow from '../../components/ButtonRow.js';
import ProgressBar from '../../components/ProgressBar.js';
import Screen from '../../components/Screen.js';
import useServices from '../../hooks/useServices.js';
import AccessibilityDisclosureModal from '../../modals/AccessibilityDisclosureModal.js';
import useSystemStatus from '../../store/useSystemStatus.js';
import SetupStep, {SETUP_STEP_IDS} from './SetupStep.js';

/** The step follows the system's state, so it advances when the user returns. */
function getStepIndex({isImeEnabled, isImeSelected}) {
  if (!isImeEnabled) {
    return 0;
  }
  return isImeSelected ? 2 : 1;
}

export default function SetupScreen() {
  const {t} = useTranslation('setup');
  const {imeBridge, settings} = useServices();
  const status = useSystemStatus();
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  const stepIndex = getStepIndex(status);
  const stepId = SETUP_STEP_IDS[stepIndex];

  function finishSetup() {
    settings.update({
      isSetupComplete: true,
      autoTapSend: status.isAccessibilityGranted,
    });
    router.dismissTo('/');
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.progress} aria-hidden>
        {SETUP_STEP_IDS.map((id, index) => (
          <ProgressBar
            key={id}
            progress={index <= stepIndex ? 1 : 0}
            style={styles.progressSegment}
          />
        ))}
      </View>
      <SetupStep key={stepId} stepIndex={stepIndex} />
      <View style={styles.actions}>
        {stepId === 'enable' && (
          <AppButton
            label={t('enable.action')}
            onPress={() => imeBridge.openInputMethodSettings()}
          />
        )}
        {stepId === 'select' && (
          <AppButton
            label={t('select.action')}
            onPress={() => imeBridge.showInputMethodPicker()}
          />
        )}
        {stepId === 'accessibility' && status.isAccessibilityGranted && (
          <AppButton
            icon="check"
            label={t('accessibility.finish')}
            onPress={finishSetup}
          />
        )}
        {stepId === 'accessibility' && !status.isAccessibilityGranted && (
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={t('accessibility.skip')}
              onPress={finishSetup}
            />
            <AppButton
              label={t('accessibility.action')}
              onPress={() => setIsDisclosureVisible(true)}
            />
          </ButtonRow>
        )}
      </View>
      <AccessibilityDisclosureModal
        isVisible={isDisclosureVisible}
        onClose={() => setIsDisclosureVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingBottom: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SCREEN_PADDING,
  },
  progressSegment: {flex: 1},
  actions: {
    alignSelf: 'center',
    maxWidth: 340,
    paddingBottom: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    width: '100%',
  },
});
