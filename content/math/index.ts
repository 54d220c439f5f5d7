import { MIDDLE_TOPICS } from './middle';
import { mathPlan } from './plan';
import { PRIMARY_TOPICS } from './primary';
import { SENIOR_TOPICS } from './senior';

export const MATHEMATICS = mathPlan([...PRIMARY_TOPICS, ...MIDDLE_TOPICS, ...SENIOR_TOPICS]);
