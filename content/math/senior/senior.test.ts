import { describeGrades } from '../../testing/standards';
import { mathPlan } from '../plan';
import { SENIOR_TOPICS } from '.';
import { ALGEBRA_SOLVERS } from './solvers/algebra';
import { CALCULUS_SOLVERS } from './solvers/calculus';
import { EVERYDAY_SOLVERS } from './solvers/everyday';
import { GEOMETRY_SOLVERS } from './solvers/geometry';
import { TRIGONOMETRY_SOLVERS } from './solvers/trigonometry';

describeGrades(mathPlan(SENIOR_TOPICS), [9, 10, 11], {
  ...ALGEBRA_SOLVERS,
  ...CALCULUS_SOLVERS,
  ...EVERYDAY_SOLVERS,
  ...GEOMETRY_SOLVERS,
  ...TRIGONOMETRY_SOLVERS,
});
