import { span, sum } from '../../kit';
import type { Shown, Solver, Solvers } from '../../testing/solver';
import { areDistinct, digitsOf, tally, tuples } from '../enumerate';
import { find, given, isTrue, least, lineOf, linesOf, numbersIn, only, valueOf } from './search';

const repeatsEvery = (row: unknown[], period: number) =>
  row.every((item, i) => i < period || item === row[i - period]);
const rowOf = (shown: Shown) => lineOf(shown, 1).replace(' …', '').split(' ');
const filled = (shown: Shown, item: string) => rowOf(shown).map((cell) => cell.replace('?', item));

const repeatingShape: Solver =
  (shown) =>
  ({ text }) =>
    span(1, Math.floor(rowOf(shown).length / 2)).some((period) =>
      repeatsEvery(filled(shown, text), period),
    );

function continued(shown: Shown) {
  const row = rowOf(shown);
  const period = least((n) => n > 0 && repeatsEvery(row, n));
  return span(0, shown.number(0) - 1).map((i) => row[i % period] ?? '');
}

const steps = (row: number[]) => row.slice(1).map((term, i) => term - (row[i] ?? 0));
const RULES: ((row: number[]) => boolean)[] = [
  (row) => repeatsEvery(steps(steps(row)), 1),
  (row) =>
    row.length > 5 &&
    [0, 1].every((side) => repeatsEvery(steps(row.filter((_, i) => i % 2 === side)), 1)),
  (row) =>
    steps(row)
      .slice(1)
      .every((step, i) => step === row[i]),
  (row) =>
    [2, 3].some((factor) =>
      repeatsEvery(
        row.slice(1).map((term, i) => term - factor * (row[i] ?? 0)),
        1,
      ),
    ),
];
/** An option passes if any familiar rule explains it, so a second reading would be caught. */
const anyRule: Solver =
  (shown) =>
  ({ text }) =>
    RULES.some((rule) => rule(numbersIn(filled(shown, text).join())));

/** Tries all values for the two shapes of a system whose last line asks for one of them. */
const shapeSystem: Solver = (shown) => {
  const [shapes, asked] = [[...new Set(shown.text.match(/[●▲■★◆]/g))], lineOf(shown, -1).charAt(0)];
  const holds = (line: string, values: number[]) => {
    const [left = '', right] = line.split(' = ');
    return (
      sum(left.split(' + ').map((shape) => values[shapes.indexOf(shape)] ?? NaN)) === Number(right)
    );
  };
  const lines = linesOf(shown).slice(1, -1);
  return only(
    tuples(span(1, 20), 2)
      .filter((values) => lines.every((line) => holds(line, values)))
      .map((values) => values[shapes.indexOf(asked)] ?? NaN),
  );
};

const scales: Solver = (shown) => {
  const [, unit = '', load = ''] = /many (.) balance (.+)\?/.exec(shown.text) ?? [];
  const shapes = [...new Set(shown.text.match(/[●▲■★◆]/g))].filter((shape) => shape !== unit);
  const weigh = (pan: string, weights: number[]) =>
    sum([...pan].map((shape) => weights[shapes.indexOf(shape)] ?? 1));
  const balances = linesOf(shown)
    .slice(1, -1)
    .map((line) => line.split(' = '));
  return only(
    tuples(span(1, 25), shapes.length)
      .filter((w) => balances.every(([a = '', b = '']) => weigh(a, w) === weigh(b, w)))
      .map((w) => weigh(load, w)),
  );
};

function withStar(shown: Shown, source: string): string {
  const rule = lineOf(shown, 0).split(' = ')[1]?.slice(0, -1) ?? '';
  const once = source.replace(
    /\(?(\d+) ★ (\d+)\)?/,
    (_, a, b) => `${valueOf(rule.replaceAll('a', a).replaceAll('b', b))}`,
  );
  return once === source ? source : withStar(shown, once);
}

export const PATTERN_SOLVERS: Solvers = {
  'shape-next': repeatingShape,
  'shape-gap': repeatingShape,
  'shape-far': (shown) => continued(shown).at(-1) ?? '',
  'shape-count': (shown) =>
    tally(continued(shown), (shape) => shown.text.includes(`many ${shape}`)),
  'arrow-turns':
    (shown) =>
    ({ text }) => {
      const turns = steps(filled(shown, text).map((arrow) => '↑→↓←'.indexOf(arrow))).map(
        (turn) => (turn + 4) % 4,
      );
      return repeatsEvery(turns, turns.length > 6 ? 2 : 1);
    },
  'shape-analogy': (shown) => {
    const [from = '', to = ''] = lineOf(shown, 1).split(' → ');
    return [...to].map((shape) => lineOf(shown, 2)[from.indexOf(shape)]).join('');
  },
  'step-next': anyRule,
  'zigzag-steps': anyRule,
  'growing-steps': anyRule,
  'two-sequences': anyRule,
  'sum-of-two': anyRule,
  'multiply-add': anyRule,
  'rule-breaker':
    ({ numbers }) =>
    ({ amount }) =>
      span(0, 120).some((other) =>
        repeatsEvery(steps(numbers.map((n) => (n === amount ? other : n))), 1),
      ),
  'staircase-term': (shown) =>
    span(1, 30).flatMap((n) => Array<number>(n).fill(n))[shown.number(-1) - 1] ?? NaN,
  'hidden-cycle': given(([start, factor, place]) =>
    span(2, place).reduce((n) => factor * sum(digitsOf(n)), start),
  ),
  'shape-sums': shapeSystem,
  'mirrored-sums': shapeSystem,
  'balance-chain': scales,
  'balance-remove': scales,
  'number-analogy': ({ numbers, number }) =>
    only(
      tuples(span(-9, 9), 2)
        .filter(([m = 0, c = 0]) => [0, 2, 4].every((i) => m * number(i) + c === numbers[i + 1]))
        .map(([m = 0, c = 0]) => m * number(6) + c),
    ),
  'think-backwards': (shown) => {
    const chain = lineOf(shown, 1).split(' → ');
    return find(
      (n) =>
        chain.slice(1, -1).reduce((value, step) => valueOf(`${value} ${step}`), n) ===
        Number(chain.at(-1)),
      30,
    );
  },
  'invented-operation': (shown) =>
    Number(withStar(shown, lineOf(shown, 1).replace('Work out ', ''))),
  'operation-unknown': (shown) =>
    find((x) => isTrue(withStar(shown, lineOf(shown, 1).slice(8).replace('x', `${x}`))), 25),
  'hidden-digit': (shown) =>
    find((digit) => isTrue(lineOf(shown, 1).replaceAll('■', `${digit}`)), 9),
  'letter-sum': (shown) => {
    const [line, letters] = [lineOf(shown, 1), [...new Set(lineOf(shown, 1).match(/[A-C]/g))]];
    const solutions = tuples(span(0, 9), letters.length)
      .filter(areDistinct)
      .filter((code) => {
        const values = numbersIn(
          line.replace(/[A-C]/g, (letter) => `${code[letters.indexOf(letter)]}`),
        );
        return sum(values.slice(0, -1)) === values.at(-1);
      });
    return only(solutions.map((code) => code[letters.indexOf(lineOf(shown, 2).charAt(0))] ?? NaN));
  },
  'missing-signs':
    (shown) =>
    ({ text }) =>
      isTrue(text.split(' ').reduce((line, sign) => line.replace('□', sign), lineOf(shown, 1))),
};
