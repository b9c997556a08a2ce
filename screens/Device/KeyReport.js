import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Keycap from '../../components/Keycap.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';

export default function KeyReport({nativeEvent, keyEvent, profile}) {
  const {t} = useTranslation('device');
  const formatBinding = useBindingLabel(profile);
  const fields = {
    keyCode: nativeEvent.keyCode,
    scanCode: nativeEvent.scanCode,
    altCharacter: keyEvent.altCharacter || '–',
  };

  return (
    <View style={styles.report}>
      <Keycap isLarge isHighlighted label={formatBinding(keyEvent.key)} />
      <View style={styles.fields}>
        {Object.entries(fields).map(([field, value]) => (
          <View
            key={field}
            accessible
            aria-label={`${t(`tester.${field}`)}: ${value}`}>
            <AppText variant="heading" isCentered>
              {value}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCentered>
              {t(`tester.${field}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    justifyContent: 'center',
    padding: 12,
  },
  fields: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'space-around',
  },
});
