import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { loadRows, questionRow, topicRows } from '../support/bank';
import { runCli, scratchFolder, startServerProcess } from '../support/cli';
import { PARENT_PASSWORD } from '../support/client';
import { POSTGRES_URL } from '../support/database';
import {
  contentsOf,
  embeddedInstallation,
  inDatabase,
  newInstallation,
  NO_LIMITS,
  postgresInstallation,
  query,
  withApi,
} from './installation';
import { enrolPupils, expectNothingLost } from './liveRounds';

const newFile = () => join(scratchFolder(), 'olympiad.backup');

/** Leaves a row in every table, with text and numbers that an export could mangle. */
async function addFamily(api) {
  const parent = await api.newParent({ name: 'Ləman "\\" Алиева 🦉' });
  const child = await api.newChild({ parent });
  const result = await child.play(17);
  await child.play(9, 'physics');
  await child.play(25, 'logic');
  const [pack] = await child.ok('GET /packs');
  const open = await child.ok('POST /packs/:id/sessions', { id: pack.id });
  const answers = [{ questionId: open.questions[0].id, chosenIndex: 2, seq: 2 ** 53 - 1 }];
  await child.ok('PUT /attempts/:id/answers', { id: open.id, body: { answers } });
  await api.secondParent(child, 'approve');
  await parent.ok('POST /children/:id/link-codes', { id: child.id });
  await api.call('POST /auth/child/login', { body: { loginId: '12345678', password: 'guess' } });
  await loadRows(api.database, [
    ...topicRows('sums', 100, { explanation_en: 'Revised\nover two lines' }),
    questionRow('own'),
  ]);
  return { parent, child, result };
}

async function succeeds(commandLine, settings) {
  expect(await runCli(commandLine, settings)).toMatchObject({ exitCode: 0, stderr: '' });
}

test('everything comes back, over another bank, and passwords and tokens still work', async () => {
  let settings = await embeddedInstallation();
  const { parent, child, result } = await withApi(settings, addFamily);
  let before = await inDatabase(settings, contentsOf);
  for (const [table, rows] of Object.entries(before)) expect(rows, table).not.toEqual([]);

  const targets = [...(POSTGRES_URL ? [postgresInstallation] : []), embeddedInstallation];
  for (const newTarget of targets) {
    const file = newFile();
    await succeeds(['backup', file], settings);
    expect(readdirSync(dirname(file))).toEqual(['olympiad.backup']);
    if (process.platform !== 'win32') expect(statSync(file).mode & 0o777).toBe(0o600);
    settings = await newTarget();
    await succeeds(['restore', file], settings);

    await withApi(settings, async (api) => {
      expect(await contentsOf(api.database)).toEqual(before);
      await api.ok('GET /me', { token: parent.session.accessToken });
      await api.ok('POST /auth/refresh', { body: { refreshToken: child.session.refreshToken } });
      const body = { email: parent.email, password: PARENT_PASSWORD };
      await api.ok('POST /auth/parent/login', { body });
      const again = await api.signInChild(child.loginId);
      expect(await again.ok('GET /attempts/:id/result', { id: result.id })).toEqual(result);
      await (await api.newChild()).play(12);
      before = await contentsOf(api.database);
    });
  }
});

test('a refused backup or restore changes nothing', async () => {
  const [source, target, file] = [await newInstallation(), await newInstallation(), newFile()];
  await withApi(source, async (api) => {
    await addFamily(api);
    await writeBackup(api.database, file, new Date());
    const [written, before] = [readFileSync(file), await contentsOf(api.database)];
    await expect(writeBackup(api.database, file, new Date())).rejects.toThrow('already exists');
    await expect(restoreBackup(api.database, file)).rejects.toThrow('already has accounts');
    expect(readFileSync(file)).toEqual(written);
    expect(await contentsOf(api.database)).toEqual(before);
  });

  const whole = readFileSync(file);
  const lines = gunzipSync(whole)
    .toString()
    .split(/(?<=\n)/);
  const edited = (from, to) => gzipSync(lines.join('').replace(from, to));
  const flipped = (at) => whole.map((byte, place) => (place === at ? byte ^ 1 : byte));
  const without = (text) => gzipSync(lines.filter((line) => !line.startsWith(text)).join(''));
  const refused = {
    'cut short or damaged': [
      ...[0, 20, whole.length >> 1, whole.length - 1].map((end) => whole.subarray(0, end)),
      ...[whole.length >> 1, whole.length - 6].map(flipped),
      ...['{"counts"', '{"table":"throttles"', '{"table":"parents"'].map(without),
      edited('"table":"parents"', '"table":"pg_authid"'),
      edited('"grade":5', '"grade":"five"'),
    ],
    'not an Olympiad Practice backup': ['id,subject\n', gzipSync('a\nb\n'), gzipSync('{}\n')],
    'made by a newer release': [
      edited('"version":1', '"version":2'),
      edited('"schema":', '"schema":9'),
    ],
  };
  await inDatabase(target, async (database) => {
    const before = await contentsOf(database);
    await expect(writeBackup(database, newFile(), new Date())).rejects.toThrow('never been used');
    for (const [message, contents] of Object.entries(refused)) {
      for (const [place, content] of contents.entries()) {
        writeFileSync(file, content);
        await expect(restoreBackup(database, file), `case ${place}`).rejects.toThrow(message);
      }
    }
    expect(await contentsOf(database)).toEqual(before);

    // A column that an older release did not have takes its default.
    writeFileSync(
      file,
      edited(/"schema":\d+|"is_the_row":true,/g, (found) =>
        found.includes('schema') ? '"schema":1' : '',
      ),
    );
    expect(await restoreBackup(database, file)).toMatchObject({ parents: 2, attempts: 4 });
    expect(await query(database, 'select is_the_row from installation')).toEqual([
      { is_the_row: true },
    ]);
  });
});

describe.skipIf(!POSTGRES_URL)('beside a running server', () => {
  test('a backup is one moment of live rounds, and is not restored under a server', async () => {
    const [source, target, file] = [await newInstallation(), await newInstallation(), newFile()];
    const pupils = await enrolPupils(source, 1000);
    const live = await startServerProcess({ ...source, ...NO_LIMITS });
    let acknowledged;
    await pupils.playThrough(live, 900, async () => {
      acknowledged = structuredClone(pupils.acknowledged);
      await inDatabase(source, (database) => writeBackup(database, file, new Date())).finally(
        live.stop,
      );
    });

    const idle = await startServerProcess(target);
    const refusal = await runCli(['restore', file], target);
    expect(refusal).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Stop it') });
    await idle.stop();
    await succeeds(['restore', file], target);
    await expectNothingLost(target, { acknowledged });
  });
});
