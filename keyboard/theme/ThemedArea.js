import {use} from 'react';
import {View} from 'react-native';
import {ThemeContext} from '../../hooks/useTheme.js';
import {AreaPalettesContext} from './ColourSchemeProvider.js';

/**
 * A view whose content uses the palette of `area`: 'box', 'bar' or 'keys'.
 * `fill` is the palette token of its background.
 */
export default function ThemedArea({
  area,
  fill = 'background',
  style,
  ...viewProps
}) {
  const palette = use(AreaPalettesContext)[area];

  return (
    <ThemeContext value={palette}>
      <View style={[{backgroundColor: palette[fill]}, style]} {...viewProps} />
    </ThemeContext>
  );
}
