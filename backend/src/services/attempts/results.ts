import type { AttemptResult } from '../../../../contract/api/attempts';
import type { Language } from '../../../../contract/curriculum';
import type { AccountRef } from '../accounts/sessions';
import type { Context } from '../context';
import { visibleChild } from '../family/visibility';
import { orRefuse, Refusal } from '../refusal';
import { refuseToReveal } from './answering';
import { settledAttempt } from './grading';
import { resultView } from './views';

/** For the child who played it, or a parent with an active link to them. */
export async function readResult(
  context: Context,
  reader: AccountRef,
  attemptId: string,
  language: Language,
): Promise<AttemptResult> {
  const { attempt, inOpenRounds } = orRefuse(await settledAttempt(context, attemptId), 'not_found');
  const { childId } = attempt;
  if (reader.role === 'parent')
    await visibleChild(context.database.orm, { parentId: reader.id, childId });
  else if (reader.id !== childId) throw new Refusal('not_found');

  if (attempt.status === 'in_progress') throw new Refusal('attempt_open');
  refuseToReveal(attempt.questions, inOpenRounds);
  return resultView(context, attempt, language);
}
