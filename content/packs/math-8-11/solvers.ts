import {
  about,
  bisect,
  curve,
  slope,
  six,
  steps,
  subsets,
  total,
  where,
  type Solvers,
} from '../../math/senior/solvers/tools';

const climbs = (left: number): number =>
  left < 0 ? 0 : left === 0 ? 1 : climbs(left - 1) + climbs(left - 2);

export const PACK_SOLVERS: Solvers = {
  's-pack-board': (q) => steps(1, q.number(2)).reduce((a, b) => a + b - 1),
  's-pack-trailing-zeros': (q) =>
    /0*$/.exec(
      String(steps(1, q.number(0)).reduce((product, n) => product * BigInt(n), BigInt(1))),
    )?.[0].length ?? NaN,
  's-pack-telescope': (q) => about(total(steps(1, q.number(-1)).map(curve(q.formula(0), 'k')))),
  's-pack-lockers': (q) => {
    const lockers = steps(1, q.number(2));
    return lockers.filter((locker) =>
      lockers.reduce((isOpen, k) => (locker % k === 0 ? !isOpen : isOpen), false),
    ).length;
  },
  's-pack-distances-sum': (q) =>
    Math.min(
      ...steps(0, 40, 0.25).map((x) => total(steps(1, q.number(-1)).map((k) => Math.abs(x - k)))),
    ),
  's-pack-stamps': (q) =>
    Math.max(
      ...steps(1, 300).filter(
        (sum) => !steps(0, sum, q.number(0)).some((part) => (sum - part) % q.number(1) === 0),
      ),
    ),
  's-pack-divisible-shift': (q) =>
    Math.max(...steps(1, 2000).filter((n) => (n * n + q.number(1)) % (n + q.number(2)) === 0)),
  's-pack-unit-fractions': (q) => {
    const n = q.number(-1);
    return steps(n + 1, 2 * n * n).filter((x) => (n * x) % (x - n) === 0).length;
  },
  // Each number bars only its partner, so taking greedily gives a largest set without the sum.
  's-pack-pigeonhole': (q) =>
    steps(1, q.number(2)).reduce<number[]>(
      (taken, n) => (taken.includes(q.number(3) - n) ? taken : [...taken, n]),
      [],
    ).length + 1,
  's-pack-fewest-moves': (q) => {
    let moves = 0;
    for (let reached = [1]; !reached.includes(q.number(1)); moves += 1)
      reached = [...new Set(reached.flatMap((n) => [n + 1, 2 * n]))];
    return moves;
  },
  's-pack-stairs': (q) => climbs(q.number(0)),
  's-pack-stone-game': (q) => {
    const [pile, , most] = six(q.numbers);
    const wins = [false];
    while (wins.length < pile) wins.push(wins.slice(-most).includes(false));
    return where((move) => move <= most && !wins[pile - move]);
  },
  's-pack-grid-diagonal': (q) => {
    const [m, n] = six(q.numbers);
    return new Set(steps(0.5, m * n).map((t) => `${Math.floor(t / n)} ${Math.floor(t / m)}`)).size;
  },
  's-pack-no-neighbours': (q) =>
    subsets(steps(1, q.number(0)), q.number(1)).filter(
      (books) => !books.some((book) => books.includes(book + 1)),
    ).length,
  's-pack-counting-out': (q) => {
    let circle = steps(1, q.number(2));
    while (circle.length > 1) circle = [...circle.slice(2), ...circle.slice(0, 1)];
    return total(circle);
  },
  's-pack-shortest-path': (q) =>
    about(curve(q.formula(0))(bisect(slope(curve(q.formula(0))), -50, 50))),
};
