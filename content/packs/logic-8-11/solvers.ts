import { span, sum } from '../../kit';
import { orderings, pairsOf, tally, truthTables, tuples } from '../../logic/enumerate';
import { find, given, least, only, reachable, remembered } from '../../logic/solvers/search';
import type { Solvers } from '../../testing/solver';

const bestScore = remembered<number, number>((pile, again) =>
  Math.max(
    0,
    ...span(1, pile - 1).map((part) => part * (pile - part) + again(part) + again(pile - part)),
  ),
);

const winsTwoPiles = remembered<[number, number], boolean>(([a, b], again) =>
  span(1, Math.max(a, b)).some(
    (n) =>
      (n <= a && !again([a - n, b])) ||
      (n <= b && !again([a, b - n])) ||
      (n <= a && n <= b && !again([a - n, b - n])),
  ),
);

type Road = [number, number];
function mostRoads([road, ...rest]: Road[], built: Road[]): number {
  if (!road) return built.length;
  const neighbours = (town: number) => built.filter((ends) => ends.includes(town)).flat();
  const closesTriangle = neighbours(road[0]).some((town) => neighbours(road[1]).includes(town));
  return Math.max(mostRoads(rest, built), closesTriangle ? 0 : mostRoads(rest, [...built, road]));
}

export const PACK_SOLVERS: Solvers = {
  'q-chained-switches': given(([lamps]) =>
    tally(truthTables(lamps), (row) => row.every((isOn, i) => !isOn || row[i + 1] !== false)),
  ),
  'q-who-played-whom': given(([a, b, c]) => find((shared) => a - shared + (b - shared) === c)),
  'q-mixed-neighbours': given(([size]) =>
    only(
      truthTables(size)
        .filter(
          (ring) =>
            ring.includes(true) &&
            ring.every((isKnight, i) => isKnight === (ring.at(i - 1) !== ring[(i + 1) % size])),
        )
        .map((ring) => tally(ring, Boolean)),
    ),
  ),
  'q-ants-on-stick': given(
    ([left, right]) =>
      reachable('>'.repeat(left) + '<'.repeat(right), (ants) => [ants.replace('><', '<>')]).length -
      1,
  ),
  'q-all-differences': ({ numbers }) => {
    const board = new Set(numbers);
    for (const a of board) for (const b of [...board]) if (a !== b) board.add(Math.abs(a - b));
    return board.size;
  },
  'q-wrong-hats': given(([guests, own]) =>
    tally(orderings(span(0, guests - 1)), (hats) => tally(hats, (hat, i) => hat === i) === own),
  ),
  'q-unpayable-sum': given(([a, b]) =>
    Math.max(
      ...span(1, 200).filter((amount) =>
        span(0, Math.floor(amount / b)).every((n) => (amount - n * b) % a !== 0),
      ),
    ),
  ),
  'q-split-scores': given(([stones]) => bestScore(stones)),
  'q-no-doubles': given(([from, to]) => {
    const best = (n: number): number => (n > to ? 0 : Math.max(1 + best(4 * n), best(2 * n)));
    return sum(
      span(from, to)
        .filter((n) => n % 2 === 1)
        .map(best),
    );
  }),
  'q-muddy-faces': given(([size, muddy]) => {
    // Each quiet bell rules out the worlds in which someone would have been sure.
    let worlds = span(1, 2 ** size - 1);
    const isSure = (world: number) =>
      span(0, size - 1).some((i) => (world >> i) & 1 && !worlds.includes(world ^ (1 << i)));
    let bell = 1;
    for (; !isSure(2 ** muddy - 1); bell += 1) worlds = worlds.filter((world) => !isSure(world));
    return bell;
  }),
  'q-no-triangles': given(([towns]) => mostRoads(pairsOf(span(1, towns)), [])),
  'q-spoiled-barrel': given(([strips, days]) => {
    const barrels = (clean: number, left: number): number =>
      left === 0
        ? 1
        : sum(truthTables(clean).map((stays) => barrels(tally(stays, Boolean), left - 1)));
    return barrels(strips, days);
  }),
  'q-both-pans': ({ numbers }) => {
    const runs = span(0, 100).map((extra) => {
      const weights = [...numbers, extra];
      const masses = new Set(
        tuples([-1, 0, 1], weights.length).map((pans) =>
          sum(weights.map((weight, i) => weight * (pans[i] ?? 0))),
        ),
      );
      return least((mass) => !masses.has(mass));
    });
    return find((extra) => runs[extra] === Math.max(...runs));
  },
  'q-pirate-gold': given(
    ([pirates, coins]) =>
      span(2, pirates).reduce(
        (next, crew) => {
          const bought = [...next.keys()]
            .sort((a, b) => (next[a] ?? 0) - (next[b] ?? 0))
            .slice(0, Math.ceil(crew / 2) - 1);
          const offers = next.map((share, i) => (bought.includes(i) ? share + 1 : 0));
          return [coins - sum(offers), ...offers];
        },
        [coins],
      )[0] ?? NaN,
  ),
  'q-queen-home': given(([pile]) => find((other) => !winsTwoPiles([pile, other]), 30)),
  'q-many-winners': given(([teams, wins]) =>
    Math.max(
      ...span(1, teams).filter(
        (top) => tally(pairsOf(span(1, teams)), ([a]) => a <= top) >= top * wins,
      ),
    ),
  ),
};
