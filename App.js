import {ExpoRoot} from 'expo-router';
import {useMemo} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import InterfaceProvider from './components/InterfaceProvider.js';
import ServicesProvider from './components/ServicesProvider.js';
import routes from './routes.js';
import CrashScreen from './screens/CrashScreen.js';
import StartupScreen from './screens/StartupScreen.js';
import {createAppServices} from './services/createAppServices.js';

// One element for the app's lifetime: ExpoRoot remounts every screen when it re-renders.
const ROUTER = <ExpoRoot context={routes} />;

export default function App({startup, platform}) {
  const {status, services} = useStore(startup.store);
  const appServices = useMemo(
    () => services && createAppServices(services, platform),
    [services, platform],
  );

  if (!appServices) {
    return (
      <InterfaceProvider>
        <StartupScreen
          hasFailed={status === 'failed'}
          onRetry={startup.start}
        />
      </InterfaceProvider>
    );
  }
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={appServices}>
        <ErrorBoundary FallbackComponent={CrashScreen}>{ROUTER}</ErrorBoundary>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
