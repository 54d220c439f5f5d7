import { expect, test } from 'vitest';
import { runCli, startServerProcess } from '../support/cli';
import { CHILD_PASSWORD, childForm, PARENT_PASSWORD } from '../support/client';
import { inDatabase, newInstallation, query } from './installation';

/** The worst kind of failure: its message quotes the whole row. */
const FAILING_WRITES = [
  `create function fail() returns trigger language plpgsql
    as $$ begin raise exception E'Refused\\n    at %', new; end $$`,
  'create trigger fail before update on parents for each row execute function fail()',
  'create trigger fail before update on sessions for each row execute function fail()',
  `alter table children add check (first_name <> 'Nərgiz')`,
];

test('nothing printed holds a password, token, name, e-mail or phone, even on failures', async () => {
  const settings = await newInstallation();
  await inDatabase(settings, async (database) => {
    for (const statement of FAILING_WRITES) await query(database, statement);
  });
  const server = await startServerProcess(settings);
  const child = await server.newChild();
  const { parent, loginId } = child;
  await child.play(10);

  const replies = [
    await parent.call('PATCH /me', { body: { name: 'Sevinc' } }),
    await parent.call('POST /children', { body: childForm({ firstName: 'Nərgiz' }) }),
    await parent.call('POST /me/password', {
      body: { password: PARENT_PASSWORD, newPassword: 'another password' },
    }),
    await server.call('POST /auth/refresh', { body: { refreshToken: child.session.refreshToken } }),
    await server.call('POST /auth/child/login', { body: { loginId, password: 'a wrong guess' } }),
    await fetch(`${server.url}/nowhere/%zz?email=${parent.email}`),
    await fetch(`${server.url}/auth/parent/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password": ${PARENT_PASSWORD}`,
    }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([500, 500, 500, 500, 401, 400, 400]);
  const served = await server.stop();
  const reset = await runCli(['parent', 'reset-password', parent.email], settings);
  expect(served.stdout).toMatch(/"route":"\/children".*"code":"23514"/);
  expect(reset).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('P0001') });

  const printed = JSON.stringify([served, reset, replies]);
  for (const secret of [
    ...[PARENT_PASSWORD, CHILD_PASSWORD, 'another password', 'a wrong guess', '$argon2'],
    ...[parent, child].flatMap(({ session }) => [session.accessToken, session.refreshToken]),
    ...['Leyla', 'Sevinc', 'Aysel', 'Nərgiz', parent.email, '502234567'],
  ])
    expect(printed).not.toContain(secret);
});
