import { say, type PackPlan } from '../../kit';
import { COUNTING_PROBLEMS } from './counting';
import { PROCESS_PROBLEMS } from './processes';

export const MATH_PACK_5_7: PackPlan = {
  key: 'math-5-7',
  subject: 'math',
  gradeFrom: 5,
  gradeTo: 7,
  title: say(
    'Riyaziyyat olimpiadası, 5–7-ci siniflər',
    'Mathematics olympiad, grades 5–7',
    'Олимпиада по математике, 5–7 классы',
  ),
  problems: [...COUNTING_PROBLEMS, ...PROCESS_PROBLEMS],
  perDifficulty: 3,
};
