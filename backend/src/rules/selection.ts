import { PACK_SESSION_LENGTH } from '../../../contract/limits';
import { shuffled, type Random } from './chance';
import { NO_MASTERY, type Mastery } from './mastery';
import { QuestionPicker } from './questionPicker';
import type { SeenQuestions } from './seenQuestions';
import { groupBy, type Selectable, type Shelf } from './shelves';
import { mixTopics, mostPlacesPerTopic } from './topicMix';
import { strengthsOf } from './weakness';

export interface PupilHistory {
  mastery: ReadonlyMap<number, Mastery>;
  seen: SeenQuestions;
}

/** The shelves must hold a full round between them. */
export function selectDailyRound<Question extends Selectable>(
  shelves: readonly Shelf<Question>[],
  { mastery, seen }: PupilHistory,
  dayNumber: number,
  random: Random,
): Question[] {
  const masteryOf = ({ topic }: Shelf<Question>) => mastery.get(topic) ?? NO_MASTERY;
  const aims = shelves.map((shelf) => ({ shelf, target: Math.round(masteryOf(shelf).dailyLevel) }));
  const strengths = strengthsOf(shelves.map((shelf) => masteryOf(shelf).dailyTrail));
  const picker = new QuestionPicker(aims, seen, random, {
    perTopic: mostPlacesPerTopic(aims.length),
  });
  for (const topic of mixTopics(strengths, dayNumber, random)) {
    const aim = aims[topic];
    if (aim) picker.fill(aim);
  }
  return shuffled(picker.picked, random);
}

/** Shorter than asked where the topic runs out. `barred` questions are never taken. */
export function selectPractice<Question extends Selectable>(
  shelf: Shelf<Question>,
  { mastery, seen }: PupilHistory,
  { length, barred }: { length: number; barred: readonly number[] },
  random: Random,
): Question[] {
  const aim = { shelf, target: Math.round((mastery.get(shelf.topic) ?? NO_MASTERY).level) };
  const picker = new QuestionPicker([aim], seen, random, { perTopic: length, barred });
  for (let place = 0; place < length; place += 1) picker.fill(aim);
  return shuffled(picker.picked, random);
}

/** One question of each kind before a second of any, then from easy to hard. */
export function selectPackSession<Question extends Selectable>(
  unseen: readonly Question[],
  random: Random,
): Question[] {
  const kinds = groupBy(shuffled(unseen, random), ({ kind, question }) => kind || question);
  return [...kinds.values()]
    .flatMap((questions) => questions.map((question, turn) => ({ question, turn })))
    .sort((a, b) => a.turn - b.turn)
    .slice(0, PACK_SESSION_LENGTH)
    .map(({ question }) => question)
    .sort((a, b) => a.difficulty - b.difficulty);
}
