import { describe, expect, it } from 'vitest';
import {
  answersFor,
  difficultyOf,
  idsOf,
  loadRows,
  packRows,
  rightIndex,
  topicOf,
  topicRows,
  wrongIndex,
} from '../support/bank';
import { DAY, MINUTE, serverForTests } from '../support/server';

const api = serverForTests();
const topicsOf = (child, subject = 'math') => child.ok('GET /topics', { query: { subject } });
const practise = async (child, length, subject) =>
  child.ok('POST /practice', { body: { topicId: (await topicsOf(child, subject))[0].id, length } });
const save = (child, { id }, answers) =>
  child.call('PUT /attempts/:id/answers', { id, body: { answers } });
const retake = (child, { id }) => child.call('POST /practice', { body: { retakeOf: id } });

describe('practice', () => {
  it("lists the grade's topics that have questions outside packs", async () => {
    await loadRows(api.database, topicRows('gone', 5, { retired: 'yes' }));
    expect(
      (await topicsOf(await api.newChild())).map(({ name, term }) => `${term} ${name}`),
    ).toEqual(['1 sums en', '1 shapes en', '1 units en', '1 charts en', '3 fractions en']);
    const [{ id: topicId }] = await topicsOf(await api.newChild());
    const older = await api.newChild({ grade: 6 });
    expect(await topicsOf(older)).toEqual([]);
    expect((await older.call('POST /practice', { body: { topicId, length: 10 } })).status).toBe(
      404,
    );
  });

  it('has no timer, answers each answer at once, and lets the first one stand', async () => {
    const child = await api.newChild();
    const test = await practise(child, 10);
    expect(test).toMatchObject({ deadline: null, title: 'sums en', questions: { length: 10 } });
    expect(new Set(test.questions.map(topicOf))).toEqual(new Set(['sums']));
    api.clock.advance(2 * DAY);

    const [question] = test.questions;
    const answer = async (chosenIndex, seq) =>
      (await save(child, test, [{ questionId: question.id, chosenIndex, seq }])).body.feedback;
    expect(await answer(null, 1)).toEqual([]);
    const feedback = await answer(wrongIndex(question), 2);
    expect(feedback).toMatchObject([
      {
        isCorrect: false,
        correctIndex: rightIndex(question),
        explanation: expect.stringContaining('because'),
      },
    ]);
    expect(await answer(rightIndex(question), 3)).toEqual(feedback);
    expect(await practise(child, 10)).toMatchObject({ id: test.id, feedback });
    expect((await child.submit(test, 10)).correct).toBe(9);
  });

  it('changes weak topics, and never the percentage, streak, rank or daily difficulty', async () => {
    const child = await api.newChild();
    for (const subject of ['math', 'physics', 'logic']) await child.play(15, subject);
    api.clock.advance(DAY);
    const standing = async () => [
      await child.ok('GET /progress'),
      await child.ok('GET /leaderboard', { query: { scope: 'city' } }),
    ];
    const before = await standing();
    await child.submit(await practise(child, 20, 'logic'), 0);
    await child.submit(await practise(child, 10, 'logic'), 0);

    expect(await standing()).toEqual(before);
    expect((await child.dashboard()).weakTopics[0]).toMatchObject({
      name: 'riddles en',
      subject: 'logic',
    });
  });

  it('aims at its own level, which daily rounds ignore', async () => {
    const child = await api.newChild();
    await child.submit(await practise(child, 10), 0);
    expect(new Set((await practise(child, 10)).questions.map(difficultyOf))).toEqual(new Set([1]));
    expect(new Set((await child.start()).questions.map(difficultyOf))).toEqual(new Set([2]));
  });
});

describe('a question that is in an open round', () => {
  const science = (child) => child.start('science');
  const smallBank = () => loadRows(api.database, topicRows('cells', 30, { subject: 'science' }));

  it('is left out of practice', async () => {
    await smallBank();
    const child = await api.newChild();
    const round = await science(child);
    const test = await practise(child, 20, 'science');
    expect(new Set([...idsOf(round), ...idsOf(test)]).size).toBe(30);
    expect(test.questions).toHaveLength(5);
  });

  it('is not revealed by a practice test that began earlier', async () => {
    await smallBank();
    const child = await api.newChild();
    const test = await practise(child, 20, 'science');
    const round = await science(child);
    const shared = answersFor(test, 0).find(({ questionId }) => idsOf(round).includes(questionId));
    expect((await save(child, test, [shared])).body.code).toBe('round_open');
    expect((await child.call('POST /attempts/:id/submit', { id: test.id })).body.code).toBe(
      'round_open',
    );
    await child.submit(round, 0);
    expect((await save(child, test, [shared])).body.feedback).toHaveLength(1);
  });

  it("is not revealed by a retake, or by the parent's list of mistakes", async () => {
    await smallBank();
    const child = await api.newChild();
    const yesterday = await child.play(0, 'science');
    api.clock.advance(DAY);
    const round = await science(child);
    expect((await retake(child, yesterday)).body.code).toBe('round_open');
    const params = { id: child.id, topicId: yesterday.topics[0].topicId };
    const mistakes = await child.parent.ok('GET /children/:id/topics/:topicId/mistakes', {
      params,
    });
    expect(idsOf(mistakes)).toEqual(idsOf(yesterday).filter((id) => !idsOf(round).includes(id)));
  });
});

describe('a retake', () => {
  it("is for yesterday's rounds only, expired ones too, and counts for nothing", async () => {
    const child = await api.newChild();
    const [round, abandoned] = [await child.play(10), await child.start('logic')];
    expect((await retake(child, round)).body.code).toBe('retake_unavailable');
    api.clock.advance(DAY);
    expect((await child.ok('GET /retakes')).map(({ attemptId }) => attemptId).sort()).toEqual(
      [round.id, abandoned.id].sort(),
    );

    const before = await child.ok('GET /progress');
    const { body: again } = await retake(child, round);
    expect(again).toMatchObject({ kind: 'retake', deadline: null });
    expect(idsOf(again)).toEqual(idsOf(round));
    api.clock.advance(45 * MINUTE);
    expect((await save(child, again, answersFor(again, 1, 1))).body.feedback).toEqual([]);
    expect((await child.submit(again, 25)).percent).toBe(100);
    expect(await child.ok('GET /progress')).toEqual(before);

    api.clock.advance(DAY);
    expect(await child.ok('GET /retakes')).toEqual([]);
    expect((await retake(child, round)).body.code).toBe('retake_unavailable');
    expect((await retake(child, again)).body.code).toBe('retake_unavailable');
  });
});

describe('packs', () => {
  const listing = async (child, title) =>
    (await child.ok('GET /packs')).find((pack) => pack.title === `${title} en`);
  const session = async (child, title) =>
    child.ok('POST /packs/:id/sessions', { id: (await listing(child, title)).id });

  it('repeat nothing within a cycle, resume an open session, and then start again', async () => {
    const child = await api.newChild();
    const [first, ...parallel] = await Promise.all(
      [1, 2, 3, 4].map(() => session(child, 'olympiad')),
    );
    expect(parallel).toEqual(Array(3).fill(first));
    expect(await listing(child, 'olympiad')).toMatchObject({
      used: 15,
      total: 30,
      openAttemptId: first.id,
    });
    expect((await child.submit(first, 5)).completesPack).toBe(false);

    const second = await session(child, 'olympiad');
    expect(new Set([...idsOf(first), ...idsOf(second)]).size).toBe(30);
    expect(await child.submit(second, 5)).toMatchObject({ cycle: 1, completesPack: true });
    expect(await listing(child, 'olympiad')).toMatchObject({
      used: 30,
      cycle: 1,
      openAttemptId: null,
    });
    expect(await session(child, 'olympiad')).toMatchObject({ cycle: 2, questions: { length: 15 } });
    expect(await listing(child, 'olympiad')).toMatchObject({ used: 15, cycle: 2 });
    expect(await child.ok('GET /progress')).toMatchObject({
      percent: null,
      streak: { current: 0 },
    });
  });

  it('take in questions that the editor adds, and may end a cycle with a short session', async () => {
    await loadRows(api.database, packRows('growing', 20));
    const child = await api.newChild();
    const served = [];
    const play = async () =>
      served.push(...idsOf(await child.submit(await session(child, 'growing'), 0)));
    await play();
    await loadRows(api.database, packRows('growing', 34, { explanation_az: 'Yeni izah' }));
    await play();
    await play();
    expect([served.length, new Set(served).size]).toEqual([34, 34]);
  });

  it('repeat nothing when a start races a finish', async () => {
    await loadRows(api.database, packRows('long', 300));
    const child = await api.newChild();
    const sessions = new Map();
    const player = async () => {
      for (let turn = 0; turn < 4; turn += 1) {
        const { id } = await session(child, 'long');
        sessions.set(id, idsOf(await child.ok('POST /attempts/:id/submit', { id })));
      }
    };
    await Promise.all([player(), player(), player(), player()]);
    expect(new Set([...sessions.values()].flat()).size).toBe(sessions.size * 15);
  });
});
