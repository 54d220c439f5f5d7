import { eq } from 'drizzle-orm';
import type { AccessState } from '../../../../contract/api/access';
import type { Orm } from '../../db/database';
import { children, purchases, type ChildRow } from '../../db/schema';
import { accessOn, extendedExpiry } from '../../rules/access';
import type { Context } from '../context';
import { orRefuse, Refusal } from '../refusal';
import { lockChild, ownChild, type ChildCall } from './visibility';

/** The child must be locked. */
async function extend(
  context: Context,
  orm: Orm,
  child: ChildRow,
  { plan, days }: { plan: AccessState['plan']; days: number },
) {
  const now = context.now();
  const record = { accessPlan: plan, accessExpiresAt: extendedExpiry(child, days, now) };
  await orm.update(children).set(record).where(eq(children.id, child.id));
  return accessOn(record, now);
}

/** A transaction extends one child's access once. Sent again, it gives the access as it stands. */
export async function redeemPurchase(
  context: Context,
  call: ChildCall,
  transactionId: string,
): Promise<AccessState> {
  await ownChild(context.database.orm, call);
  const verifier = orRefuse(context.verifier, 'billing_unavailable');
  const purchase = orRefuse(await verifier.verify(transactionId), 'purchase_refused');
  return context.database.transaction(async (orm) => {
    const child = await lockChild(orm, call.childId);
    const added = await orm
      .insert(purchases)
      .values({ transactionId, ...call, days: purchase.days, createdAt: context.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0) return extend(context, orm, child, purchase);

    const [earlier] = await orm
      .select()
      .from(purchases)
      .where(eq(purchases.transactionId, transactionId));
    if (earlier?.childId !== child.id) throw new Refusal('transaction_used');
    return accessOn(child, context.now());
  });
}

/** For the operator. Null where no child has this ID. */
export function grantAccess(
  context: Context,
  loginId: string,
  days: number,
): Promise<AccessState | null> {
  return context.database.transaction(async (orm) => {
    const [child] = await orm
      .select()
      .from(children)
      .where(eq(children.loginId, loginId))
      .for('no key update');
    return child ? extend(context, orm, child, { plan: 'granted', days }) : null;
  });
}
