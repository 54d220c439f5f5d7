import type { TopicPlan } from '../../kit';
import { GRADE_5 } from './topics/grade5';
import { GRADE_6 } from './topics/grade6';
import { GRADE_7 } from './topics/grade7';
import { GRADE_8 } from './topics/grade8';

export const MIDDLE_TOPICS: TopicPlan[] = [...GRADE_5, ...GRADE_6, ...GRADE_7, ...GRADE_8];
