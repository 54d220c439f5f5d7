import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { bankAsCsv } from './bank';

const ROOT = path.resolve(__dirname, '../..');
export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** Starts the in-memory server with the test bank and the web app, on a free loopback port. */
export async function startStandIn() {
  const folder = await mkdtemp(path.join(tmpdir(), 'olympiad-e2e-'));
  const bank = path.join(folder, 'bank.csv');
  await writeFile(bank, bankAsCsv());
  const port = await freePort();
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'backend/src/standIn.ts', '--bank', bank],
    {
      cwd: ROOT,
      env: { ...process.env, PORT: String(port), WEB_DIR },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exited = once(server, 'exit');

  const url = `http://127.0.0.1:${port}`;
  const isReady = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (server.exitCode !== null) throw new Error('The stand-in stopped before it was ready.');
    await pause(200);
  }

  return {
    url,
    async stop() {
      server.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true });
    },
  };
}
