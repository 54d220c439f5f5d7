import * as z from 'zod/mini';
import { instant, line, uuid } from './fields';
import type { RouteTable } from './route';

export const accessState = z.object({
  status: z.enum(['none', 'active', 'expired']),
  expiresAt: z.nullable(instant),
  /** What last extended it: a test purchase, a store purchase, or the operator. */
  plan: z.nullable(z.enum(['test', 'store', 'granted'])),
});
export type AccessState = z.infer<typeof accessState>;

export const accessRoutes = {
  'POST /access/verify': {
    summary: "Extend a child's access by a purchase, once. The server decides the expiry",
    caller: 'parent',
    body: z.object({
      childId: uuid,
      transactionId: line({ min: 1, max: 500 }),
      expiresAt: z.optional(z.nullable(instant)),
    }),
    reply: accessState,
    errors: ['not_found', 'purchase_refused', 'billing_unavailable', 'transaction_used'],
  },
} as const satisfies RouteTable;
