import {act} from '@testing-library/react-native';

/** Leaves the app, runs `changeSystemState`, and returns to it. */
export async function returnToApp(platform, changeSystemState) {
  await act(async () => {
    platform.simulator.setAppFocus(false);
    changeSystemState();
    platform.simulator.setAppFocus(true);
    await platform.imeModule.simulator.waitUntilIdle();
  });
}
