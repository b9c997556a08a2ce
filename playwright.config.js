import {defineConfig} from '@playwright/test';
import {getLaunchOptions} from './dev/automation/chromium.js';
import {DEV_SERVER_URL} from './dev/automation/devServer.js';

// SIMULATOR_URL points the tests at a dev server that is already running.
const runningServerUrl = process.env.SIMULATOR_URL;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: runningServerUrl ? undefined : './test/e2e/globalSetup.js',
  // The first test also waits for Metro to build the bundle.
  timeout: 600000,
  expect: {timeout: 15000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: runningServerUrl ?? DEV_SERVER_URL,
    viewport: {width: 411, height: 760},
    hasTouch: true,
    actionTimeout: 60000,
    navigationTimeout: 540000,
    launchOptions: getLaunchOptions(),
  },
});
