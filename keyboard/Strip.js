import {StyleSheet, View} from 'react-native';
import useInputState from '../store/useInputState.js';
import CandidateBar from './candidateBar/CandidateBar.js';
import CalculatorRow from './phoneticBox/CalculatorRow.js';
import CompositionRow from './phoneticBox/CompositionRow.js';
import ThemedArea from './theme/ThemedArea.js';
import Toolbar from './toolbar/Toolbar.js';

const ROWS_BY_MODE = {
  idle: Toolbar,
  composing: CompositionRow,
  calc: CalculatorRow,
};

/** The toolbar or the phonetic box, and the candidate bar. */
export default function Strip({metrics}) {
  const mode = useInputState(state => state.mode);
  const Row = ROWS_BY_MODE[mode];

  return (
    <View
      style={[
        {height: metrics.stripHeight},
        metrics.isSingleRow && styles.singleRow,
      ]}>
      <ThemedArea area="box" style={styles.box}>
        <Row width={metrics.boxWidth} />
      </ThemedArea>
      <CandidateBar
        left={metrics.barLeft}
        width={metrics.barWidth}
        height={metrics.barHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: {flexDirection: 'row'},
  box: {alignItems: 'center', flex: 1, flexDirection: 'row'},
});
