import Svg, {Path} from 'react-native-svg';
import useTheme from '../../hooks/useTheme.js';

const ARROW_PATH = 'M12 4L20 12.5H15.5V18H8.5V12.5H4Z';
const LOCK_PATH = 'M8.5 21.5H15.5';

export const SHIFT_ICON_NAMES = ['shift', 'shift-on', 'shift-locked'];

/** Material Icons has no Shift arrow. */
export default function ShiftIcon({name, size}) {
  const colors = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={name === 'shift-locked' ? ARROW_PATH + LOCK_PATH : ARROW_PATH}
        fill={name === 'shift' ? 'none' : colors.text}
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
