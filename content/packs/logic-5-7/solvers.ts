import { span, sum } from '../../kit';
import { orderings, pairsOf, subsets, tally, truthTables } from '../../logic/enumerate';
import { find, given, least, only, reachable, remembered } from '../../logic/solvers/search';
import type { Solvers } from '../../testing/solver';

const stepsTo = <State>(goal: State, states: { state: State; steps: number }[]) =>
  states.find(({ state }) => String(state) === String(goal))?.steps ?? NaN;

export const PACK_SOLVERS: Solvers = {
  'l-most-sundays': given(([days]) =>
    Math.max(...span(0, 6).map((start) => tally(span(1, days), (day) => day % 7 === start))),
  ),
  'l-birthday-month': given(([pupils]) => least((most) => most * 12 >= pupils)),
  'l-three-neighbours': given(([total, first, place, value]) =>
    find(
      (third) =>
        span(4, place)
          .reduce(
            (row) => [...row, total - sum(row.slice(-2))],
            [first, total - first - third, third],
          )
          .at(-1) === value,
      30,
    ),
  ),
  'l-friends-both-ways': given(([pupils, perBoy, perGirl]) =>
    find((boys) => boys * perBoy === (pupils - boys) * perGirl),
  ),
  'l-peaceful-kings': given(([height, width]) => {
    const columns = subsets(span(1, height)).filter((cells) =>
      cells.every((cell) => !cells.includes(cell + 1)),
    );
    const best = remembered<number[], number>(([left = 0, ...before], again) =>
      left === 0
        ? 0
        : Math.max(
            ...columns
              .filter((cells) => cells.every((a) => before.every((b) => Math.abs(a - b) > 1)))
              .map((cells) => cells.length + again([left - 1, ...cells])),
          ),
    );
    return best([width]);
  }),
  'l-shared-bread': given(([a, b, paid]) => (paid * (a - (a + b) / 3)) / ((a + b) / 3)),
  'l-reverse-the-shelf': given(([books]) =>
    stepsTo(
      span(1, books),
      reachable(span(1, books).reverse(), (shelf) =>
        span(0, books - 2).map((i) => [
          ...shelf.slice(0, i),
          ...shelf.slice(i, i + 2).reverse(),
          ...shelf.slice(i + 2),
        ]),
      ),
    ),
  ),
  'l-forbidden-sum': given(([from, to, total]) =>
    Math.max(
      ...subsets(span(from, to))
        .filter((some) => pairsOf(some).every(([a, b]) => a + b !== total))
        .map(({ length }) => length),
    ),
  ),
  'l-ring-tower': given(([rings]) =>
    stepsTo(
      Array<number>(rings).fill(2),
      reachable(Array<number>(rings).fill(0), (pegs) =>
        pegs.flatMap((peg, ring) =>
          [0, 1, 2]
            .filter((to) => pegs.slice(0, ring).every((other) => other !== peg && other !== to))
            .map((to) => pegs.map((at, i) => (i === ring ? to : at))),
        ),
      ),
    ),
  ),
  'l-ring-of-accusers': given(([size]) =>
    Math.min(
      ...truthTables(size)
        .filter((ring) =>
          ring.every((isKnight, i) => isKnight === (!ring.at(i - 1) && !ring[(i + 1) % size])),
        )
        .map((ring) => tally(ring, Boolean)),
    ),
  ),
  'l-false-sentences': given(([count]) =>
    find((truths) => tally(span(1, count), (claim) => count - truths >= claim) === truths, count),
  ),
  'l-doubling-gifts': given(
    ([end]) =>
      [2, 1, 0].reduce(
        (piles, giver) =>
          piles.map((pile, i) => (i === giver ? (pile + sum(piles)) / 2 : pile / 2)),
        [end, end, end],
      )[0] ?? NaN,
  ),
  'l-triangle-corners': given(([from, to, side]) =>
    only(
      orderings(span(from, to))
        .filter((ring) => [0, 2, 4].every((i) => sum([...ring, ...ring].slice(i, i + 3)) === side))
        .map((ring) => sum(ring.filter((_, i) => i % 2 === 0))),
    ),
  ),
  'l-diagonal-squares': given(
    ([a, b]) =>
      new Set(
        span(1, a * b).map(
          (step) => `${Math.floor((step - 0.5) / a)} ${Math.floor((step - 0.5) / b)}`,
        ),
      ).size,
  ),
  'l-join-the-chain': given(([pieces, links]) =>
    least((opened) => opened >= pieces - Math.floor(opened / links) - 1),
  ),
  'l-clock-meetings': given(([from, , to]) => {
    const laps = (minute: number) => Math.floor((minute * 6 - minute / 2) / 360);
    return tally(span(from * 60 + 1, to * 60), (minute) => laps(minute) > laps(minute - 1));
  }),
};
