import { describePack } from '../../testing/standards';
import { MATH_PACK_8_11 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(MATH_PACK_8_11, PACK_SOLVERS);
