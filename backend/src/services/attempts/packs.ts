import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { PackListing } from '../../../../contract/api/pupil';
import { attempts } from '../../db/schema';
import { hasAccess } from '../../rules/access';
import { selectPackSession } from '../../rules/selection';
import type { CatalogPack } from '../bank/catalog';
import type { Context } from '../context';
import { signedInChild } from '../progress/signedInChild';
import { orRefuse, Refusal } from '../refusal';
import { startAttempt, type Pupil } from './starting';

/** The sessions of each pack's latest cycle. */
function currentSessions({ database }: Context, childId: string) {
  const latestCycle = sql`(select max(cycle) from attempts latest
    where latest.child_id = ${childId} and latest.pack = attempts.pack)`;
  const { id, pack, cycle, status, questions } = attempts;
  return database.orm
    .select({ id, pack, cycle, status, questions })
    .from(attempts)
    .where(and(eq(attempts.childId, childId), isNotNull(pack), eq(cycle, latestCycle)));
}

function progressIn(pack: CatalogPack, all: Awaited<ReturnType<typeof currentSessions>>) {
  const sessions = all.filter((session) => session.pack === pack.number);
  const served = new Set(sessions.flatMap(({ questions }) => questions));
  return {
    cycle: sessions[0]?.cycle ?? 1,
    unseen: pack.questions.filter(({ question }) => !served.has(question)),
    openAttemptId: sessions.find(({ status }) => status === 'in_progress')?.id ?? null,
  };
}

export async function listPacks(
  context: Context,
  { childId, language }: Pupil,
): Promise<PackListing[]> {
  const child = await signedInChild(context, childId);
  const { packs } = await context.bank.freshCatalog();
  const sessions = await currentSessions(context, childId);
  return packs
    .filter(({ questions }) => questions.length > 0)
    .map((pack) => {
      const { id, subject, gradeFrom, gradeTo, questions } = pack;
      const { cycle, unseen, openAttemptId } = progressIn(pack, sessions);
      return {
        id,
        title: pack.title[language],
        subject,
        gradeFrom,
        gradeTo,
        suitsGrade: gradeFrom <= child.grade && child.grade <= gradeTo,
        used: questions.length - unseen.length,
        total: questions.length,
        cycle,
        openAttemptId,
        isLocked: !hasAccess(child, context.now()),
      };
    })
    .sort((a, b) => Number(b.suitsGrade) - Number(a.suitsGrade) || a.gradeFrom - b.gradeFrom);
}

export async function startPackSession(context: Context, pupil: Pupil, packId: string) {
  const { packs } = await context.bank.freshCatalog();
  const pack = orRefuse(
    packs.find(({ id }) => id === packId),
    'not_found',
  );
  return startAttempt(context, pupil, {
    kind: 'pack',
    subject: pack.subject,
    from: pack.id,
    async plan(starting) {
      if (!hasAccess(starting, starting.now)) throw new Refusal('access_required');
      const { cycle, unseen } = progressIn(pack, await currentSessions(context, pupil.childId));
      const isUsedUp = unseen.length === 0;
      const available = isUsedUp ? pack.questions : unseen;
      const questions = selectPackSession(available, context.random);
      return {
        questions,
        pack: pack.number,
        cycle: isUsedUp ? cycle + 1 : cycle,
        completesPack: questions.length === available.length,
      };
    },
  });
}
