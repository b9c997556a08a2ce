import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import LiveRegion from '../../components/LiveRegion.js';
import {MAX_FAVOURITE_COUNT} from '../../services/clipboard/limits.js';
import {PANEL_LEGEND_HEIGHT} from '../metrics.js';
import KeyboardText from '../text/KeyboardText.js';

/** Says why the last pin or deletion failed. */
export default function ClipboardError({errorCode}) {
  const {t} = useTranslation('clipboard');

  return (
    <LiveRegion style={styles.error}>
      <KeyboardText size={12} color="accentText" isBold isCentered>
        {t(`errors.${errorCode}`, {maxCount: MAX_FAVOURITE_COUNT})}
      </KeyboardText>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  error: {height: PANEL_LEGEND_HEIGHT, justifyContent: 'center'},
});
