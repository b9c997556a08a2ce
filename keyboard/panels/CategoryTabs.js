import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import useServices from '../../hooks/useServices.js';
import PillButton from '../controls/PillButton.js';

/** How much of the earlier tabs stays visible before the selected one, in dp. */
const LEADING_WIDTH = 96;

export default function CategoryTabs({tabIds, tabIndex}) {
  const {t} = useTranslation('symbols');
  const {inputController} = useServices();
  const scrollViewRef = useRef(null);
  const tabOffsetsRef = useRef([]);

  useEffect(() => {
    const x = Math.max(
      0,
      (tabOffsetsRef.current[tabIndex] ?? 0) - LEADING_WIDTH,
    );
    scrollViewRef.current.scrollTo({x});
  }, [tabIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.tabs}
      contentContainerStyle={styles.content}>
      {tabIds.map((tabId, index) => (
        <PillButton
          key={tabId}
          role="tab"
          aria-selected={index === tabIndex}
          text={t(tabId)}
          color="secondaryText"
          isSelected={index === tabIndex}
          onLayout={({nativeEvent}) => {
            tabOffsetsRef.current[index] = nativeEvent.layout.x;
          }}
          onPress={() => inputController.selectPanelTab(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: {alignSelf: 'stretch'},
  content: {gap: 2, paddingRight: 8},
});
