import {use} from 'react';
import {View} from 'react-native';
import {ThemeContext} from '../../hooks/useTheme.js';
import {AreaPalettesContext} from './ColourSchemeProvider.js';

/** A view whose content uses the palette of `area`: 'box', 'bar' or 'keys'. */
export default function ThemedArea({area, style, ...viewProps}) {
  const palette = use(AreaPalettesContext)[area];

  return (
    <ThemeContext value={palette}>
      <View
        style={[{backgroundColor: palette.background}, style]}
        {...viewProps}
      />
    </ThemeContext>
  );
}
