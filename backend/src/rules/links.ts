import type { LinkAction, LinkState } from '../../../contract/api/links';

type LinkStatus = LinkState['status'];

interface LinkMove {
  by: 'creator' | 'second';
  from: readonly LinkStatus[];
  to: LinkStatus;
}

export const LINK_MOVES: Record<LinkAction, LinkMove> = {
  approve: { by: 'creator', from: ['pending'], to: 'active' },
  decline: { by: 'creator', from: ['pending'], to: 'declined' },
  revoke: { by: 'creator', from: ['pending', 'active'], to: 'revoked' },
  leave: { by: 'second', from: ['pending', 'active', 'declined'], to: 'revoked' },
};
