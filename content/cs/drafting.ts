import {
  DIFFICULTIES,
  inEachLanguage,
  type Difficulty,
  type Localized,
} from '../../contract/curriculum';
import { localize, say, span, type Dice, type DrawnKind, type Wording } from '../kit';

export { inEachLanguage };

const withLocalSigns = (wording: Wording): Localized => {
  const { az, en, ru } = localize(wording);
  const local = (text: string) => text.replaceAll(' × ', ' · ').replaceAll(' ÷ ', ' : ');
  return say(local(az), en, local(ru));
};

/** Code, file names and addresses must stay as typed, so only × and ÷ are localised. */
export function kind(
  id: string,
  draw: DrawnKind['draw'],
  difficulties: readonly Difficulty[] = DIFFICULTIES,
): DrawnKind {
  return {
    id,
    difficulties,
    verbatim: true,
    draw(dice, level, grade) {
      const draft = draw(dice, level, grade);
      return (
        draft && {
          ...draft,
          question: withLocalSigns(draft.question),
          explanation: withLocalSigns(draft.explanation),
        }
      );
    },
  };
}

export const joined = (parts: readonly Wording[], separator = ', '): Localized =>
  inEachLanguage((language) => parts.map((part) => localize(part)[language]).join(separator));

export const lines = (...parts: Wording[]): Localized => joined(parts, '\n');

export const many = <Item>(count: number, make: (place: number) => Item): Item[] =>
  Array.from({ length: count }, (_, place) => make(place));

export function at<Item>(items: ArrayLike<Item>, place: number): Item {
  const item = items[place < 0 ? items.length + place : place];
  if (item === undefined) throw new RangeError(`There is no item ${place}`);
  return item;
}

/** The choice that belongs to a difficulty; the last one serves all that follow. */
export const byLevel = <Item>(level: number, ...choices: Item[]): Item =>
  at(choices, Math.min(level, choices.length) - 1);

export const differentNumbers = (dice: Dice, count: number, low: number, high: number): number[] =>
  dice.sample(span(low, high), count);

export const ascending = (values: readonly number[]): number[] => [...values].sort((a, b) => a - b);
export const tally = <Item>(items: readonly Item[], wanted: Item): number =>
  items.filter((item) => item === wanted).length;
export const chain = (steps: readonly (string | number)[]): string => steps.join(' → ');
export const bits = (value: number, width = 1): string => value.toString(2).padStart(width, '0');

/** A start and each value that the steps lead to. */
export function trail<Value, Step>(
  start: Value,
  steps: readonly Step[],
  apply: (value: Value, step: Step) => Value,
): Value[] {
  const values = [start];
  for (const step of steps) values.push(apply(at(values, -1), step));
  return values;
}

const isCount = (value: number) => Number.isInteger(value) && value >= 0;

/** A whole-number answer: the slips that pupils make, then miscounts on both sides. */
export function counting(right: number, ...slips: number[]) {
  const step = right > 60 ? 2 : 1;
  const miscounts = [1, -1, 2, -2, -3, 3, 4].map((offset) => right + offset * step);
  return { right, wrong: [...slips.slice(0, 3), ...miscounts].filter(isCount) };
}

/** An amount of data, where the usual slip is a lost or extra power of two. */
export function sizing(right: number, ...slips: number[]) {
  const scaled = [2, 1 / 2, 8, 1 / 8, 1 / 4, 3 / 2, 3 / 4, 4].map((factor) => right * factor);
  return { right, wrong: [...slips, ...scaled].filter((value) => isCount(value) && value > 0) };
}

export const SHAPES = ['●', '▲', '■', '★', '◆'];
export const CONNECTIVES = {
  and: say('VƏ', 'AND', 'И'),
  or: say('VƏ YA', 'OR', 'ИЛИ'),
  not: say('DEYİL', 'NOT', 'НЕ'),
};
