import {createHostConnection, getPanelState} from './hostConnection.js';
import {createKeyForwarder} from './keyForwarder.js';

/** The phone as a Bluetooth keyboard for a TV or a computer. */
export function createBluetooth({imeBridge, settings, buildInfo}) {
  const {bt} = imeBridge;
  const connection = createHostConnection({bt});
  const keyForwarder = createKeyForwarder({bt, settings, buildInfo});

  // Nothing typed for one connection may reach the next.
  connection.store.subscribe((current, previous) => {
    if (getPanelState(current) !== getPanelState(previous)) {
      keyForwarder.resetKeys();
    }
  });

  return {connection, keyForwarder};
}
