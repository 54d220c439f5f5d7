import { and, eq } from 'drizzle-orm';
import type { Orm } from '../../db/database';
import { children, parentLinks, type ChildRow, type LinkRow } from '../../db/schema';
import { orRefuse, Refusal } from '../refusal';

export interface LinkedChild {
  child: ChildRow;
  link: LinkRow;
}

/** A parent asking about one child. */
export interface ChildCall {
  parentId: string;
  childId: string;
}

/** The children that a parent may see: those with an active link. */
export const selectLinked = (orm: Orm, parentId: string, childId?: string) =>
  orm
    .select({ child: children, link: parentLinks })
    .from(parentLinks)
    .innerJoin(children, eq(children.id, parentLinks.childId))
    .where(
      and(
        eq(parentLinks.parentId, parentId),
        eq(parentLinks.status, 'active'),
        childId === undefined ? undefined : eq(parentLinks.childId, childId),
      ),
    )
    .orderBy(parentLinks.createdAt, children.firstName, children.id);

/** Someone else's child does not exist, as far as this parent can tell. */
export async function visibleChild(
  orm: Orm,
  { parentId, childId }: ChildCall,
): Promise<LinkedChild> {
  return orRefuse((await selectLinked(orm, parentId, childId))[0], 'not_found');
}

/** For changes, which only the creator may make. In a transaction, the child stays locked. */
export async function ownChild(orm: Orm, call: ChildCall): Promise<LinkedChild> {
  const { link } = await visibleChild(orm, call);
  if (link.role !== 'creator') throw new Refusal('forbidden');
  return { link, child: await lockChild(orm, call.childId) };
}

export async function lockChild(orm: Orm, childId: string): Promise<ChildRow> {
  return orRefuse(
    (await orm.select().from(children).where(eq(children.id, childId)).for('no key update'))[0],
    'not_found',
  );
}
