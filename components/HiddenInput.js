import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import useImeProblem from '../hooks/useImeProblem.js';
import useKeyboardEvent from '../hooks/useKeyboardEvent.js';
import Banner from './Banner.js';

/**
 * An empty, invisible field that takes the focus so that the keyboard receives
 * keys. It draws nothing unless keys cannot arrive; then it says why.
 */
export default function HiddenInput({onFocusChange, onChangeText}) {
  const {t} = useTranslation();
  const imeProblem = useImeProblem();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(true);

  // Back hides the keyboard without a blur, and there is no field to tap to get it back.
  useKeyboardEvent('keyboardDidHide', () => inputRef.current?.blur());

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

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
        autoCapitalize="none"
        caretHidden
        onChangeText={onChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {height: 1, opacity: 0, padding: 0, position: 'absolute', width: 1},
});
