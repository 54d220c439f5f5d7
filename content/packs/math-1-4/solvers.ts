import { fits, range, total } from '../../math/primary/solvers/reading';
import type { Solvers } from '../../testing/solver';

const climbs = (left: number): number =>
  left <= 0 ? Number(left === 0) : climbs(left - 1) + climbs(left - 2);

/** Every way to take from 0 to `most` buttons of each colour. */
const handfuls = (colours: number, most: number): number[][] =>
  colours === 0
    ? [[]]
    : handfuls(colours - 1, most).flatMap((rest) =>
        range(0, most).map((count) => [count, ...rest]),
      );

const breaksOf = (rows: number, columns: number): number => {
  if (rows > 1) return 1 + breaksOf(1, columns) + breaksOf(rows - 1, columns);
  return columns > 1 ? breaksOf(columns, 1) : 0;
};

/** The most different shares, each at least `from`, that add up to `left`. */
const mostShares = (left: number, from: number): number =>
  left === 0
    ? 0
    : Math.max(
        -Infinity,
        ...range(from, Math.max(from - 1, left)).map(
          (share) => 1 + mostShares(left - share, share + 1),
        ),
      );

export const PACK_SOLVERS: Solvers = {
  'p-sawn-log': ({ number }) => total(range(2, number(1)).map(() => number(0))),
  'p-brothers-and-sisters': fits((x, boys, sisters) => range(1, x).slice(boys).length === sisters),
  'p-handshakes': ({ number }) =>
    range(1, number(0)).flatMap((a) => range(1, number(0)).filter((b) => a < b)).length,
  'p-paired-sum': ({ number }) => total(range(1, number(-1))),
  'p-round-dance': fits((x, a, b) => b <= x && b - a === x - b + a),
  'p-two-clubs': fits(
    (x, all, chess, dance, neither) => chess - x + (dance - x) + x + neither === all,
  ),
  'p-same-colour': ({ number }) => {
    const failures = handfuls(number(0), number(1)).filter(
      (counts) => Math.max(...counts) < number(1),
    );
    return range(1, 99).find((taken) => failures.every((counts) => total(counts) !== taken)) ?? NaN;
  },
  'p-page-digits': ({ number }) => range(1, number(0)).join('').length,
  'p-squares-in-grid': ({ number }) =>
    range(0, number(0)).flatMap((top) =>
      range(0, number(1)).flatMap((left) =>
        range(1, 9).filter((side) => top + side <= number(0) && left + side <= number(1)),
      ),
    ).length,
  'p-stair-ways': ({ number }) => climbs(number(-1)),
  'p-lily-pond': fits((x, days) => 2 ** x / 2 ** days === 0.5),
  'p-fruit-scales': fits((x, apples, plums) => x / plums === apples),
  'p-snail': ({ number }) => {
    let day = 1;
    for (let height = number(1); height < number(0); height += number(1) - number(2)) day += 1;
    return day;
  },
  'p-chocolate-breaks': ({ number }) => breaksOf(number(0), number(1)),
  'p-heads-and-legs': fits((x, heads, legs) => 4 * x + 2 * (heads - x) === legs),
  'p-squirrel-store': fits((x, first, second, left) => (x / 2 - first) / 2 - second === left),
  'p-father-and-son': fits((x, father, son) => father + x === 3 * (son + x)),
  'p-weighed-in-pairs': fits(
    (x, withCat, others, withLamb) => withCat - x + (withLamb - x) === others,
  ),
  'p-grasshopper': ({ number }) => {
    const places = range(1, number(1)).reduce(
      (reached) => [...new Set(reached.flatMap((at) => [at - 1, at + 1]))],
      [0],
    );
    return ({ amount }) => places.includes(amount);
  },
  'p-unequal-shares': ({ number }) => mostShares(number(0), 1),
};
