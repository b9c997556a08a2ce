import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Keycap from '../../components/Keycap.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';

/** Section -> row -> its actions in `profile.bindings`, or plain key names. */
const SHORTCUT_SECTIONS = {
  composing: {
    firstCandidate: ['candidate1'],
    otherCandidates: ['candidate2', 'candidate3', 'candidate4', 'candidate5'],
    turnPage: ['cursorLeft', 'cursorRight'],
    candidateGrid: ['cursorDown'],
    bareSymbols: ['Enter'],
  },
  switching: {
    toggleLanguage: ['toggleLanguage'],
    toggleScript: ['toggleScript'],
    altLayer: ['Alt'],
    symbols: ['Sym'],
    calculator: ['calculator'],
    clipboard: ['clipboard'],
  },
  editing: {
    moveCursor: ['cursorUp', 'cursorLeft', 'cursorDown', 'cursorRight'],
    cutCopyPaste: ['cut', 'copy', 'paste'],
    predictions: [
      'prediction1',
      'prediction2',
      'prediction3',
      'prediction4',
      'prediction5',
    ],
    send: ['send'],
    lineBreak: ['lineBreak'],
  },
};

export default function ShortcutsScreen() {
  const {t} = useTranslation('tutorial', {keyPrefix: 'shortcuts'});
  const {profile, profileName} = useDeviceProfile();
  const formatBinding = useBindingLabel(profile);

  function renderRow([rowId, actions]) {
    return (
      <View key={rowId} style={styles.row}>
        <AppText>{t(rowId)}</AppText>
        <View style={styles.keys}>
          {actions.map(action => (
            <Keycap
              key={action}
              label={formatBinding(profile.bindings[action] ?? action)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Screen title={t('title')}>
      <Card>
        <ListRow
          icon="smartphone"
          title={profileName}
          description={t('changeKeys')}
          onPress={() => router.navigate('/device')}
        />
      </Card>
      {Object.entries(SHORTCUT_SECTIONS).map(([sectionId, rows]) => (
        <Section key={sectionId} title={t(sectionId)}>
          {Object.entries(rows).map(renderRow)}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 12,
    rowGap: 8,
  },
  keys: {flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 6},
});
