import { span, sum } from '../../kit';
import { pairsOf, subsets, tally, tuples } from '../../logic/enumerate';
import { find, given, least, reachable, remembered } from '../../logic/solvers/search';
import type { Solvers } from '../../testing/solver';

const sidesOfRow = (squares: number) =>
  span(1, squares).flatMap((x) => [`top${x}`, `bottom${x}`, `wall${x - 1}`, `wall${x}`]);

/** Rounds of cooking, where the state is how many sides each qutab still needs. */
const rounds = remembered<number[], number>((sides, again) => {
  const raw = sides.filter(Boolean);
  if (raw.length < 2) return sum(raw);
  return (
    1 +
    Math.min(
      ...pairsOf(span(0, raw.length - 1)).map((pan) =>
        again(raw.map((n, i) => n - +pan.includes(i)).sort()),
      ),
    )
  );
});

export const PACK_SOLVERS: Solvers = {
  'o-even-shares': given(([lead]) => find((moved) => 20 + lead - moved === 20 + moved)),
  'o-cats-and-fish': given(([cats, fish, minutes, moreCats, moreFish]) =>
    find((time) => time * moreCats * fish === moreFish * cats * minutes),
  ),
  'o-nested-boxes': given(
    ([middle, small]) => ['big', ...span(1, middle).flatMap(() => span(0, small))].length,
  ),
  'o-stick-squares': given(([squares]) => new Set(sidesOfRow(squares)).size),
  'o-joined-tables': given(([guests]) =>
    least(
      (tables) =>
        tally(
          sidesOfRow(tables),
          (side) => tally(sidesOfRow(tables), (other) => other === side) === 1,
        ) >= guests,
    ),
  ),
  'o-lost-leaves': given(
    ([before, after]) =>
      new Set(span(before + 1, after - 1).map((page) => Math.ceil(page / 2))).size,
  ),
  'o-dice-tower': given(([total, count, top]) =>
    sum([total - top, ...span(2, count).flatMap((face) => [face, total - face])]),
  ),
  'o-largest-left': given(([value]) =>
    Math.max(
      ...subsets([...`${value}`])
        .filter((kept) => kept.length === 3)
        .map((kept) => +kept.join('')),
    ),
  ),
  'o-bottle-swap': given(
    ([price, bottles]) =>
      reachable(bottles, (empty) => (empty < price ? [] : [empty - price + 1])).length - 1,
  ),
  'o-mirror-mileage': given(([now]) =>
    least((km) => [...`${now + km}`].reverse().join('') === `${now + km}`),
  ),
  'o-keys-and-locks': given(([locks]) =>
    sum(span(1, locks).map((keys) => least((failures) => keys - failures === 1))),
  ),
  'o-gloves-in-dark': given(
    ([red, blue]) =>
      1 +
      Math.max(
        ...tuples(span(0, 6), 4)
          .filter(
            ([a = 0, b = 0, c = 0, d = 0]) =>
              Math.max(a, b) <= red && Math.max(c, d) <= blue && a * b === 0 && c * d === 0,
          )
          .map(sum),
      ),
  ),
  'o-qutab-pan': given(([minutes, count]) => minutes * rounds(span(1, count).map(() => 2))),
  'o-no-lonely-seat': given(([chairs]) =>
    Math.min(
      ...subsets(span(1, chairs))
        .filter((taken) =>
          span(1, chairs).every((chair) => taken.some((other) => Math.abs(other - chair) < 2)),
        )
        .map(({ length }) => length),
    ),
  ),
  'o-small-boat': given(([adults]) => {
    const banks = reachable([adults, 2, -1], ([big = 0, small = 0, way = 0]) =>
      [
        [big + way, small, -way],
        [big, small + way, -way],
        [big, small + 2 * way, -way],
      ].filter(([a = 0, c = 0]) => a >= 0 && a <= adults && c >= 0 && c <= 2),
    );
    return banks.find(({ state }) => String(state) === '0,0,1')?.steps ?? NaN;
  }),
  'o-any-handful': given(([total, withRed, withBlue]) =>
    find((red) => total - red < withRed && red < withBlue, total),
  ),
};
