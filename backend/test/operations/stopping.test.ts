import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test, vi } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { startServerProcess } from '../support/cli';
import { newInstallation, NO_LIMITS } from './installation';
import { enrolPupils, expectNothingLost } from './liveRounds';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `${KILLS} kills and a SIGTERM during live rounds lose nothing`,
  { timeout: 300_000 + KILLS * 30_000 },
  async () => {
    const settings = { ...(await newInstallation()), ...NO_LIMITS };
    const pupils = await enrolPupils(settings, 30 + 5 * KILLS);
    const dice = new Dice('kills');
    for (let kill = 0; kill < KILLS; kill += 1) {
      const server = await startServerProcess(settings);
      const replies = 100 + Math.floor(dice.fraction() * 250);
      const { failures } = await pupils.playThrough(server, replies, () => server.stop('SIGKILL'));
      expect(failures).toEqual(['no reply']);
    }

    const server = await startServerProcess(settings);
    const { failures, outcome } = await pupils.playThrough(server, 700, () => server.stop());
    expect(failures).toEqual(['no reply']);
    expect(outcome).toMatchObject({ exitCode: 0, stderr: '' });

    await expectNothingLost(settings, pupils);
    const rounds = [...pupils.acknowledged.values()];
    const [answers, results] = [rounds.flatMap((r) => r.answers), rounds.filter((r) => r.result)];
    console.info(`${KILLS} kills: ${answers.length} answers and ${results.length} results kept`);
  },
);

test('SIGTERM lets a request under way finish, and takes no new ones', async () => {
  const server = await startServerProcess(await newInstallation());
  const { session } = await server.newParent();
  const slow = request(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const ended = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 15_000);
  slow.end(JSON.stringify({ refreshToken: session.refreshToken }));
  const [reply] = await once(slow, 'response');
  expect(reply.statusCode).toBe(200);
  expect(await ended).toMatchObject({ exitCode: 0, stderr: '' });
});
