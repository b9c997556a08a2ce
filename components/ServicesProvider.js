import {useStore} from 'zustand';
import {ServicesContext} from '../hooks/useServices.js';
import InterfaceProvider from './InterfaceProvider.js';

/** Provides the services, with the palette and strings that their settings select. */
export default function ServicesProvider({services, children}) {
  const theme = useStore(services.settings.store, state => state.theme);
  const language = useStore(services.settings.store, state => state.language);

  return (
    <ServicesContext value={services}>
      <InterfaceProvider theme={theme} language={language}>
        {children}
      </InterfaceProvider>
    </ServicesContext>
  );
}
