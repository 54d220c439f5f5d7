import type { Difficulty, Grade, Localized, Subject, Term } from '../../contract/curriculum';
import type { Dice } from './dice';

/** Text in three languages, or a number or string that reads the same in all of them. */
export type Wording = Localized | string | number;

export interface Draft {
  question: Localized | string;
  right: Wording;
  /**
   * What pupils with a real misconception would answer, likeliest first. Those equal in value to
   * the right answer or to each other are dropped, and three of the rest are shown.
   */
  wrong: readonly Wording[];
  explanation: Localized;
}

interface KindTraits {
  /** Unique within the subject, and part of each question's stable id. */
  id: string;
  /** Leaves points and hyphens as typed: for code, addresses and English material. */
  verbatim?: boolean;
}

/** Draws questions from seeded numbers. A draw that returns null is thrown again. */
export interface DrawnKind extends KindTraits {
  difficulties: readonly Difficulty[];
  draw(dice: Dice, difficulty: Difficulty, grade: Grade): Draft | null;
}

export interface ListedDraft extends Draft {
  difficulty: Difficulty;
}

/** Yields every question of a written list. An id is a place in it, so add at the end. */
export interface ListedKind extends KindTraits {
  list(dice: Dice, grade: Grade): readonly ListedDraft[];
}

export type QuestionKind = DrawnKind | ListedKind;

export interface TopicPlan {
  key: string;
  grade: Grade;
  term: Term;
  name: Localized;
  kinds: readonly QuestionKind[];
  /** How many drawn questions to make at each difficulty, where the subject's figure won't do. */
  perDifficulty?: number;
}

export interface SubjectPlan {
  subject: Subject;
  /** How many drawn questions each grade gets, spread evenly over topics and difficulties. */
  drawnPerGrade: { firstTerm: number; laterTerms: number };
  topics: readonly TopicPlan[];
}

export interface PackPlan {
  key: string;
  subject: Subject;
  gradeFrom: Grade;
  gradeTo: Grade;
  title: Localized;
  /** Each kind is one problem, and yields `perDifficulty` variants at each of its difficulties. */
  problems: readonly QuestionKind[];
  perDifficulty: number;
}
