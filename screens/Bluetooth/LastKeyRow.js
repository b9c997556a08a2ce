import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Icon from '../../components/Icon.js';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import {NAMED_KEY_USAGES} from '../../services/bluetooth/hidKeyboard.js';
import {MAX_TEXT_LENGTH} from '../../services/bluetooth/keyForwarder.js';
import useKeyForwarder from '../../store/useKeyForwarder.js';

const ERROR_STATUSES = ['unsupported', 'tooLong', 'failed'];

/** Shows one key only, since the user may be typing a password on the host. */
export default function LastKeyRow() {
  const {t} = useTranslation('bluetooth');
  const colors = useTheme();
  const {key, status} = useKeyForwarder(state => state.lastKey);
  const latches = useKeyForwarder(state => state.hardwareModifiers.latches);
  const isError = ERROR_STATUSES.includes(status);
  const keyColor = isError ? 'dangerText' : 'accentText';
  const isNamedKey = key in NAMED_KEY_USAGES;

  return (
    <View style={styles.row}>
      <View style={[styles.keycap, {borderColor: colors[keyColor]}]}>
        {key === null && <Icon name="keyboard" size={22} color={keyColor} />}
        {isNamedKey && (
          <AppText variant="label" color={keyColor} isBold>
            {t(`keycaps.${key}`)}
          </AppText>
        )}
        {key !== null && !isNamedKey && (
          <ZhuyinSymbol symbol={key} size={20} color={colors[keyColor]} />
        )}
      </View>
      <AppText
        variant="label"
        color={isError ? 'dangerText' : 'secondaryText'}
        style={styles.message}>
        {t(`typing.${status}`, {maxLength: MAX_TEXT_LENGTH})}
      </AppText>
      {Object.keys(latches)
        .filter(name => latches[name] !== 'off')
        .map(name => (
          <Badge key={name} label={t(`keycaps.${name}`)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  keycap: {
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    justifyContent: 'center',
    minHeight: 40,
    minWidth: 40,
    paddingHorizontal: 7,
  },
  message: {flex: 1},
});
