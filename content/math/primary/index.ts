import type { TopicPlan } from '../../kit';
import { GRADE_1_TOPICS } from './topics/grade1';

export const PRIMARY_TOPICS: TopicPlan[] = [...GRADE_1_TOPICS];
