import { DIFFICULTIES } from '../../../contract/curriculum';

export interface Selectable {
  /** The question's number in the bank, the same in all its versions. */
  question: number;
  topic: number;
  difficulty: number;
  /** Empty where the question shares its kind with no other. */
  kind: string;
}

/** One topic's questions, by difficulty (from index 0) and then by kind. */
export interface Shelf<Question extends Selectable> {
  topic: number;
  size: number;
  levels: Question[][][];
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function shelve<Question extends Selectable>(
  questions: Iterable<Question>,
): Shelf<Question>[] {
  return Array.from(
    groupBy(questions, ({ topic }) => topic),
    ([topic, inTopic]) => ({
      topic,
      size: inTopic.length,
      levels: DIFFICULTIES.map((level) => {
        const atLevel = inTopic.filter(({ difficulty }) => difficulty === level);
        return [...groupBy(atLevel, ({ kind }) => kind).values()];
      }),
    }),
  );
}

export const countQuestions = (shelves: readonly { size: number }[]): number =>
  shelves.reduce((total, { size }) => total + size, 0);
