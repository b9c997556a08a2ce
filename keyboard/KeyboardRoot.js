import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import InterfaceProvider from '../components/InterfaceProvider.js';
import ServicesProvider from '../components/ServicesProvider.js';
import KeyboardFallback from './KeyboardFallback.js';
import KeyboardProviders from './KeyboardProviders.js';
import KeyboardView from './KeyboardView.js';

function renderCrashFallback({resetErrorBoundary}) {
  return <KeyboardFallback status="crashed" onRetry={resetErrorBoundary} />;
}

/** The root of the input method's surface. `startup.store` holds `{status, services}`. */
export default function KeyboardRoot({startup}) {
  const {status, services} = useStore(startup.store);

  return (
    <GestureHandlerRootView collapsable={false} style={styles.root}>
      {status === 'ready' ? (
        <ServicesProvider services={services}>
          <ErrorBoundary fallbackRender={renderCrashFallback}>
            <KeyboardProviders>
              <KeyboardView />
            </KeyboardProviders>
          </ErrorBoundary>
        </ServicesProvider>
      ) : (
        <InterfaceProvider>
          <KeyboardFallback status={status} onRetry={startup.start} />
        </InterfaceProvider>
      )}
    </GestureHandlerRootView>
  );
}

// Replaces the gesture root's default `flex: 1`: the child's explicit height sizes the window.
const styles = StyleSheet.create({root: {width: '100%'}});
