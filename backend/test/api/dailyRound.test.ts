import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { attempts, topicMastery } from '../../src/db/schema';
import { gradeOverdue } from '../../src/services/attempts/grading';
import {
  answersFor,
  difficultyOf,
  idsOf,
  loadRows,
  rightIndex,
  topicOf,
  topicRows,
  wrongIndex,
} from '../support/bank';
import { DAY, MINUTE, serverForTests } from '../support/server';

const api = serverForTests();
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));
const save = (child, { id }, answers) =>
  child.call('PUT /attempts/:id/answers', { id, body: { answers } });
const masteryOf = (child) =>
  api.database.orm.select().from(topicMastery).where(eq(topicMastery.childId, child.id));
const answeredBy = async (child) =>
  (await masteryOf(child)).reduce((total, { answered }) => total + answered, 0);
const mathTile = async (child) => (await child.ok('GET /today')).subjects[0];

describe('starting', () => {
  it('serves 25 different questions from the terms so far, at level 2, with no key', async () => {
    const round = await (await api.newChild()).start();
    expect(new Set(idsOf(round)).size).toBe(25);
    expect(new Set(round.questions.map(topicOf))).toEqual(
      new Set(['sums', 'shapes', 'units', 'charts']),
    );
    expect(new Set(round.questions.map(difficultyOf))).toEqual(new Set([2]));
    expect(Object.keys(round.questions[0])).toEqual(['id', 'text', 'options']);
    expect(round).toMatchObject({
      deadline: api.clock.iso(30 * MINUTE),
      answers: [],
      feedback: [],
    });
  });

  it('adds a topic from the first day of its term, and keeps it through the summer', async () => {
    const child = await api.newChild();
    const hasFractions = async (instant) => {
      api.clock.set(instant);
      return (await child.start()).questions.map(topicOf).includes('fractions');
    };
    expect(await hasFractions('2027-01-31T19:00:00Z')).toBe(false);
    expect(await hasFractions('2027-01-31T20:00:00Z')).toBe(true);
    expect(await hasFractions('2027-07-20T10:00:00Z')).toBe(true);
    expect(await hasFractions('2027-09-15T10:00:00Z')).toBe(false);
  });

  it('makes one attempt of parallel starts, and resumes it on another device', async () => {
    const child = await api.newChild();
    const rounds = await times(8, () => child.start());
    expect(new Set(rounds.map((round) => JSON.stringify(round))).size).toBe(1);

    const answers = answersFor(rounds[0], 1, 3);
    await save(child, rounds[0], answers);
    const resumed = await (await api.signInChild(child.loginId)).start();
    expect(resumed).toEqual({ ...rounds[0], answers });
    expect(await child.ok('GET /attempts/:id', { id: resumed.id })).toEqual(resumed);
  });

  it('offers a finished round only as a result', async () => {
    const child = await api.newChild();
    const { id } = await child.play(20);
    const again = await child.call('POST /rounds/daily', { body: { subject: 'math' } });
    expect(again).toMatchObject({ status: 409, body: { attemptId: id } });
    expect(await mathTile(child)).toMatchObject({
      state: 'done',
      attemptId: id,
      correct: 20,
      total: 25,
    });
  });

  it('starts no short round', async () => {
    await loadRows(api.database, topicRows('cells', 24, { subject: 'science' }));
    const child = await api.newChild();
    const start = () => child.call('POST /rounds/daily', { body: { subject: 'science' } });
    expect((await start()).body.code).toBe('no_questions');
    expect((await child.ok('GET /today')).subjects[1].state).toBe('no_questions');
    await loadRows(api.database, topicRows('cells', 25, { subject: 'science' }));
    expect((await start()).body.questions).toHaveLength(25);
  });

  it('shuffles options, unless the question keeps its order', async () => {
    await loadRows(api.database, topicRows('bits', 25, { subject: 'cs', keep_order: 'yes' }));
    const child = await api.newChild();
    expect(new Set((await child.start()).questions.map(rightIndex)).size).toBe(4);
    expect(new Set((await child.start('cs')).questions.map(rightIndex))).toEqual(new Set([0]));
  });

  it("speaks the Accept-Language language, else the account's", async () => {
    const child = await api.newChild({ language: 'ru' });
    const languageFor = async (header) => {
      const headers = header && { 'accept-language': header };
      const round = await child.ok('POST /rounds/daily', { body: { subject: 'math' }, headers });
      return round.questions[0].text.slice(-2);
    };
    expect(await languageFor()).toBe('ru');
    expect(await languageFor('tr, en;q=0.5, az-Latn-AZ;q=0.8')).toBe('az');
    await child.ok('PUT /me/language', { body: { language: 'en' } });
    expect(await languageFor('*')).toBe('en');
  });

  it('repeats no question while unseen ones remain', async () => {
    const child = await api.newChild();
    const seen = [];
    for (let day = 0; day < 16; day += 1) {
      seen.push(...idsOf(await child.play(15)));
      api.clock.advance(DAY);
    }
    expect(new Set(seen).size).toBe(400);
  });
});

describe('answering', () => {
  it('lets the highest sequence number win, in any order of arrival', async () => {
    const child = await api.newChild();
    const round = await child.start();
    const [question, cleared] = round.questions;
    const answer = (chosenIndex, seq, { id } = question) => ({ questionId: id, chosenIndex, seq });
    await save(child, round, [answer(rightIndex(question), 7)]);
    await save(child, round, [answer(wrongIndex(question), 6)]);
    await save(child, round, [
      answer(null, Date.now(), cleared),
      answer(rightIndex(cleared), 0, cleared),
    ]);
    const result = await child.ok('POST /attempts/:id/submit', {
      id: round.id,
      body: { answers: [answer(wrongIndex(question), 7)] },
    });
    expect(result.questions.slice(0, 2)).toMatchObject([
      { isCorrect: true },
      { chosenIndex: null },
    ]);
  });

  it('keeps every one of many parallel saves', async () => {
    const child = await api.newChild();
    const round = await child.start();
    const answers = answersFor(round, 25);
    await Promise.all([
      ...answers.slice(0, 15).map((answer) => save(child, round, [answer])),
      ...[15, 17, 19, 21, 23].map((place) => save(child, round, answers.slice(place, place + 2))),
    ]);
    expect(await child.ok('POST /attempts/:id/submit', { id: round.id })).toMatchObject({
      correct: 25,
    });
  });

  it('counts every save that it acknowledged while a submit raced it', async () => {
    const child = await api.newChild();
    const round = await child.start();
    const saves = answersFor(round, 25).map((answer) => save(child, round, [answer]));
    await child.ok('POST /attempts/:id/submit', { id: round.id });
    const acknowledged = (await Promise.all(saves)).filter(({ status }) => status === 200).length;
    expect(await child.ok('GET /attempts/:id/result', { id: round.id })).toMatchObject({
      correct: acknowledged,
      lateAnswers: 25 - acknowledged,
    });
  });

  it("refuses a question that is not the attempt's, and saves nothing of that request", async () => {
    const child = await api.newChild();
    const [round, other] = [await child.start(), await child.start('logic')];
    const [foreign] = answersFor(other, 1);
    expect((await save(child, round, [foreign])).status).toBe(400);
    expect((await save(child, round, [...answersFor(round, 1, 1), foreign])).body.fields).toEqual({
      'answers.1.questionId': 'invalid',
    });
    expect((await child.start()).answers).toEqual([]);
  });
});

describe('finishing', () => {
  it('grades in the order shown, with blanks wrong and an explanation for each', async () => {
    const child = await api.newChild();
    const round = await child.start();
    expect((await child.call('GET /attempts/:id/result', { id: round.id })).status).toBe(409);
    const result = await child.submit(round, 17, 22);

    expect(result).toMatchObject({
      status: 'submitted',
      correct: 17,
      total: 25,
      percent: 68,
      lateAnswers: 0,
    });
    expect(result.questions).toMatchObject(
      round.questions.map((question, place) => ({
        ...question,
        correctIndex: rightIndex(question),
        isCorrect: place < 17,
        explanation: `because ${question.text.split(' ')[0]} en`,
        ...(place >= 22 && { chosenIndex: null }),
      })),
    );
    expect(result.topics.reduce((total, { correct }) => total + correct, 0)).toBe(17);
    expect(await child.ok('GET /attempts/:id/result', { id: round.id })).toEqual(result);
    expect(await answeredBy(child)).toBe(25);
  });

  it('moves each level once, however many submits race', async () => {
    const child = await api.newChild();
    const round = await child.start();
    const results = await times(8, () => child.submit(round, 25));
    expect(new Set(results.map((result) => JSON.stringify(result))).size).toBe(1);
    expect((await masteryOf(child)).map(({ level, dailyLevel }) => [level, dailyLevel])).toEqual(
      Array(4).fill([2.4, 2.4]),
    );
    expect(await answeredBy(child)).toBe(25);
  });

  it('loses nothing when rounds of several subjects finish at once', async () => {
    const child = await api.newChild();
    await Promise.all(['math', 'physics', 'logic'].map((subject) => child.play(10, subject)));
    expect(await answeredBy(child)).toBe(75);
    expect(await child.ok('GET /leaderboard', { query: { scope: 'class' } })).toMatchObject({
      roundsNeeded: 0,
    });
  });

  it('raises the difficulty for a pupil who does well, and lowers it for one who does not', async () => {
    const difficultiesAfterTwoDays = async (right) => {
      const child = await api.newChild();
      for (let day = 0; day < 2; day += 1) {
        await child.play(right);
        api.clock.advance(DAY);
      }
      return [...new Set((await child.start()).questions.map(difficultyOf))];
    };
    expect(await difficultiesAfterTwoDays(25)).toEqual([3]);
    expect(await difficultiesAfterTwoDays(0)).toEqual([1]);
  });
});

describe('the deadline', () => {
  it('grades what arrived in time, and says how many answers came late', async () => {
    const child = await api.newChild();
    const round = await child.start();
    const answers = answersFor(round, 25);
    api.clock.advance(30 * MINUTE - 1);
    expect((await save(child, round, answers.slice(0, 20))).status).toBe(200);
    api.clock.advance(1);
    expect((await save(child, round, [answers[20]])).body.code).toBe('attempt_finished');

    for (let tries = 0; tries < 2; tries += 1) {
      expect(await child.submit(round, 25, 24)).toMatchObject({
        status: 'expired',
        correct: 20,
        total: 25,
        lateAnswers: 4,
      });
    }
    expect(await answeredBy(child)).toBe(20);
  });

  it.each([
    ['the tile', async (child) => (await mathTile(child)).correct * 4],
    ['progress', async (child) => (await child.ok('GET /progress')).percent],
    ['the dashboard', async (child) => (await child.dashboard()).percent],
    [
      'the result',
      async (child, { id }) => (await child.ok('GET /attempts/:id/result', { id })).percent,
    ],
    [
      "the parent's home",
      async ({ parent }) => (await parent.ok('GET /children'))[0].streak.current * 40,
    ],
  ])('grades an overdue round before %s is read', async (_read, percentSeen) => {
    const child = await api.newChild();
    const round = await child.start();
    await save(child, round, answersFor(round, 10, 12));
    api.clock.advance(31 * MINUTE);
    expect(await percentSeen(child, round)).toBe(40);
  });

  it('is swept once when nobody returns', async () => {
    const child = await api.newChild();
    const round = await child.start();
    await save(child, round, answersFor(round, 3, 5));
    api.clock.advance(31 * MINUTE);
    await times(3, () => gradeOverdue(api.context));
    expect(
      await api.database.orm.select().from(attempts).where(eq(attempts.id, round.id)),
    ).toMatchObject([{ status: 'expired', correct: 3 }]);
    expect(await answeredBy(child)).toBe(5);
  });
});

describe('days', () => {
  it.each(['UTC', 'Asia/Baku', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'makes 23:50 and 00:10 in Baku two days on a server in %s',
    async (zone) => {
      vi.stubEnv('TZ', zone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const child = await api.newChild();
      api.clock.set('2026-10-05T23:50:00+04:00');
      const late = await child.play(25);
      api.clock.set('2026-10-06T00:10:00+04:00');
      const early = await child.play(25);
      expect([late.date, early.date]).toEqual(['2026-10-05', '2026-10-06']);
      expect(await child.ok('GET /today')).toMatchObject({
        date: '2026-10-06',
        nextDayAt: '2026-10-06T20:00:00.000Z',
        streak: { current: 2 },
      });
    },
  );

  it('keeps a round that is open at midnight, and counts it for the day it began', async () => {
    const child = await api.newChild();
    await child.play(25);
    api.clock.set('2026-10-06T23:50:00+04:00');
    const round = await child.start();
    api.clock.set('2026-10-07T00:05:00+04:00');
    expect((await child.start()).id).toBe(round.id);
    expect(await mathTile(child)).toMatchObject({ state: 'in_progress', attemptId: round.id });

    await child.play(25, 'logic');
    await child.submit(round, 25);
    expect((await mathTile(child)).state).toBe('not_started');
    expect((await child.ok('GET /progress')).streak).toEqual({ current: 3, best: 3 });
  });

  it('ends the streak after a missed day, and drops rounds older than 30 days', async () => {
    const child = await api.newChild();
    const progress = () => child.ok('GET /progress');
    expect(await progress()).toMatchObject({ percent: null, streak: { current: 0, best: 0 } });
    await child.play(5);
    api.clock.advance(DAY);
    await child.play(20);
    api.clock.advance(DAY);
    expect(await progress()).toMatchObject({ percent: 50, streak: { current: 2, best: 2 } });
    api.clock.advance(DAY);
    expect((await progress()).streak).toEqual({ current: 0, best: 2 });
    api.clock.advance(26 * DAY);
    expect((await progress()).percent).toBe(50);
    api.clock.advance(DAY);
    expect((await progress()).percent).toBe(80);
  });
});
