import { OPTION_COUNT } from '../../../contract/limits';
import { below, type Random } from './chance';

const arrangements = (items: number[]): number[][] =>
  items.length <= 1
    ? [items]
    : items.flatMap((first) =>
        arrangements(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
      );

/** Attempts store an index into this list, so its order must never change. 0 is as written. */
const ORDERS = arrangements([...Array(OPTION_COUNT).keys()]);

export const drawOptionOrder = (keepOrder: boolean, random: Random): number =>
  keepOrder ? 0 : below(ORDERS.length, random);

/** For each place on the screen, the option as written that stands there. */
export const shownOrder = (order: number): readonly number[] => ORDERS[order] ?? [];
