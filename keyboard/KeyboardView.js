import {StyleSheet} from 'react-native';
import useInputState from '../store/useInputState.js';
import useSettings from '../store/useSettings.js';
import {getKeyboardMetrics} from './metrics.js';
import CandidatePanel from './panels/CandidatePanel.js';
import ClipboardPanel from './panels/ClipboardPanel.js';
import SymbolPanel from './panels/SymbolPanel.js';
import SoftKeyboard from './softKeys/SoftKeyboard.js';
import Strip from './Strip.js';
import ThemedArea from './theme/ThemedArea.js';
import useLayoutWidth from './useLayoutWidth.js';

const PANELS = {
  symbols: SymbolPanel,
  clipboard: ClipboardPanel,
  candidates: CandidatePanel,
};

/** The strip above the soft keys, or the open panel instead of both. */
export default function KeyboardView() {
  const [width, handleLayout] = useLayoutWidth();
  const panel = useInputState(state => state.panel);
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const softKeyboardForce = useSettings(state => state.softKeyboardForce);
  const softLayoutId = useSettings(state => state.softLayoutId);
  const hasSoftKeys = softKeyboardForce || !hasHardwareKeyboard;
  const metrics = getKeyboardMetrics({
    width,
    hasSoftKeys,
    hasHardwareKeyboard,
    softLayoutId,
  });
  const Panel = PANELS[panel?.type];

  return (
    <ThemedArea
      area="bar"
      testID="keyboard"
      onLayout={handleLayout}
      style={[
        styles.view,
        {height: panel ? metrics.panelHeight : metrics.height},
      ]}>
      {panel ? (
        <Panel panel={panel} width={width} />
      ) : (
        <>
          <Strip metrics={metrics} />
          {hasSoftKeys && (
            <SoftKeyboard width={width} height={metrics.keysHeight} />
          )}
        </>
      )}
    </ThemedArea>
  );
}

const styles = StyleSheet.create({view: {overflow: 'hidden'}});
