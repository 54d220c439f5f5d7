import { describePack } from '../../testing/standards';
import { LOGIC_PACK_8_11 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(LOGIC_PACK_8_11, PACK_SOLVERS);
