import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../assets/constants/dimensions.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconCircle from './IconCircle.js';
import Touchable from './Touchable.js';

/** A row of a card. `children` go at its end; a pressable row without any gets a chevron. */
export default function ListRow({
  icon,
  iconVariant,
  title,
  description,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon && <IconCircle icon={icon} variant={iconVariant} />}
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children ??
        (hasChevron && <Icon name="chevron-right" color="secondaryText" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    flexDirection: 'row',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
