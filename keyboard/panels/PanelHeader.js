import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import StripButton from '../controls/StripButton.js';
import {PANEL_HEADER_HEIGHT, PANEL_PADDING} from '../metrics.js';
import ThemedArea from '../theme/ThemedArea.js';
import useTouchController from '../touch/useTouchController.js';

export default function PanelHeader({children}) {
  const {t} = useTranslation('keyboard');
  const {performAction} = useTouchController();

  return (
    <ThemedArea area="box" style={styles.header}>
      <StripButton
        icon="arrow-back"
        color="text"
        label={t('panel.close')}
        onPress={() => performAction({type: 'closePanel'})}
      />
      {children}
    </ThemedArea>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    height: PANEL_HEADER_HEIGHT,
    marginBottom: PANEL_PADDING,
  },
});
