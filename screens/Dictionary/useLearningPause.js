import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import useServices from '../../hooks/useServices.js';

/** Keeps the keyboard from learning in this screen's fields: a search would add the word that it looks for. */
export default function useLearningPause() {
  const {inputController} = useServices();

  useFocusEffect(
    useCallback(() => inputController.startPractice({}), [inputController]),
  );
}
