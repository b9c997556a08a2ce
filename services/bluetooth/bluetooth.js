import {createHostConnection} from './hostConnection.js';

/** The phone as a Bluetooth keyboard for a TV or a computer. */
export function createBluetooth({imeBridge}) {
  return {connection: createHostConnection({bt: imeBridge.bt})};
}
