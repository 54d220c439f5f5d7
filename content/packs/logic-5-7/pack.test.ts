import { describePack } from '../../testing/standards';
import { LOGIC_PACK_5_7 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(LOGIC_PACK_5_7, PACK_SOLVERS);
