import { say, type PackPlan } from '../../kit';
import { PROBLEMS } from './problems';

export const LOGIC_PACK_1_4: PackPlan = {
  key: 'logic-1-4',
  subject: 'logic',
  gradeFrom: 1,
  gradeTo: 4,
  title: say(
    'Məntiq olimpiadası, 1–4-cü siniflər',
    'Logic olympiad, grades 1–4',
    'Олимпиада по логике, 1–4 классы',
  ),
  problems: PROBLEMS,
  perDifficulty: 3,
};
