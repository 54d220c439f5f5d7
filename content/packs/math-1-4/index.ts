import { say, type PackPlan } from '../../kit';
import { COUNTING_PROBLEMS } from './countingProblems';
import { REASONING_PROBLEMS } from './reasoningProblems';

export const MATH_PACK_1_4: PackPlan = {
  key: 'math-1-4',
  subject: 'math',
  gradeFrom: 1,
  gradeTo: 4,
  title: say(
    'Riyaziyyat olimpiadası, 1–4-cü siniflər',
    'Mathematics olympiad, grades 1–4',
    'Олимпиада по математике, 1–4 классы',
  ),
  problems: [...COUNTING_PROBLEMS, ...REASONING_PROBLEMS],
  perDifficulty: 3,
};
