import { beforeAll, expect, it } from 'vitest';
import { GRADES, LANGUAGES, SUBJECTS } from '../../../contract/curriculum';
import { STARTER_BANK } from '../../src/builtFiles';
import { loadStarterBank } from '../../src/services/content/starterBank';
import { serverForTests } from '../support/server';

const api = serverForTests({ bank: [] });
beforeAll(() => loadStarterBank(api.database, STARTER_BANK), 600_000);

it.each(GRADES)(
  'plays all six subjects of grade %i on the first day of school, in each language',
  async (grade) => {
    api.clock.set('2027-09-15T00:00:00+04:00');
    for (const language of LANGUAGES) {
      const child = await api.newChild({ grade, language });
      for (const subject of SUBJECTS) {
        const { id } = await child.start(subject);
        const { questions, topics } = await child.ok('POST /attempts/:id/submit', { id });
        expect(new Set(questions.map((question) => question.id)).size).toBe(25);
        expect(
          questions.filter(
            ({ text, options, explanation }) => !text || new Set(options).size < 4 || !explanation,
          ),
        ).toEqual([]);
        expect(topics.length).toBeGreaterThanOrEqual(2);
        expect(/[а-я]/.test(JSON.stringify(questions))).toBe(language === 'ru');
      }
    }
  },
);

it('plays a session of each of the eight packs', async () => {
  const child = await api.newChild();
  const packs = await child.ok('GET /packs');
  const sessions = await Promise.all(
    packs.map(({ id }) => child.ok('POST /packs/:id/sessions', { id })),
  );
  expect(sessions.map(({ questions }) => questions.length)).toEqual(Array(8).fill(15));
});
