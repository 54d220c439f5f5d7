import type { Solvers } from '../../../testing/solver';
import { ALGEBRA_SOLVERS } from './algebra';
import { ARITHMETIC_SOLVERS } from './arithmetic';
import { DATA_SOLVERS } from './data';
import { GEOMETRY_SOLVERS } from './geometry';
import { STORY_SOLVERS } from './stories';

export const MIDDLE_SOLVERS: Solvers = {
  ...ALGEBRA_SOLVERS,
  ...ARITHMETIC_SOLVERS,
  ...DATA_SOLVERS,
  ...GEOMETRY_SOLVERS,
  ...STORY_SOLVERS,
};
