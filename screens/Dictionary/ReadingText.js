import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import {isToneMark} from '../../engine/zhuyin/symbols.js';
import useTheme from '../../hooks/useTheme.js';

const TONE_MARK_SIZE = 12;

/** A reading that wraps only between syllables, with legible tone marks. */
export default function ReadingText({zhuyin}) {
  const colors = useTheme();

  return (
    <View style={styles.reading}>
      {zhuyin.split(' ').map((syllable, index) => {
        const hasToneMark = isToneMark(syllable.at(-1));
        return (
          <View key={index} style={styles.syllable}>
            <AppText variant="label" color="secondaryText">
              {hasToneMark ? syllable.slice(0, -1) : syllable}
            </AppText>
            {hasToneMark && (
              <ZhuyinSymbol
                symbol={syllable.at(-1)}
                size={TONE_MARK_SIZE}
                color={colors.secondaryText}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {columnGap: 5, flexDirection: 'row', flexWrap: 'wrap'},
  syllable: {flexDirection: 'row'},
});
