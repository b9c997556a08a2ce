import {useEffect, useEffectEvent, useState} from 'react';
import useServices from '../hooks/useServices.js';
import HiddenInput from './HiddenInput.js';

/** Passes raw key and motion events to `onEvent` while its hidden input has focus. */
export default function KeyCapture({onEvent, onChangeText}) {
  const {inputController} = useServices();
  const [isFocused, setIsFocused] = useState(true);
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    return inputController.registerKeyConsumer(event => handleEvent(event));
  }, [inputController, isFocused]);

  return (
    <HiddenInput onFocusChange={setIsFocused} onChangeText={onChangeText} />
  );
}
