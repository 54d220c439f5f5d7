import { and, between, eq, inArray, ne } from 'drizzle-orm';
import type { FinishedRound, ProgressFigures } from '../../../../contract/api/pupil';
import { SUBJECTS } from '../../../../contract/curriculum';
import { PERCENT_WINDOW_DAYS } from '../../../../contract/limits';
import { attempts, type ChildRow } from '../../db/schema';
import { bakuDay, shiftDay, type Day } from '../../rules/calendar';
import { levelAndTrend, overallPercent } from '../../rules/scores';
import { streakOn } from '../../rules/streak';
import type { Context } from '../context';
import { settledChild } from './signedInChild';

/** Daily rounds in the order they started. */
export function finishedRounds(
  { database }: Context,
  childIds: readonly string[],
  from: Day,
  to: Day,
) {
  const { id, childId, subject, day, correct, total, level } = attempts;
  return database.orm
    .select({ id, childId, subject, day, correct, total, level })
    .from(attempts)
    .where(
      and(
        inArray(childId, childIds),
        // Naming every subject lets the index skip to the days, however long the history.
        inArray(subject, SUBJECTS),
        between(day, from, to),
        eq(attempts.kind, 'daily'),
        ne(attempts.status, 'in_progress'),
      ),
    )
    .orderBy(attempts.startedAt);
}

export type RoundSummary = Awaited<ReturnType<typeof finishedRounds>>[number];

export const asFinishedRound = ({ id, subject, correct, total }: RoundSummary): FinishedRound => ({
  attemptId: id,
  subject,
  correct,
  total,
});

export const percentWindowStart = (today: Day): Day => shiftDay(today, 1 - PERCENT_WINDOW_DAYS);

/** `rounds` are those of the percentage window. */
export function figuresFrom(
  child: ChildRow,
  rounds: readonly RoundSummary[],
  today: Day,
): ProgressFigures {
  return {
    percent: overallPercent(rounds),
    subjects: SUBJECTS.map((subject) => {
      const played = rounds.filter((round) => round.subject === subject);
      return { subject, percent: overallPercent(played), ...levelAndTrend(played) };
    }),
    streak: streakOn(child.streak, today),
  };
}

export async function readProgress(context: Context, childId: string): Promise<ProgressFigures> {
  const child = await settledChild(context, childId);
  const today = bakuDay(context.now());
  return figuresFrom(
    child,
    await finishedRounds(context, [childId], percentWindowStart(today), today),
    today,
  );
}
