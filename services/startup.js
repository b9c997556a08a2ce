import {createStore} from 'zustand/vanilla';
import {createServices} from './createServices.js';

/**
 * Creates the services once for both React roots. `status` is 'starting',
 * 'ready' or 'failed'; after a failure, `start` tries again.
 */
export function createStartup(platform) {
  const store = createStore(() => ({status: 'starting', services: null}));

  async function start() {
    store.setState({status: 'starting'});
    try {
      store.setState({
        status: 'ready',
        services: await createServices(platform),
      });
    } catch {
      store.setState({status: 'failed'});
    }
  }

  return {store, start};
}
