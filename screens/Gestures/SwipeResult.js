import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import IconCircle from '../../components/IconCircle.js';
import LiveRegion from '../../components/LiveRegion.js';

const ICON_BY_DIRECTION = {
  up: 'arrow-upward',
  down: 'arrow-downward',
  left: 'arrow-back',
  right: 'arrow-forward',
};

function describeResult(result, t) {
  if (!result) {
    return {
      icon: 'swipe',
      variant: 'tint',
      title: t('pad.title'),
      message: t('pad.message'),
    };
  }
  const {direction, rejection, slotIndex} = result;
  if (rejection) {
    return {
      icon: 'touch-app',
      variant: 'neutral',
      title: t('rejections.title'),
      message: t(`rejections.${rejection}`),
    };
  }
  return {
    icon: ICON_BY_DIRECTION[direction],
    variant: 'solid',
    title: t(`directions.${direction}`),
    message: t(`effects.${direction}`, {number: slotIndex + 1}),
  };
}

/** Says what the last touch would do while typing, or why it is not a swipe. */
export default function SwipeResult({result}) {
  const {t} = useTranslation('gestures');
  const {icon, variant, title, message} = describeResult(result, t);

  return (
    <LiveRegion style={styles.result}>
      <IconCircle icon={icon} variant={variant} size={48} />
      <View>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    justifyContent: 'center',
    padding: 8,
  },
});
