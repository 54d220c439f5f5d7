import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { bankState, packs, questions, questionVersions, topics } from '../../src/db/schema';
import { EXAMPLE_ROW } from '../../src/rules/questionFile/exampleRow';
import { coverageOf, coverageReport } from '../../src/services/content/coverage';
import { exportQuestions } from '../../src/services/content/exportQuestions';
import { importQuestions } from '../../src/services/content/importQuestions';
import { loadStarterBank } from '../../src/services/content/starterBank';
import { questionWorkbook } from '../../src/services/content/workbook/writeWorkbook';
import { loadRows, packRows, questionRow, topicRows } from '../support/bank';
import { openTestDatabase } from '../support/database';
import { DAY, startTestServer } from '../support/server';
import { checked, csvOf, refusalOf, saved, tableOf } from './files';

const NOTHING = { added: 0, revised: 0, retired: 0, unchanged: 0, topics: 0, packs: 0 };
const ROUND = topicRows('sums', 25);
const changed = (rows, cells) => rows.map((row) => ({ ...row, ...cells }));

async function emptyDatabase() {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  return database;
}

async function serverWith(bank) {
  const api = await startTestServer({ bank });
  onTestFinished(api.close);
  return api;
}

const everythingIn = ({ orm }) =>
  Promise.all(
    [bankState, topics, packs, questions, questionVersions].map((table) =>
      orm.select().from(table),
    ),
  );

const starterFiles = (version, rows) => ({
  rows: saved('rows.jsonl.gz', gzipSync(rows.map((row) => `${JSON.stringify(row)}\n`).join(''))),
  version: saved('version', version),
});

async function importFile(database, content, { starter, ...choices } = {}) {
  const ensureStarterBank = async (within) => starter && loadStarterBank(within, starter);
  const { questions: rows } = await checked(content);
  return importQuestions(database, rows, { ensureStarterBank, ...choices });
}

const importRows = (database, rows, choices) => importFile(database, csvOf(tableOf(rows)), choices);

const exportedById = async (database) =>
  Object.fromEntries((await exportQuestions(database)).map((row) => [row.id, row]));

test('a dry run changes nothing, and reports what the import then does', async () => {
  const database = await emptyDatabase();
  const starter = starterFiles('1', ROUND);
  const rows = [
    ...ROUND.slice(0, 4),
    ...changed(ROUND.slice(4, 7), { answer: 'B' }),
    ...changed(ROUND.slice(7, 9), { retired: 'yes' }),
    ...packRows('olympiad', 1),
  ];
  const report = { added: 1, revised: 3, retired: 2, unchanged: 4, topics: 1, packs: 1 };
  const before = await everythingIn(database);
  expect(await importRows(database, rows, { starter, dryRun: true })).toEqual(report);
  expect(await everythingIn(database)).toEqual(before);

  const onProgress = vi.fn();
  expect(await importRows(database, rows, { starter, onProgress })).toEqual(report);
  expect(onProgress).toHaveBeenLastCalledWith(10);

  await loadStarterBank(database, starter);
  const bank = await exportedById(database);
  expect(Object.keys(bank)).toHaveLength(26);
  expect(bank).toMatchObject({ 'sums-4': { answer: 'B' }, 'sums-7': { retired: 'yes' } });
});

test('a fault after much has been written leaves the bank as it was', async () => {
  const database = await emptyDatabase();
  await importRows(database, [...ROUND, ...packRows('olympiad', 2)]);
  const before = await everythingIn(database);
  const good = [...changed(ROUND, { topic_en: 'Adding' }), ...topicRows('shapes', 1100)];

  expect(await refusalOf(loadRows(database, [...good, questionRow('x', { answer: '' })]))).toBe(
    'Row 1127, column answer: this cell is empty.',
  );
  const otherSubject = packRows('olympiad', 1, { id: 'x', subject: 'logic' });
  expect(await refusalOf(importRows(database, [...good, ...otherSubject]))).toBe(
    'Row 1127, column pack: the bank\'s pack "olympiad" has math questions. Give this pack another key.',
  );
  expect(await everythingIn(database)).toEqual(before);
});

test('importing an export changes nothing', async () => {
  const database = await emptyDatabase();
  const rows = [
    questionRow('=a', { a_az: '=1+1', b_az: '+2', c_az: '-3', d_az: '@4', keep_order: 'yes' }),
    questionRow('0101', { question_ru: 'a_x000D_b\n    c', retired: 'yes', answer: 'D' }),
    ...packRows('olympiad', 2),
  ];
  await importRows(database, rows, { starter: starterFiles('1', ROUND) });
  const before = await everythingIn(database);
  const exported = await exportQuestions(database);
  expect(exported).toMatchObject([...ROUND, ...rows]);
  expect(await importFile(database, await questionWorkbook(exported))).toEqual({
    ...NOTHING,
    unchanged: 29,
  });
  expect(await everythingIn(database)).toEqual(before);
});

describe('the starter bank', () => {
  test('is not read again on a restart', async () => {
    const database = await emptyDatabase();
    const starter = starterFiles('1', ROUND);
    await loadStarterBank(database, starter);
    const before = await everythingIn(database);
    await loadStarterBank(database, { ...starter, rows: saved('unreadable', 'not gzip') });
    expect(await everythingIn(database)).toEqual(before);
  });

  test("in a newer version updates its own rows, and leaves an editor's alone", async () => {
    const database = await emptyDatabase();
    const [sums, shapes, pack] = [
      topicRows('sums', 6),
      topicRows('shapes', 1),
      packRows('pack', 1),
    ];
    await loadStarterBank(database, starterFiles('1', [...sums, ...shapes, ...pack]));
    const edits = [
      { ...sums[0], question_en: 'Edited' },
      { ...sums[1], retired: 'yes' },
      sums[2],
      { ...sums[3], question_en: 'Edited, then dropped' },
      questionRow('own'),
      questionRow('taken-later', { question_en: 'Own' }),
    ];
    await importRows(database, [
      ...changed(edits, { topic_en: 'Adding', term: '2' }),
      ...changed(pack, { pack_en: 'Edited pack' }),
    ]);

    const kept = [...sums.slice(0, 3), sums[5], ...shapes, ...pack, questionRow('taken-later')];
    const newer = { question_en: 'Newer', topic_ru: 'Новее' };
    await loadStarterBank(
      database,
      starterFiles('2', changed([...kept, questionRow('new')], newer)),
    );
    expect(await exportedById(database)).toMatchObject({
      'sums-0': { question_en: 'Edited', topic_en: 'Adding', topic_ru: 'sums ru', term: '2' },
      'sums-1': { retired: 'yes' },
      'sums-2': { question_en: 'Newer' },
      'sums-3': { question_en: 'Edited, then dropped', retired: '' },
      'sums-4': { retired: 'yes' },
      'sums-5': { question_en: 'Newer', retired: '' },
      'shapes-0': newer,
      'pack-0': { question_en: 'Newer', pack_en: 'Edited pack' },
      own: { retired: '' },
      'taken-later': { question_en: 'Own' },
      new: { question_en: 'Newer' },
    });
  });
});

test('a revision changes no open round and no past result, and shows in the next round', async () => {
  const api = await serverWith(ROUND);
  const child = await api.newChild();
  const past = await child.start();
  const pastResult = await child.submit(past, 20);
  api.clock.advance(DAY);
  const open = await child.start();

  await importRows(api.database, changed(ROUND, { question_en: 'Revised', answer: 'B' }));
  const restarted = await startTestServer({ database: api.database, bank: [] });
  onTestFinished(() => restarted.app.close());
  restarted.clock.set(api.clock.iso());
  const elsewhere = restarted.device(child.session);
  await api.context.bank.freshCatalog();
  for (const device of [child, elsewhere]) {
    const resumed = await device.ok('POST /rounds/daily', { body: { subject: 'math' } });
    expect(resumed.questions).toEqual(open.questions);
    expect(await device.ok('GET /attempts/:id/result', { id: past.id })).toMatchObject({
      correct: 20,
      questions: pastResult.questions,
    });
  }
  expect(await child.submit(open, 25)).toMatchObject({ correct: 25 });

  api.clock.advance(DAY);
  const next = await child.start();
  expect(next.questions.map(({ text }) => text)).toEqual(Array(25).fill('Revised'));
  expect(await child.submit(next, 25)).toMatchObject({ correct: 0 });
});

test('every running server serves what was imported, and stops serving what was retired', async () => {
  const first = await serverWith(ROUND);
  const second = await startTestServer({ database: first.database, bank: [] });
  onTestFinished(() => second.app.close());
  const pupils = [await first.newChild(), await second.newChild()];
  for (const pupil of pupils) await pupil.play(10);

  await importFile(first.database, await questionWorkbook([EXAMPLE_ROW]));
  await importRows(first.database, [
    ...changed(ROUND, { retired: 'yes' }),
    ...topicRows('shapes', 30),
    ...packRows('olympiad', 3),
  ]);
  for (const { clock } of [first, second]) clock.advance(DAY);
  for (const pupil of pupils) {
    const texts = (await pupil.start()).questions.map(({ text }) => text);
    expect(texts.filter((text) => !text.startsWith('shapes'))).toEqual([EXAMPLE_ROW.question_en]);
    const listed = await pupil.ok('GET /topics', { query: { subject: 'math' } });
    expect(listed.map(({ name }) => name).sort()).toEqual(['Halves and quarters', 'shapes en']);
    expect(await pupil.ok('GET /packs')).toMatchObject([{ title: 'olympiad en', total: 3 }]);
  }
});

test('coverage counts what rounds can draw on, and flags the terms that fall short', async () => {
  const api = await serverWith([
    ...topicRows('sums', 24),
    ...topicRows('shapes', 1, { term: '3' }),
    ...topicRows('old', 10, { retired: 'yes' }),
    ...packRows('olympiad', 30),
  ]);
  const catalog = await api.context.bank.freshCatalog();
  expect(coverageOf(catalog).filter(({ soFar }) => soFar > 0)).toMatchObject([
    { grade: 5, subject: 'math', term: 1, byDifficulty: [5, 5, 5, 5, 4], fillsRound: false },
    { term: 2, total: 0, soFar: 24, fillsRound: false },
    { term: 3, byDifficulty: [1, 0, 0, 0, 0], soFar: 25, fillsRound: true },
    { term: 4, fillsRound: true },
  ]);
  const report = coverageReport(catalog).replace(/ +/g, ' ');
  expect(report).toContain('5 math 1 5 5 5 5 4 24 24 cannot fill a round: add 1\n');
  expect(report).toContain('olympiad math 5–7 30\n');
  expect(report).toContain('262 of the 264 lines above fall short.');
});
