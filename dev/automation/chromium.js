import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Playwright's launch options for the Chromium installed on this machine. */
export function getLaunchOptions() {
  return {executablePath: process.env.CHROMIUM_PATH ?? findChromium()};
}
