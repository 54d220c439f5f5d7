import { expect, it } from 'vitest';
import { GRADES } from '../../contract/curriculum';
import { gradeRows } from '../kit/rows';
import { describeGrades } from '../testing/standards';
import { LOGIC } from './index';
import { COUNTING_SOLVERS } from './solvers/counting';
import { DEDUCTION_SOLVERS } from './solvers/deductions';
import { PATTERN_SOLVERS } from './solvers/patterns';
import { STRATEGY_SOLVERS } from './solvers/strategies';

describeGrades(LOGIC, GRADES, {
  ...PATTERN_SOLVERS,
  ...COUNTING_SOLVERS,
  ...DEDUCTION_SOLVERS,
  ...STRATEGY_SOLVERS,
});

it.each(GRADES)(
  'gives every logic topic of grade %i all five difficulties',
  (grade) => {
    const filled = new Set(gradeRows(LOGIC, grade).map((row) => `${row.topic} ${row.difficulty}`));
    expect(filled.size).toBe(5 * LOGIC.topics.filter((topic) => topic.grade === grade).length);
  },
  30_000,
);

it('has at least 90 kinds', () => {
  expect(new Set(LOGIC.topics.flatMap(({ kinds }) => kinds)).size).toBeGreaterThanOrEqual(90);
});
