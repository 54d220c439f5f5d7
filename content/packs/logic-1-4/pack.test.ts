import { describePack } from '../../testing/standards';
import { LOGIC_PACK_1_4 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(LOGIC_PACK_1_4, PACK_SOLVERS);
