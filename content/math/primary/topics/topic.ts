import type { Grade, Term } from '../../../../contract/curriculum';
import { say, type QuestionKind, type TopicPlan } from '../../../kit';

/** Makes the topics of one grade. `names` are Azerbaijani, English and Russian. */
export const topicsOf =
  (grade: Grade, perDifficulty?: (term: Term) => number) =>
  (term: Term, key: string, names: Parameters<typeof say>, kinds: QuestionKind[]): TopicPlan => ({
    key,
    grade,
    term,
    name: say(...names),
    kinds,
    perDifficulty: perDifficulty?.(term),
  });
