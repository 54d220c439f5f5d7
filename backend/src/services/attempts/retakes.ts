import { isSubjectLocked } from '../../rules/access';
import { bakuDay, shiftDay } from '../../rules/calendar';
import type { Context } from '../context';
import { asFinishedRound, finishedRounds } from '../progress/figures';
import { settledChild } from '../progress/signedInChild';
import { Refusal } from '../refusal';
import { refuseToReveal } from './answering';
import { settledAttempt } from './grading';
import { startAttempt, type Pupil } from './starting';

export async function listRetakes(context: Context, childId: string) {
  const child = await settledChild(context, childId);
  const now = context.now();
  const yesterday = shiftDay(bakuDay(now), -1);
  return (await finishedRounds(context, [childId], yesterday, yesterday)).map((round) => ({
    ...asFinishedRound(round),
    isLocked: isSubjectLocked(round.subject, child, now),
  }));
}

export async function startRetake(context: Context, pupil: Pupil, roundId: string) {
  const round = (await settledAttempt(context, roundId))?.attempt;
  if (round?.childId !== pupil.childId) throw new Refusal('not_found');
  return startAttempt(context, pupil, {
    kind: 'retake',
    subject: round.subject,
    from: round.id,
    async plan(starting) {
      const isYesterdays = round.kind === 'daily' && round.day === shiftDay(starting.today, -1);
      if (!isYesterdays || round.status === 'in_progress') throw new Refusal('retake_unavailable');
      if (isSubjectLocked(round.subject, starting, starting.now))
        throw new Refusal('access_required');
      refuseToReveal(round.questions, starting.inOpenRounds);
      // A question that an editor has corrected since is asked as corrected.
      const shown = await context.bank.shownIn(round);
      return {
        questions: shown.map((old) => {
          const latest = context.bank.latest(old.question);
          return latest?.topic === old.topic ? latest : old;
        }),
      };
    },
  });
}
