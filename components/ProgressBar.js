import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import useTheme from '../hooks/useTheme.js';

/** `progress` is from 0 to 1. */
export default function ProgressBar({progress, style}) {
  const colors = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}>
      <Bar
        progress={progress}
        width={null}
        height={4}
        borderWidth={0}
        color={colors.accentText}
        unfilledColor={colors.track}
      />
    </View>
  );
}
