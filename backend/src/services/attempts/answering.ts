import type {
  AttemptResult,
  OpenAttempt,
  PracticeFeedback,
  SentAnswer,
} from '../../../../contract/api/attempts';
import type { Language } from '../../../../contract/curriculum';
import type { AttemptRow } from '../../db/schema';
import { addLatePlaces, replaceSheet, saveNewerAnswer } from '../../db/statements/saving';
import { BLANK, changedPlaces, withAnswers, type AnswerSheet } from '../../rules/answerSheet';
import type { Context } from '../context';
import { badField, Refusal } from '../refusal';
import { grade, settledAttempt } from './grading';
import { feedbackOn, openAttemptView, placesOf, resultView } from './views';

export interface AttemptCall {
  childId: string;
  attemptId: string;
  language: Language;
}

async function ownAttempt(context: Context, { childId, attemptId }: AttemptCall) {
  const state = await settledAttempt(context, attemptId);
  if (state?.attempt.childId !== childId) throw new Refusal('not_found');
  return state;
}

function sheetWith({ bank }: Context, attempt: AttemptRow, answers: readonly SentAnswer[]) {
  const placed = answers.map(({ questionId, chosenIndex, seq }, index) => {
    const place = attempt.questions.indexOf(bank.numberOf(questionId) ?? NaN);
    if (place < 0) throw badField(`answers.${index}.questionId`);
    return { place, chosen: chosenIndex ?? BLANK, seq };
  });
  return withAnswers(attempt, placed, attempt.kind === 'practice');
}

/** Notes the answers that would have changed a finished attempt. */
async function withLateAnswers({ database }: Context, attempt: AttemptRow, sheet: AnswerSheet) {
  const late = changedPlaces(attempt, sheet);
  return late.length > 0 ? addLatePlaces(database, attempt, late) : attempt;
}

/** Practice and retakes must not give away a question that is in an open round. */
export function refuseToReveal(questions: readonly number[], inOpenRounds: readonly number[]) {
  if (questions.some((question) => inOpenRounds.includes(question)))
    throw new Refusal('round_open');
}

export async function resumeAttempt(context: Context, call: AttemptCall): Promise<OpenAttempt> {
  const state = await ownAttempt(context, call);
  if (state.attempt.status === 'in_progress') return openAttemptView(context, state, call.language);
  throw new Refusal('attempt_finished', { attemptId: call.attemptId });
}

async function savedInOneStatement(
  context: Context,
  { attemptId, childId }: AttemptCall,
  answers: readonly SentAnswer[],
) {
  const [answer] = answers;
  const question = answer && context.bank.numberOf(answer.questionId);
  if (answers.length > 1 || !answer || question === undefined) return false;
  const saved = await saveNewerAnswer(context.database, {
    attemptId,
    childId,
    question,
    chosen: answer.chosenIndex ?? BLANK,
    seq: answer.seq,
    now: context.now(),
  });
  return saved !== undefined;
}

export async function saveAnswers(
  context: Context,
  call: AttemptCall,
  answers: readonly SentAnswer[],
): Promise<PracticeFeedback[]> {
  if (await savedInOneStatement(context, call, answers)) return [];
  for (;;) {
    const { attempt, inOpenRounds } = await ownAttempt(context, call);
    const sheet = sheetWith(context, attempt, answers);
    if (attempt.status !== 'in_progress') {
      await withLateAnswers(context, attempt, sheet);
      throw new Refusal('attempt_finished', { attemptId: attempt.id });
    }

    const isSent = (id: string) => answers.some(({ questionId }) => questionId === id);
    const all =
      attempt.kind === 'practice' ? await placesOf(context, { ...attempt, ...sheet }) : [];
    const revealed = all.filter(({ question }) => isSent(question.id));
    refuseToReveal(
      revealed.map(({ question }) => question.question),
      inOpenRounds,
    );
    if (await replaceSheet(context.database, attempt, sheet)) {
      return feedbackOn(revealed, inOpenRounds, call.language);
    }
  }
}

export async function submitAttempt(
  context: Context,
  call: AttemptCall,
  answers: readonly SentAnswer[],
): Promise<AttemptResult> {
  for (;;) {
    const state = await ownAttempt(context, call);
    const { attempt } = state;
    const sheet = sheetWith(context, attempt, answers);
    refuseToReveal(attempt.questions, state.inOpenRounds);
    const finished =
      attempt.status === 'in_progress'
        ? await grade(context, state, sheet, 'submitted')
        : await withLateAnswers(context, attempt, sheet);
    if (finished) return resultView(context, finished, call.language);
  }
}
