import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import * as schema from '../../src/db/schema';
import { removeStaleRows } from '../../src/services/upkeep';
import { PARENT_PASSWORD } from '../support/client';
import { serverForTests } from '../support/server';

const api = serverForTests();
const form = {
  name: 'Leyla',
  email: 'leyla@example.com',
  phone: '0502234567',
  password: PARENT_PASSWORD,
  language: 'az',
};
const register = (details) =>
  api.call('POST /auth/parent/register', { body: { ...form, ...details } });
const login = (email, password) =>
  api.call('POST /auth/parent/login', { body: { email, password } });
const WRONG_PASSWORD = { status: 400, body: { fields: { password: 'wrong_password' } } };

describe('registration', () => {
  it.each([
    ...['050 223 45 67', '(050) 223-45-67', '502234567', '994502234567', '+994 050 223 45 67'].map(
      (typed) => [typed, '+994502234567'],
    ),
    ['+44 20 7946 0958', '+442079460958'],
  ])('stores the phone %s as %s', async (phone, stored) => {
    expect((await (await api.newParent({ phone })).ok('GET /me')).phone).toBe(stored);
  });

  it('names every bad field', async () => {
    const { body } = await register({
      name: '  ',
      email: 'leyla@',
      phone: '050 22',
      password: 'short',
      language: 'tr',
    });
    expect(body.fields).toEqual({
      name: 'required',
      email: 'invalid_email',
      phone: 'invalid_phone',
      password: 'too_short',
      language: 'invalid',
    });
  });

  it('counts a password in characters', async () => {
    expect((await register({ password: '🙂'.repeat(7) })).body.fields).toEqual({
      password: 'too_short',
    });
    expect((await register({ email: 'long@example.com', password: '🙂'.repeat(128) })).status).toBe(
      200,
    );
    expect((await register({ password: 'ə'.repeat(129) })).body.fields).toEqual({
      password: 'too_long',
    });
  });

  it('gives an e-mail to one account, also in a race', async () => {
    const replies = await Promise.all(
      ['same@example.com', ' SAME@example.com'].map((email) => register({ email })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('the profile', () => {
  it('asks for the password only when the e-mail changes', async () => {
    const [parent, other] = [await api.newParent(), await api.newParent()];
    const edit = (body) => parent.call('PATCH /me', { body });
    expect((await edit({ name: " O'Neil  <b> ", email: parent.email })).body.name).toBe(
      "O'Neil <b>",
    );
    expect((await edit({ email: 'new@example.com' })).body.fields).toEqual({
      password: 'required',
    });
    expect(await edit({ email: 'new@example.com', password: 'wrong' })).toMatchObject(
      WRONG_PASSWORD,
    );
    expect((await edit({ email: other.email, password: PARENT_PASSWORD })).body.code).toBe(
      'email_taken',
    );
    await edit({ email: 'new@example.com', password: PARENT_PASSWORD });
    expect((await login('new@example.com', PARENT_PASSWORD)).status).toBe(200);
  });
});

describe('the password', () => {
  it('is changed on one device, which signs out the others', async () => {
    const phone = await api.newParent();
    const tablet = api.device((await login(phone.email, PARENT_PASSWORD)).body);
    const change = (password) =>
      phone.call('POST /me/password', { body: { password, newPassword: 'another password' } });
    expect(await change('wrong')).toMatchObject(WRONG_PASSWORD);
    expect((await change(PARENT_PASSWORD)).status).toBe(200);
    expect([(await phone.call('GET /me')).status, (await tablet.call('GET /me')).status]).toEqual([
      200, 401,
    ]);
    expect((await login(phone.email, 'another password')).status).toBe(200);
  });

  it('is recovered once with the latest code, however it is typed', async () => {
    const parent = await api.newParent();
    const makeCode = async () =>
      (await parent.ok('POST /me/recovery-code', { body: { password: PARENT_PASSWORD } })).code;
    const recover = (code) =>
      api.call('POST /auth/parent/recover', {
        body: { email: parent.email, code, newPassword: 'recovered it' },
      });
    expect((await recover('ABCD')).status).toBe(401);
    const [older, latest] = [await makeCode(), await makeCode()];
    expect((await parent.ok('GET /me')).hasRecoveryCode).toBe(true);
    expect((await recover(older)).status).toBe(401);

    const replies = await Promise.all(
      [latest, latest.toLowerCase().replaceAll('-', ' ')].map(recover),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect((await recover(latest)).status).toBe(401);
    expect((await parent.call('GET /me')).status).toBe(401);
    const recovered = api.device((await login(parent.email, 'recovered it')).body);
    expect((await recovered.ok('GET /me')).hasRecoveryCode).toBe(false);
  });

  it('cannot be recovered by guessing', async () => {
    const body = {
      email: (await api.newParent()).email,
      code: 'ABCD',
      newPassword: 'recovered it',
    };
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => api.call('POST /auth/parent/recover', { body })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([401, 401, 401, 401, 429, 429]);
  });
});

describe('deleting the account', () => {
  it("removes its own children with all their data, and nobody else's", async () => {
    const child = await api.newChild({ school: 'Only this family' });
    const second = await api.secondParent(child, 'approve');
    await child.play(10);

    await second.ok('POST /me/delete', { body: { password: PARENT_PASSWORD } });
    expect((await child.dashboard()).percent).toBe(40);

    expect(
      await child.parent.call('POST /me/delete', { body: { password: 'wrong' } }),
    ).toMatchObject(WRONG_PASSWORD);
    await child.parent.ok('POST /me/delete', { body: { password: PARENT_PASSWORD } });
    await removeStaleRows(api.context);
    const { orm } = api.database;
    for (const table of Object.values(schema).filter((table) => table.childId)) {
      expect(await orm.$count(table, eq(table.childId, child.id))).toBe(0);
    }
    expect(await orm.$count(schema.schools, eq(schema.schools.name, 'Only this family'))).toBe(0);
    expect((await child.call('GET /today')).status).toBe(401);
    expect((await child.call('POST /rounds/daily', { body: { subject: 'math' } })).status).toBe(
      401,
    );
    expect((await register({ email: child.parent.email })).status).toBe(200);
  });
});
