import type { Difficulty, Grade, Localized } from '../../contract/curriculum';
import { localize, measured, say, tidy, type Dice, type DrawnKind } from '../kit';
import { evaluate } from '../kit/evaluate';
import { UNIT } from './units';

export interface Draw {
  /** A whole number from `low` to `high`, times `scale`. */
  int(low: number, high: number, scale?: number): number;
  pick<Item>(items: readonly Item[]): Item;
  level: Difficulty;
  grade: Grade;
  /** The largest number that this grade adds and subtracts with ease. */
  top: number;
}

interface Calculation {
  ask: Localized;
  /** The reason, which the worked line follows. */
  why: Localized;
  /** The worked line, with * and /. Its value is the answer, so the two cannot disagree. */
  work: string;
  /** What real misconceptions give, likeliest first. */
  slips: readonly number[];
  /** A larger option would be absurd, such as a part above the whole. */
  atMost?: number;
}

const LARGEST_ANSWER: Partial<Record<Grade, number>> = { 1: 20, 2: 100, 3: 1000 };
const EASY_TOP: Partial<Record<Grade, number>> = { 1: 20, 2: 60, 3: 100 };
const MOST_DIGITS = 4;
const ROUND_STEPS = [500, 200, 100, 50, 20, 10, 5, 2];
/** "An 8 kg box", "an 18 Ω resistor". */
const ARTICLE_BEFORE_VOWEL = /\b[Aa](?= (?:8|1[18]\b))/g;

const decimalsOf = (value: number) => (value < 1e-3 ? 9 : (`${value}`.split('.')[1]?.length ?? 0));
const digitsOf = (value: number) => `${value}`.replace('.', '').replace(/^0+|0+$/g, '').length;
const decimalsKnownIn = (grade: Grade) => (grade < 5 ? 0 : grade < 8 ? 1 : 2);

const isReadable = (value: number, decimals: number, grade: Grade) =>
  value > 0 &&
  value <= (LARGEST_ANSWER[grade] ?? 1e6) &&
  decimalsOf(value) <= decimals &&
  digitsOf(value) <= MOST_DIGITS;

/** The distance between near misses, so that they look as round as the answer. */
function missStep(answer: number, grade: Grade): number {
  if (grade <= 3 && answer <= 100) return 1;
  let grain = 10 ** -decimalsOf(answer);
  while (answer >= grain * 40 && Number.isInteger(tidy(answer / grain / 10))) grain *= 10;
  const grains = ROUND_STEPS.find((step) => step * 8 <= answer / grain) ?? 1;
  return grain * grains;
}

/** Misconceptions first, then near misses until each side of the answer has three. */
function wrongAmounts(answer: number, written: Calculation, grade: Grade, dice: Dice) {
  const { slips, atMost = Infinity } = written;
  const isPlausible = (value: number) =>
    value !== answer && value <= atMost && isReadable(value, decimalsOf(answer), grade);
  const likely = [...new Set(slips.map(tidy).filter(isPlausible))].slice(0, 4);
  const step = missStep(answer, grade);
  const misses = dice.shuffle([-1, 1]).map((side) =>
    dice
      .shuffle([1, 2, 3, 4])
      .map((steps) => tidy(answer + side * steps * step))
      .filter((value) => isPlausible(value) && !likely.includes(value))
      .map((value, place) => ({
        value,
        crowding: place + likely.filter((slip) => Math.sign(slip - answer) === side).length,
      })),
  );
  const evenly = misses.flat().sort((a, b) => a.crowding - b.crowding);
  return [...likely, ...evenly.map(({ value }) => value)];
}

function withUnit(amount: number, unit: Localized | null): Localized {
  if (unit === UNIT.degree || unit === UNIT.percent) return localize(`${amount}${unit.en}`);
  return unit ? measured(amount, unit) : localize(amount);
}

/** A kind with a numeric answer. A draw whose answer is awkward for the grade is thrown again. */
export function calculation(
  id: string,
  difficulties: readonly Difficulty[],
  unit: Localized | null,
  write: (draw: Draw) => Calculation | null,
): DrawnKind {
  return {
    id,
    difficulties,
    draw(dice, level, grade) {
      const written = write({
        int: (low, high, scale = 1) => tidy(dice.int(low, high) * scale),
        pick: (items) => dice.pick(items),
        level,
        grade,
        top: EASY_TOP[grade] ?? 200,
      });
      if (!written) return null;
      const work = written.work.replace(/\*/g, '\\times').replace(/\//g, '\\div');
      const answer = tidy(evaluate(work));
      if (!isReadable(answer, decimalsKnownIn(grade), grade)) return null;

      const { ask, why } = written;
      const right = withUnit(answer, unit);
      const worked = `$${work} = ${answer}$`;
      return {
        question: { ...ask, en: ask.en.replace(ARTICLE_BEFORE_VOWEL, '$&n') },
        right,
        wrong: wrongAmounts(answer, written, grade, dice).map((value) => withUnit(value, unit)),
        explanation: say(
          `${why.az}:\n${worked}. Cavab: ${right.az}.`,
          `${why.en}:\n${worked}. Answer: ${right.en}.`,
          `${why.ru}:\n${worked}. Ответ: ${right.ru}.`,
        ),
      };
    },
  };
}
