import Svg, {Path} from 'react-native-svg';
import TONE_STROKES from '../assets/constants/toneStrokes.js';
import AppText from './AppText.js';

/** One symbol at a fixed `size`, with tone marks drawn large. `color` is a colour value. */
export default function ZhuyinSymbol({symbol, size, color}) {
  const toneStroke = TONE_STROKES[symbol];

  if (toneStroke) {
    return (
      <Svg width={size * 0.8} height={size} viewBox="2.4 0 19.2 24">
        <Path
          {...toneStroke}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return (
    <AppText
      allowFontScaling={false}
      style={{color, fontSize: size, lineHeight: size * 1.3}}>
      {symbol}
    </AppText>
  );
}
