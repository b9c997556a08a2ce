import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import ButtonRow from '../../components/ButtonRow.js';
import Card from '../../components/Card.js';
import IconCircle from '../../components/IconCircle.js';
import LiveRegion from '../../components/LiveRegion.js';

export default function LessonResult({result, nextLesson, onRestart}) {
  const {t} = useTranslation('tutorial');
  const statistics = {
    speed: result.charactersPerMinute,
    accuracy: `${result.accuracy}%`,
  };

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <IconCircle icon="emoji-events" variant="solid" size={64} />
        <LiveRegion>
          <AppText variant="title">{t('result.title')}</AppText>
        </LiveRegion>
      </View>
      <View style={styles.statistics}>
        {Object.entries(statistics).map(([id, value]) => (
          <Card key={id} style={styles.statistic}>
            <AppText variant="display" color="accentText">
              {value}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCentered>
              {t(`result.${id}`)}
            </AppText>
          </Card>
        ))}
      </View>
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={t('result.restart')}
          onPress={onRestart}
        />
        {nextLesson ? (
          <AppButton
            label={t('result.next')}
            onPress={() => router.setParams({lessonId: nextLesson.id})}
          />
        ) : (
          <AppButton label={t('common:done')} onPress={() => router.back()} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: 18, justifyContent: 'center'},
  heading: {alignItems: 'center', gap: 10},
  statistics: {flexDirection: 'row', gap: 10},
  statistic: {alignItems: 'center', flex: 1, padding: 12},
});
