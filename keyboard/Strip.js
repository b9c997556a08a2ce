import {StyleSheet, View} from 'react-native';
import CandidateBar from './candidateBar/CandidateBar.js';
import StripHeader from './StripHeader.js';

/** The toolbar or the phonetic box, and the candidate bar. */
export default function Strip({metrics}) {
  return (
    <View
      style={[
        {height: metrics.stripHeight},
        metrics.isSingleRow && styles.singleRow,
      ]}>
      <StripHeader width={metrics.boxWidth} />
      <CandidateBar
        left={metrics.barLeft}
        width={metrics.barWidth}
        height={metrics.barHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({singleRow: {flexDirection: 'row'}});
