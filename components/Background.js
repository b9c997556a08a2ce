import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import useTheme from '../hooks/useTheme.js';

const RING_SPACING = 24;
const POINTS_PER_RING = 120;
const PEAKS = [
  {x: 350, y: 60, ringCount: 9, phase: 0.4},
  {x: -10, y: 440, ringCount: 9, phase: 2.3},
  {x: 370, y: 800, ringCount: 10, phase: 4.4},
];

function createRingPath({x, y, phase}, ringIndex) {
  const points = Array.from({length: POINTS_PER_RING}, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
    const distortion =
      0.11 * Math.sin(3 * angle + phase + ringIndex * 0.14) +
      0.05 * Math.sin(5 * angle - phase - ringIndex * 0.2);
    const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
    return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = PEAKS.flatMap(peak =>
  Array.from({length: peak.ringCount}, (_, ringIndex) =>
    createRingPath(peak, ringIndex),
  ),
).join('');

export default function Background({children}) {
  const colors = useTheme();

  return (
    <View style={[styles.container, {backgroundColor: colors.background}]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 412 915"
          preserveAspectRatio="xMidYMin slice">
          <Path
            d={CONTOUR_PATH}
            fill="none"
            stroke={colors.contour}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
