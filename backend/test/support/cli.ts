import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabaseOn } from '../../../scripts/temporaryPostgres';
import { apiClient, overHttp } from './client';
import { POSTGRES_URL } from './database';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'olympiad-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an empty database of the kind under test. */
export const freshDatabaseSettings = async () =>
  POSTGRES_URL
    ? { DATABASE_URL: await createDatabaseOn(POSTGRES_URL) }
    : { DATA_DIR: scratchFolder() };

/** BUILT_SERVER=1 runs what `npm run build` made, which starts faster than the source. */
const programOf = (entry) =>
  process.env.BUILT_SERVER
    ? [`dist/server/${entry}.mjs`]
    : ['--import', 'tsx', `backend/src/${entry}.ts`];

function launch(commandLine, settings, entry = 'cli') {
  const child = spawn(process.execPath, [...programOf(entry), ...commandLine], {
    env: { ...process.env, DATABASE_URL: '', HOST: '', PORT: '0', ...settings },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...printed }));
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(() => stop('SIGKILL').then(() => undefined));
  return { child, printed, ended, stop };
}

/** Runs an operator's command in its own process. */
export const runCli = (commandLine, settings) => launch(commandLine, settings).ended;

/** Starts a server in its own process, and gives a client for it once it is ready. */
export async function startServerProcess(
  settings,
  commandLine = ['serve', '--test-billing'],
  entry = 'cli',
) {
  const { child, printed, ended, stop } = launch(commandLine, settings, entry);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /ready at (\S+)\n/.exec(printed.stdout)?.[1];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { ...apiClient(overHttp(url)), url, printed, stop };
}
