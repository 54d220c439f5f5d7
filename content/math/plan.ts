import type { SubjectPlan, TopicPlan } from '../kit';

export const mathPlan = (topics: readonly TopicPlan[]): SubjectPlan => ({
  subject: 'math',
  drawnPerGrade: { firstTerm: 1500, laterTerms: 1700 },
  topics,
});
