import { expect, it } from 'vitest';
import { DIFFICULTIES, GRADES } from '../../contract/curriculum';
import { gradeRows } from '../kit/rows';
import { describeGrades } from '../testing/standards';
import { PHYSICS } from './index';
import { EVERYDAY_SOLVERS } from './solvers/everyday';
import { SCHOOL_SOLVERS } from './solvers/school';

describeGrades(PHYSICS, GRADES, { ...EVERYDAY_SOLVERS, ...SCHOOL_SOLVERS });

it.each(GRADES)('gives every physics topic of grade %i all five difficulties', (grade) => {
  const rows = gradeRows(PHYSICS, grade);
  const gaps = PHYSICS.topics
    .filter((topic) => topic.grade === grade)
    .flatMap(({ key }) =>
      DIFFICULTIES.filter(
        (level) => !rows.some((row) => row.topic === key && Number(row.difficulty) === level),
      ).map((level) => `${key} ${level}`),
    );
  expect(gaps).toEqual([]);
});
