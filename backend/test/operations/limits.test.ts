import { expect, test } from 'vitest';
import { startServerProcess } from '../support/cli';
import { newInstallation, withApi } from './installation';

const LIMITS = { ADDRESS_LIMIT: '3', ACCOUNT_LIMIT: '5' };
const THREE_THEN_REFUSED = [200, 200, 200, 429, 429];
const FORGED = [1, 2, 3, 4, 5].map((n) => `198.51.100.${n}`);

async function statusesFor(server, forwardedFor) {
  const statuses = [];
  for (const addresses of forwardedFor) {
    const headers = { 'x-forwarded-for': addresses, 'x-real-ip': addresses };
    statuses.push((await server.call('GET /regions', { headers })).status);
  }
  return statuses;
}

test('behind a named proxy each address has its own limit, whatever it claims', async () => {
  const server = await startServerProcess({
    ...(await newInstallation()),
    ...{ ...LIMITS, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' },
  });
  const claims = FORGED.map((forged) => `${forged}, 203.0.113.7, 10.1.2.3`);
  expect(await statusesFor(server, claims)).toEqual(THREE_THEN_REFUSED);
  expect(await statusesFor(server, FORGED)).toEqual([200, 200, 200, 200, 200]);
  const oneNetwork = [1, 2, 3, 4, 5].map((n) => `2001:db8::${n}`);
  expect(await statusesFor(server, oneNetwork)).toEqual(THREE_THEN_REFUSED);
});

test.each(['', '10.0.0.1'])(
  'with TRUSTED_PROXIES="%s" a forged header is ignored, and accounts and /health stand apart',
  async (TRUSTED_PROXIES) => {
    const settings = await newInstallation();
    const parents = await withApi(settings, (api) =>
      Promise.all([api.newParent(), api.newParent()]),
    );
    const server = await startServerProcess({ ...settings, ...LIMITS, TRUSTED_PROXIES });
    expect(await statusesFor(server, FORGED)).toEqual(THREE_THEN_REFUSED);
    expect((await server.call('GET /me', { token: 'made up' })).status).toBe(429);
    const { headers } = await fetch(`${server.url}/regions`);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);

    for (const { session } of parents) {
      const statuses = [];
      for (let n = 0; n < 6; n += 1)
        statuses.push((await server.call('GET /me', { token: session.accessToken })).status);
      expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
    }
    for (const method of ['GET', 'HEAD'])
      expect((await fetch(`${server.url}/health`, { method })).status).toBe(200);
  },
);
