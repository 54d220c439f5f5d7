import { and, arrayContains, desc, eq, gte, or } from 'drizzle-orm';
import type { ReviewedQuestion } from '../../../../contract/api/attempts';
import type { Dashboard, WeakTopic } from '../../../../contract/api/children';
import type { Language } from '../../../../contract/curriculum';
import { HISTORY_DAYS } from '../../../../contract/limits';
import { attempts, topicMastery, type ChildRow } from '../../db/schema';
import { reachedPlaces } from '../../rules/answerSheet';
import { bakuDay, shiftDay, type Day } from '../../rules/calendar';
import { overallPercent } from '../../rules/scores';
import { weakestFirst } from '../../rules/weakness';
import { placesOf, reviewOf } from '../attempts/views';
import type { Context } from '../context';
import {
  asFinishedRound,
  figuresFrom,
  finishedRounds,
  percentWindowStart,
} from '../progress/figures';
import { orRefuse } from '../refusal';
import { cardOf, secondParentsOf, settledLinked } from './cards';
import type { ChildCall } from './visibility';

const WEAK_TOPICS_SHOWN = 5;
const MISTAKES_SHOWN = 20;
/** Each holds an answer in the topic, so this covers all that its weakness is judged by. */
const ATTEMPTS_SEARCHED = 40;

async function settledVisible(context: Context, { parentId, childId }: ChildCall) {
  return orRefuse((await settledLinked(context, parentId, childId))[0], 'not_found');
}

/** Among the topics of the child's grade, and any other that they have worked on lately. */
export async function weakTopicsOf(
  context: Context,
  child: ChildRow,
  since: Day,
  language: Language,
): Promise<WeakTopic[]> {
  const { childId, grade, lastDay, topic, trail } = topicMastery;
  const trails = await context.database.orm
    .select({ topic, trail })
    .from(topicMastery)
    .where(and(eq(childId, child.id), or(eq(grade, child.grade), gte(lastDay, since))));
  const catalog = await context.bank.freshCatalog();
  return weakestFirst(trails)
    .slice(0, WEAK_TOPICS_SHOWN)
    .map(({ correct, answered, ...weak }) => {
      const { id, name, subject } = catalog.topic(weak.topic);
      return { topicId: id, name: name[language], subject, correct, answered };
    });
}

export async function readDashboard(
  context: Context,
  call: ChildCall,
  language: Language,
): Promise<Dashboard> {
  const linked = await settledVisible(context, call);
  const { child } = linked;
  const today = bakuDay(context.now());
  const since = percentWindowStart(today);
  const rounds = await finishedRounds(context, [child.id], since, today);
  const links = (await secondParentsOf(context, [linked]))(child.id);
  const card = cardOf(context, linked, rounds, links);
  return {
    ...figuresFrom(child, rounds, today),
    child: card,
    access: card.access,
    weakTopics: await weakTopicsOf(context, child, since, language),
    days: Array.from({ length: HISTORY_DAYS }, (_, step) => {
      const date = shiftDay(today, step + 1 - HISTORY_DAYS);
      const played = rounds.filter(({ day }) => day === date);
      return { date, percent: overallPercent(played), rounds: played.map(asFinishedRound) };
    }),
    links,
  };
}

export async function readMistakes(
  context: Context,
  call: ChildCall,
  topicId: string,
  language: Language,
) {
  const { child } = await settledVisible(context, call);
  const topic = orRefuse((await context.bank.freshCatalog()).topicById(topicId), 'not_found');
  const recent = await context.database.orm
    .select()
    .from(attempts)
    .where(
      and(
        eq(attempts.childId, child.id),
        eq(attempts.subject, topic.subject),
        arrayContains(attempts.topics, [topic.number]),
      ),
    )
    .orderBy(desc(attempts.startedAt))
    .limit(ATTEMPTS_SEARCHED);

  // The child may be holding the parent's phone, so an open round's questions stay hidden.
  const hidden = recent.flatMap(({ status, kind, questions }) =>
    status === 'in_progress' && kind === 'daily' ? questions : [],
  );
  const passed = new Set(hidden);
  const questions: ReviewedQuestion[] = [];
  for (const attempt of recent.filter(({ status }) => status !== 'in_progress')) {
    const reached = (await placesOf(context, attempt)).slice(
      0,
      reachedPlaces(attempt, attempt.status === 'expired'),
    );
    for (const place of reached) {
      if (
        place.isCorrect ||
        place.question.topic !== topic.number ||
        passed.has(place.question.question)
      )
        continue;
      passed.add(place.question.question);
      questions.push(reviewOf(context, place, language));
    }
    if (questions.length >= MISTAKES_SHOWN) break;
  }
  return { name: topic.name[language], questions: questions.slice(0, MISTAKES_SHOWN) };
}
