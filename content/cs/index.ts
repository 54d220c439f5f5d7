import type { SubjectPlan } from '../kit';
import { TOPICS } from './topics';

export const COMPUTER_SCIENCE: SubjectPlan = {
  subject: 'cs',
  drawnPerGrade: { firstTerm: 270, laterTerms: 400 },
  topics: TOPICS,
};
