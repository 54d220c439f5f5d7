import type { OpenAttempt, SentAnswer } from '../../../contract/api/attempts';

export interface DraftAnswer extends SentAnswer {
  /** The server has acknowledged it. */
  isSaved: boolean;
}

/** What the device knows of an open attempt, apart from its questions. */
export interface Draft {
  ownerId: string;
  /** By question id. */
  answers: Record<string, DraftAnswer>;
  /** The question on screen. */
  position: number;
  /** The attempt is to be submitted as soon as the server can be reached. */
  isFinishing: boolean;
}

export const emptyDraft = (ownerId: string): Draft => ({
  ownerId,
  answers: {},
  position: 0,
  isFinishing: false,
});

/**
 * Records a tap. Its number passes every one known here, and is at least the server's time, so the
 * later tap also wins against another device whose answers this one has not seen.
 */
export function withChoice(draft: Draft, questionId: string, chosenIndex: number, now: number) {
  const seq = Math.max(Math.floor(now), ...Object.values(draft.answers).map(({ seq }) => seq + 1));
  const answer = { questionId, chosenIndex, seq, isSaved: false };
  return { ...draft, answers: { ...draft.answers, [questionId]: answer } };
}

/** Takes in answers that the server holds. A later tap on this device stays, still unsent. */
export function withSaved(draft: Draft, saved: readonly SentAnswer[]): Draft {
  const answers = { ...draft.answers };
  for (const answer of saved) {
    const own = answers[answer.questionId];
    if (!own || answer.seq >= own.seq) answers[answer.questionId] = { ...answer, isSaved: true };
  }
  return { ...draft, answers };
}

export const feedbackAt = ({ questions, feedback }: OpenAttempt, place: number) =>
  feedback.find(({ questionId }) => questionId === questions[place]?.id);

/** The option chosen at a place. In practice, the one that the server marked wins. */
export const chosenAt = (attempt: OpenAttempt, { answers }: Draft, place: number) =>
  (feedbackAt(attempt, place) ?? answers[attempt.questions[place]?.id ?? ''])?.chosenIndex ?? null;

/** For each question, whether it has an answer. */
export const answeredPlaces = ({ questions }: OpenAttempt, { answers }: Draft) =>
  questions.map(({ id }) => (answers[id]?.chosenIndex ?? null) !== null);

export const unsentAnswers = (draft: Draft): SentAnswer[] =>
  Object.values(draft.answers)
    .filter(({ isSaved }) => !isSaved)
    .map(({ questionId, chosenIndex, seq }) => ({ questionId, chosenIndex, seq }));

/** Whether the server has yet to hear something of this attempt. */
export const needsSending = (draft: Draft) => draft.isFinishing || unsentAnswers(draft).length > 0;
