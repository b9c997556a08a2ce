import {createContext, useMemo} from 'react';
import useTheme from '../../hooks/useTheme.js';
import {deriveAreaPalettes} from './areaPalettes.js';

export const AreaPalettesContext = createContext(null);

/** Provides the palettes that ThemedArea chooses from. */
export default function ColourSchemeProvider({colourScheme, children}) {
  const palette = useTheme();
  const areaPalettes = useMemo(
    () => deriveAreaPalettes(palette, colourScheme),
    [palette, colourScheme],
  );

  return (
    <AreaPalettesContext value={areaPalettes}>{children}</AreaPalettesContext>
  );
}
