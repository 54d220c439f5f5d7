import * as common from './common';
import * as entry from './entry';
import * as errors from './errors';
import { parentMessages } from './parent';
import * as player from './player';
import * as pupil from './pupil';
import * as result from './result';

export const messages = {
  ...common,
  ...errors,
  ...entry,
  ...pupil,
  ...player,
  ...result,
  ...parentMessages,
};
