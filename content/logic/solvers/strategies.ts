import { span, sum } from '../../kit';
import type { Solver, Solvers } from '../../testing/solver';
import { pairsOf } from '../enumerate';
import { find, given, numbersIn, only, remembered } from './search';

/** One more than the largest handful that misses the goal. */
const worstCase =
  (isMet: (hand: number[], wanted: number) => boolean): Solver =>
  ({ text, number }) => {
    const hands = numbersIn(text.split('.')[0] ?? '').reduce<number[][]>(
      (all, count) => all.flatMap((hand) => span(0, count).map((taken) => [...hand, taken])),
      [[]],
    );
    const wanted = number(-1);
    return (
      1 + hands.reduce((most, hand) => (isMet(hand, wanted) ? most : Math.max(most, sum(hand))), 0)
    );
  };

const weighingsFor = remembered<number, number>((coins, again) =>
  coins < 2
    ? 0
    : 1 +
      Math.min(
        ...span(1, Math.floor(coins / 2)).map((pan) =>
          Math.max(again(pan), again(coins - 2 * pan)),
        ),
      ),
);

const winsPiles = remembered<number[], boolean>((piles, again) =>
  piles.some((pile, i) =>
    span(0, pile - 1).some((left) => !again(piles.map((n, j) => (i === j ? left : n)).sort())),
  ),
);

const gamesOf = (teams: number) => pairsOf(span(1, teams)).length;

export const STRATEGY_SOLVERS: Solvers = {
  'sure-of-red': worstCase(([red = 0], wanted) => red >= wanted),
  'sure-of-each': worstCase((hand) => !hand.includes(0)),
  'sure-of-match': worstCase((hand, wanted) => Math.max(...hand) >= wanted),
  'heavy-coin': given(([coins]) => weighingsFor(coins)),
  'false-bag': given(([bags, light, heavy, , , total]) =>
    find((bag) => sum(span(1, bags).map((n) => n * (n === bag ? light : heavy))) === total, bags),
  ),
  'winning-take': given(([stones, fewest, most], text) => {
    const wins = remembered<number, boolean>((left, again) =>
      left === 0
        ? text.includes('loses')
        : span(fewest, Math.min(most, left)).some((take) => !again(left - take)),
    );
    return only(span(fewest, most).filter((take) => !wins(stones - take)));
  }),
  'level-the-piles': ({ numbers }) => {
    const big = Math.max(...numbers);
    return find(
      (take) => take > 0 && !winsPiles(numbers.map((pile) => (pile === big ? big - take : pile))),
      big,
    );
  },
  'round-robin': given(([count], text) => {
    const games = (teams: number) => gamesOf(teams) * (text.includes('twice') ? 2 : 1);
    return text.includes('many teams') ? find((teams) => games(teams) === count, 35) : games(count);
  }),
  knockout: given(([teams, left]) => find((games) => span(1, teams).slice(games).length === left)),
  'draws-from-points': given(([teams, points, win, draw]) =>
    find((draws) => 2 * draw * draws + win * (gamesOf(teams) - draws) === points),
  ),
};
