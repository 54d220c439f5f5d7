import { describe, expect, it } from 'vitest';
import { DIFFICULTIES, TERMS, type Grade, type Subject } from '../../contract/curriculum';
import type { QuestionFileRow } from '../../contract/questionFile';
import { gradeRows, packRows } from '../kit/rows';
import type { PackPlan, SubjectPlan } from '../kit/types';
import { blindAnswerFaults, readBlindAnswers } from './blindAnswers';
import { answerFaults, blindScores, wordingFaults } from './faults';
import type { Solvers } from './solver';

type Rows = readonly QuestionFileRow[];
/** Facts cannot be computed, so they are checked against answers given without the key. */
type Check = Solvers | 'blind';

const COMPUTED = { topics: 6, firstTermTopics: 2, questions: 600, firstTermQuestions: 200 };
const WRITTEN = { ...COMPUTED, questions: 200, firstTermQuestions: 100 };
const MINIMUMS: Record<Subject, typeof COMPUTED> = {
  math: { topics: 12, firstTermTopics: 4, questions: 3000, firstTermQuestions: 1250 },
  physics: COMPUTED,
  cs: COMPUTED,
  logic: COMPUTED,
  science: WRITTEN,
  english: WRITTEN,
};
const FIRST_GRADE_MATH_FIRST_TERM = 750;
const BEST_BLIND_SCORE = 0.33;

const valuesOf = (rows: Rows, column: keyof QuestionFileRow) => [
  ...new Set(rows.map((row) => row[column])),
];

/** One example a kind keeps a failure readable. */
function faultsByKind(rows: Rows, find: (row: QuestionFileRow) => string[]): string[] {
  const examples = new Map<string | undefined, string>();
  for (const row of rows) {
    const [fault] = examples.has(row.kind) ? [] : find(row);
    if (fault) examples.set(row.kind, `${row.id}: ${fault}`);
  }
  return [...examples.values()];
}

function itIsSound(subject: Subject, rows: Rows, check: Check) {
  it('has ids of its own and clean wording in three languages', () => {
    expect(valuesOf(rows, 'id')).toHaveLength(rows.length);
    expect(faultsByKind(rows, wordingFaults)).toEqual([]);
  });

  it('has exactly one right option, by an independent check', () => {
    const answers = readBlindAnswers(subject);
    const faults = faultsByKind(rows, (row) =>
      check === 'blind'
        ? blindAnswerFaults(row, answers)
        : answerFaults(row, check[row.kind ?? '']),
    );
    expect(faults).toEqual([]);
  });
}

function itResistsGuessing(rows: Rows) {
  it('gives no blind strategy more than a third', () => {
    const winners = Object.entries(blindScores(rows)).filter(([, s]) => s > BEST_BLIND_SCORE);
    expect(winners).toEqual([]);
  });
}

function itSpreadsMathematics(rows: Rows) {
  it('gives each topic three kinds and all five difficulties, evenly', () => {
    const thinTopics = valuesOf(rows, 'topic').filter((topic) => {
      const inTopic = rows.filter((row) => row.topic === topic);
      return valuesOf(inTopic, 'kind').length < 3 || valuesOf(inTopic, 'difficulty').length < 5;
    });
    expect(thinTopics).toEqual([]);
    for (const part of [rows, rows.filter((row) => row.term === '1')]) {
      const shares = DIFFICULTIES.map(
        (level) => part.filter((row) => Number(row.difficulty) === level).length / part.length,
      );
      expect(shares.filter((share) => share < 0.17 || share > 0.23)).toEqual([]);
    }
  });
}

/** Holds a subject's grades to the starter bank's standards. */
export function describeGrades(plan: SubjectPlan, grades: readonly Grade[], check: Check) {
  describe.each(grades)(`${plan.subject}, grade %i`, (grade) => {
    const rows = gradeRows(plan, grade);
    const firstTerm = rows.filter((row) => row.term === '1');
    const least = MINIMUMS[plan.subject];
    const isMath = plan.subject === 'math';

    it('has enough topics, kinds and distinct questions', () => {
      expect(valuesOf(rows, 'topic').length).toBeGreaterThanOrEqual(least.topics);
      expect(valuesOf(firstTerm, 'topic').length).toBeGreaterThanOrEqual(least.firstTermTopics);
      expect(valuesOf(firstTerm, 'kind').length).toBeGreaterThanOrEqual(8);
      expect(valuesOf(rows, 'term')).toHaveLength(TERMS.length);
      expect(valuesOf(firstTerm, 'difficulty')).toHaveLength(DIFFICULTIES.length);
      expect(rows.length).toBeGreaterThanOrEqual(least.questions);
      expect(firstTerm.length).toBeGreaterThanOrEqual(
        isMath && grade === 1 ? FIRST_GRADE_MATH_FIRST_TERM : least.firstTermQuestions,
      );
    });

    it('gets questions from every kind that it lists', () => {
      const idle = plan.topics
        .filter((topic) => topic.grade === grade)
        .flatMap(({ key, kinds }) =>
          kinds.filter(({ id }) => !rows.some((row) => row.topic === key && row.kind === id)),
        );
      expect(idle.map(({ id }) => id)).toEqual([]);
    });

    if (isMath) itSpreadsMathematics(rows);
    itIsSound(plan.subject, rows, check);
    itResistsGuessing(rows);
  });
}

export function describePack(pack: PackPlan, solvers: Solvers) {
  describe(`the pack ${pack.key}`, () => {
    const rows = packRows(pack);

    it('has 30 questions on 15 different problems', () => {
      expect(rows.length).toBeGreaterThanOrEqual(30);
      expect(valuesOf(rows, 'kind').length).toBeGreaterThanOrEqual(15);
    });

    itIsSound(pack.subject, rows, solvers);
    itResistsGuessing(rows);
  });
}
