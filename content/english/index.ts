import type { SubjectPlan } from '../kit';
import { TOPICS } from './topics';

/** English as a foreign language. Every item is listed, so none is drawn. */
export const ENGLISH: SubjectPlan = {
  subject: 'english',
  drawnPerGrade: { firstTerm: 0, laterTerms: 0 },
  topics: TOPICS,
};
