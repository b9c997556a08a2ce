import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useServices from '../../hooks/useServices.js';
import useInputState from '../../store/useInputState.js';
import PillToggle from '../controls/PillToggle.js';
import {PANEL_ROW_HEIGHT} from '../metrics.js';
import KeyboardText from '../text/KeyboardText.js';
import ClipboardError from './ClipboardError.js';
import ClipCard from './ClipCard.js';
import EmptyClipboard from './EmptyClipboard.js';
import PanelGrid from './PanelGrid.js';
import PanelHeader from './PanelHeader.js';
import PanelLegend from './PanelLegend.js';

const TOUCH_ROW_HEIGHT = 66;

export default function ClipboardPanel({panel, width}) {
  const {t} = useTranslation('keyboard');
  const {inputController} = useServices();
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const {tabIds, tabIndex, items, errorCode} = panel;

  return (
    <>
      <PanelHeader>
        <KeyboardText size={16} isBold role="heading" style={styles.title}>
          {t('toolbar.clipboard')}
        </KeyboardText>
        <PillToggle
          options={tabIds.map((tabId, index) => ({
            value: index,
            text: t(`clipboard.${tabId}`),
          }))}
          value={tabIndex}
          onChange={inputController.selectPanelTab}
        />
      </PanelHeader>
      {items.length === 0 ? (
        <EmptyClipboard tabId={tabIds[tabIndex]} />
      ) : (
        <PanelGrid
          panel={panel}
          width={width}
          rowHeight={hasHardwareKeyboard ? PANEL_ROW_HEIGHT : TOUCH_ROW_HEIGHT}
          Cell={ClipCard}
        />
      )}
      {errorCode ? (
        <ClipboardError errorCode={errorCode} />
      ) : (
        <PanelLegend panel={panel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({title: {flex: 1}});
