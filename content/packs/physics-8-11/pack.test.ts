import { describePack } from '../../testing/standards';
import { PHYSICS_PACK_8_11 } from './index';
import { PACK_SOLVERS } from './solvers';

describePack(PHYSICS_PACK_8_11, PACK_SOLVERS);
