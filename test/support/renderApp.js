import {act, render} from '@testing-library/react-native';
import {ExpoRoot} from 'expo-router';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import ServicesProvider from '../../components/ServicesProvider.js';
import routes from '../../routes.js';
import {createTestServices} from './createTestServices.js';

/** Renders the app's real routes at `routePath`, in English, after `prepare({services, platform})`. */
export async function renderApp(routePath, {prepare, ...serviceOptions} = {}) {
  const {services, platform} = await createTestServices(serviceOptions);
  await prepare?.({services, platform});

  render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} location={routePath} />
      </ServicesProvider>
    </GestureHandlerRootView>,
  );
  await act(platform.imeModule.simulator.waitUntilIdle);

  return {services, platform};
}
