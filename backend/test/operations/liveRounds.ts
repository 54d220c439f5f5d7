import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { attempts, children, topicMastery } from '../../src/db/schema';
import { termOn } from '../../src/rules/calendar';
import { masteryByTopicAfter } from '../../src/rules/mastery';
import { NO_STREAK, streakAfterRound } from '../../src/rules/streak';
import { signAccessToken } from '../../src/services/accounts/accessTokens';
import { readResult } from '../../src/services/attempts/results';
import { placesOf } from '../../src/services/attempts/views';
import { DAY } from '../support/server';
import { query, withApi } from './installation';

const SUBJECTS = ['math', 'physics', 'logic'];

/** Pupils who play round after round, and remember all that a server has acknowledged. */
export async function enrolPupils(settings, count) {
  const { tokenKey, ids } = await withApi(settings, async ({ clock, newChild, context }) => {
    clock.advance(-DAY);
    const first = await newChild();
    const [row] = await context.database.orm.select().from(children);
    await first.play(15);
    const copies = Array.from({ length: count - 1 }, (_, n) => ({
      ...row,
      ...{ id: randomUUID(), loginId: `0${String(n).padStart(7, '0')}` },
    }));
    await context.database.orm.insert(children).values(copies);
    return { tokenKey: context.tokenKey, ids: [first.id, ...copies.map(({ id }) => id)] };
  });
  const waiting = ids.map((id) => ({ id, subjects: [...SUBJECTS] }));
  const acknowledged = new Map();
  const dice = new Dice('live rounds');

  async function playRound(call, subject) {
    const round = await call('POST /rounds/daily', { body: { subject } });
    if (round.code === 'round_done') return;
    const { id } = round;
    if (!acknowledged.has(id)) acknowledged.set(id, { answers: [] });
    const noted = acknowledged.get(id);
    expect(round.answers).toEqual(expect.arrayContaining(noted.answers));

    for (const [seq, { id: questionId }] of round.questions.entries()) {
      if (seq < round.answers.length) continue;
      const answer = { questionId, chosenIndex: Math.floor(dice.fraction() * 4), seq };
      await call('PUT /attempts/:id/answers', { id, body: { answers: [answer] } });
      noted.answers.push(answer);
    }
    noted.result = await call('POST /attempts/:id/submit', { id, body: {} });
  }

  /** Plays until a request fails, and gives that failure. The next call resumes the round. */
  async function playUntilFailure(server, onAcknowledged) {
    for (;;) {
      const pupil = waiting.shift();
      if (!pupil) throw new Error('The test has run out of pupils');
      const caller = { id: pupil.id, role: 'child', sessionId: randomUUID() };
      const token = await signAccessToken({ tokenKey, now: () => new Date() }, caller);
      let failure;
      const call = async (name, input) => {
        const headers = { 'accept-language': 'en' };
        const { status, body } = await server.call(name, { ...input, token, headers });
        if (status !== 200 && body.code !== 'round_done') throw new Error((failure = body.code));
        onAcknowledged(name);
        return body;
      };
      try {
        for (; pupil.subjects.length > 0; pupil.subjects.shift())
          await playRound(call, pupil.subjects[0]);
      } catch (error) {
        waiting.unshift(pupil);
        if (failure) return failure;
        if (/^(fetch failed|terminated)$/.test(error.message)) return 'no reply';
        throw error;
      }
    }
  }

  /** Eight pupils at once. `interrupt` runs after that many replies; gives how each was stopped. */
  async function playThrough(server, replies, interrupt) {
    let interrupted;
    const count = () => {
      if ((replies -= 1) === 0) interrupted = interrupt();
    };
    const failures = await Promise.all(
      Array.from({ length: 8 }, () => playUntilFailure(server, count)),
    );
    expect(replies, `Stopped early by ${failures}`).toBeLessThanOrEqual(0);
    return { failures: [...new Set(failures)], outcome: await interrupted };
  }

  return { playThrough, acknowledged };
}

async function expectAcknowledged(context, stored, acknowledged) {
  for (const [id, { answers, result }] of acknowledged) {
    const attempt = stored.find((each) => each.id === id);
    const saved = (await placesOf(context, attempt)).map(({ question, chosenIndex, seq }) => ({
      questionId: question.id,
      chosenIndex,
      seq,
    }));
    expect(saved).toEqual(expect.arrayContaining(answers));
    const reader = { id: attempt.childId, role: 'child' };
    if (result) expect(await readResult(context, reader, id, 'en')).toEqual(result);
  }
}

async function expectRecomputedProgress(context, finished) {
  const { orm } = context.database;
  const storedMastery = await orm.select().from(topicMastery);
  const standings = await query(context.database, 'select * from standings');
  for (const child of await orm.select().from(children)) {
    const [mastery, terms] = [new Map(), {}];
    let streak = NO_STREAK;
    for (const attempt of finished.filter(({ childId }) => childId === child.id)) {
      const answers = (await placesOf(context, attempt)).map(({ question, isCorrect }) => ({
        ...{ topic: question.topic, difficulty: question.difficulty, isCorrect },
      }));
      for (const learned of masteryByTopicAfter(mastery, answers, true)) mastery.set(...learned);
      streak = streakAfterRound(streak, attempt.day);
      const { key } = termOn(attempt.day, context.termStarts);
      const term = (terms[key] ??= { rounds: 0, correct: 0, total: 0 });
      term.rounds += 1;
      term.correct += answers.filter(({ isCorrect }) => isCorrect).length;
      term.total += answers.length;
    }
    expect(child.streak).toEqual(streak);
    const ownMastery = storedMastery.filter(({ childId }) => childId === child.id);
    expect(ownMastery).toHaveLength(mastery.size);
    for (const row of ownMastery) expect(row).toMatchObject(mastery.get(row.topic));
    const ownStandings = standings.filter((row) => row.child_id === child.id);
    expect(ownStandings).toHaveLength(Object.keys(terms).length);
    for (const row of ownStandings) expect(row).toMatchObject(terms[row.term]);
  }
}

async function expectRecomputedBands(database) {
  const recomputed = await query(
    database,
    `select region_id, term, correct * 1000 / total as band, count(distinct child_id)::int as pupils
    from standings, unnest(array[city_id, district_id]) as region_id
    where rounds >= 3 group by 1, 2, 3 order by 1, 2, 3`,
  );
  expect(recomputed).not.toEqual([]);
  expect(
    await query(database, 'select * from board_bands where pupils <> 0 order by 1, 2, 3'),
  ).toEqual(recomputed);
}

/** All that was acknowledged is stored, and all that is derived equals a recomputation. */
export const expectNothingLost = (settings, { acknowledged }) =>
  withApi(settings, async ({ context, database }) => {
    await context.bank.freshCatalog();
    const stored = await database.orm.select().from(attempts).orderBy(attempts.finishedAt);
    await expectAcknowledged(context, stored, acknowledged);
    await expectRecomputedProgress(
      context,
      stored.filter(({ status }) => status !== 'in_progress'),
    );
    await expectRecomputedBands(database);
  });
