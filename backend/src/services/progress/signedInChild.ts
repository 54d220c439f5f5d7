import { eq } from 'drizzle-orm';
import { children, type ChildRow } from '../../db/schema';
import { gradeOverdue } from '../attempts/grading';
import type { Context } from '../context';
import { orRefuse } from '../refusal';

/** A token can outlive its child by a few minutes. */
export async function signedInChild({ database }: Context, childId: string): Promise<ChildRow> {
  const [child] = await database.orm.select().from(children).where(eq(children.id, childId));
  return orRefuse(child, 'not_signed_in');
}

/** For reads that an overdue round would change. */
export async function settledChild(context: Context, childId: string): Promise<ChildRow> {
  await gradeOverdue(context, [childId]);
  return signedInChild(context, childId);
}
