import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import useImeProblem from '../hooks/useImeProblem.js';
import useServices from '../hooks/useServices.js';
import Banner from './Banner.js';

/**
 * Passes raw key and motion events to `onEvent` while its hidden input has
 * focus. It draws nothing unless the events cannot arrive; then it says why.
 */
export default function KeyCapture({onEvent}) {
  const {t} = useTranslation();
  const {inputController} = useServices();
  const imeProblem = useImeProblem();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(true);
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    return inputController.registerKeyConsumer(event => handleEvent(event));
  }, [inputController, isFocused]);

  return (
    <>
      {imeProblem && <Banner icon="keyboard" {...imeProblem} />}
      {!imeProblem && !isFocused && (
        <Banner
          icon="keyboard"
          message={t('keyCapture.paused')}
          actionLabel={t('keyCapture.resume')}
          onAction={() => inputRef.current.focus()}
        />
      )}
      <TextInput
        ref={inputRef}
        aria-label={t('keyCapture.label')}
        value=""
        autoFocus
        caretHidden
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {height: 1, opacity: 0, padding: 0, position: 'absolute', width: 1},
});
