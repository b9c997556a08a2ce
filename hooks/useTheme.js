import {createContext, use} from 'react';

export const ThemeContext = createContext(null);

/** Returns the palette of assets/constants/colors.js that is in force. */
export default function useTheme() {
  return use(ThemeContext);
}
