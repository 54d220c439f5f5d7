import type { Difficulty } from '../../../contract/curriculum';
import type { Dice } from '../../kit';
import type { PerLevel } from './drafting';
import { columnwise } from './working';

// The largest number that a topic uses at each difficulty.
export const TO_10: PerLevel<number> = [6, 9, 10, 10, 10];
export const AROUND_10: PerLevel<number> = [10, 10, 12, 15, 20];
export const TO_20: PerLevel<number> = [15, 20, 20, 20, 20];
export const TO_50: PerLevel<number> = [20, 30, 40, 50, 60];
export const TO_100: PerLevel<number> = [40, 70, 99, 99, 99];
export const TO_500: PerLevel<number> = [80, 150, 300, 400, 500];
export const TO_1000: PerLevel<number> = [300, 600, 999, 999, 999];
export const TO_10_000: PerLevel<number> = [2000, 5000, 9999, 9999, 9999];
export const TO_100_000: PerLevel<number> = [3000, 9999, 9999, 50_000, 99_999];
export const TO_MILLION: PerLevel<number> = [9999, 99_999, 99_999, 999_999, 999_999];

/** A number from the upper part of the reach, so that it suits the topic. */
export const upTo = (dice: Dice, top: number): number =>
  dice.int(Math.ceil(top * (top > 10 ? 0.35 : 0.3)), top);

/** Two addends and their sum. Past ten, only difficulties from 3 up carry. */
export function addends(dice: Dice, top: number, level: Difficulty): [number, number, number] {
  for (;;) {
    const total = Math.max(3, upTo(dice, top));
    const least = Math.ceil(total / 10);
    const a = dice.int(least, total - least);
    const carries = columnwise(a, total - a, (x, y) => x + y) !== total;
    if (top <= 10 || carries === level >= 3) return [a, total - a, total];
  }
}

/** The ranges of two factors. */
export type Factors = readonly [low: number, high: number, otherLow: number, otherHigh: number];

export const FIRST_TABLES: PerLevel<Factors> = [
  [2, 6, 2, 3],
  [2, 10, 2, 4],
  [3, 10, 2, 5],
  [3, 10, 3, 5],
  [3, 10, 3, 5],
];
export const ALL_TABLES: PerLevel<Factors> = [
  [2, 10, 2, 5],
  [3, 10, 3, 7],
  [4, 10, 4, 9],
  [4, 10, 4, 9],
  [4, 10, 4, 9],
];
export const TENS_BY_ONES: PerLevel<Factors> = [
  [10, 24, 2, 3],
  [11, 33, 2, 4],
  [12, 48, 3, 6],
  [13, 75, 3, 8],
  [13, 95, 3, 9],
];
export const HUNDREDS_BY_ONES: PerLevel<Factors> = [
  [12, 60, 2, 4],
  [101, 240, 2, 4],
  [105, 480, 3, 7],
  [120, 950, 4, 9],
  [120, 950, 4, 9],
];
export const BY_TENS: PerLevel<Factors> = [
  [11, 40, 10, 12],
  [12, 45, 11, 15],
  [14, 70, 12, 25],
  [24, 150, 13, 39],
  [24, 150, 13, 39],
];

export function factors(
  dice: Dice,
  [low, high, otherLow, otherHigh]: Factors,
): [number, number, number] {
  const [a, b] = [dice.int(low, high), dice.int(otherLow, otherHigh)];
  return [a, b, a * b];
}
