export { SENIOR_TOPICS } from './topics';
