import type { Localized } from '../../../../contract/curriculum';
import {
  formula,
  gcd,
  measured,
  reduced,
  tidy,
  UNITS,
  type Draft,
  type Wording,
} from '../../../kit';
import { ofPi } from './notation';

type Choices = Pick<Draft, 'right' | 'wrong'>;
type Show = (value: number) => Wording;
export type Fraction = readonly [top: number, bottom: number];

const MOST_SLIPS = 4;
const MOST_WRONG = 7;
const decimalsOf = (value: number) => String(tidy(value)).split('.')[1]?.length ?? 0;

/** Neighbours are as round as the answer, so that roundness gives nothing away. */
function stepNear(right: number): number {
  const size = Math.abs(right);
  if (size > 2 && size % 1 === 0.5) return 0.5;
  const round = [1000, 100, 10, 5, 2].find((step) => size % step === 0 && size >= 6 * step);
  return round ?? 10 ** -decimalsOf(right);
}

/** The slips first, then neighbours on whichever side of the answer has fewer. */
function balanced<Item>(right: number, slips: Item[], near: Item[], size: (item: Item) => number) {
  const kept: Item[] = [];
  const isNew = (item: Item) => ![right, ...kept.map(size)].includes(size(item));
  for (const slip of slips) if (kept.length < MOST_SLIPS && isNew(slip)) kept.push(slip);
  while (kept.length < MOST_WRONG) {
    const needsLower = kept.filter((item) => size(item) < right).length < kept.length / 2;
    const unused = near.filter(isNew);
    const next = unused.find((item) => size(item) < right === needsLower) ?? unused[0];
    if (next === undefined) break;
    kept.push(next);
  }
  return kept;
}

const numbersWhere =
  (isPossible: (value: number) => boolean) =>
  (answer: number, slips: readonly number[], show: Show = (value) => value): Choices => {
    const right = tidy(answer);
    const plausible = (values: readonly number[]) =>
      values
        .filter((value) => Number.isFinite(value) && isPossible(value))
        .map(tidy)
        .filter((value) => decimalsOf(value) <= decimalsOf(right));
    const near = [2, -2, -1, 1, 3, -3, -4, 4].map((steps) => right + steps * stepNear(right));
    const wrong = balanced(right, plausible(slips), plausible(near), (value) => value);
    return { right: show(right), wrong: wrong.map(show) };
  };

/** A numeric answer and the results of typical slips. Slips of an unlikely form are dropped. */
export const anyNumber = numbersWhere(() => true);
export const positive = numbersWhere((value) => value > 1e-9);
export const decimalChance = numbersWhere((value) => value > 1e-9 && value < 1 - 1e-9);

const fractionsWhere =
  (isPossible: (value: number) => boolean) =>
  (right: Fraction, slips: readonly Fraction[], write = reduced): Choices => {
    const size = ([top, bottom]: Fraction) => tidy(top / bottom);
    const plausible = (fractions: readonly Fraction[]) =>
      fractions.filter((fraction) => fraction[1] !== 0 && isPossible(size(fraction)));
    const common = gcd(...right);
    const [top, bottom] = [right[0] / common, right[1] / common];
    // A neighbour of a large denominator, as 71 beside 70, would be believed by nobody.
    const near = [1, -1, 2, -2, 3, -3].flatMap((step): Fraction[] => [
      [top + step, bottom],
      [top, bottom > 9 ? bottom * (1 + Math.abs(step)) : bottom + step],
    ]);
    const wrong = balanced(size(right), plausible(slips), plausible(near), size);
    const show = (fraction: Fraction) => formula(write(...fraction));
    return { right: show(right), wrong: wrong.map(show) };
  };

export const anyFraction = fractionsWhere(() => true);
export const positiveFraction = fractionsWhere((value) => value > 0);
export const fractionChance = fractionsWhere((value) => value > 0 && value < 1);
/** For a sine or a cosine. */
export const withinOne = fractionsWhere((value) => Math.abs(value) < 1 && value !== 0);

/** Options that are formulas, the right one first. */
export const expressions = (right: string, ...wrong: readonly string[]): Choices => ({
  right: formula(right),
  wrong: wrong.map(formula),
});

export const inUnit = (unit: Localized) => (value: number) => measured(value, unit);
export const inCm = inUnit(UNITS.cm);
export const inDegrees = (value: number): string => `${value}°`;
export const inPercent = (value: number): string => `${value}%`;
export const piIn = (unit: Localized) => (value: number) => measured(formula(ofPi(value)), unit);
