import {StyleSheet, View} from 'react-native';
import useInputState from '../store/useInputState.js';
import CalculatorRow from './phoneticBox/CalculatorRow.js';
import CompositionRow from './phoneticBox/CompositionRow.js';
import ThemedArea from './theme/ThemedArea.js';
import ScriptToggle, {SCRIPT_TOGGLE_WIDTH} from './toolbar/ScriptToggle.js';
import Toolbar from './toolbar/Toolbar.js';

/** The toolbar or the phonetic box. The toolbar stays mounted, since it returns after every word. */
export default function StripHeader({width}) {
  const mode = useInputState(state => state.mode);
  const hasKeyConsumer = useInputState(state => state.hasKeyConsumer);

  return (
    <ThemedArea area="box" style={styles.header}>
      <View style={[styles.toolbar, mode !== 'idle' && styles.hidden]}>
        <Toolbar />
      </View>
      {mode === 'composing' && (
        <CompositionRow width={width - SCRIPT_TOGGLE_WIDTH} />
      )}
      {mode === 'calc' && <CalculatorRow width={width} />}
      {mode !== 'calc' && !hasKeyConsumer && <ScriptToggle />}
    </ThemedArea>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', flex: 1, flexDirection: 'row'},
  toolbar: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flex: 1,
    flexDirection: 'row',
  },
  hidden: {display: 'none'},
});
