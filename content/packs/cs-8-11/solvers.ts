import { printedOutput } from '../../cs/solvers/programs';
import { fewestMoves, leastSuch, rowsOf, subsetsOf, total, upTo } from '../../cs/solvers/reading';
import type { Solvers } from '../../testing/solver';

const oneTo = (top: number) => upTo(top).map((value) => value + 1);

/** Fills a table from 0 to `top`, each entry from those before it, and gives the last. */
function lastOfTable(
  top: number,
  entry: (size: number, known: (size: number) => number) => number,
): number {
  const table: number[] = [];
  for (const size of upTo(top + 1)) table.push(entry(size, (smaller) => table[smaller] ?? NaN));
  return table[top] ?? NaN;
}

function cheapestMerge(sizes: number[]): number {
  if (sizes.length === 1) return 0;
  const pairs = subsetsOf([...sizes.keys()]).filter(({ length }) => length === 2);
  return Math.min(
    ...pairs.map((pair) => {
      const rest = sizes.filter((_, place) => !pair.includes(place));
      const merged = total(sizes) - total(rest);
      return merged + cheapestMerge([...rest, merged]);
    }),
  );
}

function quickestCrossing(waiting: number[], across: number[]): number {
  if (waiting.length === 2) return Math.max(...waiting);
  const pairs = subsetsOf(waiting).filter(({ length }) => length === 2);
  return Math.min(
    ...pairs.flatMap((pair) =>
      [...across, ...pair].map(
        (back, _, there) =>
          Math.max(...pair) +
          back +
          quickestCrossing(
            [...waiting.filter((time) => !pair.includes(time)), back],
            there.filter((time) => time !== back),
          ),
      ),
    ),
  );
}

export const PACK_SOLVERS: Solvers = {
  'hash-buckets': (q) => leastSuch((fullest) => fullest * q.number(1) >= q.number(0)),
  'separate-networks': (q) => {
    const networkOf = upTo(q.number(0));
    for (const cable of oneTo(q.number(1))) networkOf[cable] = networkOf[cable >> 1] ?? NaN;
    return new Set(networkOf).size;
  },
  'merge-invariant': (q) => oneTo(q.number(1)).reduce((a, b) => a + b - q.number(2)),
  'toggled-bits': (q) =>
    oneTo(q.number(1)).filter((bit) =>
      oneTo(q.number(1)).reduce((isSet, k) => isSet !== (bit % k === 0), false),
    ).length,
  'no-two-ones': (q) =>
    rowsOf([0, 1], q.number(0)).filter((row) => !row.join('').includes('11')).length,
  'all-the-ones': (q) =>
    oneTo(q.number(1))
      .map((value) => value.toString(2))
      .join('')
      .replaceAll('0', '').length,
  'triple-loop': printedOutput,
  'running-xor': (q) => oneTo(q.number(-1)).reduce((a, b) => a ^ b),
  'last-in-the-ring': (q) => {
    let ring = oneTo(q.number(1));
    while (ring.length > 1) ring = [...ring.slice(2), ...ring.slice(0, 1)];
    return total(ring);
  },
  'binary-palindromes': (q) =>
    oneTo(q.number(1))
      .map((value) => value.toString(2))
      .filter((digits) => digits === [...digits].reverse().join('')).length,
  'backwards-doubling': (q) =>
    fewestMoves(
      q.number(2),
      (value) => [value + q.number(0), value * q.number(1)],
      (value) => value === q.number(3),
    ),
  'light-coin': (q) =>
    lastOfTable(q.number(0), (coins, known) =>
      coins < 2
        ? 0
        : 1 +
          Math.min(...oneTo(coins >> 1).map((pan) => Math.max(known(pan), known(coins - 2 * pan)))),
    ),
  'best-stretch': ({ numbers }) =>
    Math.max(
      ...upTo(numbers.length).flatMap((start) =>
        oneTo(numbers.length).map((length) => total(numbers.slice(start, start + length))),
      ),
    ),
  'take-away-game':
    (q) =>
    ({ amount }) =>
      !lastOfTable(q.number(0) - amount, (stones, wins) =>
        Number(oneTo(Math.min(stones, q.number(2))).some((taken) => !wins(stones - taken))),
      ),
  'merge-files': (q) => cheapestMerge(q.numbers),
  'stack-output':
    (q) =>
    ({ numbers }) => {
      const [stack, wanted] = [[] as number[], [...numbers]];
      for (const value of oneTo(q.number(1))) {
        stack.push(value);
        for (; stack.length > 0 && stack.at(-1) === wanted[0]; wanted.shift()) stack.pop();
      }
      return wanted.length > 0;
    },
  'flip-exactly': (q) => {
    const [size, group] = [q.number(0), q.number(1)];
    const next = (ones: number) =>
      upTo(group + 1)
        .filter((cleared) => cleared <= ones && group - cleared <= size - ones)
        .map((cleared) => ones + group - 2 * cleared);
    return fewestMoves(0, next, (ones) => ones === size);
  },
  'two-chips': (q) =>
    lastOfTable(q.number(1), (levels, known) =>
      levels === 0
        ? 0
        : 1 + Math.min(...oneTo(levels).map((tried) => Math.max(tried - 1, known(levels - tried)))),
    ),
  'tunnel-crossing': (q) => quickestCrossing(q.numbers, []),
};
