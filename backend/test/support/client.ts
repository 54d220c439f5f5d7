import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { ROUTES } from '../../../contract/api/routes';
import { API_ERRORS } from '../../../contract/errors';
import { errorCodesOf } from '../../src/handlers/openApi';
import { REGIONS } from '../../src/rules/regions';
import { answersFor } from './bank';

export const cityNamed = (name) => REGIONS.en.find((city) => city.name === name);
export const BAKU = cityNamed('Baku');
export const PARENT_PASSWORD = 'parent password';
export const CHILD_PASSWORD = 'child secret';

export const childForm = (details = {}) => ({
  ...{ firstName: 'Aysel', grade: 5, school: '151', classLetter: 'A', password: CHILD_PASSWORD },
  ...{ cityId: BAKU.id, districtId: BAKU.districts[0].id },
  ...details,
});

/** Every reply in every test must be one that the contract describes, with no field to spare. */
function holdToContract(name, { status, body }) {
  if (status === 200) return expect(ROUTES[name].reply.parse(body)).toEqual(body);
  expect(errorCodesOf(ROUTES[name]), JSON.stringify(body)).toContain(body.code);
  expect(status).toBe(API_ERRORS[body.code][0]);
}

/** Over real HTTP, for a server in another process. */
export const overHttp =
  (baseUrl) =>
  async ({ method, url, headers, payload }) => {
    const reply = await fetch(baseUrl + url, { method, headers, body: payload });
    return { status: reply.status, body: await reply.json() };
  };

/** The API as its users drive it. `send` carries one request. */
export function apiClient(send) {
  async function call(name, { id, params = { id }, query, body, token, headers } = {}) {
    const [method, path] = name.split(' ');
    const reply = await send({
      method,
      url:
        path.replace(/:(\w+)/g, (_, key) => params[key]) +
        (query ? `?${new URLSearchParams(query)}` : ''),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      payload: body === undefined ? undefined : JSON.stringify(body),
    });
    holdToContract(name, reply);
    return reply;
  }

  const succeeding = (request) => async (name, input) => {
    const { status, body } = await request(name, input);
    expect(status, `${name}: ${JSON.stringify(body)}`).toBe(200);
    return body;
  };
  const ok = succeeding(call);

  /** A signed-in device, which refreshes its token when the test has moved the clock. */
  function device(session) {
    async function request(name, input) {
      const reply = await call(name, { ...input, token: session.accessToken });
      if (reply.body.code !== 'not_signed_in') return reply;
      const renewed = await call('POST /auth/refresh', {
        body: { refreshToken: session.refreshToken },
      });
      if (renewed.status !== 200) return reply;
      Object.assign(session, renewed.body);
      return call(name, { ...input, token: session.accessToken });
    }
    return { session, id: session.account.id, call: request, ok: succeeding(request) };
  }

  async function newParent(details = {}) {
    const body = {
      ...{ name: 'Leyla', email: `${randomUUID()}@example.com`, phone: '+994502234567' },
      ...{ password: PARENT_PASSWORD, language: 'en', ...details },
    };
    return { ...device(await ok('POST /auth/parent/register', { body })), email: body.email };
  }

  async function signInChild(loginId, password = CHILD_PASSWORD) {
    const child = device(await ok('POST /auth/child/login', { body: { loginId, password } }));
    const start = (subject = 'math') => child.ok('POST /rounds/daily', { body: { subject } });
    const submit = (attempt, right, answered) =>
      child.ok('POST /attempts/:id/submit', {
        id: attempt.id,
        body: { answers: answersFor(attempt, right, answered) },
      });
    const play = async (right, subject) => submit(await start(subject), right);
    return { ...child, loginId, start, submit, play };
  }

  /** A signed-in child, with 30 days of access unless `access` is false. */
  async function newChild({ parent, access = true, ...details } = {}) {
    parent ??= await newParent();
    const { id, loginId } = await parent.ok('POST /children', { body: childForm(details) });
    const buyAccess = () =>
      parent.ok('POST /access/verify', {
        body: { childId: id, transactionId: `local-${randomUUID()}` },
      });
    if (access) await buyAccess();
    const dashboard = () => parent.ok('GET /children/:id/dashboard', { id });
    return { ...(await signInChild(loginId)), parent, buyAccess, dashboard };
  }

  /** Another parent, who has asked to be linked. `actions` are the creator's decisions. */
  async function secondParent(child, ...actions) {
    const parent = await newParent({ name: 'Murad' });
    const { code } = await child.parent.ok('POST /children/:id/link-codes', { id: child.id });
    const link = await parent.ok('POST /links/redeem', { body: { code } });
    for (const action of actions)
      await child.parent.ok('PATCH /links/:id', { id: link.id, body: { action } });
    return { ...parent, linkId: link.id };
  }

  return { call, ok, device, newParent, newChild, signInChild, secondParent };
}
