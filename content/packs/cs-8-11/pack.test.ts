import { describePack } from '../../testing/standards';
import { CS_PACK_8_11 } from '.';
import { PACK_SOLVERS } from './solvers';

describePack(CS_PACK_8_11, PACK_SOLVERS);
