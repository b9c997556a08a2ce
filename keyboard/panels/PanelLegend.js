import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ShortcutHints from '../controls/ShortcutHints.js';
import {PANEL_LEGEND_HEIGHT} from '../metrics.js';

/** Returns binding -> a key of the `legend` strings. */
function getLegend({type, tabIds, tabIndex}) {
  if (type === 'candidates') {
    return {Space: 'select', Sym: 'more', Backspace: 'close'};
  }
  const clipLegend = type === 'clipboard' && {
    p: tabIds[tabIndex] === 'favourites' ? 'unpin' : 'pin',
    'Shift+Backspace': 'delete',
  };
  return {Sym: 'nextTab', Space: 'more', ...clipLegend, Backspace: 'close'};
}

/** Lists the hardware keys that operate `panel`. */
export default function PanelLegend({panel}) {
  const {t} = useTranslation('keyboard');
  const hints = Object.entries(getLegend(panel)).map(([binding, action]) => ({
    binding,
    label: t(`legend.${action}`),
  }));

  return (
    panel.hasKeyHints && <ShortcutHints hints={hints} style={styles.legend} />
  );
}

const styles = StyleSheet.create({legend: {height: PANEL_LEGEND_HEIGHT}});
