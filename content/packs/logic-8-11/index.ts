import { say, type PackPlan } from '../../kit';
import { PROBLEMS } from './problems';

export const LOGIC_PACK_8_11: PackPlan = {
  key: 'logic-8-11',
  subject: 'logic',
  gradeFrom: 8,
  gradeTo: 11,
  title: say(
    'Məntiq olimpiadası, 8–11-ci siniflər',
    'Logic olympiad, grades 8–11',
    'Олимпиада по логике, 8–11 классы',
  ),
  problems: PROBLEMS,
  perDifficulty: 3,
};
