import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';
import Screen from '../../components/Screen.js';
import Drill from './Drill.js';
import LessonResult from './LessonResult.js';
import useLesson from './useLesson.js';

export default function Lesson({lesson, nextLesson}) {
  const {t} = useTranslation('tutorial');
  const {drillIndex, wrongText, result, submitText, restartLesson} =
    useLesson(lesson);
  const title = t(`lessons.${lesson.id}.title`);

  if (result) {
    return (
      <Screen title={title}>
        <LessonResult
          result={result}
          nextLesson={nextLesson}
          onRestart={restartLesson}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      isScrollable={false}
      headerRight={
        <AppText variant="label" color="secondaryText" style={styles.counter}>
          {drillIndex + 1} / {lesson.drills.length}
        </AppText>
      }>
      <Drill
        lesson={lesson}
        drillIndex={drillIndex}
        wrongText={wrongText}
        onSubmitText={submitText}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({counter: {marginHorizontal: 12}});
