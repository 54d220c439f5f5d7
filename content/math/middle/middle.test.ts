import { describeGrades } from '../../testing/standards';
import { mathPlan } from '../plan';
import { MIDDLE_TOPICS } from './index';
import { MIDDLE_SOLVERS } from './solvers';

describeGrades(mathPlan(MIDDLE_TOPICS), [5, 6, 7, 8], MIDDLE_SOLVERS);
