import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS, SCREEN_PADDING} from '../assets/constants/dimensions.js';
import useServices from '../hooks/useServices.js';
import useTheme from '../hooks/useTheme.js';
import useRunningTask from '../store/useRunningTask.js';
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import ProgressBar from './ProgressBar.js';

/** Floats at the bottom of a screen while an import, export, backup or restore runs. */
export default function TaskProgress() {
  const {t} = useTranslation('dictionary');
  const {taskRunner} = useServices();
  const colors = useTheme();
  const task = useRunningTask(runningTask => runningTask);

  if (!task || task.progress === null) {
    return null;
  }
  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface, borderColor: colors.accentText},
      ]}>
      <View style={styles.status}>
        <View style={styles.labels}>
          <AppText variant="label" isBold style={styles.title}>
            {t(`tasks.${task.type}.running`)}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {Math.round(task.progress * 100)}%
          </AppText>
        </View>
        <ProgressBar progress={task.progress} />
      </View>
      <AppButton
        variant="text"
        label={t('common:cancel')}
        onPress={() => taskRunner.cancelTask()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    bottom: SCREEN_PADDING,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
    flexDirection: 'row',
    gap: 6,
    left: SCREEN_PADDING,
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 8,
    position: 'absolute',
    right: SCREEN_PADDING,
  },
  status: {flex: 1, gap: 8},
  labels: {flexDirection: 'row', gap: 8},
  title: {flex: 1},
});
