import { describePack } from '../../testing/standards';
import { MATH_PACK_1_4 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(MATH_PACK_1_4, PACK_SOLVERS);
