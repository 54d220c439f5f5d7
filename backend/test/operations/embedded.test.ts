import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { runCli, scratchFolder, startServerProcess } from '../support/cli';
import { embeddedInstallation, withApi } from './installation';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, fsyncSync: vi.fn(real.fsyncSync) };
});

test('a second process is refused, until the first is killed', async () => {
  const settings = await embeddedInstallation();
  const server = await startServerProcess(settings);
  const child = await server.newChild();
  const grant = ['access', 'grant', child.loginId, '--days', '1'];
  for (const commandLine of [['serve'], grant, ['backup', join(scratchFolder(), 'backup')]]) {
    const { exitCode, stderr } = await runCli(commandLine, settings);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^.* holds the embedded database .* Stop it .* use PostgreSQL .*\n$/);
  }
  await child.play(10);

  await server.stop('SIGKILL');
  expect(await runCli(grant, settings)).toMatchObject({ exitCode: 0, stderr: '' });
});

test('the write-ahead log is flushed to disk before an answer is acknowledged', async () => {
  const settings = await embeddedInstallation();
  const logFolder = join(settings.DATA_DIR, 'database', 'pg_wal');
  await withApi(settings, async (api) => {
    const child = await api.newChild();
    const { id, questions } = await child.start();
    const [flush, flushed] = [fsyncSync.getMockImplementation(), []];
    fsyncSync.mockImplementation((descriptor) => {
      flush(descriptor);
      flushed.push(fstatSync(descriptor).ino);
    });
    for (const [seq, question] of questions.slice(0, 3).entries()) {
      flushed.length = 0;
      const answers = [{ questionId: question.id, chosenIndex: 1, seq }];
      await child.ok('PUT /attempts/:id/answers', { id, body: { answers } });
      const logFiles = readdirSync(logFolder).map((name) => statSync(join(logFolder, name)).ino);
      expect(flushed.filter((file) => logFiles.includes(file))).not.toEqual([]);
    }
  });
});
