import { say, type PackPlan } from '../../kit';
import { PROBLEMS } from './problems';

export const LOGIC_PACK_5_7: PackPlan = {
  key: 'logic-5-7',
  subject: 'logic',
  gradeFrom: 5,
  gradeTo: 7,
  title: say(
    'Məntiq olimpiadası, 5–7-ci siniflər',
    'Logic olympiad, grades 5–7',
    'Олимпиада по логике, 5–7 классы',
  ),
  problems: PROBLEMS,
  perDifficulty: 3,
};
