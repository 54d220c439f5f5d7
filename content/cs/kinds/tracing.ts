import type { Difficulty, Grade, Localized } from '../../../contract/curriculum';
import { say, type Dice, type Wording } from '../../kit';
import { kind, lines } from '../drafting';

interface Traced {
  code: string[];
  right: Wording;
  wrong: readonly Wording[];
  explanation: Localized;
}

const WHAT_IT_PRINTS = say(
  'Python proqramı nə çap edəcək?',
  'What does this Python program print?',
  'Что напечатает программа на Python?',
);

/** A kind that shows a program and asks for its output. */
export const traced = (
  id: string,
  draw: (dice: Dice, level: Difficulty, grade: Grade) => Traced | null,
  difficulties?: readonly Difficulty[],
) =>
  kind(
    id,
    (dice, level, grade) => {
      const drawn = draw(dice, level, grade);
      if (!drawn) return null;
      const { code, ...draft } = drawn;
      return { ...draft, question: lines(WHAT_IT_PRINTS, ...code) };
    },
    difficulties,
  );
