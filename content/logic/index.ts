import type { SubjectPlan } from '../kit';
import { LOGIC_TOPICS } from './topics';

export const LOGIC: SubjectPlan = {
  subject: 'logic',
  drawnPerGrade: { firstTerm: 260, laterTerms: 400 },
  topics: LOGIC_TOPICS,
};
