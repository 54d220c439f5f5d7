import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { BAKU, CHILD_PASSWORD, childForm, PARENT_PASSWORD } from '../support/client';
import { serverForTests } from '../support/server';

const api = serverForTests();

// The creator goes last, so that what only they may destroy is still there for the others.
const CALLERS = [
  'nobody',
  'sibling',
  'child',
  'stranger',
  'pending',
  'revoked',
  'active',
  'creator',
];

const ANYONE = [200, 200, 200, 200, 200, 200, 200, 200];
const ANY_ACCOUNT = [401, 200, 200, 200, 200, 200, 200, 200];
const ANY_PARENT = [401, 403, 403, 200, 200, 200, 200, 200];
const ANY_CHILD = [401, 200, 200, 403, 403, 403, 403, 403];
const THE_CHILD = [401, 404, 200, 403, 403, 403, 403, 403];
const LINKED_PARENTS = [401, 403, 403, 404, 404, 404, 200, 200];
const THE_CREATOR = [401, 403, 403, 404, 404, 404, 403, 200];
const THE_FAMILY = [401, 404, 200, 404, 404, 404, 200, 200];

const proof = { password: PARENT_PASSWORD };
const aboutChild =
  (body) =>
  ({ child }) => ({ id: child.id, body });
const aboutRound =
  (body) =>
  async ({ child }) => ({ id: (await child.start()).id, body });
const given = (input) => () => input;
const firstTopic = async (child) =>
  (await child.ok('GET /topics', { query: { subject: 'math' } }))[0].id;
const freshToken = async () => ({
  body: { refreshToken: (await api.newParent()).session.refreshToken },
});

/** For each route: the status that each caller gets, and a request that is otherwise good. */
const WHO_MAY = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /regions': [ANYONE],
  'POST /auth/parent/register': [
    ANYONE,
    () => ({
      body: {
        name: 'Rauf',
        email: `${randomUUID()}@example.com`,
        phone: '502234567',
        language: 'az',
        ...proof,
      },
    }),
  ],
  'POST /auth/parent/login': [
    ANYONE,
    ({ creator }) => ({ body: { email: creator.email, ...proof } }),
  ],
  'POST /auth/parent/recover': [
    ANYONE,
    async () => {
      const parent = await api.newParent();
      const { code } = await parent.ok('POST /me/recovery-code', { body: proof });
      return { body: { email: parent.email, code, newPassword: PARENT_PASSWORD } };
    },
  ],
  'POST /auth/child/login': [
    ANYONE,
    ({ child }) => ({ body: { loginId: child.loginId, password: CHILD_PASSWORD } }),
  ],
  'POST /auth/refresh': [ANYONE, freshToken],
  'POST /auth/logout': [ANYONE, freshToken],

  'PUT /me/language': [ANY_ACCOUNT, given({ body: { language: 'ru' } })],
  'GET /me': [ANY_PARENT],
  'PATCH /me': [ANY_PARENT, given({ body: { name: 'Sevda' } })],
  'POST /me/password': [ANY_PARENT, given({ body: { ...proof, newPassword: 'another password' } })],
  'POST /me/recovery-code': [ANY_PARENT, given({ body: proof })],
  'POST /me/sign-out-everywhere': [ANY_PARENT],
  'POST /me/delete': [ANY_PARENT, given({ body: proof })],
  'GET /schools': [ANY_PARENT, given({ query: { cityId: BAKU.id, q: '1' } })],
  'GET /family': [ANY_PARENT],
  'GET /children': [ANY_PARENT],
  'POST /children': [ANY_PARENT, given({ body: childForm() })],
  'POST /links/redeem': [
    ANY_PARENT,
    async () => {
      const { id, parent } = await api.newChild();
      return { body: { code: (await parent.ok('POST /children/:id/link-codes', { id })).code } };
    },
  ],

  'GET /children/:id/dashboard': [LINKED_PARENTS, aboutChild()],
  'GET /children/:id/topics/:topicId/mistakes': [
    LINKED_PARENTS,
    async ({ child }) => ({ params: { id: child.id, topicId: await firstTopic(child) } }),
  ],
  'PATCH /children/:id': [THE_CREATOR, aboutChild({ grade: 6 })],
  'POST /children/:id/school-year': [THE_CREATOR, aboutChild({ moveUp: true })],
  'POST /children/:id/password': [THE_CREATOR, aboutChild({ password: 'another' })],
  'POST /children/:id/delete': [THE_CREATOR, aboutChild(proof)],
  'POST /children/:id/link-codes': [THE_CREATOR, aboutChild()],
  'POST /access/verify': [
    THE_CREATOR,
    ({ child }) => ({ body: { childId: child.id, transactionId: `local-${randomUUID()}` } }),
  ],
  'PATCH /links/:id': [
    THE_CREATOR,
    async ({ child }) => ({
      id: (await api.secondParent(child)).linkId,
      body: { action: 'approve' },
    }),
  ],

  'GET /today': [ANY_CHILD],
  'GET /progress': [ANY_CHILD],
  'GET /retakes': [ANY_CHILD],
  'GET /packs': [ANY_CHILD],
  'GET /topics': [ANY_CHILD, given({ query: { subject: 'math' } })],
  'GET /leaderboard': [ANY_CHILD, given({ query: { scope: 'city' } })],
  'POST /rounds/daily': [ANY_CHILD, given({ body: { subject: 'math' } })],
  'POST /practice': [
    ANY_CHILD,
    async ({ child }) => ({ body: { topicId: await firstTopic(child), length: 10 } }),
  ],
  'POST /packs/:id/sessions': [
    ANY_CHILD,
    async ({ child }) => ({ id: (await child.ok('GET /packs'))[0].id }),
  ],
  'GET /attempts/:id': [THE_CHILD, aboutRound()],
  'PUT /attempts/:id/answers': [
    THE_CHILD,
    async ({ child }) => {
      const { id, questions } = await child.start();
      return { id, body: { answers: [{ questionId: questions[0].id, chosenIndex: 0, seq: 1 }] } };
    },
  ],
  'POST /attempts/:id/submit': [
    THE_CHILD,
    async (cast) => (cast.round ??= await aboutRound({})(cast)),
  ],
  'GET /attempts/:id/result': [
    THE_FAMILY,
    async (cast) => ({ id: (cast.result ??= await cast.child.play(5)).id }),
  ],
};

async function newCast() {
  const child = await api.newChild();
  return {
    nobody: api,
    child,
    creator: child.parent,
    sibling: await api.newChild({ parent: child.parent }),
    stranger: await api.newParent(),
    pending: await api.secondParent(child),
    active: await api.secondParent(child, 'approve'),
    revoked: await api.secondParent(child, 'approve', 'revoke'),
  };
}

it('has a row for every route in the OpenAPI document', async () => {
  const { paths } = await api.ok('GET /openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(Object.keys(WHO_MAY).sort()).toEqual(described.sort());
});

it.each(Object.keys(WHO_MAY))('%s admits only those who may', async (route) => {
  const [expected, requestFor = given({})] = WHO_MAY[route];
  const cast = await newCast();
  const statuses = {};
  for (const caller of CALLERS) {
    statuses[caller] = (await cast[caller].call(route, await requestFor(cast))).status;
  }
  expect(statuses).toEqual(
    Object.fromEntries(CALLERS.map((caller, place) => [caller, expected[place]])),
  );
});

it("lets nobody retake a sibling's round", async () => {
  const { child, sibling } = await newCast();
  const { id } = await child.play(5);
  api.clock.set('2026-10-06T12:00:00Z');
  expect((await sibling.call('POST /practice', { body: { retakeOf: id } })).status).toBe(404);
});
