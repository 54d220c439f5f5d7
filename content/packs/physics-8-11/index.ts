import { say, type PackPlan } from '../../kit';
import { BALANCE_PROBLEMS } from './balances';
import { MOTION_PROBLEMS } from './motion';
import { SYMMETRY_PROBLEMS } from './symmetry';

export const PHYSICS_PACK_8_11: PackPlan = {
  key: 'physics-8-11',
  subject: 'physics',
  gradeFrom: 8,
  gradeTo: 11,
  title: say('Fizika olimpiadası', 'Physics olympiad', 'Олимпиада по физике'),
  problems: [...MOTION_PROBLEMS, ...BALANCE_PROBLEMS, ...SYMMETRY_PROBLEMS],
  perDifficulty: 3,
};
