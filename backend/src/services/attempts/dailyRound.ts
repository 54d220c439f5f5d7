import type { Subject } from '../../../../contract/curriculum';
import { isSubjectLocked } from '../../rules/access';
import { dayNumber, termOn } from '../../rules/calendar';
import { selectDailyRound } from '../../rules/selection';
import type { Context } from '../context';
import { orRefuse, Refusal } from '../refusal';
import { startAttempt, type Pupil } from './starting';

export function startDailyRound(context: Context, pupil: Pupil, subject: Subject) {
  return startAttempt(context, pupil, {
    kind: 'daily',
    subject,
    from: subject,
    plan(starting) {
      const { todaysRoundId, grade, today, history } = starting;
      if (todaysRoundId) throw new Refusal('round_done', { attemptId: todaysRoundId });
      if (isSubjectLocked(subject, starting, starting.now)) throw new Refusal('access_required');
      const { term } = termOn(today, context.termStarts);
      const shelves = orRefuse(
        context.bank.catalog.roundShelves(subject, grade, term),
        'no_questions',
      );
      return { questions: selectDailyRound(shelves, history, dayNumber(today), context.random) };
    },
  });
}
