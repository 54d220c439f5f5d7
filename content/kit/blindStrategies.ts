import { isClose } from './evaluate';
import type { OptionValue } from './optionValue';

/** Four options as a pupil who does not read the question sees them. */
export interface BlindView {
  lengths: readonly number[];
  /** Null unless all four are numbers. */
  amounts: readonly number[] | null;
}

/** The options that a strategy would choose among; none where it does not apply. */
type BlindStrategy = (view: BlindView) => number[];

const PLACES = [0, 1, 2, 3];
const placesOf = (values: readonly number[], wanted: readonly (number | undefined)[]) =>
  PLACES.filter((place) => wanted.includes(values[place]));
const ascending = (values: readonly number[]) => [...values].sort((a, b) => a - b);

const byRank =
  (rank: number): BlindStrategy =>
  ({ amounts }) =>
    amounts ? placesOf(amounts, [ascending(amounts)[rank]]) : [];

const inClosestPair =
  (...sides: number[]): BlindStrategy =>
  ({ amounts }) => {
    if (!amounts) return [];
    const sorted = ascending(amounts);
    const gaps = sorted.slice(1).map((value, rank) => value - (sorted[rank] ?? 0));
    const least = Math.min(...gaps);
    const wanted = gaps.flatMap((gap, rank) =>
      isClose(gap, least) ? sides.map((side) => sorted[rank + side]) : [],
    );
    return placesOf(amounts, wanted);
  };

export const BLIND_STRATEGIES: Record<string, BlindStrategy> = {
  longest: ({ lengths }) => placesOf(lengths, [Math.max(...lengths)]),
  shortest: ({ lengths }) => placesOf(lengths, [Math.min(...lengths)]),
  'middling length': ({ lengths }) => placesOf(lengths, ascending(lengths).slice(1, 3)),
  smallest: byRank(0),
  'second smallest': byRank(1),
  'second largest': byRank(2),
  largest: byRank(3),
  'lower of the closest pair': inClosestPair(0),
  'higher of the closest pair': inClosestPair(1),
  'either of the closest pair': inClosestPair(0, 1),
};

export function viewBlindly(options: readonly OptionValue[], texts: readonly string[]): BlindView {
  const amounts = options.flatMap(({ amount }) => amount ?? []);
  return {
    lengths: texts.map((text) => text.replace(/\\[a-z]+/gi, '#').replace(/[${}^_]/g, '').length),
    amounts: amounts.length === options.length ? amounts : null,
  };
}

/** Each strategy's chance of the right answer. Where it does not apply, it guesses. */
export function blindChances(view: BlindView, rightPlace: number): number[] {
  return Object.values(BLIND_STRATEGIES).map((strategy) => {
    const chosen = strategy(view);
    if (chosen.length === 0) return 1 / PLACES.length;
    return chosen.includes(rightPlace) ? 1 / chosen.length : 0;
  });
}
