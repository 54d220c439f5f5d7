import type { Today, TodayTile } from '../../../../contract/api/pupil';
import { SUBJECTS, type Subject } from '../../../../contract/curriculum';
import { readDayState } from '../../db/statements/today';
import { accessOn, isSubjectLocked } from '../../rules/access';
import { bakuDay, bakuMidnight, shiftDay, termOn } from '../../rules/calendar';
import { streakOn } from '../../rules/streak';
import { gradeOverdue } from '../attempts/grading';
import type { Context } from '../context';
import { orRefuse } from '../refusal';

export async function readToday(context: Context, childId: string): Promise<Today> {
  const now = context.now();
  const today = bakuDay(now);
  // Yesterday's too: a round that is open at midnight stays on its tile until it ends.
  const since = shiftDay(today, -1);
  const child = orRefuse(
    await readDayState(context.database, { childId, since, now }),
    'not_signed_in',
  );
  if (child.hasOverdueRound) {
    await gradeOverdue(context, [childId]);
    return readToday(context, childId);
  }
  await context.bank.reach(child.bankRevision);
  const { catalog } = context.bank;
  const { term } = termOn(today, context.termStarts);

  function tileOf(subject: Subject): TodayTile {
    const tile = { subject, isLocked: isSubjectLocked(subject, child, now) };
    const played = child.rounds.filter((round) => round.subject === subject);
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
      id: childId,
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
