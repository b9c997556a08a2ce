import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import AppButton from '../../components/AppButton.js';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconCircle from '../../components/IconCircle.js';
import LiveRegion from '../../components/LiveRegion.js';
import useTheme from '../../hooks/useTheme.js';

// In a shorter window, the picture shrinks so that the action stays in view.
const MIN_REGULAR_HEIGHT = 480;

/** The phone and the other device, with a line, a spinner or `problemIcon` between them. */
export default function StatusPanel({
  deviceIcon,
  problemIcon,
  isBusy = false,
  title,
  message,
  actionLabel,
  onAction,
}) {
  const colors = useTheme();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const iconSize = isCompact ? 40 : 64;

  return (
    <Card style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.devices}>
        <IconCircle icon="smartphone" size={iconSize} />
        <View style={styles.link}>
          {isBusy && <ActivityIndicator color={colors.accentText} />}
          {problemIcon && <Icon name={problemIcon} color="secondaryText" />}
          {!isBusy && !problemIcon && (
            <Svg width={64} height={2}>
              <Line
                x1={0}
                x2={64}
                y1={1}
                y2={1}
                stroke={colors.outline}
                strokeWidth={1.5}
                strokeDasharray="3 3"
              />
            </Svg>
          )}
        </View>
        <IconCircle icon={deviceIcon} size={iconSize} variant="neutral" />
      </View>
      <LiveRegion style={styles.texts}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="label" color="secondaryText" isCentered>
          {message}
        </AppText>
      </LiveRegion>
      {onAction && (
        <AppButton
          variant={isBusy ? 'secondary' : 'primary'}
          label={actionLabel}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 18,
    paddingHorizontal: 16,
    paddingVertical: 22,
  },
  compactPanel: {gap: 8, paddingVertical: 12},
  devices: {alignItems: 'center', flexDirection: 'row', gap: 12},
  link: {alignItems: 'center', width: 64},
  texts: {gap: 4},
  action: {minWidth: 240},
});
