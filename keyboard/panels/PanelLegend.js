import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useInputState from '../../store/useInputState.js';
import ShortcutHints from '../controls/ShortcutHints.js';
import {PANEL_LEGEND_HEIGHT} from '../metrics.js';

/** With a hardware keyboard, lists `actionsByKey`: key name -> a key of the `legend` strings. */
export default function PanelLegend({actionsByKey}) {
  const {t} = useTranslation('keyboard');
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const hints = Object.entries(actionsByKey).map(([binding, action]) => ({
    binding,
    label: t(`legend.${action}`),
  }));

  return (
    hasHardwareKeyboard && <ShortcutHints hints={hints} style={styles.legend} />
  );
}

const styles = StyleSheet.create({legend: {height: PANEL_LEGEND_HEIGHT}});
