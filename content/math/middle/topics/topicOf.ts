import type { Grade, Term } from '../../../../contract/curriculum';
import { say, type QuestionKind, type TopicPlan } from '../../../kit';

type Names = [az: string, en: string, ru: string];

export const topicOf =
  (grade: Grade) =>
  (term: Term, key: string, name: Names, kinds: QuestionKind[]): TopicPlan => ({
    grade,
    term,
    key,
    name: say(...name),
    kinds,
  });
