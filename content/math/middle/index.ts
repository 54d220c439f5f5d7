import type { TopicPlan } from '../../kit';
import { GRADE_5 } from './topics';

export const MIDDLE_TOPICS: TopicPlan[] = [...GRADE_5];
