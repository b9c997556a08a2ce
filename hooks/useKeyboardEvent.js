import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';

export default function useKeyboardEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const subscription = Keyboard.addListener(eventName, () => handleEvent());
    return () => subscription.remove();
  }, [eventName]);
}
