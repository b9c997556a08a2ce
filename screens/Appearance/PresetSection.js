import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import COLOUR_PRESETS from '../../assets/constants/colourPresets.js';
import Section from '../../components/Section.js';
import ConfirmModal from '../../modals/ConfirmModal.js';
import useSetting from '../../store/useSetting.js';
import PresetTile from './PresetTile.js';

/** Null follows the theme. */
const CHOICES = [null, ...COLOUR_PRESETS];

/** A preset applies at once, unless it would replace colours that the user picked. */
export default function PresetSection() {
  const {t} = useTranslation('appearance');
  const [colourScheme, setColourScheme] = useSetting('colourScheme');
  const [pendingChoice, setPendingChoice] = useState(null);

  function choosePreset(preset) {
    if (colourScheme?.id === 'custom') {
      setPendingChoice({preset});
    } else {
      setColourScheme(preset);
    }
  }

  return (
    <>
      <Section title={t('presets.title')} role="radiogroup" style={styles.grid}>
        {CHOICES.map(preset => {
          const id = preset?.id ?? 'default';
          return (
            <PresetTile
              key={id}
              name={t(`presets.names.${id}`)}
              colourScheme={preset}
              isSelected={preset?.id === colourScheme?.id}
              onPress={() => choosePreset(preset)}
            />
          );
        })}
      </Section>
      <ConfirmModal
        isVisible={pendingChoice !== null}
        onClose={() => setPendingChoice(null)}
        title={t('presets.replace.title')}
        message={t('presets.replace.message')}
        confirmLabel={t('presets.replace.confirm')}
        onConfirm={() => setColourScheme(pendingChoice.preset)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', padding: 8, rowGap: 4},
});
