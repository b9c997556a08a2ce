import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useServices from '../../hooks/useServices.js';
import {MODIFIER_BITS} from '../../services/bluetooth/hidKeyboard.js';
import useKeyForwarder from '../../store/useKeyForwarder.js';
import HostKey from './HostKey.js';

/** Each key latches a host modifier for the next key. */
export default function ModifierKeys() {
  const {t} = useTranslation('bluetooth');
  const {keyForwarder} = useServices().bluetooth;
  const latchedModifiers = useKeyForwarder(state => state.latchedModifiers);

  return (
    <View style={styles.row}>
      {Object.entries(MODIFIER_BITS).map(([name, bit]) => {
        const isLatched = (latchedModifiers & bit) !== 0;
        return (
          <HostKey
            key={name}
            role="checkbox"
            aria-checked={isLatched}
            label={t(`keycaps.${name}`)}
            isHighlighted={isLatched}
            onPress={() => keyForwarder.toggleModifier(name)}
            style={styles.key}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  key: {flex: 1},
});
