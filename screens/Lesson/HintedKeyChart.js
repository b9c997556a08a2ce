import './tooltipPolyfill.js';
import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Tooltip from 'react-native-walkthrough-tooltip';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import {
  getChartGeometry,
  KEY_WIDTH,
} from '../../components/KeyChart/chartGeometry.js';
import KeyChart from '../../components/KeyChart/KeyChart.js';
import useTheme from '../../hooks/useTheme.js';

const CHART = getChartGeometry('dachen26');
const HINT_HEIGHT = 42;
const MIN_WIDTH = 260;
const MAX_WIDTH = 420;

/** Returns the centre of the key as a fraction of the chart's width. */
function getAnchorRatio(letter) {
  const chartKey = CHART.keys.find(key => key.letter === letter);
  return chartKey ? (chartKey.x + KEY_WIDTH / 2) / CHART.width : 0.5;
}

/** The key chart with `letter` highlighted, and `hint` in a tooltip above its column. */
export default function HintedKeyChart({letter, hint, maxHeight}) {
  const colors = useTheme();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const containerRef = useRef(null);
  const [frame, setFrame] = useState({pageX: 0, pageY: 0, width: windowWidth});
  const {pageX, pageY, width} = frame;
  const hintHeight = HINT_HEIGHT * fontScale;
  const fittingWidth = ((maxHeight - hintHeight) * CHART.width) / CHART.height;
  const maxWidth = Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, fittingWidth));

  function measureFrame() {
    containerRef.current.measure((_x, _y, measuredWidth, _height, left, top) =>
      setFrame({pageX: left, pageY: top, width: measuredWidth}),
    );
  }

  // A Modal would take the focus from the practice field. Without one, the tooltip
  // draws within its parent at the anchor's page coordinates, so the anchor is
  // shifted until those equal its coordinates in the chart.
  return (
    <View
      ref={containerRef}
      onLayout={measureFrame}
      style={[styles.container, {maxWidth, paddingTop: hintHeight}]}>
      <KeyChart highlightedLetter={letter} />
      <View
        key={hint}
        onLayout={measureFrame}
        style={[styles.layer, {height: hintHeight}]}>
        <Tooltip
          key={`${pageX} ${pageY} ${width}`}
          isVisible
          placement="top"
          useReactNativeModal={false}
          showChildInTooltip={false}
          disableShadow
          backgroundColor="transparent"
          childContentSpacing={1}
          displayInsets={{
            top: 0,
            bottom: 0,
            left: 0,
            right: windowWidth - width,
          }}
          parentWrapperStyle={[
            styles.anchor,
            {
              left: width * getAnchorRatio(letter) - pageX,
              top: hintHeight - pageY,
            },
          ]}
          contentStyle={[styles.bubble, {backgroundColor: colors.text}]}
          content={
            <AppText variant="label" color="background" numberOfLines={1}>
              {hint}
            </AppText>
          }>
          <View />
        </Tooltip>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'center', width: '100%'},
  layer: {
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: -2,
    top: 0,
  },
  anchor: {height: 1, position: 'absolute', width: 1},
  bubble: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 7,
    // The tooltip would set its measured width, which can round down and cut the text.
    width: 'auto',
  },
});
