import { and, eq, gte, inArray } from 'drizzle-orm';
import type { Today, TodayTile } from '../../../../contract/api/pupil';
import { SUBJECTS, type Subject } from '../../../../contract/curriculum';
import { attempts } from '../../db/schema';
import { accessOn, isSubjectLocked } from '../../rules/access';
import { bakuDay, bakuMidnight, shiftDay, termOn } from '../../rules/calendar';
import { streakOn } from '../../rules/streak';
import type { Context } from '../context';
import { settledChild } from './signedInChild';

export async function readToday(context: Context, childId: string): Promise<Today> {
  const child = await settledChild(context, childId);
  const catalog = await context.bank.freshCatalog();
  const now = context.now();
  const today = bakuDay(now);
  const { term } = termOn(today, context.termStarts);

  // Yesterday's too: a round that is open at midnight stays on its tile until it ends.
  const { id, subject, day, status, deadline, correct, total } = attempts;
  const rounds = await context.database.orm
    .select({ id, subject, day, status, deadline, correct, total })
    .from(attempts)
    .where(
      and(
        eq(attempts.childId, childId),
        inArray(subject, SUBJECTS),
        gte(day, shiftDay(today, -1)),
        eq(attempts.kind, 'daily'),
      ),
    );

  function tileOf(subject: Subject): TodayTile {
    const tile = { subject, isLocked: isSubjectLocked(subject, child, now) };
    const played = rounds.filter((round) => round.subject === subject);
    const open = played.find((round) => round.status === 'in_progress');
    if (open?.deadline) {
      return {
        ...tile,
        state: 'in_progress',
        attemptId: open.id,
        deadline: new Date(open.deadline).toISOString(),
      };
    }
    const done = played.find((round) => round.day === today);
    if (done)
      return {
        ...tile,
        state: 'done',
        attemptId: done.id,
        correct: done.correct,
        total: done.total,
      };
    if (tile.isLocked) return { ...tile, state: 'locked' };
    return {
      ...tile,
      state: catalog.roundShelves(subject, child.grade, term) ? 'not_started' : 'no_questions',
    };
  }

  return {
    pupil: {
      id: child.id,
      firstName: child.firstName,
      grade: child.grade,
      language: child.language,
    },
    date: today,
    term,
    serverTime: now.toISOString(),
    nextDayAt: bakuMidnight(shiftDay(today, 1)).toISOString(),
    access: accessOn(child, now),
    streak: streakOn(child.streak, today),
    subjects: SUBJECTS.map(tileOf),
  };
}
