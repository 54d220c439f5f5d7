import { GRADES, type Grade, type Term } from '../../contract/curriculum';
import type { ListedKind, TopicPlan } from '../kit';
import type { WrittenTopic } from './builders';
import { shifted } from './builders/lines';
import { GRADE_1 } from './grades/grade1';
import { GRADE_2 } from './grades/grade2';
import { GRADE_3 } from './grades/grade3';
import { GRADE_4 } from './grades/grade4';
import { GRADE_5 } from './grades/grade5';
import { GRADE_6 } from './grades/grade6';
import { GRADE_7 } from './grades/grade7';
import { GRADE_8 } from './grades/grade8';
import { GRADE_9 } from './grades/grade9';
import { GRADE_10 } from './grades/grade10';
import { GRADE_11 } from './grades/grade11';

const OWN_TOPICS: Record<Grade, readonly WrittenTopic[]> = {
  1: GRADE_1,
  2: GRADE_2,
  3: GRADE_3,
  4: GRADE_4,
  5: GRADE_5,
  6: GRADE_6,
  7: GRADE_7,
  8: GRADE_8,
  9: GRADE_9,
  10: GRADE_10,
  11: GRADE_11,
};

/** The topics of the grade below that each grade comes back to, and in which term. */
const REVISED_TOPICS: Record<Grade, Record<string, Term>> = {
  1: {},
  2: { alphabet: 1, animals: 2, body: 4 },
  3: { 'have-and-can': 1, home: 2 },
  4: { 'happening-now': 1, 'where-things-are': 4 },
  5: { yesterday: 1, comparing: 4 },
  6: { 'past-simple': 1, 'food-and-shopping': 3 },
  7: { 'past-stories': 1, 'articles-and-pronouns': 3 },
  8: { 'present-perfect': 1, 'conditions-and-tags': 3 },
  9: { 'passive-voice': 1, imagining: 2 },
  10: { regrets: 1, 'reported-speech': 3 },
  11: { 'linking-ideas': 1, 'advanced-passive': 2 },
};

/** A year later, the same items are a level easier. */
const revised = (kind: ListedKind): ListedKind => ({
  ...kind,
  list: (dice, grade) =>
    kind
      .list(dice, grade)
      .map((draft) => ({ ...draft, difficulty: shifted(draft.difficulty, -1) })),
});

function revisionOf(grade: Grade): WrittenTopic[] {
  const below = GRADES.filter((other) => other === grade - 1).flatMap((other) => OWN_TOPICS[other]);
  return Object.entries(REVISED_TOPICS[grade]).map(([key, term]) => {
    const topic = below.find((known) => known.key === key);
    if (!topic) throw new Error(`The grade below ${grade} has no topic ${key}`);
    return { ...topic, term, kinds: topic.kinds.map(revised) };
  });
}

export const TOPICS: readonly TopicPlan[] = GRADES.flatMap((grade) =>
  [...revisionOf(grade), ...OWN_TOPICS[grade]]
    .sort((a, b) => a.term - b.term)
    .map((topic) => ({ ...topic, grade })),
);
