import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

const PORT = '8090';

export const DEV_SERVER_URL = `http://localhost:${PORT}`;

/**
 * Starts the server of `npm run dev`, which stops when this process exits, and
 * resolves its URL. `isProductionMode` leaves out React's development checks.
 */
export function startDevServer({isProductionMode = false} = {}) {
  const server = spawn(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'start',
      'dev',
      '--web',
      '--localhost',
      '--port',
      PORT,
      ...(isProductionMode ? ['--no-dev'] : []),
    ],
    {
      env: {
        ...process.env,
        BROWSER: 'none',
        CI: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.on('exit', () => server.kill());

  return new Promise((resolve, reject) => {
    server.on('exit', exitCode =>
      reject(new Error(`The dev server exited with code ${exitCode}`)),
    );
    createInterface({input: server.stdout}).on('line', line => {
      if (line.includes(DEV_SERVER_URL)) {
        server.unref();
        server.stdout.unref();
        resolve(DEV_SERVER_URL);
      }
    });
  });
}
