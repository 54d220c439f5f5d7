import type { AccessState } from '../../../contract/api/access';
import { FREE_SUBJECT, type Subject } from '../../../contract/curriculum';
import { after, DAY_MS } from './calendar';

export interface AccessRecord {
  accessPlan: AccessState['plan'];
  accessExpiresAt: Date | null;
}

type Expiry = Pick<AccessRecord, 'accessExpiresAt'>;

export const hasAccess = ({ accessExpiresAt }: Expiry, now: Date): boolean =>
  accessExpiresAt !== null && accessExpiresAt > now;

export const isSubjectLocked = (subject: Subject, child: Expiry, now: Date): boolean =>
  subject !== FREE_SUBJECT && !hasAccess(child, now);

export function accessOn(record: AccessRecord, now: Date): AccessState {
  if (!record.accessExpiresAt) return { status: 'none', expiresAt: null, plan: null };
  return {
    status: hasAccess(record, now) ? 'active' : 'expired',
    expiresAt: record.accessExpiresAt.toISOString(),
    plan: record.accessPlan,
  };
}

/** Days already paid for are kept. */
export function extendedExpiry({ accessExpiresAt }: Expiry, days: number, now: Date): Date {
  return after(accessExpiresAt && accessExpiresAt > now ? accessExpiresAt : now, days * DAY_MS);
}
