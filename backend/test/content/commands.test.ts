import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openEmbedded } from '../../src/db/embedded';
import { EXAMPLE_ROW } from '../../src/rules/questionFile/exampleRow';
import { questionWorkbook } from '../../src/services/content/workbook/writeWorkbook';
import { questionRow, topicRows } from '../support/bank';
import { freshDatabaseSettings, runCli, scratchFolder, startServerProcess } from '../support/cli';
import { csvOf, questionsIn, saved, tableOf } from './files';

const content = (settings, ...words) => runCli(['content', ...words], settings);

test('the template needs no database, is a valid file, and replaces no file unasked', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const file = saved('mine.xlsx', 'an afternoon of work');
  const refused = await content(settings, 'template', file);
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--overwrite') });
  expect(readFileSync(file, 'utf8')).toBe('an afternoon of work');

  expect(await content(settings, 'template', file, '--overwrite')).toMatchObject({ exitCode: 0 });
  expect(await questionsIn(readFileSync(file))).toMatchObject([{ key: EXAMPLE_ROW.id }]);
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});

test('a faulty file is refused before the database is opened', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const file = saved('bank.csv', csvOf(tableOf([questionRow('a', { d_ru: '' })])));
  const { exitCode, stderr } = await content(settings, 'import', file);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(
    'Row 2, column d_ru: the Russian text is missing.\nNothing was imported.\n',
  );
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});

test('a command says what to do while the embedded database is held', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  onTestFinished((await openEmbedded(settings.DATA_DIR)).close);
  const file = saved('bank.csv', csvOf(tableOf([questionRow('a')])));
  const { exitCode, stderr } = await content(settings, 'import', file);
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/holds the embedded database.*Stop it.*use PostgreSQL/);
});

test('the stand-in serves a workbook', async () => {
  const file = saved('bank.xlsx', await questionWorkbook(topicRows('sums', 25)));
  const standIn = await startServerProcess({}, ['--bank', file], 'standIn');
  expect(await (await standIn.newChild()).play(25)).toMatchObject({ correct: 25 });
});

test('a first import brings in the starter bank, whose export then imports unchanged', async () => {
  const settings = await freshDatabaseSettings();
  const [header, row] = tableOf([EXAMPLE_ROW]);
  const file = saved('bank.csv', csvOf([[...header, 'Notes'], row]));
  const first = await content(settings, 'import', file);
  expect(first.stdout).toContain(
    'Ignored columns: Notes\nImported.\nQuestions: 1 added, 0 revised',
  );
  expect(first.stderr).toContain('Loading the starter bank…\n1 of 1 rows\n');

  const exported = join(scratchFolder(), 'all.xlsx');
  const count = Number(/Wrote (\d+)/.exec((await content(settings, 'export', exported)).stdout)[1]);
  expect(count).toBeGreaterThan(30_000);
  expect((await content(settings, 'import', exported, '--dry-run')).stdout).toBe(
    'Dry run: nothing was changed. An import would give:\n' +
      `Questions: 0 added, 0 revised, 0 retired, ${count} unchanged\n` +
      'Topics: 0 new or changed\nPacks: 0 new or changed\n',
  );
  expect((await content(settings, 'coverage')).stdout).toMatch(/^ +5 +math +1( +[1-9]\d*){7}$/m);
}, 600_000);
