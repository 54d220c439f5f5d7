import { and, eq, inArray } from 'drizzle-orm';
import type { Family } from '../../../../contract/api/children';
import type { Language } from '../../../../contract/curriculum';
import { parentLinks } from '../../db/schema';
import { bakuDay } from '../../rules/calendar';
import { overallPercent } from '../../rules/scores';
import { profileOf, signedInParent } from '../accounts/parentAccount';
import type { Context } from '../context';
import { finishedRounds, percentWindowStart } from '../progress/figures';
import { cardOf, secondParentsOf, settledLinked } from './cards';
import { weakTopicsOf } from './dashboard';

async function childrenAtAGlance(context: Context, parentId: string, language: Language) {
  const linked = await settledLinked(context, parentId);
  const today = bakuDay(context.now());
  const since = percentWindowStart(today);
  const rounds = await finishedRounds(
    context,
    linked.map(({ child }) => child.id),
    since,
    today,
  );
  const secondParents = await secondParentsOf(context, linked);
  return Promise.all(
    linked.map(async (entry) => {
      const { child } = entry;
      const [weakestTopic = null] = await weakTopicsOf(context, child, since, language);
      return {
        ...cardOf(context, entry, rounds, secondParents(child.id)),
        percent: overallPercent(rounds.filter(({ childId }) => childId === child.id)),
        weakestTopic,
      };
    }),
  );
}

export async function readFamily(
  context: Context,
  parentId: string,
  language: Language,
): Promise<Family> {
  const { id, status, createdAt } = parentLinks;
  const requests = await context.database.orm
    .select({ id, status, createdAt })
    .from(parentLinks)
    .where(and(eq(parentLinks.parentId, parentId), inArray(status, ['pending', 'declined'])))
    .orderBy(createdAt);
  return {
    profile: profileOf(await signedInParent(context, parentId)),
    children: await childrenAtAGlance(context, parentId, language),
    requests: requests.map((request) => ({
      ...request,
      createdAt: request.createdAt.toISOString(),
    })),
  };
}
