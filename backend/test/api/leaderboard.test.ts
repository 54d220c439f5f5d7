import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { BOARD_SCOPES } from '../../../contract/limits';
import { attempts, boardBands, children, parents } from '../../src/db/schema';
import { bakuDay, DEFAULT_TERM_STARTS, termOn } from '../../src/rules/calendar';
import { answersFor } from '../support/bank';
import { BAKU, cityNamed, PARENT_PASSWORD } from '../support/client';
import { DAY, MINUTE, serverForTests } from '../support/server';

const api = serverForTests();
const SUBJECTS = ['math', 'physics', 'logic'];
const boardOf = (child, scope) => child.ok('GET /leaderboard', { query: { scope } });

it('ranks from the third round, hides who the others are, and knows a school by any spelling', async () => {
  const place = { cityId: cityNamed('Shaki').id, districtId: null };
  const viewer = await api.newChild({ ...place, school: '151 nömrəli məktəb' });
  const rival = await api.newChild({ ...place, school: 'Школа №151', firstName: 'Zeynəb' });
  for (const subject of SUBJECTS) await rival.play(20, subject);
  await viewer.play(10);
  expect(await boardOf(viewer, 'class')).toMatchObject({ place: null, total: 1, roundsNeeded: 2 });

  for (const subject of SUBJECTS.slice(1)) await viewer.play(10, subject);
  expect(await boardOf(viewer, 'class')).toEqual({
    ...{ place: 2, total: 2, roundsNeeded: 0 },
    rows: [
      { place: 1, label: expect.stringMatching(/^Pupil ••\d\d$/), isMe: false },
      { place: 2, label: 'You', isMe: true },
    ],
  });
});

const SAME_BOARD = {
  class: ({ schoolId, grade, classLetter }) => `${schoolId} ${grade} ${classLetter}`,
  school: ({ schoolId }) => schoolId,
  district: ({ districtId }) => districtId,
  city: ({ cityId }) => cityId,
};

/** The spec's ranking, straight from the attempts, in whole numbers. */
function recompute(viewerId, scope, everyChild, everyAttempt) {
  const termOf = (day) => termOn(day, DEFAULT_TERM_STARTS).key;
  const term = termOf(bakuDay(api.context.now()));
  const board = SAME_BOARD[scope](everyChild.find(({ id }) => id === viewerId));
  const ranked = everyChild
    .filter((child) => SAME_BOARD[scope](child) === board)
    .map(({ id }) => {
      const played = everyAttempt.filter(
        (a) =>
          a.childId === id &&
          a.kind === 'daily' &&
          a.status !== 'in_progress' &&
          termOf(a.day) === term,
      );
      return {
        id,
        rounds: played.length,
        correct: played.reduce((total, { correct }) => total + correct, 0),
      };
    })
    .filter(({ rounds }) => rounds >= 3);
  const lead = (a, b) => a.correct * b.rounds - b.correct * a.rounds || a.rounds - b.rounds;
  const rows = ranked
    .sort((a, b) => lead(b, a) || (a.id < b.id ? 1 : -1))
    .map((pupil) => ({
      place: 1 + ranked.filter((other) => lead(other, pupil) > 0).length,
      isMe: pupil.id === viewerId,
    }));
  const own = rows.findIndex(({ isMe }) => isMe);
  return {
    place: rows[own]?.place ?? null,
    total: rows.length,
    rows: rows.filter((_, place) => place < 10 || (own >= 0 && Math.abs(place - own) <= 2)),
  };
}

function randomPlace(dice) {
  const inBaku = { cityId: BAKU.id, districtId: BAKU.districts[dice.int(0, 1)].id };
  return {
    ...(dice.chance(0.85) ? inBaku : { cityId: cityNamed('Ganja').id, districtId: null }),
    school: dice.pick(['1', '2']),
    classLetter: dice.pick(['A', 'B']),
  };
}

async function actAtRandom(child, dice) {
  const { id, parent } = child;
  if (dice.chance(0.15)) await parent.ok('PATCH /children/:id', { id, body: randomPlace(dice) });
  for (const subject of dice.sample(SUBJECTS, dice.int(1, 3))) {
    const round = await child.start(subject);
    // Few scores, so that ties are common.
    const right = dice.pick([14, 15, 15, 16]);
    if (dice.chance(0.8)) await child.submit(round, right);
    else
      await child.ok('PUT /attempts/:id/answers', {
        id: round.id,
        body: { answers: answersFor(round, right, 20) },
      });
  }
}

it('equals a recomputation after random rounds, expiries, moves, deletions and a term change', async () => {
  const { orm } = api.database;
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    await orm.delete(parents);
    expect((await orm.select().from(boardBands)).filter(({ pupils }) => pupils !== 0)).toEqual([]);
    const dice = new Dice(String(seed));
    api.clock.set('2026-11-18T12:00:00Z');
    const pupils = await Promise.all(
      Array.from({ length: 20 }, () => api.newChild(randomPlace(dice))),
    );

    for (let day = 0; day < 6; day += 1) {
      const [{ id, parent }] = pupils.splice(dice.int(0, pupils.length - 1), day % 2).concat({});
      const removal = parent?.ok(dice.pick(['POST /me/delete', 'POST /children/:id/delete']), {
        id,
        body: { password: PARENT_PASSWORD },
      });
      await Promise.all([
        removal,
        ...pupils.map((child, n) => actAtRandom(child, new Dice(`${seed} ${day} ${n}`))),
      ]);
      api.clock.advance(dice.pick([5, 31]) * MINUTE);

      for (const viewer of dice.sample(pupils, 5)) {
        const boards = await Promise.all(BOARD_SCOPES.map((scope) => boardOf(viewer, scope)));
        const stored = [await orm.select().from(children), await orm.select().from(attempts)];
        expect(boards).toMatchObject(
          BOARD_SCOPES.map((scope) => recompute(viewer.id, scope, ...stored)),
        );
      }
      api.clock.advance(DAY);
    }
  });
  await fc.assert(property, { seed: 25, numRuns: 3, endOnFailure: true });
});
