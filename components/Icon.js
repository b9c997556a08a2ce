import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import useTheme from '../hooks/useTheme.js';

/** A decorative Material icon. `color` is a palette token; `style` can override it. */
export default function Icon({name, size = 24, color = 'text', style}) {
  const colors = useTheme();

  return (
    <MaterialIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
