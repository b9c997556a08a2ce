import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled`, Android's Back button calls `onBack` instead of leaving the screen. */
export default function useBackButton(isEnabled, onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
