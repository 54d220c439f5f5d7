// The API, restarted on each change, and Expo's dev server, both open to the local network.
import { spawn } from 'node:child_process';
import { runExpo } from './expo';

const serve = ['watch', '--clear-screen=false', 'backend/src/cli.ts', 'serve', '--test-billing'];
const api = spawn(process.execPath, [require.resolve('tsx/cli'), ...serve], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', DATA_DIR: '.dev-data', ...process.env },
});

void runExpo(['start']).finally(() => api.kill());
