import { say, type PackPlan } from '../../kit';
import { COUNTING_PROBLEMS } from './counting';
import { STRATEGY_PROBLEMS } from './strategies';

export const CS_PACK_8_11: PackPlan = {
  key: 'cs-8-11',
  subject: 'cs',
  gradeFrom: 8,
  gradeTo: 11,
  title: say('İnformatika olimpiadası', 'Computer Science olympiad', 'Олимпиада по информатике'),
  problems: [...COUNTING_PROBLEMS, ...STRATEGY_PROBLEMS],
  perDifficulty: 3,
};
