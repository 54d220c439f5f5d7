import { expect, it } from 'vitest';
import { SUBJECTS } from '../contract/curriculum';
import { PACK_PLANS, SUBJECT_PLANS } from '.';
import { MATHEMATICS } from './math';

it('has every subject, and the eight packs', () => {
  expect(SUBJECT_PLANS.map(({ subject }) => subject)).toEqual(SUBJECTS);
  expect(
    PACK_PLANS.map(
      ({ subject, gradeFrom, gradeTo }) => `${subject} ${gradeFrom}–${gradeTo}`,
    ).sort(),
  ).toEqual([
    'cs 8–11',
    'logic 1–4',
    'logic 5–7',
    'logic 8–11',
    'math 1–4',
    'math 5–7',
    'math 8–11',
    'physics 8–11',
  ]);
});

it('has at least 250 kinds of mathematics question', () => {
  const kinds = MATHEMATICS.topics.flatMap((topic) => topic.kinds.map(({ id }) => id));
  expect(new Set(kinds).size).toBeGreaterThanOrEqual(250);
});
