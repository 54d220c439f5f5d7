import { expect, it } from 'vitest';
import { DAY, serverForTests } from '../support/server';

const api = serverForTests();
const codeFor = async ({ id, parent }) =>
  (await parent.ok('POST /children/:id/link-codes', { id })).code;
const redeem = (parent, code) => parent.call('POST /links/redeem', { body: { code } });
const act = (parent, id, action) => parent.call('PATCH /links/:id', { id, body: { action } });
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

it('shows nothing while pending, results once approved, and nothing once revoked', async () => {
  const child = await api.newChild();
  const { id: attemptId } = await child.play(20);
  const second = await api.secondParent(child);
  const waiting = await second.ok('GET /family');
  expect(waiting).toMatchObject({
    children: [],
    requests: [{ id: second.linkId, status: 'pending' }],
  });
  expect(JSON.stringify(waiting)).not.toContain(child.id);
  expect(await child.dashboard()).toMatchObject({
    child: { pendingLinks: 1 },
    links: [{ name: 'Murad', email: second.email, status: 'pending' }],
  });

  await act(child.parent, second.linkId, 'approve');
  const seen = await second.ok('GET /children/:id/dashboard', { id: child.id });
  expect(seen).toMatchObject({
    percent: 80,
    access: { status: 'active' },
    child: { role: 'second' },
    links: [],
  });
  expect(JSON.stringify([seen, await second.ok('GET /family')])).not.toContain(child.loginId);

  await act(child.parent, second.linkId, 'revoke');
  expect(await second.ok('GET /family')).toMatchObject({ children: [], requests: [] });
  expect((await second.call('GET /attempts/:id/result', { id: attemptId })).status).toBe(404);
  expect((await act(child.parent, second.linkId, 'approve')).body.code).toBe('link_decided');
});

it('lets a declined parent clear the request, ask again, and leave', async () => {
  const child = await api.newChild();
  const second = await api.secondParent(child, 'decline');
  expect((await second.ok('GET /family')).requests).toMatchObject([{ status: 'declined' }]);
  await act(second, second.linkId, 'leave');
  expect((await second.ok('GET /family')).requests).toEqual([]);

  expect((await redeem(second, await codeFor(child))).body.status).toBe('pending');
  expect((await act(second, second.linkId, 'approve')).status).toBe(403);
  await act(child.parent, second.linkId, 'approve');
  await act(second, second.linkId, 'leave');
  expect(await second.ok('GET /children')).toEqual([]);
});

it('never unlinks the creator', async () => {
  const child = await api.newChild();
  const { linkId } = (await child.dashboard()).child;
  expect(
    statusesOf([
      await act(child.parent, linkId, 'leave'),
      await act(child.parent, linkId, 'revoke'),
    ]),
  ).toEqual([403, 403]);
});

it('reads a code without case for 24 hours, unless a newer one cancels it', async () => {
  const [child, parent] = [await api.newChild(), await api.newParent()];
  const [cancelled, expired] = [await codeFor(child), await codeFor(child)];
  expect(expired).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  expect((await redeem(parent, cancelled)).body.code).toBe('code_invalid');
  api.clock.advance(DAY);
  expect((await redeem(parent, expired)).body.code).toBe('code_invalid');

  const code = await codeFor(child);
  api.clock.advance(DAY - 1);
  expect((await redeem(child.parent, code)).body.code).toBe('already_linked');
  expect((await redeem(parent, ` ${code.toLowerCase()} `)).status).toBe(200);
});

it('gives a code to one of several parents who race for it', async () => {
  const code = await codeFor(await api.newChild());
  const parents = await Promise.all([1, 2, 3, 4].map(() => api.newParent()));
  expect(statusesOf(await Promise.all(parents.map((parent) => redeem(parent, code))))).toEqual([
    200, 404, 404, 404,
  ]);
});

it('stops at four parents, the creator included, under parallel approvals', async () => {
  const child = await api.newChild();
  const asking = [];
  while (asking.length < 5) asking.push(await api.secondParent(child));
  const replies = await Promise.all(
    asking.map(({ linkId }) => act(child.parent, linkId, 'approve')),
  );
  expect(statusesOf(replies)).toEqual([200, 200, 200, 409, 409]);
  expect((await redeem(await api.newParent(), await codeFor(child))).body.code).toBe(
    'too_many_parents',
  );
});

it('throttles guessed codes', async () => {
  const [child, guesser] = [await api.newChild(), await api.newParent()];
  for (let tries = 0; tries < 10; tries += 1) await redeem(guesser, '000000');
  expect((await redeem(guesser, await codeFor(child))).status).toBe(429);
});
