import { describe, expect, it } from 'vitest';
import { DIFFICULTIES, GRADES } from '../../contract/curriculum';
import { gradeRows } from '../kit/rows';
import { describeGrades } from '../testing/standards';
import { COMPUTER_SCIENCE } from '.';
import { ALGORITHM_SOLVERS } from './solvers/algorithms';
import { CODE_SOLVERS } from './solvers/codes';
import { INFORMATION_SOLVERS } from './solvers/information';
import { NETWORK_SOLVERS } from './solvers/networks';
import { PROGRAM_SOLVERS, programOf } from './solvers/programs';
import { TABLE_SOLVERS } from './solvers/tables';

describeGrades(COMPUTER_SCIENCE, GRADES, {
  ...ALGORITHM_SOLVERS,
  ...CODE_SOLVERS,
  ...INFORMATION_SOLVERS,
  ...NETWORK_SOLVERS,
  ...PROGRAM_SOLVERS,
  ...TABLE_SOLVERS,
});

describe.each(GRADES)('cs topics and programs, grade %i', (grade) => {
  const rows = gradeRows(COMPUTER_SCIENCE, grade);

  it('has all five difficulties in every topic', () => {
    const topics = new Set(rows.map((row) => row.topic));
    const pairs = new Set(rows.map((row) => `${row.topic} ${row.difficulty}`));
    expect(pairs.size).toBe(topics.size * DIFFICULTIES.length);
  });

  it('keeps programs small enough for a phone', () => {
    const oversized = rows
      .filter((row) => row.kind?.startsWith('py-'))
      .map((row) => programOf({ text: row.question_en }).split('\n'))
      .filter((lines) => lines.length > 9 || lines.some((line) => line.length > 32));
    expect(oversized).toEqual([]);
  });
});
