import {useEffect, useMemo} from 'react';
import useServices from '../hooks/useServices.js';
import useTheme from '../hooks/useTheme.js';
import useSettings from '../store/useSettings.js';
import ColourSchemeProvider from './theme/ColourSchemeProvider.js';
import {createTouchController} from './touch/touchController.js';
import {TouchControllerContext} from './touch/useTouchController.js';

/** Provides the user's keyboard colours and the touch controller. */
export default function KeyboardProviders({children}) {
  const services = useServices();
  const colors = useTheme();
  const colourScheme = useSettings(state => state.colourScheme);
  const touchController = useMemo(
    () => createTouchController(services),
    [services],
  );
  const windowColor = colourScheme?.barBg ?? colors.keyboard;

  useEffect(() => touchController.subscribeToSessions(), [touchController]);

  // The window shows behind the navigation bar, below the keys.
  useEffect(() => {
    services.imeBridge.setWindowColor(windowColor);
  }, [services, windowColor]);

  return (
    <TouchControllerContext value={touchController}>
      <ColourSchemeProvider colourScheme={colourScheme}>
        {children}
      </ColourSchemeProvider>
    </TouchControllerContext>
  );
}
