import { say, type PackPlan } from '../../kit';
import { COUNTING_PROBLEMS } from './countingProblems';
import { NUMBER_PROBLEMS } from './numberProblems';

export const MATH_PACK_8_11: PackPlan = {
  key: 'math-8-11',
  subject: 'math',
  gradeFrom: 8,
  gradeTo: 11,
  title: say(
    'Riyaziyyat olimpiadası, 8–11-ci siniflər',
    'Mathematics olympiad, grades 8–11',
    'Олимпиада по математике, 8–11 классы',
  ),
  problems: [...NUMBER_PROBLEMS, ...COUNTING_PROBLEMS],
  perDifficulty: 3,
};
