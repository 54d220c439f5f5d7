import { and, eq, gt, notInArray } from 'drizzle-orm';
import type { LinkAction, LinkState } from '../../../../contract/api/links';
import { LINK_CODE_LENGTH, MOST_PARENTS } from '../../../../contract/limits';
import type { Orm } from '../../db/database';
import { linkCodes, parentLinks } from '../../db/schema';
import { after, DAY_MS } from '../../rules/calendar';
import { LINK_MOVES } from '../../rules/links';
import { readableCode } from '../accounts/passwords';
import { throttled } from '../accounts/throttles';
import type { Context } from '../context';
import { orRefuse, Refusal } from '../refusal';
import { lockChild, ownChild, type ChildCall } from './visibility';

export function makeLinkCode(context: Context, call: ChildCall) {
  return context.database.transaction(async (orm) => {
    const { child } = await ownChild(orm, call);
    await orm.delete(linkCodes).where(eq(linkCodes.childId, child.id));
    const expiresAt = after(context.now(), DAY_MS);
    for (;;) {
      const code = readableCode(LINK_CODE_LENGTH);
      const stored = await orm
        .insert(linkCodes)
        .values({ childId: child.id, code, expiresAt })
        .onConflictDoNothing()
        .returning();
      if (stored.length > 0) return { code, expiresAt: expiresAt.toISOString() };
    }
  });
}

/** The child must be locked, or two parallel approvals could both find room. */
async function refuseIfFull(orm: Orm, childId: string) {
  const active = await orm.$count(
    parentLinks,
    and(eq(parentLinks.childId, childId), eq(parentLinks.status, 'active')),
  );
  if (active >= MOST_PARENTS) throw new Refusal('too_many_parents');
}

export async function redeemLinkCode(
  context: Context,
  parentId: string,
  code: string,
): Promise<LinkState> {
  const now = context.now();
  const isLive = and(eq(linkCodes.code, code), gt(linkCodes.expiresAt, now));
  const found = await throttled(
    context,
    'linkCode',
    parentId,
    async () => (await context.database.orm.select().from(linkCodes).where(isLive))[0],
  );
  const { childId } = orRefuse(found, 'code_invalid');

  // A refusal undoes the transaction, and so leaves the code unused.
  return context.database.transaction(async (orm) => {
    await lockChild(orm, childId);
    orRefuse((await orm.delete(linkCodes).where(isLive).returning())[0], 'code_invalid');
    const request = { status: 'pending', createdAt: now, decidedAt: null } as const;
    const [link] = await orm
      .insert(parentLinks)
      .values({ parentId, childId, role: 'second', ...request })
      .onConflictDoUpdate({
        target: [parentLinks.parentId, parentLinks.childId],
        set: request,
        setWhere: notInArray(parentLinks.status, ['pending', 'active']),
      })
      .returning({ id: parentLinks.id, status: parentLinks.status });
    const requested = orRefuse(link, 'already_linked');
    await refuseIfFull(orm, childId);
    return requested;
  });
}

export function decideLink(
  context: Context,
  parentId: string,
  linkId: string,
  action: LinkAction,
): Promise<LinkState> {
  const { by, from, to } = LINK_MOVES[action];
  return context.database.transaction(async (orm) => {
    const isThisLink = eq(parentLinks.id, linkId);
    const read = async () =>
      orRefuse((await orm.select().from(parentLinks).where(isThisLink))[0], 'not_found');
    const { childId } = await read();
    await lockChild(orm, childId);
    const link = await read();

    const isOwnLink = link.parentId === parentId;
    if (!isOwnLink) await ownChild(orm, { parentId, childId });
    if (link.role === 'creator' || isOwnLink !== (by === 'second')) throw new Refusal('forbidden');
    // Doing it again, as a retry does, is no fault.
    if (link.status === to) return { id: linkId, status: to };
    if (!from.includes(link.status)) throw new Refusal('link_decided');
    if (to === 'active') await refuseIfFull(orm, childId);
    await orm.update(parentLinks).set({ status: to, decidedAt: context.now() }).where(isThisLink);
    return { id: linkId, status: to };
  });
}
