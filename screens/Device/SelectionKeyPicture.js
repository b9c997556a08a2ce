import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import {parseBinding} from '../../engine/input/devices/bindings.js';
import {
  FOUR_ROW_LAYOUT_ID,
  getHardwareLayoutId,
} from '../../engine/input/keys/zhuyinKeys.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useTheme from '../../hooks/useTheme.js';
import useSettings from '../../store/useSettings.js';
import KeyboardPicture from './KeyboardPicture.js';
import SlotBadge from './SlotBadge.js';

const EXAMPLE_CANDIDATES = ['注', '住', '助', '祝', '著'];

/** The phone's keyboard under a candidate bar, each selection key numbered. */
export default function SelectionKeyPicture({profile}) {
  const {t} = useTranslation('device');
  const colors = useTheme();
  const formatBinding = useBindingLabel(profile);
  const layoutId = useSettings(settings =>
    getHardwareLayoutId({settings, profile}),
  );

  // In the four-row layout the 0 key types ㄢ.
  const isZeroSelecting =
    profile.selectionBindings[0].includes('0') &&
    layoutId !== FOUR_ROW_LAYOUT_ID;
  const primaryBindings = profile.selectionBindings.map(
    ([binding], slotIndex) => ({...parseBinding(binding), slotIndex}),
  );
  const shownBindings = isZeroSelecting
    ? [...primaryBindings, {key: '0', slotIndex: 0}]
    : primaryBindings;
  const chord = primaryBindings.find(({modifier}) => modifier);

  function describeKey(key) {
    const binding = shownBindings.find(shown => shown.key === key);
    return (
      binding && {
        highlight: binding.modifier ? 'tint' : 'solid',
        slotIndex: binding.slotIndex,
      }
    );
  }

  return (
    <View style={styles.container}>
      <KeyboardPicture profile={profile} describeKey={describeKey}>
        <View style={[styles.bar, {backgroundColor: colors.surface}]}>
          {EXAMPLE_CANDIDATES.map((candidate, slotIndex) => (
            <View key={candidate} style={styles.slot}>
              <SlotBadge slotIndex={slotIndex} />
              <AppText allowFontScaling={false} style={styles.candidate}>
                {candidate}
              </AppText>
            </View>
          ))}
        </View>
      </KeyboardPicture>
      <AppText variant="caption" color="secondaryText" isCentered>
        {chord
          ? t('picture.chordCaption', {modifier: formatBinding(chord.modifier)})
          : t('picture.caption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10, padding: 12},
  bar: {
    borderRadius: 6,
    flexDirection: 'row',
    marginBottom: 2,
    paddingVertical: 7,
  },
  slot: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 5,
    justifyContent: 'center',
  },
  candidate: {fontSize: 18, lineHeight: 26},
});
