import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ColorPicker, {HueSlider, Panel1} from 'reanimated-color-picker';
import {CARD_RADIUS, PILL_RADIUS} from '../../assets/constants/dimensions.js';
import AppButton from '../../components/AppButton.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import Sheet from '../../components/Sheet.js';
import {ensureContrast} from '../../keyboard/theme/contrast.js';
import {findColourPair, isPairReadable} from './colourPairs.js';
import ContrastStatus from './ContrastStatus.js';
import HexField from './HexField.js';
import KeyboardPreview from './KeyboardPreview.js';

/** Edits both colours of one area, starting with `initialColourKey`. Nothing applies before Save. */
export default function ColourSheet({
  isVisible,
  initialColourKey,
  colourScheme,
  onSave,
  onClose,
}) {
  const {t} = useTranslation('appearance');
  const [colourKey, setColourKey] = useState(initialColourKey);
  const [draft, setDraft] = useState({...colourScheme, id: 'custom'});
  const pair = findColourPair(colourKey);
  const {area, backgroundKey, textKey} = pair;
  const isReadable = isPairReadable(draft, pair);
  const hasChanges = [backgroundKey, textKey].some(
    key => draft[key] !== colourScheme[key],
  );

  function setColour(key, colour) {
    setDraft(currentDraft => ({...currentDraft, [key]: colour}));
  }

  function fixTextColour() {
    setColour(textKey, ensureContrast(draft[textKey], draft[backgroundKey]));
  }

  function saveDraft() {
    if (hasChanges) {
      onSave(draft);
    }
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`areas.${area}`)}
      hasUnsavedChanges={hasChanges}>
      <KeyboardPreview colourScheme={draft} area={area} maxRowCount={1} />
      <SegmentedControl
        label={t(`areas.${area}`)}
        options={[
          {value: backgroundKey, label: t('parts.background')},
          {value: textKey, label: t('parts.text')},
        ]}
        value={colourKey}
        onChange={setColourKey}
      />
      <ColorPicker
        key={colourKey}
        value={draft[colourKey]}
        onChangeJS={({hex}) => setColour(colourKey, hex)}
        sliderThickness={28}
        thumbSize={28}
        boundedThumb
        style={styles.picker}>
        <Panel1 accessibilityLabel={t('picker.shade')} style={styles.panel} />
        <HueSlider accessibilityLabel={t('picker.hue')} style={styles.slider} />
      </ColorPicker>
      <HexField
        colour={draft[colourKey]}
        onChange={colour => setColour(colourKey, colour)}
      />
      <ContrastStatus
        text={draft[textKey]}
        background={draft[backgroundKey]}
        onFix={fixTextColour}
      />
      <AppButton
        variant={isReadable ? 'primary' : 'secondary'}
        label={t(isReadable ? 'common:save' : 'contrast.saveAnyway')}
        onPress={saveDraft}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {gap: 14},
  panel: {borderRadius: CARD_RADIUS, height: 128},
  slider: {borderRadius: PILL_RADIUS},
});
