import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import SETTINGS_AREAS from '../../assets/constants/settingsAreas.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import useTheme from '../../hooks/useTheme.js';

// At this width, divided by the font scale, the longest label fits four columns.
const MIN_FOUR_COLUMN_WIDTH = 350;

export default function ShortcutGrid() {
  const {t} = useTranslation();
  const colors = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '21%' : '40%';

  return (
    <View style={styles.grid}>
      {SETTINGS_AREAS.map(({id, icon, routePath}) => (
        <Touchable
          key={id}
          aria-label={t(`areas.${id}`)}
          onPress={() => router.navigate(routePath)}
          style={[styles.tile, {backgroundColor: colors.surface, flexBasis}]}>
          <Icon name={icon} size={26} color="accentText" />
          <AppText variant="caption" isCentered>
            {t(`areas.${id}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    minHeight: 84,
  },
});
