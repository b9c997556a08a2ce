import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import useTheme from '../../hooks/useTheme.js';
import HostKey from './HostKey.js';

const KEY_SIZE = 60;

const DIRECTIONS = {
  Up: {icon: 'keyboard-arrow-up', position: {top: 0, left: KEY_SIZE}},
  Left: {icon: 'keyboard-arrow-left', position: {top: KEY_SIZE, left: 0}},
  Right: {icon: 'keyboard-arrow-right', position: {top: KEY_SIZE, right: 0}},
  Down: {icon: 'keyboard-arrow-down', position: {bottom: 0, left: KEY_SIZE}},
};

export default function DirectionPad({onPressKey}) {
  const {t} = useTranslation('bluetooth');
  const colors = useTheme();

  return (
    <View style={[styles.pad, {backgroundColor: colors.track}]}>
      {Object.entries(DIRECTIONS).map(([key, {icon, position}]) => (
        <HostKey
          key={key}
          label={t(`keycaps.${key}`)}
          icon={icon}
          iconSize={32}
          onPress={() => onPressKey(key)}
          style={[styles.key, position]}
        />
      ))}
      <HostKey
        label={t('remote.select')}
        isHighlighted
        onPress={() => onPressKey('Enter')}
        style={[styles.key, styles.center]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {borderRadius: PILL_RADIUS, height: KEY_SIZE * 3, width: KEY_SIZE * 3},
  key: {
    borderRadius: PILL_RADIUS,
    height: KEY_SIZE,
    position: 'absolute',
    width: KEY_SIZE,
  },
  center: {left: KEY_SIZE, top: KEY_SIZE},
});
