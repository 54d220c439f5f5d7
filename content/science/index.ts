import type { SubjectPlan } from '../kit';
import { SCIENCE_TOPICS } from './topics';

export const SCIENCE: SubjectPlan = {
  subject: 'science',
  // Shared among all of a term's topics, though only those that compute draw their part.
  drawnPerGrade: { firstTerm: 60, laterTerms: 130 },
  topics: SCIENCE_TOPICS,
};
