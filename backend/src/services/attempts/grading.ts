import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { attempts, type AttemptRow } from '../../db/schema';
import { readAttemptState, writeGrade, type AttemptState } from '../../db/statements/grading';
import { masteryFrom } from '../../db/statements/masteryJson';
import { reachedPlaces, type AnswerSheet } from '../../rules/answerSheet';
import { termOn } from '../../rules/calendar';
import { masteryByTopicAfter, NO_MASTERY } from '../../rules/mastery';
import { streakAfterRound } from '../../rules/streak';
import type { Context } from '../context';
import { placesOf } from './views';

export const isOverdue = ({ status, deadline }: AttemptRow, now: Date): boolean =>
  status === 'in_progress' && deadline !== null && Date.parse(deadline) <= now.getTime();

/** Ends an open attempt with these answers. Null where `state` is out of date: read it again. */
export async function grade(
  context: Context,
  state: AttemptState,
  sheet: AnswerSheet,
  status: 'submitted' | 'expired',
): Promise<AttemptRow | null> {
  const attempt = { ...state.attempt, chosen: sheet.chosen, seqs: sheet.seqs };
  const isDaily = attempt.kind === 'daily';
  const answers = (await placesOf(context, attempt)).map(({ question, isCorrect }) => ({
    topic: question.topic,
    difficulty: question.difficulty,
    isCorrect,
  }));

  const before = masteryFrom(state.mastery);
  const reached = answers.slice(0, reachedPlaces(sheet, status === 'expired'));
  const learned = masteryByTopicAfter(before, reached, isDaily);
  const levels = attempt.topics.map(
    (topic) => (learned.get(topic) ?? before.get(topic) ?? NO_MASTERY).dailyLevel,
  );

  const outcome = {
    status,
    finishedAt: status === 'expired' ? attempt.deadline : context.now().toISOString(),
    chosen: sheet.chosen,
    seqs: sheet.seqs,
    correct: answers.filter(({ isCorrect }) => isCorrect).length,
    level: levels.reduce((total, level) => total + level) / levels.length,
  };
  const written = await writeGrade(context.database, {
    id: attempt.id,
    childId: attempt.childId,
    readRevision: state.revision,
    readSeqs: state.attempt.seqs,
    ...outcome,
    streak: isDaily ? streakAfterRound(state.streak, attempt.day) : state.streak,
    mastery: Array.from(learned, ([topic, mastery]) => ({
      topic,
      grade: context.bank.catalog.topic(topic).grade,
      ...mastery,
    })),
    termKey: termOn(attempt.day, context.termStarts).key,
  });
  return written ? { ...attempt, ...outcome } : null;
}

/** An attempt as it stands now: one past its deadline is graded first. */
export async function settledAttempt(
  context: Context,
  attemptId: string,
): Promise<AttemptState | undefined> {
  for (;;) {
    const now = context.now();
    const state = await readAttemptState(context.database, { attemptId, now });
    if (!state) return undefined;
    await context.bank.reach(state.bankRevision);
    if (!isOverdue(state.attempt, now)) return state;
    await grade(context, state, state.attempt, 'expired');
  }
}

/** Grades the overdue rounds of these children, or of everyone, and says how many. */
export async function gradeOverdue(
  context: Context,
  childIds?: readonly string[],
): Promise<number> {
  const overdue = await context.database.orm
    .select({ id: attempts.id })
    .from(attempts)
    .where(
      and(
        eq(attempts.status, 'in_progress'),
        isNotNull(attempts.deadline),
        lte(attempts.deadline, context.now().toISOString()),
        childIds && inArray(attempts.childId, childIds),
      ),
    )
    .orderBy(attempts.deadline);
  for (const { id } of overdue) await settledAttempt(context, id);
  return overdue.length;
}
