import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { questionCsv } from '../../../scripts/questionCsv';
import { freePort } from '../../../scripts/temporaryPostgres';
import { readSettings } from '../../src/settings';
import { SMALL_BANK } from '../support/bank';
import { runCli, scratchFolder, startServerProcess } from '../support/cli';
import { PARENT_PASSWORD } from '../support/client';
import { DAY } from '../support/server';
import { inDatabase, newInstallation, query, withApi } from './installation';

async function refusalOf(commandLine, settings) {
  const { exitCode, stdout, stderr } = await runCli(commandLine, settings);
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

const setClock = ({ url }, now) =>
  fetch(`${url}/stand-in/clock`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ now }),
  });

test('the operator grants access and resets a password; plain `serve` sells nothing', async () => {
  const settings = await newInstallation();
  const { id, loginId, parent } = await withApi(settings, (api) => api.newChild({ access: false }));
  const grant = (child, days) => ['access', 'grant', child, '--days', days];
  expect(await refusalOf(grant(loginId, '0'), settings)).toContain('--days');
  expect(await refusalOf(grant('00000000', '5'), settings)).toContain('No child has the ID');
  expect((await runCli(grant(loginId, '10'), settings)).exitCode).toBe(0);
  const reset = await runCli(['parent', 'reset-password', parent.email.toUpperCase()], settings);
  const [, password] = /: (\S+)\n/.exec(reset.stdout);

  const server = await startServerProcess(settings, ['serve']);
  const signIn = (typed) =>
    server.call('POST /auth/parent/login', { body: { email: parent.email, password: typed } });
  expect((await server.device(parent.session).call('GET /me')).status).toBe(401);
  expect((await signIn(PARENT_PASSWORD)).status).toBe(401);
  const again = server.device((await signIn(password)).body);
  const body = { childId: id, transactionId: 'local-1' };
  expect((await again.call('POST /access/verify', { body })).body.code).toBe('billing_unavailable');
  const [{ access }] = await again.ok('GET /children');
  expect(access).toMatchObject({ status: 'active', plan: 'granted' });
  expect(Math.round((Date.parse(access.expiresAt) - Date.now()) / DAY)).toBe(10);
  expect((await setClock(server, '2030-01-01T00:00:00Z')).status).toBe(404);
});

test('the stand-in has a clock that can be set', async () => {
  const bank = join(scratchFolder(), 'bank.csv');
  writeFileSync(bank, questionCsv(SMALL_BANK));
  const standIn = await startServerProcess({}, ['--bank', bank], 'standIn');
  expect((await setClock(standIn, '2030-03-04T10:00:00Z')).status).toBe(200);
  expect(await (await standIn.newChild()).start()).toMatchObject({ date: '2030-03-04' });
});

test.each([
  ['PORT', '70000'],
  ['TERM_STARTS', '09-15,02-30'],
  ['ADDRESS_LIMIT', '0'],
  ['ACCOUNT_LIMIT', 'many'],
  ['DATABASE_URL', 'localhost/olympiad'],
  ...['true', '10.0.0.0/33', '0.0.0.0/0', '127.0.0.1,'].map((text) => ['TRUSTED_PROXIES', text]),
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('a bad or unreachable DATABASE_URL gives one line, without the password', async () => {
  const port = await freePort();
  for (const DATABASE_URL of [
    `postgres://owner:hunter2@127.0.0.1:${port}/olympiad`,
    `postgres://owner:hunter2@127.0.0.1:port/olympiad`,
    `mysql://owner:hunter2@127.0.0.1:${port}/olympiad`,
  ]) {
    const message = await refusalOf(['serve'], { DATABASE_URL });
    expect(message).toContain('DATABASE_URL');
    expect(message).not.toContain('hunter2');
  }
});

test('a port in use, and a database of a newer release, are refused', async () => {
  const settings = await newInstallation();
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  const PORT = String(holder.address().port);
  expect(await refusalOf(['serve'], { ...settings, PORT })).toContain(`Port ${PORT} is in use`);

  const migrations = 'drizzle.__drizzle_migrations';
  await inDatabase(settings, (database) =>
    query(
      database,
      `insert into ${migrations} (hash, created_at) select '', max(created_at) + 1 from ${migrations}`,
    ),
  );
  expect(await refusalOf(['serve'], settings)).toContain('A newer release');
});
