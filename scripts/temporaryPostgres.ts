import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const output = (command: string, ...parameters: string[]) =>
  execFileSync(command, parameters, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function serverAccount() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(output('id', '-u', 'postgres')),
    gid: Number(output('id', '-g', 'postgres')),
  };
}

/** A throwaway PostgreSQL on loopback, from the installation that `pg_config` describes. */
export async function startTemporaryPostgres(settings: Record<string, string> = {}) {
  const programs = output('pg_config', '--bindir');
  const account = serverAccount();
  const folder = mkdtempSync(join(tmpdir(), 'olympiad-postgres-'));
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...parameters: string[]) =>
    execFileSync(join(programs, program), ['-D', join(folder, 'data'), ...parameters], {
      ...account,
      cwd: folder,
    });

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () =>
    void run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', options);
  const stop = (mode: 'fast' | 'immediate' = 'fast') => void run('pg_ctl', 'stop', '--mode', mode);

  run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on a server, and gives its address. */
export async function createDatabaseOn(serverUrl: string): Promise<string> {
  const name = `olympiad_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}
