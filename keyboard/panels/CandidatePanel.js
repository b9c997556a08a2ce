import useInputState from '../../store/useInputState.js';
import {ICON_BUTTON_WIDTH} from '../controls/StripButton.js';
import PhoneticBox from '../phoneticBox/PhoneticBox.js';
import ScriptToggle, {SCRIPT_TOGGLE_WIDTH} from '../toolbar/ScriptToggle.js';
import PanelGrid from './PanelGrid.js';
import PanelHeader from './PanelHeader.js';
import PanelLegend from './PanelLegend.js';
import TextCell from './TextCell.js';

export default function CandidatePanel({panel, width}) {
  const symbols = useInputState(state => state.symbols);
  const pinyin = useInputState(state => state.pinyin);

  return (
    <>
      <PanelHeader>
        <PhoneticBox
          symbols={symbols}
          pinyin={pinyin}
          width={width - ICON_BUTTON_WIDTH - SCRIPT_TOGGLE_WIDTH}
        />
        <ScriptToggle />
      </PanelHeader>
      <PanelGrid panel={panel} width={width} Cell={TextCell} />
      <PanelLegend panel={panel} />
    </>
  );
}
