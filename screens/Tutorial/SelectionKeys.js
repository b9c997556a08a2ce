import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';

export default function SelectionKeys({profile}) {
  const {t} = useTranslation('tutorial');
  const formatBinding = useBindingLabel(profile);

  return (
    <Card style={styles.row}>
      {profile.selectionBindings.map(([binding], slotIndex) => (
        <View key={slotIndex} style={styles.slot}>
          <AppText variant="label" color="accentText" isBold isCentered>
            {formatBinding(binding)}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {t('slot', {slotNumber: slotIndex + 1})}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', flexDirection: 'row', gap: 4, padding: 8},
  slot: {flexGrow: 1, flexShrink: 1},
});
