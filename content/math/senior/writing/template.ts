import { DIFFICULTIES, type Difficulty } from '../../../../contract/curriculum';
import type { Dice, DrawnKind } from '../../../kit';

/** A kind that serves every difficulty from the easiest to the hardest given. */
export const template = (
  id: string,
  [easiest, hardest]: readonly [Difficulty, Difficulty],
  draw: DrawnKind['draw'],
): DrawnKind => ({
  id,
  difficulties: DIFFICULTIES.filter((level) => level >= easiest && level <= hardest),
  draw,
});

export type Triple = readonly [number, number, number];

// prettier-ignore
const RIGHT_TRIANGLES: readonly Triple[] = [
  [3, 4, 5], [6, 8, 10], [9, 12, 15], [12, 16, 20], [15, 20, 25], [18, 24, 30], [21, 28, 35],
  [24, 32, 40], [5, 12, 13], [10, 24, 26], [15, 36, 39], [8, 15, 17], [16, 30, 34], [7, 24, 25],
  [20, 21, 29], [12, 35, 37], [9, 40, 41],
];

/** Two whole legs in either order, then the hypotenuse. */
export function rightTriangle(dice: Dice, longest = 41): Triple {
  const [a, b, c] = dice.pick(RIGHT_TRIANGLES.filter((sides) => sides[2] <= longest));
  return dice.chance() ? [a, b, c] : [b, a, c];
}

// prettier-ignore
const BOXES: readonly (readonly [...Triple, number])[] = [
  [1, 2, 2, 3], [2, 4, 4, 6], [2, 3, 6, 7], [1, 4, 8, 9], [4, 4, 7, 9], [3, 6, 6, 9], [2, 6, 9, 11],
  [6, 6, 7, 11], [4, 8, 8, 12], [3, 4, 12, 13], [4, 6, 12, 14], [2, 5, 14, 15], [2, 10, 11, 15],
  [8, 9, 12, 17], [1, 12, 12, 17], [6, 10, 15, 19],
];

/** Three whole edges of a box in any order, then its whole diagonal. */
export function wholeBox(dice: Dice): readonly [...Triple, number] {
  const [a, b, c, diagonal] = dice.pick(BOXES);
  const [x = a, y = b, z = c] = dice.shuffle([a, b, c]);
  return [x, y, z, diagonal];
}

export const factorialOf = (n: number): number => (n <= 1 ? 1 : n * factorialOf(n - 1));

export const binomial = (n: number, k: number): number =>
  k === 0 ? 1 : (binomial(n - 1, k - 1) * n) / k;
