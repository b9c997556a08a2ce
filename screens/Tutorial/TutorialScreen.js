import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import lessons from '../../assets/data/lessons.json' with {type: 'json'};
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import KeyChart from '../../components/KeyChart/KeyChart.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import {getHardwareLayoutId} from '../../engine/input/keys/zhuyinKeys.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useInputState from '../../store/useInputState.js';
import useSettings from '../../store/useSettings.js';
import SelectionKeys from './SelectionKeys.js';

export default function TutorialScreen() {
  const {t} = useTranslation('tutorial');
  const {profile, profileName} = useDeviceProfile();
  const settings = useSettings();
  const {lessonResults, softLayoutId} = settings;
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const layoutId = hasHardwareKeyboard
    ? getHardwareLayoutId({settings, profile})
    : softLayoutId;
  const completedCount = lessons.filter(({id}) => lessonResults[id]).length;

  return (
    <Screen isTab title={t('common:tabs.tutorial')}>
      <View style={styles.chart}>
        <KeyChart layoutId={layoutId} />
        {hasHardwareKeyboard && <SelectionKeys profile={profile} />}
        <AppText variant="caption" color="secondaryText" isCentered>
          {t(`chartCaption.${layoutId}`)}
        </AppText>
      </View>
      <Section
        title={t('progress', {completedCount, lessonCount: lessons.length})}>
        {lessons.map(({id, icon}) => {
          const result = lessonResults[id];
          return (
            <ListRow
              key={id}
              icon={result ? 'check' : icon}
              iconVariant={result ? 'solid' : 'tint'}
              title={t(`lessons.${id}.title`)}
              description={
                result ? t('bestResult', result) : t(`lessons.${id}.summary`)
              }
              onPress={() => router.navigate(`/lesson/${id}`)}
            />
          );
        })}
      </Section>
      <Card>
        <ListRow
          icon="keyboard-command-key"
          title={t('shortcuts.title')}
          description={profileName}
          onPress={() => router.navigate('/shortcuts')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'center', gap: 10, maxWidth: 420, width: '100%'},
});
