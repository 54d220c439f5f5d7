import { and, eq, inArray, ne } from 'drizzle-orm';
import type { ChildCard } from '../../../../contract/api/children';
import type { LinkedParent } from '../../../../contract/api/links';
import { GRADES } from '../../../../contract/curriculum';
import { parentLinks, parents } from '../../db/schema';
import { accessOn } from '../../rules/access';
import { bakuDay, termOn } from '../../rules/calendar';
import { streakOn } from '../../rules/streak';
import { gradeOverdue } from '../attempts/grading';
import type { Context } from '../context';
import { finishedRounds, type RoundSummary } from '../progress/figures';
import { orRefuse } from '../refusal';
import { selectLinked, type ChildCall, type LinkedChild } from './visibility';

export function isGradeInDoubt(
  context: Context,
  { grade, gradeYear }: LinkedChild['child'],
): boolean {
  return (
    grade < GRADES.length &&
    gradeYear < termOn(bakuDay(context.now()), context.termStarts).schoolYear
  );
}

/** The children that a parent may see, with their overdue rounds graded. */
export async function settledLinked(context: Context, parentId: string, childId?: string) {
  const read = () => selectLinked(context.database.orm, parentId, childId);
  const linked = await read();
  const graded = await gradeOverdue(
    context,
    linked.map(({ child }) => child.id),
  );
  return graded > 0 ? read() : linked;
}

/** Pending and active second parents, of the children that the viewer made. */
export async function secondParentsOf({ database }: Context, linked: readonly LinkedChild[]) {
  const made = linked.filter(({ link }) => link.role === 'creator').map(({ child }) => child.id);
  const { id, childId, status, createdAt } = parentLinks;
  const rows = await database.orm
    .select({ id, childId, status, createdAt, name: parents.name, email: parents.email })
    .from(parentLinks)
    .innerJoin(parents, eq(parents.id, parentLinks.parentId))
    .where(
      and(
        inArray(childId, made),
        ne(parentLinks.role, 'creator'),
        inArray(status, ['pending', 'active']),
      ),
    )
    .orderBy(createdAt);
  return (wanted: string): LinkedParent[] =>
    rows.flatMap(({ childId, ...link }) =>
      childId === wanted ? { ...link, createdAt: link.createdAt.toISOString() } : [],
    );
}

export function cardOf(
  context: Context,
  { child, link }: LinkedChild,
  rounds: readonly RoundSummary[],
  secondParents: readonly LinkedParent[],
): ChildCard {
  const { id, firstName, grade, cityId, districtId, school, classLetter } = child;
  const now = context.now();
  const today = bakuDay(now);
  const isCreator = link.role === 'creator';
  return {
    ...{ id, firstName, grade, cityId, districtId, school, classLetter },
    role: link.role,
    linkId: link.id,
    ...(isCreator && { loginId: child.loginId }),
    access: accessOn(child, now),
    roundsToday: rounds.filter((round) => round.childId === id && round.day === today).length,
    streak: streakOn(child.streak, today),
    pendingLinks: secondParents.filter(({ status }) => status === 'pending').length,
    askToMoveUp: isCreator && isGradeInDoubt(context, child),
  };
}

export async function listCards(
  context: Context,
  parentId: string,
  childId?: string,
): Promise<ChildCard[]> {
  const linked = await settledLinked(context, parentId, childId);
  const today = bakuDay(context.now());
  const rounds = await finishedRounds(
    context,
    linked.map(({ child }) => child.id),
    today,
    today,
  );
  const secondParents = await secondParentsOf(context, linked);
  return linked.map((entry) => cardOf(context, entry, rounds, secondParents(entry.child.id)));
}

export async function readCard(
  context: Context,
  { parentId, childId }: ChildCall,
): Promise<ChildCard> {
  return orRefuse((await listCards(context, parentId, childId))[0], 'not_found');
}
