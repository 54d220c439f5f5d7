import type { SubjectPlan } from '../kit';
import { PHYSICS_TOPICS } from './topics';

export const PHYSICS: SubjectPlan = {
  subject: 'physics',
  drawnPerGrade: { firstTerm: 260, laterTerms: 400 },
  topics: PHYSICS_TOPICS,
};
