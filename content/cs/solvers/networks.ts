import type { Solvers } from '../../testing/solver';
import { all, find, first, leastSuch, numberAt, numbersIn, subsetsOf, total } from './reading';

const roadsIn = (text: string) =>
  all(text, /(\w)–(\w): (\d+)/g).map(([a = '', b = '', length]) => ({
    a,
    b,
    length: Number(length),
  }));

/** Relaxes every road until nothing can improve. */
function distancesFromA(roads: ReturnType<typeof roadsIn>): Map<string, number> {
  const known = new Map([['A', 0]]);
  for (const { a, b, length } of roads.flatMap(() => roads)) {
    for (const [from, to] of [
      [a, b],
      [b, a],
    ] as const) {
      const through = (known.get(from) ?? Infinity) + length;
      if (through < (known.get(to) ?? Infinity)) known.set(to, through);
    }
  }
  return known;
}

export const NETWORK_SOLVERS: Solvers = {
  'link-count': ({ text }) => first(text, /: (.+)\./).split(first(text, /into (\w)/)).length - 1,
  'shortest-route': ({ text }) =>
    distancesFromA(roadsIn(text)).get(first(text, /A to (\w)/)) ?? NaN,
  'route-count': ({ text }) => {
    const [goal, closed] = find(text, /A to (\w)(?: and avoid (\w))?/);
    const roads = all(text, /(\w)→(\w)/g).filter(([, to]) => to !== closed);
    const from = (here?: string): number =>
      here === goal
        ? 1
        : total(roads.filter(([start]) => start === here).map(([, to]) => from(to)));
    return from('A');
  },
  'cheapest-network': ({ text }) => {
    const roads = roadsIn(text);
    const size = distancesFromA(roads).size;
    const trees = subsetsOf(roads).filter(
      (some) => some.length === size - 1 && distancesFromA(some).size === size,
    );
    return Math.min(...trees.map((tree) => total(tree.map(({ length }) => length))));
  },
  'valid-address':
    () =>
    ({ text }) =>
      numbersIn(text).some((part) => part.toString(2).length > 8),
  'address-in-binary': ({ text }) => parseInt(first(text, /([01]{8})/), 2),
  'network-address': ({ text }) => {
    const parts = numbersIn(text);
    return parts
      .slice(0, 4)
      .map((part, place) => part & (parts[place + 4] ?? 0))
      .join('.');
  },
  'subnet-size': ({ text }) => {
    if (text.includes('must hold'))
      return leastSuch((ones) => 2 ** (32 - ones) - 2 < numberAt(text, /hold (\d+)/)) - 1;
    return numbersIn(text).reduce((count, part) => count * (256 - part), 1) - 2;
  },
};
