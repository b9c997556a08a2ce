import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CARD_RADIUS,
  PILL_RADIUS,
  TOUCH_TARGET,
} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Touchable from '../../components/Touchable.js';
import useTheme from '../../hooks/useTheme.js';
import {isPairReadable} from './colourPairs.js';

/** An area's two colours. `onEdit` receives the key of the one that was pressed. */
export default function ColourPairRow({pair, colourScheme, onEdit}) {
  const {t} = useTranslation('appearance');
  const colors = useTheme();

  function renderSwatch(colourKey, partName) {
    const colour = colourScheme[colourKey];
    return (
      <Touchable
        aria-label={t(`colours.${colourKey}`)}
        onPress={() => onEdit(colourKey)}
        style={styles.button}>
        <View
          style={[
            styles.swatch,
            {backgroundColor: colour, borderColor: colors.outline},
          ]}
        />
        <View style={styles.texts}>
          <AppText variant="label">{partName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {colour.toUpperCase()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <AppText>{t(`areas.${pair.area}`)}</AppText>
      <View style={styles.buttons}>
        {renderSwatch(pair.backgroundKey, t('parts.background'))}
        {renderSwatch(pair.textKey, t('parts.text'))}
      </View>
      {!isPairReadable(colourScheme, pair) && (
        <AppText variant="caption" color="dangerText">
          {t('contrast.summary')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: 14, paddingVertical: 10},
  buttons: {flexDirection: 'row', gap: 8},
  button: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: TOUCH_TARGET,
  },
  swatch: {borderRadius: PILL_RADIUS, borderWidth: 1, height: 34, width: 34},
  texts: {flex: 1},
});
