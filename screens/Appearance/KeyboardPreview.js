import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import useTheme from '../../hooks/useTheme.js';
import SlotFace from '../../keyboard/candidateBar/SlotFace.js';
import {layOutSlots} from '../../keyboard/candidateBar/slotLayout.js';
import {BAR_HEIGHT, BOX_HEIGHT} from '../../keyboard/metrics.js';
import PhoneticBox from '../../keyboard/phoneticBox/PhoneticBox.js';
import ColourSchemeProvider from '../../keyboard/theme/ColourSchemeProvider.js';
import ThemedArea from '../../keyboard/theme/ThemedArea.js';
import useLayoutWidth from '../../keyboard/useLayoutWidth.js';
import PreviewKeys from './PreviewKeys.js';

const SAMPLE_SYMBOLS = ['ㄧ', 'ㄡ', 'ˋ', 'ㄗ'];
const SAMPLE_PINYIN = 'you zi';
const SAMPLE_CANDIDATES = ['柚子', '幼子', '又', '右', '佑'].map(text => ({
  text,
}));

/** The keyboard's own components around a sample. With `area`, only that area is drawn. */
export default function KeyboardPreview({colourScheme, area, maxRowCount}) {
  const {t} = useTranslation('appearance');
  const colors = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const isShown = areaName => !area || area === areaName;

  return (
    <View
      accessible
      role="img"
      aria-label={t('preview')}
      style={[styles.frame, {borderColor: colors.track}]}>
      <View aria-hidden onLayout={handleLayout}>
        <ColourSchemeProvider colourScheme={colourScheme}>
          {isShown('box') && (
            <ThemedArea area="box" testID="previewBox" style={styles.box}>
              <PhoneticBox
                symbols={SAMPLE_SYMBOLS}
                pinyin={SAMPLE_PINYIN}
                width={width}
              />
            </ThemedArea>
          )}
          {isShown('bar') && (
            <ThemedArea area="bar" testID="previewBar" style={styles.bar}>
              {layOutSlots(SAMPLE_CANDIDATES, {width, height: BAR_HEIGHT}).map(
                slot => (
                  <View key={slot.id} style={[styles.slot, slot.frame]}>
                    <SlotFace slot={slot} isPreferred={slot.slotIndex === 0} />
                  </View>
                ),
              )}
            </ThemedArea>
          )}
          {isShown('keys') && (
            <PreviewKeys width={width} maxRowCount={maxRowCount} />
          )}
        </ColourSchemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden'},
  box: {height: BOX_HEIGHT},
  bar: {height: BAR_HEIGHT},
  slot: {position: 'absolute'},
});
