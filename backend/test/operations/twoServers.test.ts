import { readMigrationFiles } from 'drizzle-orm/migrator';
import { describe, expect, test } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations';
import { answersFor } from '../support/bank';
import { freshDatabaseSettings, startServerProcess } from '../support/cli';
import { apiClient, CHILD_PASSWORD, overHttp } from '../support/client';
import { POSTGRES_URL } from '../support/database';
import { inDatabase, postgresInstallation, query } from './installation';

const atOnce = (count, work) => Promise.all(Array.from({ length: count }, work));

/** Two servers that start together, and a client whose requests go to each in turn. */
async function startPair() {
  const settings = await postgresInstallation();
  const servers = await atOnce(2, () => startServerProcess(settings));
  let turn = 0;
  const either = apiClient((request) => overHttp(servers[(turn += 1) % 2].url)(request));
  return { either, run: (text) => inDatabase(settings, (database) => query(database, text)) };
}

describe.skipIf(!POSTGRES_URL)('two servers on one PostgreSQL', () => {
  test('migrate an empty database once, and make one secret and one starter bank', async () => {
    const settings = await freshDatabaseSettings();
    const servers = await atOnce(2, () => startServerProcess(settings));
    const child = await servers[0].newChild();
    expect((await child.start()).questions).toHaveLength(25);
    const applied = 'select hash from drizzle.__drizzle_migrations order by id';
    const once = readMigrationFiles(MIGRATIONS).map(({ hash }) => ({ hash }));
    await inDatabase(settings, async (database) => {
      expect(await query(database, applied)).toEqual(once);
      expect(await query(database, 'select from installation')).toHaveLength(1);
      const banked = 'select count(*)::int as versions, count(distinct question)::int as questions';
      const [{ versions, questions }] = await query(database, `${banked} from question_versions`);
      expect(versions).toBe(questions);
    });

    const sameMoment = await freshDatabaseSettings();
    const seen = await atOnce(4, () => inDatabase(sameMoment, (opened) => query(opened, applied)));
    expect(seen).toEqual([once, once, once, once]);
  });

  test("take each other's tokens, and end a session on both", async () => {
    const { either } = await startPair();
    const { session } = await either.newParent();
    const statuses = async (token) =>
      (await atOnce(2, () => either.call('GET /me', { token }))).map(({ status }) => status);
    expect(await statuses(session.accessToken)).toEqual([200, 200]);
    const body = { refreshToken: session.refreshToken };
    for (const renewed of await atOnce(2, () => either.ok('POST /auth/refresh', { body })))
      expect(await statuses(renewed.accessToken)).toEqual([200, 200]);
    await either.ok('POST /auth/logout', { body });
    expect(await statuses(session.accessToken)).toEqual([401, 401]);
  });

  test('give a pupil one round, and count it once', async () => {
    const { either, run } = await startPair();
    const child = await either.newChild();
    const [round, ...others] = await atOnce(10, () => child.start());
    for (const { id, questions } of others) expect(round).toMatchObject({ id, questions });
    const save = (answer) =>
      child.ok('PUT /attempts/:id/answers', { id: round.id, body: { answers: [answer] } });
    await Promise.all(answersFor(round, 20).map(save));
    for (const result of await atOnce(10, () => child.submit(round, 0, 0)))
      expect(result.correct).toBe(20);
    expect(await run('select rounds, correct from standings')).toEqual([
      { rounds: 1, correct: 20 },
    ]);
  });

  test('lock after five wrong passwords between them', async () => {
    const { either } = await startPair();
    const { loginId } = await either.newChild();
    const signIn = async (password) =>
      (await either.call('POST /auth/child/login', { body: { loginId, password } })).status;
    expect((await atOnce(5, () => signIn('not this one'))).sort()).toEqual([
      401, 401, 401, 401, 423,
    ]);
    expect(await atOnce(2, () => signIn(CHILD_PASSWORD))).toEqual([423, 423]);
  });

  test('grade an overdue round once', async () => {
    const { either, run } = await startPair();
    const child = await either.newChild();
    const round = await child.start();
    const body = { answers: answersFor(round, 7, 10) };
    await child.ok('PUT /attempts/:id/answers', { id: round.id, body });
    await run(`update attempts set deadline = now() - interval '1 second'`);

    const [results] = await Promise.all([
      atOnce(10, () => child.ok('GET /attempts/:id/result', { id: round.id })),
      atOnce(4, () => child.dashboard()),
      atOnce(4, () => child.ok('GET /leaderboard', { query: { scope: 'city' } })),
    ]);
    for (const result of results) expect(result).toMatchObject({ status: 'expired', correct: 7 });
    expect(await run('select rounds, correct from standings')).toEqual([{ rounds: 1, correct: 7 }]);
    expect(await run('select sum(answered)::int from topic_mastery')).toEqual([{ sum: 10 }]);
  });
});
