import { span, sum } from '../../../kit';
import { evaluate, holds, isClose, type Shown, type Solvers } from '../../../testing/solver';
import {
  balances,
  computes,
  countWhere,
  fits,
  numbersOf,
  orderings,
  says,
  search,
  shared,
  solvesForX,
  valueAt,
} from './tools';

const divisorsOf = (n: number) => span(1, n).filter((d) => n % d === 0);
const commonDivisor = (a: number, b: number) =>
  Math.max(...divisorsOf(a).filter((d) => b % d === 0));
const commonMultiple = (numbers: number[]) => search((m) => numbers.every((n) => m % n === 0));
const digitsUpTo = (pages: number) => span(1, pages).join('').length;
const extreme = (q: Shown, values: number[]) =>
  (says(q, 'greatest') ? Math.max : Math.min)(...values);

export const ARITHMETIC_SOLVERS: Solvers = {
  ...shared(
    computes,
    'expanded-form order-of-operations clever-calculation squares-and-cubes simplify-fraction mixed-number add-fractions multiply-fractions add-decimals multiply-decimals fraction-to-decimal simplify-ratio add-integers multiply-integers signed-fractions power-value negative-power standard-form quick-squares root-value simplify-root add-roots multiply-roots rationalise',
  ),
  'm-digit-value': (q) => {
    const [digit, n] = numbersOf(q);
    return n - Number(String(n).replace(String(digit), '0'));
  },
  'm-round-natural': (q) => {
    const step = says(q, 'thousand') ? 1000 : says(q, 'hundred') ? 100 : 10;
    const round = (n: number) =>
      search((m) => m % step === 0 && 2 * (n - m) < step, n - step, n + step);
    const [n] = numbersOf(q);
    return says(q, 'greatest') ? search((m) => round(m + 1) > n, n, n + step) : round(n);
  },
  'm-digit-cards': (q) => {
    const made = orderings(q.numbers)
      .filter(([first]) => first !== 0)
      .map((digits) => Number(digits.join('')));
    const [least, most] = [Math.min(...made), Math.max(...made)];
    if (says(q, 'last three')) return Number(String(least).slice(-3));
    return says(q, 'sum') ? most + least : most - least;
  },
  'm-page-numbers': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'top of page')) return span(a, b).length;
    return says(q, 'magazine') ? digitsUpTo(a) : fits((pages) => digitsUpTo(pages) === a);
  },
  'm-remainder': (q) => {
    const [a, b, left] = numbersOf(q);
    if (!says(q, 'dividend')) return a % b;
    return fits(
      (n) => Math.floor(n / a) === b && (says(q, 'as large') ? (n + 1) % a === 0 : n % a === left),
    );
  },
  'm-school-trip': (q) => {
    const [pupils, teachers, seats] = numbersOf(q);
    const buses = search((n) => n * seats >= pupils + teachers);
    return says(q, 'empty') ? buses * seats - pupils - teachers : buses;
  },
  ...shared(
    (q) =>
      extreme(
        q,
        q.formulas.map((source) => evaluate(source)),
      ),
    'compare-fractions compare-roots',
  ),
  'm-number-line': (q) => {
    const [start, end, count, taken] = numbersOf(q);
    return fits(
      (n) => (n - start) * (says(q, 'marks') ? count + 1 : count) === (end - start) * taken,
    );
  },
  'm-compare-decimals': (q) => extreme(q, q.numbers),
  'm-divisible': (q) => fits((n) => n % q.number(0) === 0),
  'm-missing-digit': (q) =>
    Math.max(
      ...span(0, 9).filter(
        (d) => Number(q.formula(0).replace('\\square', `${d}`)) % q.number(-1) === 0,
      ),
    ),
  'm-prime-number': () => fits((n) => divisorsOf(n).length === 2),
  'm-count-divisors': (q) => divisorsOf(q.number(0)).length,
  'm-greatest-divisor': (q) => commonDivisor(q.number(0), q.number(1)),
  'm-least-multiple': (q) => {
    const [divisor, multiple, one] = numbersOf(q);
    if (!says(q, 'the other')) return commonMultiple(q.numbers);
    return fits(
      (n) =>
        commonDivisor(one, n) === divisor && search((k) => (k * one) % n === 0) * one === multiple,
    );
  },
  'm-novruz-trays': (q) => {
    const trays = commonDivisor(q.number(0), q.number(1));
    return says(q, 'on each') ? sum(q.numbers) / trays : trays;
  },
  'm-buses-meet': (q) => commonMultiple(q.numbers),
  'm-absolute-value': (q) =>
    says(q, 'root') ? search((x) => balances(q.formula(0), { x }), -99) : valueAt(q, 0),
  'm-integers-between': (q) => {
    const inside = span(-99, 99).filter((x) => holds(q.formula(0), { x }));
    return says(q, 'sum') ? sum(inside) : inside.length;
  },
  'm-integer-solutions': (q) => countWhere(span(-40, 40), (x) => holds(q.formula(0), { x })),
  'm-recurring-decimal': (q) => {
    const [, shown = '', period = ''] = /decimal ([\d.]+)….* is (\d+)/.exec(q.text) ?? [];
    return Number(shown + period.repeat(15));
  },
  'm-last-digit': (q) => Number(String(BigInt(q.number(0)) ** BigInt(q.number(1))).at(-1)),
  'm-estimate-root': (q) => search((n) => n + 1 >= valueAt(q, 0)),
  'm-square-garden': (q) => {
    const [a, b] = numbersOf(q);
    return fits((n) => (says(q, 'fence') ? isClose((n / 4) ** 2, a) : n * n === a * b));
  },
  ...shared(
    solvesForX,
    'natural-equation equivalent-fraction fraction-equation proportion linear-equation root-equation rational-equation',
  ),
};
