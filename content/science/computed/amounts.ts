import type { Localized } from '../../../contract/curriculum';
import { localize, measured, tidy, type Wording } from '../../kit';
import { sentence } from '../builders/table';

/** `sentence` for parts that may be numbers or formulas. */
export const worded = (pattern: string, ...parts: Wording[]): Localized =>
  sentence(pattern, ...parts.map(localize));

const decimalsOf = (value: number) => String(tidy(value)).split('.')[1]?.length ?? 0;

/** Options from mistakes, keeping those of the right answer's form: positive, and as round. */
export function amounts(right: number, mistakes: number[], unit?: Localized | '%') {
  const shown = (value: number): Wording => {
    if (unit === '%') return `${tidy(value)}%`;
    return unit ? measured(value, unit) : value;
  };
  const wrong = mistakes.filter((value) => value > 0 && decimalsOf(value) <= decimalsOf(right));
  return {
    right: shown(right),
    wrong: wrong.filter((value) => unit !== '%' || value < 100).map(shown),
  };
}

/** Slips of scale, for filling out a list of mistakes. */
export const misscaled = (right: number): number[] =>
  [2, 0.5, 1.5, 0.75, 0.25, 4, 0.1, 10].map((factor) => right * factor);

/** Slips of counting, for filling out a list of mistakes. */
export const miscounted = (right: number, step = 1): number[] =>
  [1, -1, 2, -2, -3, 3].map((steps) => right + steps * step);

export const signed = (value: number): string => (value > 0 ? `+${value}` : String(value));
