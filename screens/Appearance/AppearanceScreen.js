import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import SettingSegments from '../../components/SettingSegments.js';
import useSettings from '../../store/useSettings.js';
import ColourSection from './ColourSection.js';
import KeyboardPreview from './KeyboardPreview.js';
import PresetSection from './PresetSection.js';
import ResetButton from './ResetButton.js';
import SoftKeyboardSection from './SoftKeyboardSection.js';

/** In a shorter window the preview has one row of keys. */
const MIN_FULL_PREVIEW_WINDOW_HEIGHT = 760;
/** In a shorter window the preview scrolls with the settings. */
const MIN_PINNED_PREVIEW_WINDOW_HEIGHT = 520;

export default function AppearanceScreen() {
  const {t} = useTranslation('appearance');
  const {height} = useWindowDimensions();
  const colourScheme = useSettings(state => state.colourScheme);
  const isPreviewPinned = height >= MIN_PINNED_PREVIEW_WINDOW_HEIGHT;
  const preview = (
    <KeyboardPreview
      colourScheme={colourScheme}
      maxRowCount={height >= MIN_FULL_PREVIEW_WINDOW_HEIGHT ? Infinity : 1}
    />
  );

  return (
    <Screen title={t('common:areas.appearance')} isScrollable={false}>
      {isPreviewPinned && <View style={styles.pinnedPreview}>{preview}</View>}
      <ScrollView contentContainerStyle={styles.content}>
        {!isPreviewPinned && preview}
        <Card>
          <SettingSegments
            settingKey="theme"
            title={t('theme.title')}
            description={colourScheme && t('theme.appOnly')}
            formatValue={value => t(`theme.${value}`)}
          />
        </Card>
        <PresetSection />
        <ColourSection />
        <SoftKeyboardSection />
        <ResetButton />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedPreview: {paddingBottom: 8, paddingHorizontal: SCREEN_PADDING},
  content: {gap: 12, padding: SCREEN_PADDING, paddingTop: 4},
});
