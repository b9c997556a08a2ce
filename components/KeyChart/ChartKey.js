import {G, Path, Rect, Text} from 'react-native-svg';
import TONE_STROKES from '../../assets/constants/toneStrokes.js';
import useTheme from '../../hooks/useTheme.js';
import {KEY_HEIGHT, KEY_WIDTH} from './chartGeometry.js';

const SYMBOL_SIZE = 15;
const SYMBOL_TOP = 23;

export default function ChartKey({letter, symbols, x, y, isHighlighted}) {
  const colors = useTheme();
  const getInkColor = token => colors[isHighlighted ? 'onAccent' : token];

  function renderSymbol(symbol, index) {
    const color = getInkColor(index === 0 ? 'text' : 'accentText');
    const left = KEY_WIDTH / 2 + (index - symbols.length / 2) * SYMBOL_SIZE;
    return TONE_STROKES[symbol] ? (
      <Path
        key={symbol}
        {...TONE_STROKES[symbol]}
        transform={`translate(${left} ${SYMBOL_TOP}) scale(${SYMBOL_SIZE / 24})`}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ) : (
      <Text
        key={symbol}
        x={left}
        y={SYMBOL_TOP + SYMBOL_SIZE - 2}
        fontFamily="Raleway"
        fontSize={SYMBOL_SIZE}
        fill={color}>
        {symbol}
      </Text>
    );
  }

  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={KEY_WIDTH}
        height={KEY_HEIGHT}
        rx={6}
        fill={isHighlighted ? colors.accent : colors.key}
        stroke={colors.track}
        strokeWidth={0.6}
      />
      <Text
        x={KEY_WIDTH / 2}
        y={16}
        textAnchor="middle"
        fontFamily="Raleway"
        fontSize={10}
        fontWeight="700"
        fill={getInkColor('secondaryText')}>
        {letter.toUpperCase()}
      </Text>
      {symbols.map(renderSymbol)}
    </G>
  );
}
