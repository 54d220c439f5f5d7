import * as access from './access';
import * as account from './account';
import * as dashboard from './dashboard';
import * as family from './family';
import * as links from './links';
import * as privacy from './privacy';

export const parentMessages = {
  ...account,
  ...privacy,
  ...family,
  ...dashboard,
  ...links,
  ...access,
};
