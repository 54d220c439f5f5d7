import { describe, expect, it } from 'vitest';
import { parents, refreshTokens } from '../../src/db/schema';
import { CHILD_PASSWORD, PARENT_PASSWORD } from '../support/client';
import { DAY, MINUTE, serverForTests } from '../support/server';

const api = serverForTests();
const childLogin = (loginId, password) =>
  api.call('POST /auth/child/login', { body: { loginId, password } });
const parentLogin = (email, password) =>
  api.call('POST /auth/parent/login', { body: { email, password } });
const refresh = ({ refreshToken }) => api.call('POST /auth/refresh', { body: { refreshToken } });

async function statusesOf(count, request) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await request()).status);
  return statuses;
}

describe('child sign-in', () => {
  it('takes an ID pasted with spaces', async () => {
    const { loginId } = await api.newChild();
    expect(loginId).toMatch(/^[1-9]\d{7}$/);
    expect(
      (await childLogin(` ${loginId.slice(0, 4)}\u00a0${loginId.slice(4)}\n`, CHILD_PASSWORD))
        .status,
    ).toBe(200);
  });

  it('locks the typed ID at the fifth failure, for 15 minutes, and no sibling', async () => {
    const child = await api.newChild();
    const sibling = await api.newChild({ parent: child.parent });
    expect(await statusesOf(5, () => childLogin(child.loginId, 'wrong'))).toEqual([
      401, 401, 401, 401, 423,
    ]);
    const lockedUntil = api.clock.iso(15 * MINUTE);
    api.clock.advance(15 * MINUTE - 1);
    expect(await childLogin(child.loginId, CHILD_PASSWORD)).toMatchObject({
      status: 423,
      body: { lockedUntil },
    });
    expect((await childLogin(sibling.loginId, CHILD_PASSWORD)).status).toBe(200);
    api.clock.advance(1);
    expect((await childLogin(child.loginId, CHILD_PASSWORD)).status).toBe(200);
  });

  it('forgets failures older than 15 minutes', async () => {
    const { loginId } = await api.newChild();
    await statusesOf(4, () => childLogin(loginId, 'wrong'));
    api.clock.advance(15 * MINUTE);
    expect((await childLogin(loginId, 'wrong')).status).toBe(401);
  });

  it('treats an unknown ID like a known one', async () => {
    const { loginId } = await api.newChild();
    for (let tries = 0; tries < 6; tries += 1) {
      expect(await childLogin('00000001', 'wrong')).toEqual(await childLogin(loginId, 'wrong'));
    }
  });

  it('counts parallel guesses, but not parallel right sign-ins', async () => {
    const { loginId } = await api.newChild();
    const atOnce = async (password) =>
      (await Promise.all(Array.from({ length: 10 }, () => childLogin(loginId, password)))).map(
        ({ status }) => status,
      );
    expect(await atOnce(CHILD_PASSWORD)).toEqual(Array(10).fill(200));
    expect((await atOnce('wrong')).filter((status) => status === 401)).toHaveLength(4);
  });

  it("is unlocked by the creator's reset, which ends the child's sessions", async () => {
    const child = await api.newChild();
    await statusesOf(5, () => childLogin(child.loginId, 'wrong'));
    await child.parent.ok('POST /children/:id/password', {
      id: child.id,
      body: { password: 'şifrəm' },
    });
    expect((await refresh(child.session)).status).toBe(401);
    expect((await childLogin(child.loginId, CHILD_PASSWORD)).status).toBe(401);
    expect((await childLogin(child.loginId, 'şifrəm'.normalize('NFD'))).status).toBe(200);
  });
});

describe('parent sign-in', () => {
  it('reads the e-mail without case or spaces, and throttles guesses', async () => {
    await api.newParent({ email: 'ilham@example.com' });
    expect((await parentLogin(' İlham@Example.com ', PARENT_PASSWORD)).status).toBe(200);
    expect(await statusesOf(10, () => parentLogin('ilham@example.com', 'wrong'))).toEqual([
      ...Array(9).fill(401),
      429,
    ]);
    expect((await parentLogin('ilham@example.com', PARENT_PASSWORD)).status).toBe(429);
  });
});

describe('tokens', () => {
  it('last 15 minutes, and cannot be altered', async () => {
    const { accessToken } = (await api.newChild()).session;
    const statusWith = async (token) => (await api.call('GET /today', { token })).status;
    const [header, payload, signature] = accessToken.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 4e9 };
    const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
    expect(await statusWith(`${header}.${encoded(claims)}.${signature}`)).toBe(401);
    expect(await statusWith(`${encoded({ alg: 'none' })}.${payload}.`)).toBe(401);

    api.clock.advance(15 * MINUTE - 1);
    expect(await statusWith(accessToken)).toBe(200);
    api.clock.advance(1);
    expect(await statusWith(accessToken)).toBe(401);
  });

  it('survive parallel refreshes and a lost reply, and die once a successor is used', async () => {
    const { session } = await api.newParent();
    const parallel = await Promise.all([1, 2, 3, 4].map(() => refresh(session)));
    expect(parallel.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    api.clock.advance(3 * DAY);
    expect((await refresh(session)).status).toBe(200);

    expect((await refresh(parallel[2].body)).status).toBe(200);
    expect((await refresh(session)).status).toBe(401);
  });

  it('run out after 180 idle days', async () => {
    const { session } = await api.newParent();
    api.clock.advance(180 * DAY);
    expect((await refresh(session)).status).toBe(401);
  });

  it('end here on signing out, and all at once on signing out everywhere', async () => {
    const phone = await api.newParent();
    const [tablet, laptop] = await Promise.all(
      [1, 2].map(async () => api.device((await parentLogin(phone.email, PARENT_PASSWORD)).body)),
    );
    const statuses = () =>
      Promise.all(
        [phone, tablet, laptop].map(async (device) => (await device.call('GET /me')).status),
      );
    await api.ok('POST /auth/logout', { body: { refreshToken: phone.session.refreshToken } });
    expect(await statuses()).toEqual([401, 200, 200]);
    await tablet.ok('POST /me/sign-out-everywhere');
    expect(await statuses()).toEqual([401, 401, 401]);
  });

  it('are stored hashed, as passwords are', async () => {
    const { session } = await api.newParent();
    const { orm } = api.database;
    expect(JSON.stringify(await orm.select().from(refreshTokens))).not.toContain(
      session.refreshToken,
    );
    expect((await orm.select().from(parents))[0].passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/,
    );
  });
});
