import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {FadeInRight} from 'react-native-reanimated';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import LiveRegion from '../../components/LiveRegion.js';
import ChatIllustration from './ChatIllustration.js';
import KeyboardListIllustration from './KeyboardListIllustration.js';

const STEPS = {
  enable: {
    illustration: (
      <KeyboardListIllustration
        stepId="enable"
        otherIcon="toggle-on"
        ownIcon="toggle-on"
      />
    ),
    noteIcons: {warning: 'lock-outline', systemKeyboard: 'keyboard'},
  },
  select: {
    illustration: (
      <KeyboardListIllustration
        stepId="select"
        otherIcon="radio-button-unchecked"
        ownIcon="radio-button-checked"
      />
    ),
    noteIcons: {privacy: 'lock-outline'},
  },
  accessibility: {
    illustration: <ChatIllustration />,
    noteIcons: {optional: 'info-outline', restricted: 'help-outline'},
  },
};

// On a shorter screen the illustration would push the notes out of view.
const MIN_ILLUSTRATED_HEIGHT = 480;

export const SETUP_STEP_IDS = Object.keys(STEPS);

export default function SetupStep({stepIndex}) {
  const {t} = useTranslation('setup');
  const {height} = useWindowDimensions();
  const stepId = SETUP_STEP_IDS[stepIndex];
  const {illustration, noteIcons} = STEPS[stepId];

  return (
    <Animated.View entering={FadeInRight} style={styles.step}>
      <ScrollView contentContainerStyle={styles.content}>
        <LiveRegion style={styles.heading}>
          <AppText variant="caption" color="secondaryText">
            {t('stepCounter', {
              stepNumber: stepIndex + 1,
              stepCount: SETUP_STEP_IDS.length,
            })}
          </AppText>
          <AppText variant="display" role="heading" isCentered>
            {t(`${stepId}.title`)}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t(`${stepId}.description`)}
          </AppText>
        </LiveRegion>
        {height >= MIN_ILLUSTRATED_HEIGHT && (
          <Card isPadded aria-hidden style={styles.illustration}>
            {illustration}
          </Card>
        )}
        <View style={styles.notes}>
          {Object.entries(noteIcons).map(([noteId, icon]) => (
            <View key={noteId} style={styles.note}>
              <Icon name={icon} size={18} color="secondaryText" />
              <AppText
                variant="caption"
                color="secondaryText"
                style={styles.noteText}>
                {t(`notes.${noteId}`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: {flex: 1},
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 24,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  heading: {alignItems: 'center', gap: 6},
  illustration: {borderRadius: 16, maxWidth: 320, width: '100%'},
  notes: {gap: 10, maxWidth: 340},
  note: {flexDirection: 'row', gap: 8},
  noteText: {flexShrink: 1},
});
