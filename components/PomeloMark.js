import Svg, {Path} from 'react-native-svg';
import POMELO_PATHS from '../assets/constants/pomeloPaths.js';
import useTheme from '../hooks/useTheme.js';

export default function PomeloMark({size}) {
  const colors = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={POMELO_PATHS.fruit}
        fill={colors.accent}
        stroke={colors.accentText}
        strokeWidth={2.5}
      />
      <Path d={POMELO_PATHS.leaf} fill={colors.leaf} />
      <Path
        d={POMELO_PATHS.symbol}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
