import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTemporaryPostgres } from '../../../scripts/temporaryPostgres';
import { startServerProcess } from '../support/cli';
import { POSTGRES_URL } from '../support/database';
import { inDatabase, NO_LIMITS, postgresInstallation, query } from './installation';
import { enrolPupils, expectNothingLost } from './liveRounds';

async function ownPostgres() {
  const postgres = await startTemporaryPostgres();
  onTestFinished(() => postgres.remove());
  return postgres;
}

describe.skipIf(!POSTGRES_URL)('when PostgreSQL restarts', () => {
  test('requests and /health answer 503, and the server recovers with nothing lost', async () => {
    const postgres = await ownPostgres();
    const settings = { ...(await postgresInstallation(postgres.url)), ...NO_LIMITS };
    const pupils = await enrolPupils(settings, 60);
    const server = await startServerProcess(settings);
    const parent = await server.newParent();

    for (const mode of ['fast', 'immediate', 'fast']) {
      const { failures } = await pupils.playThrough(server, 400, () => postgres.stop(mode));
      try {
        expect(failures).toEqual(['unavailable']);
        expect((await server.call('GET /health')).status).toBe(503);
        expect((await parent.call('GET /family')).status).toBe(503);
        const body = { refreshToken: parent.session.refreshToken };
        expect((await server.call('POST /auth/refresh', { body })).status).toBe(503);
      } finally {
        postgres.start();
      }
      await vi.waitFor(() => server.ok('GET /health'), 30_000);
    }

    // A connection that never went back to the pool would keep the process from ending well.
    const { outcome } = await pupils.playThrough(server, 400, () => server.stop());
    expect(outcome.exitCode).toBe(0);
    await expectNothingLost(settings, pupils);
  });

  test('connections that die just before a transaction go back to the pool', async () => {
    const postgres = await ownPostgres();
    await inDatabase({ DATABASE_URL: postgres.url }, async (database) => {
      const fillPool = () =>
        Promise.allSettled(
          Array.from({ length: 20 }, () =>
            database.transaction((orm) => query({ orm }, 'select pg_sleep(0.5)')),
          ),
        ).then((all) => new Set(all.map(({ status }) => status)));
      await fillPool();
      // These block, so the pool still takes its connections for live ones.
      postgres.stop();
      postgres.start();
      expect(await fillPool()).toEqual(new Set(['rejected']));
      expect(await fillPool()).toEqual(new Set(['fulfilled']));
    });
  });
});
