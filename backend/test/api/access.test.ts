import { expect, it, onTestFinished } from 'vitest';
import { testVerifier } from '../../src/services/purchaseVerifier';
import { PARENT_PASSWORD } from '../support/client';
import { DAY, MINUTE, serverForTests } from '../support/server';

const api = serverForTests();
const verify = ({ id, parent }, transactionId) =>
  parent.call('POST /access/verify', {
    body: { childId: id, transactionId, expiresAt: '2099-01-01T00:00:00Z' },
  });

it('extends once for each transaction, by its own count, from the later of now and the expiry', async () => {
  const child = await api.newChild({ access: false });
  const replies = await Promise.all([1, 2, 3].map(() => verify(child, 'local-first')));
  expect(replies.map(({ body }) => body)).toEqual(
    Array(3).fill({ status: 'active', expiresAt: api.clock.iso(30 * DAY), plan: 'test' }),
  );
  api.clock.advance(10 * DAY);
  expect((await verify(child, 'local-second')).body.expiresAt).toBe(api.clock.iso(50 * DAY));
  api.clock.advance(60 * DAY);
  expect((await verify(child, 'local-second')).body.status).toBe('expired');
  expect((await verify(child, 'local-third')).body.expiresAt).toBe(api.clock.iso(30 * DAY));
});

it('lets a transaction serve one child, even after that child is deleted', async () => {
  const child = await api.newChild({ access: false });
  const sibling = await api.newChild({ parent: child.parent, access: false });
  await verify(child, 'local-shared');
  expect((await verify(sibling, 'local-shared')).body.code).toBe('transaction_used');
  await child.parent.ok('POST /children/:id/delete', {
    id: child.id,
    body: { password: PARENT_PASSWORD },
  });
  expect((await verify(sibling, 'local-shared')).body.code).toBe('transaction_used');
});

it('changes nothing for a purchase that is refused, or where billing is off', async () => {
  const child = await api.newChild({ access: false });
  expect((await verify(child, 'store-123')).body.code).toBe('purchase_refused');
  api.context.verifier = null;
  onTestFinished(() => void (api.context.verifier = testVerifier));
  expect((await verify(child, 'local-off')).body.code).toBe('billing_unavailable');
  expect((await child.dashboard()).access).toEqual({ status: 'none', expiresAt: null, plan: null });
});

it('locks all but mathematics once access ends, and lets an open round be finished', async () => {
  const child = await api.newChild();
  api.clock.advance(29 * DAY);
  const [mathRound, logicRound] = [await child.play(5), await child.play(5, 'logic')];
  api.clock.advance(DAY - MINUTE);
  const open = await child.start('physics');
  api.clock.advance(MINUTE);

  const topicIn = async (subject) => (await child.ok('GET /topics', { query: { subject } }))[0].id;
  const [pack] = await child.ok('GET /packs');
  const locked = [
    await child.call('POST /rounds/daily', { body: { subject: 'logic' } }),
    await child.call('POST /practice', { body: { topicId: await topicIn('logic'), length: 10 } }),
    await child.call('POST /practice', { body: { retakeOf: logicRound.id } }),
    await child.call('POST /packs/:id/sessions', { id: pack.id }),
    await child.call('GET /leaderboard', { query: { scope: 'city' } }),
  ];
  expect(locked).toEqual(
    Array(5).fill({
      status: 403,
      body: { code: 'access_required', message: 'Ask your parent to activate access.' },
    }),
  );
  expect((await child.ok('GET /today')).subjects.map(({ state }) => state)).toEqual([
    'not_started',
    'locked',
    'in_progress',
    'locked',
    'locked',
    'locked',
  ]);

  expect((await child.start('physics')).id).toBe(open.id);
  expect((await child.submit(open, 25)).percent).toBe(100);
  await child.ok('GET /attempts/:id/result', { id: logicRound.id });
  await child.ok('POST /practice', { body: { retakeOf: mathRound.id } });
  await child.ok('POST /practice', { body: { topicId: await topicIn('math'), length: 10 } });
  await child.start();
});
