import useInputState from '../../store/useInputState.js';
import KeyGrid from '../softKeys/KeyGrid.js';
import {PANEL_KEY_ROWS} from '../softKeys/layers.js';
import CategoryTabs from './CategoryTabs.js';
import PanelGrid from './PanelGrid.js';
import PanelHeader from './PanelHeader.js';
import PanelLegend from './PanelLegend.js';
import TextCell from './TextCell.js';

const KEY_ROW_HEIGHT = 48;

export default function SymbolPanel({panel, width}) {
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const {tabIds, tabIndex} = panel;

  return (
    <>
      <PanelHeader>
        <CategoryTabs tabIds={tabIds} tabIndex={tabIndex} />
      </PanelHeader>
      <PanelGrid panel={panel} width={width} Cell={TextCell} />
      <PanelLegend panel={panel} />
      {!hasHardwareKeyboard && (
        <KeyGrid
          surface="panel"
          rows={PANEL_KEY_ROWS}
          width={width}
          height={KEY_ROW_HEIGHT}
        />
      )}
    </>
  );
}
