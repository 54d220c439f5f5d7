import { span, sum } from '../../kit';
import { countWhere, fits, numbersOf, pairsOf, search } from '../../math/middle/solvers/tools';
import { evaluate, type Solvers } from '../../testing/solver';

const triplesOf = (a: number[], b = a, c = a) =>
  pairsOf(a, b).flatMap((pair) => c.map((z): [number, number, number] => [...pair, z]));
const routes = (east: number, north: number): number =>
  east === 0 || north === 0 ? 1 : routes(east - 1, north) + routes(east, north - 1);
const gapsIn = (cells: number) => pairsOf(span(0, cells)).filter(([from, to]) => from < to);

export const PACK_SOLVERS: Solvers = {
  'm-knockout': (q) => {
    let bouts = 0;
    for (let left = q.number(0); left > 1; left = Math.ceil(left / 2))
      bouts += Math.floor(left / 2);
    return bouts;
  },
  'm-socks': (q) => {
    const [a, b, c, wanted] = numbersOf(q);
    const failing = triplesOf(span(0, a), span(0, b), span(0, c)).filter(
      (taken) => Math.max(...taken) < wanted,
    );
    return search((count) => !failing.some((taken) => sum(taken) === count));
  },
  'm-different-shares': (q) => {
    // most[n] is the largest number of different shares that add up to exactly n.
    const most = span(0, q.number(0)).map((n) => (n === 0 ? 0 : -Infinity));
    for (const size of span(1, q.number(0))) {
      for (const n of span(size, q.number(0)).reverse())
        most[n] = Math.max(most[n] ?? NaN, (most[n - size] ?? NaN) + 1);
    }
    return most.at(-1) ?? NaN;
  },
  'm-lucky-digit': (q) =>
    countWhere(span(q.number(0), q.number(1)), (n) => `${n}`.includes(`${q.number(2)}`)),
  'm-painted-block': (q) => {
    const [a, b, c] = numbersOf(q);
    const paintedFaces = (cube: number[]) =>
      cube.filter((at, axis) => at === 1 || at === q.number(axis)).length;
    return countWhere(
      triplesOf(span(1, a), span(1, b), span(1, c)),
      (cube) => paintedFaces(cube) === 2,
    );
  },
  'm-street-routes': (q) => routes(q.number(0), q.number(1)),
  'm-rectangles-in-grid': (q) => pairsOf(gapsIn(q.number(0)), gapsIn(q.number(1))).length,
  'm-trailing-zeros': (q) => {
    const product = String(span(1, q.number(-1)).reduce((all, n) => all * BigInt(n), BigInt(1)));
    return product.length - product.replace(/0+$/, '').length;
  },
  'm-telescope': (q) => sum(span(q.number(1), q.number(-2)).map((n) => 1 / (n * (n + 1)))),
  'm-lockers': (q) => {
    const open = new Set<number>();
    for (const [pupil, locker] of pairsOf(span(1, q.number(0)))) {
      if (locker % pupil === 0 && !open.delete(locker)) open.add(locker);
    }
    return open.size;
  },
  'm-snail': (q) => {
    const [height, climb, slip] = numbersOf(q);
    let day = 1;
    for (let at = climb; at < height; at += climb - slip) day += 1;
    return day;
  },
  'm-lilies': (q) => fits((day) => 2 ** day === 2 ** q.number(0) / 4),
  'm-sawn-logs': (q) =>
    fits((logs) => {
      const pile = span(1, logs);
      for (let cut = 0; cut < q.number(0); cut += 1) {
        const half = (pile.shift() ?? NaN) / 2;
        pile.push(half, half);
      }
      return pile.length === q.number(1);
    }),
  'm-magic-bridge': (q) =>
    fits((start) => span(1, 3).reduce((money) => 2 * money - q.number(0), start) === 0),
  'm-weighed-in-pairs': (q) => {
    const [x, y, z] = numbersOf(q);
    return Math.max(
      ...(triplesOf(span(1, 20)).find(([a, b, c]) => a + b === x && b + c === y && a + c === z) ??
        []),
    );
  },
  'm-torn-paper': (q) =>
    fits((wanted) => {
      let pieces = 1;
      while (pieces < wanted) pieces = pieces - 1 + q.number(0);
      return pieces === wanted;
    }),
  'm-plus-or-minus': (q) => {
    const results = span(2, q.number(-1)).reduce(
      (sums, n) => sums.flatMap((total) => [total + n, total - n]),
      [1],
    );
    return fits((n) => results.includes(n));
  },
  'm-one-short': (q) =>
    search((n) => [0, 2, 4].every((place) => n % q.number(place) === q.number(place + 1))),
  'm-erased-numbers': (q) =>
    span(1, q.number(3)).reduce((a, b) => evaluate(q.formula(-1), { a, b })),
  'm-last-stone': (q) => {
    const [stones, most] = numbersOf(q);
    const losing = new Set([0]);
    for (const left of span(1, stones)) {
      if (!span(1, most).some((take) => losing.has(left - take))) losing.add(left);
    }
    return fits((take) => losing.has(stones - take));
  },
  'm-light-coin': (q) => {
    const needed = [0, 0];
    for (const coins of span(2, q.number(0))) {
      const worst = span(1, Math.floor(coins / 2)).map((pan) =>
        Math.max(needed[pan] ?? NaN, needed[coins - 2 * pan] ?? NaN),
      );
      needed.push(1 + Math.min(...worst));
    }
    return needed.at(-1) ?? NaN;
  },
};
