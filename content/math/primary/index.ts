import type { TopicPlan } from '../../kit';
import { GRADE_1_TOPICS } from './topics/grade1';
import { GRADE_2_TOPICS } from './topics/grade2';
import { GRADE_3_TOPICS } from './topics/grade3';
import { GRADE_4_TOPICS } from './topics/grade4';

export const PRIMARY_TOPICS: TopicPlan[] = [
  ...GRADE_1_TOPICS,
  ...GRADE_2_TOPICS,
  ...GRADE_3_TOPICS,
  ...GRADE_4_TOPICS,
];
