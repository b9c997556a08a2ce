import {useFocusEffect} from 'expo-router';
import {useCallback, useRef, useState} from 'react';
import {scoreLesson} from '../../engine/practice/scoreLesson.js';
import useServices from '../../hooks/useServices.js';
import useSetting from '../../store/useSetting.js';

/** The drills assume these, whatever the user has set. */
const PRACTICE_SETTINGS = {
  abbrevOn: true,
  toneOptional: true,
  predictOn: false,
  spaceAsFirstTone: false,
  script: 'trad',
  softLayoutId: 'dachen26',
  hardwareLayoutId: 'dachen26',
};

/** Runs one attempt at `lesson` on the real engine, which learns nothing meanwhile. */
export default function useLesson(lesson) {
  const {inputController} = useServices();
  const [lessonResults, setLessonResults] = useSetting('lessonResults');
  const keyPressesRef = useRef([]);
  const [drillIndex, setDrillIndex] = useState(0);
  const [wrongText, setWrongText] = useState(null);
  const [result, setResult] = useState(null);

  const startPractice = useCallback(
    () =>
      inputController.startPractice({
        settingOverrides: {
          ...PRACTICE_SETTINGS,
          singleTapOn: Boolean(lesson.singleTapOn),
        },
        // Hardware and soft keys stamp eventTime from different clocks.
        onKey: ({key}) =>
          keyPressesRef.current.push({key, eventTime: Date.now()}),
      }),
    [inputController, lesson],
  );
  useFocusEffect(startPractice);

  function finishLesson() {
    const score = scoreLesson(lesson, keyPressesRef.current);
    const bestSpeed = lessonResults[lesson.id]?.charactersPerMinute ?? 0;
    setResult(score);
    if (score.charactersPerMinute >= bestSpeed) {
      setLessonResults({...lessonResults, [lesson.id]: score});
    }
  }

  function submitText(text) {
    const isCorrect = text === lesson.drills[drillIndex].hanzi;
    setWrongText(isCorrect ? null : text.trim());
    if (!isCorrect) {
      return;
    }
    if (drillIndex + 1 < lesson.drills.length) {
      setDrillIndex(drillIndex + 1);
    } else {
      finishLesson();
    }
  }

  function restartLesson() {
    keyPressesRef.current = [];
    setDrillIndex(0);
    setResult(null);
  }

  return {drillIndex, wrongText, result, submitText, restartLesson};
}
