import { expect, it } from 'vitest';
import { rightIndex, topicOf, wrongIndex } from '../support/bank';
import { DAY, serverForTests } from '../support/server';

const api = serverForTests();

/** Plays mathematics with every answer right, apart from those in one topic. */
async function playFailing(child, failedTopic) {
  const { id, questions } = await child.start();
  const answers = questions.map((question, seq) => ({
    questionId: question.id,
    chosenIndex: (topicOf(question) === failedTopic ? wrongIndex : rightIndex)(question),
    seq,
  }));
  return child.ok('POST /attempts/:id/submit', { id, body: { answers } });
}

it('is empty, not zero, before the first round', async () => {
  const dashboard = await (await api.newChild()).dashboard();
  expect(dashboard).toMatchObject({ percent: null, weakTopics: [], days: { length: 14 } });
  expect(dashboard.subjects).toMatchObject(
    Array(6).fill({ percent: null, level: null, trend: null }),
  );
});

it('shows percentages by subject, and 14 days with their rounds', async () => {
  const child = await api.newChild();
  await child.play(25);
  api.clock.advance(14 * DAY);
  const [math, logic] = [await child.play(10), await child.play(5, 'logic')];
  await child.start('physics');

  const { percent, subjects, days, child: card } = await child.dashboard();
  expect(percent).toBe(53);
  expect(subjects.map((figures) => figures.percent)).toEqual([70, null, null, null, 20, null]);
  expect(days[0]).toEqual({ date: '2026-10-06', percent: null, rounds: [] });
  expect(days[13]).toMatchObject({ date: '2026-10-19', percent: 30 });
  expect(days[13].rounds.map(({ attemptId }) => attemptId).sort()).toEqual(
    [math.id, logic.id].sort(),
  );
  expect(card.roundsToday).toBe(2);
  expect(await child.parent.ok('GET /attempts/:id/result', { id: math.id })).toEqual(math);
});

it("gives each subject's level and its trend", async () => {
  const child = await api.newChild();
  for (let day = 0; day < 3; day += 1) {
    await child.play(25);
    await child.play(0, 'logic');
    api.clock.advance(DAY);
  }
  const { subjects } = await child.dashboard();
  expect(subjects[0]).toMatchObject({ level: 3.2, trend: 'up' });
  expect(subjects[4]).toMatchObject({ level: 1, trend: 'down' });
});

it('lists only topics with a wrong answer as weak, with their evidence and their mistakes', async () => {
  const child = await api.newChild();
  const older = await playFailing(child, 'shapes');
  api.clock.advance(DAY);
  const newer = await playFailing(child, 'shapes');
  const wrong = [newer, older].flatMap(({ questions }) =>
    questions.filter(({ isCorrect }) => !isCorrect),
  );

  const { weakTopics } = await child.dashboard();
  expect(weakTopics).toMatchObject([{ name: 'shapes en', correct: 0, answered: wrong.length }]);
  const params = { id: child.id, topicId: weakTopics[0].topicId };
  expect(await child.parent.ok('GET /children/:id/topics/:topicId/mistakes', { params })).toEqual({
    name: 'shapes en',
    questions: wrong.slice(0, 20),
  });
});
