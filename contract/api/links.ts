import * as z from 'zod/mini';
import { byId, fault, instant, typedCode, uuid } from './fields';
import type { RouteTable } from './route';

export const linkState = z.object({
  id: uuid,
  status: z.enum(['pending', 'active', 'declined', 'revoked']),
});
export type LinkState = z.infer<typeof linkState>;

/** A second parent, as the creator sees them. */
export const linkedParent = z.extend(linkState, {
  name: z.string(),
  email: z.string(),
  createdAt: instant,
});
export type LinkedParent = z.infer<typeof linkedParent>;

export const codeEntry = z.object({ code: typedCode });

const linkAction = z.enum(['approve', 'decline', 'revoke', 'leave'], fault('invalid'));
export type LinkAction = z.infer<typeof linkAction>;

export const linkRoutes = {
  'POST /children/:id/link-codes': {
    summary: 'Make a one-time code, good for 24 hours. It cancels the last',
    caller: 'parent',
    params: byId,
    reply: z.object({ code: z.string(), expiresAt: instant }),
    errors: ['not_found'],
  },
  'POST /links/redeem': {
    summary: 'Ask to be linked to the child whose code this is',
    caller: 'parent',
    body: codeEntry,
    reply: linkState,
    errors: ['code_invalid', 'already_linked', 'too_many_parents', 'too_many_attempts'],
  },
  'PATCH /links/:id': {
    summary:
      'The creator approves, declines or revokes. A second parent leaves, also while waiting',
    caller: 'parent',
    params: byId,
    body: z.object({ action: linkAction }),
    reply: linkState,
    errors: ['not_found', 'link_decided', 'too_many_parents'],
  },
} as const satisfies RouteTable;
