import type { SubjectPlan, TopicPlan } from '../kit';

/** Term 1 is large, so that a month without repeats still leaves questions near a pupil's level. */
export const mathPlan = (topics: readonly TopicPlan[]): SubjectPlan => ({
  subject: 'math',
  drawnPerGrade: { firstTerm: 2400, laterTerms: 1700 },
  topics,
});
