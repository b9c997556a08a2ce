import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useServices from '../../hooks/useServices.js';
import HostKey from './HostKey.js';
import ModifierKeys from './ModifierKeys.js';

const KEY_ROWS = [
  ['Escape', 'Delete', 'Home', 'Up', 'End', 'PageUp'],
  ['Tab', 'Enter', 'Left', 'Down', 'Right', 'PageDown'],
];

const KEY_ICONS = {
  Enter: 'keyboard-return',
  Up: 'arrow-upward',
  Down: 'arrow-downward',
  Left: 'arrow-back',
  Right: 'arrow-forward',
};

export default function NavigationKeys() {
  const {t} = useTranslation('bluetooth');
  const {keyForwarder} = useServices().bluetooth;

  return (
    <View style={styles.rows}>
      <ModifierKeys />
      {KEY_ROWS.map(row => (
        <View key={row[0]} style={styles.row}>
          {row.map(key => (
            <HostKey
              key={key}
              label={t(`keycaps.${key}`)}
              icon={KEY_ICONS[key]}
              iconSize={20}
              onPress={() => keyForwarder.pressKey(key)}
              style={styles.key}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 8},
  row: {flexDirection: 'row', gap: 8},
  key: {flex: 1},
});
