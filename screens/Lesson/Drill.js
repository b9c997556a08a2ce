import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import HiddenInput from '../../components/HiddenInput.js';
import ProgressBar from '../../components/ProgressBar.js';
import {findNextStep} from '../../engine/practice/findNextStep.js';
import useInputState from '../../store/useInputState.js';
import DrillCard from './DrillCard.js';
import HintedKeyChart from './HintedKeyChart.js';
import useStepHint from './useStepHint.js';

// Below this height the word and the chart fit together only if the card is compact.
const MIN_REGULAR_HEIGHT = 420;
// Below this height, as above soft keys on a square screen, one line stands for both.
const COMPACT_CARD_HEIGHT = 76;

export default function Drill({lesson, drillIndex, wrongText, onSubmitText}) {
  const {t} = useTranslation('tutorial');
  const [height, setHeight] = useState(MIN_REGULAR_HEIGHT);
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const drill = lesson.drills[drillIndex];
  const step = findNextStep(drill, useInputState(), lesson);
  const hint = useStepHint(step, drill.hanzi);

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}>
      <HiddenInput onChangeText={onSubmitText} />
      {height < COMPACT_CARD_HEIGHT && (
        <AppText variant="label" isBold isCentered style={{height}}>
          {drill.hanzi} · {hint}
        </AppText>
      )}
      {!isCompact && (
        <ProgressBar progress={drillIndex / lesson.drills.length} />
      )}
      <DrillCard
        drill={drill}
        matchedCount={step.matchedCount}
        wrongText={wrongText}
        isCompact={isCompact}
      />
      <HintedKeyChart
        letter={step.letter}
        hint={hint}
        maxHeight={height - COMPACT_CARD_HEIGHT}
      />
      <Banner
        icon="lightbulb-outline"
        message={t(`lessons.${lesson.id}.explanation`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, padding: SCREEN_PADDING, paddingTop: 0},
});
