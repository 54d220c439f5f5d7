import { expect, it } from 'vitest';
import { answersFor } from '../support/bank';
import { serverForTests } from '../support/server';

const api = serverForTests();

it('keeps pupils apart when their starts, saves and submits share statements', async () => {
  const parent = await api.newParent();
  const pupils = await Promise.all(
    Array.from({ length: 20 }, () => api.newChild({ parent, access: false })),
  );
  const twice = (request) => Promise.all([request(), request()]);

  // Pupil n sends n right answers, each by itself and all at once.
  const results = await Promise.all(
    pupils.map(async (pupil, n) => {
      const [round, again] = await twice(pupil.start);
      expect(again.id).toBe(round.id);
      const save = (answer) =>
        pupil.ok('PUT /attempts/:id/answers', { id: round.id, body: { answers: [answer] } });
      await Promise.all(answersFor(round, n, n).map(save));
      return twice(() => pupil.submit(round, 0, 0));
    }),
  );

  expect(results.map((pair) => pair.map(({ correct }) => correct))).toEqual(
    pupils.map((_, n) => [n, n]),
  );
  const stored = await api.database.run(
    {
      name: 'stored_totals',
      text: `select rounds, correct, (select sum(answered)::int from topic_mastery m
        where m.child_id = s.child_id) as answered from standings s order by correct`,
    },
    [],
  );
  expect(stored).toEqual(pupils.map((_, n) => ({ rounds: 1, correct: n, answered: 25 })));
});
