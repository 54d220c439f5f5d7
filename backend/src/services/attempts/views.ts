import type {
  AttemptResult,
  OpenAttempt,
  PracticeFeedback,
  ReviewedQuestion,
} from '../../../../contract/api/attempts';
import type { Language } from '../../../../contract/curriculum';
import type { AttemptRow } from '../../db/schema';
import { BLANK } from '../../rules/answerSheet';
import { shownOrder } from '../../rules/optionOrder';
import { percentOf } from '../../rules/scores';
import { groupBy } from '../../rules/shelves';
import type { BankQuestion } from '../bank/bankQuestion';
import type { Context } from '../context';

/** One place of an attempt: its question, and what the child did with it. */
export interface Place {
  question: BankQuestion;
  order: readonly number[];
  chosenIndex: number | null;
  correctIndex: number;
  isCorrect: boolean;
  seq: number;
}

export async function placesOf({ bank }: Context, attempt: AttemptRow): Promise<Place[]> {
  return (await bank.shownIn(attempt)).map((question, place) => {
    const order = shownOrder(attempt.optionOrders[place] ?? 0);
    const chosen = attempt.chosen[place] ?? BLANK;
    const correctIndex = order.indexOf(question.correctIndex);
    const chosenIndex = chosen === BLANK ? null : chosen;
    const seq = attempt.seqs[place] ?? BLANK;
    return { question, order, chosenIndex, correctIndex, isCorrect: chosen === correctIndex, seq };
  });
}

function shownWording({ question, order }: Place, language: Language) {
  const { text, options, explanation } = question.wording(language);
  return { text, options: order.map((written) => options[written] ?? ''), explanation };
}

export function reviewOf({ bank }: Context, place: Place, language: Language): ReviewedQuestion {
  const { question, chosenIndex, correctIndex, isCorrect } = place;
  const { text, options, explanation } = shownWording(place, language);
  const topicId = bank.catalog.topic(question.topic).id;
  return {
    id: question.id,
    text,
    options,
    chosenIndex,
    correctIndex,
    isCorrect,
    explanation,
    topicId,
  };
}

/** For a practice test's answered places. A question of an open round is never revealed. */
export function feedbackOn(
  places: readonly Place[],
  inOpenRounds: readonly number[],
  language: Language,
): PracticeFeedback[] {
  return places
    .filter(
      ({ question, chosenIndex }) =>
        chosenIndex !== null && !inOpenRounds.includes(question.question),
    )
    .map(({ question, chosenIndex, correctIndex, isCorrect }) => {
      const { explanation } = question.wording(language);
      return { questionId: question.id, chosenIndex, correctIndex, isCorrect, explanation };
    });
}

function headingOf({ bank: { catalog } }: Context, attempt: AttemptRow, language: Language) {
  const {
    id,
    kind,
    subject,
    day,
    cycle,
    pack,
    topics: [topic],
  } = attempt;
  const title =
    kind === 'practice' && topic !== undefined
      ? catalog.topic(topic).name
      : catalog.packs.find(({ number }) => number === pack)?.title;
  return { id, kind, subject, date: day, cycle, title: title?.[language] ?? null };
}

export async function openAttemptView(
  context: Context,
  { attempt, inOpenRounds }: { attempt: AttemptRow; inOpenRounds: readonly number[] },
  language: Language,
): Promise<OpenAttempt> {
  const places = await placesOf(context, attempt);
  return {
    ...headingOf(context, attempt, language),
    deadline: attempt.deadline && new Date(attempt.deadline).toISOString(),
    serverTime: context.now().toISOString(),
    questions: places.map((place) => {
      const { text, options } = shownWording(place, language);
      return { id: place.question.id, text, options };
    }),
    answers: places
      .filter(({ seq }) => seq !== BLANK)
      .map(({ question, chosenIndex, seq }) => ({ questionId: question.id, chosenIndex, seq })),
    feedback: attempt.kind === 'practice' ? feedbackOn(places, inOpenRounds, language) : [],
  };
}

export async function resultView(
  context: Context,
  attempt: AttemptRow,
  language: Language,
): Promise<AttemptResult> {
  const places = await placesOf(context, attempt);
  const topics = Array.from(
    groupBy(places, ({ question }) => question.topic),
    ([number, inTopic]) => {
      const { id, name } = context.bank.catalog.topic(number);
      const correct = inTopic.filter(({ isCorrect }) => isCorrect).length;
      return { topicId: id, name: name[language], correct, total: inTopic.length };
    },
  );
  return {
    ...headingOf(context, attempt, language),
    status: attempt.status === 'expired' ? 'expired' : 'submitted',
    correct: attempt.correct,
    total: attempt.total,
    percent: percentOf(attempt),
    lateAnswers: attempt.latePlaces.length,
    completesPack: attempt.completesPack,
    topics: topics.sort((a, b) => a.correct / a.total - b.correct / b.total),
    questions: places.map((place) => reviewOf(context, place, language)),
  };
}
