import {useLocalSearchParams} from 'expo-router';
import lessons from '../../assets/data/lessons.json' with {type: 'json'};
import NotFoundScreen from '../NotFoundScreen.js';
import Lesson from './Lesson.js';

export default function LessonScreen() {
  const {lessonId} = useLocalSearchParams();
  const lessonIndex = lessons.findIndex(({id}) => id === lessonId);

  if (lessonIndex === -1) {
    return <NotFoundScreen />;
  }
  return (
    <Lesson
      key={lessonId}
      lesson={lessons[lessonIndex]}
      nextLesson={lessons[lessonIndex + 1]}
    />
  );
}
