import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import useServices from '../../hooks/useServices.js';
import DirectionPad from './DirectionPad.js';
import HostKey from './HostKey.js';

const NAVIGATION_KEYS = [
  {key: 'Menu', icon: 'menu', labelKey: 'keycaps.Menu'},
  {key: 'Backspace', icon: 'backspace', labelKey: 'keycaps.Backspace'},
  {key: 'Escape', icon: 'undo', labelKey: 'remote.back'},
];

const VOLUME_KEYS = [
  {key: 'VolumeUp', icon: 'volume-up', labelKey: 'keycaps.VolumeUp'},
  {key: 'VolumeDown', icon: 'volume-down', labelKey: 'keycaps.VolumeDown'},
  {key: 'Mute', icon: 'volume-off', labelKey: 'keycaps.Mute'},
];

export default function RemoteControl() {
  const {t} = useTranslation('bluetooth');
  const {keyForwarder} = useServices().bluetooth;

  function renderKey({key, icon, labelKey}) {
    return (
      <HostKey
        key={key}
        label={t(labelKey)}
        icon={icon}
        iconSize={22}
        onPress={() => keyForwarder.pressKey(key)}
        style={styles.key}
      />
    );
  }

  return (
    <View style={styles.remote}>
      <View style={styles.column}>{NAVIGATION_KEYS.map(renderKey)}</View>
      <DirectionPad onPressKey={keyForwarder.pressKey} />
      <View style={styles.column}>{VOLUME_KEYS.map(renderKey)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  remote: {flexDirection: 'row', gap: 20, justifyContent: 'center'},
  column: {justifyContent: 'space-between'},
  key: {borderRadius: PILL_RADIUS, height: 52, width: 52},
});
