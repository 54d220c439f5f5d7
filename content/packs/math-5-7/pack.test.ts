import { describePack } from '../../testing/standards';
import { MATH_PACK_5_7 } from './index';
import { PACK_SOLVERS } from './solvers';

describePack(MATH_PACK_5_7, PACK_SOLVERS);
