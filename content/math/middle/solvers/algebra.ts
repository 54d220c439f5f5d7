import { span } from '../../../kit';
import {
  evaluate,
  holds,
  isClose,
  type Shown,
  type Solver,
  type Solvers,
} from '../../../testing/solver';
import {
  balances,
  computes,
  fits,
  isEquivalent,
  numbersOf,
  pairsOf,
  says,
  search,
  shared,
  valueAt,
} from './tools';

/** Reads a quadratic's coefficients off three of its values. */
function coefficients(equation: string, variables = {}) {
  const [left = '', right = '0'] = equation.split('=');
  const at = (x: number) =>
    evaluate(left, { ...variables, x }) - evaluate(right, { ...variables, x });
  const [a, b, c] = [(at(1) + at(-1)) / 2 - at(0), (at(1) - at(-1)) / 2, at(0)];
  return { a, b, c, discriminant: b * b - 4 * a * c };
}

/** Every root is a multiple of one over the leading coefficient, so trying those finds them all. */
function rootsOf(equation: string, variables = {}): number[] {
  const { a, b, c } = coefficients(equation, variables);
  return span(-20 * a, 20 * a)
    .map((top) => top / a)
    .filter((x) => Math.abs(a * x * x + b * x + c) < 1e-9);
}

const chosenRoot: Solver = (q) =>
  (says(q, 'larger') ? Math.max : Math.min)(...rootsOf(q.formula(0)));
const pointOf = (shown: Shown) => ({ x: shown.number(0), y: shown.number(1) });

export const ALGEBRA_SOLVERS: Solvers = {
  ...shared(
    isEquivalent,
    'like-terms monomials add-polynomials multiply-polynomials common-factor difference-of-squares reduce-algebraic add-algebraic',
  ),
  'm-power-laws': (q, options) => (says(q, 'Calculate') ? computes : isEquivalent)(q, options),
  'm-substitute': (q) => valueAt(q, 2, { a: valueAt(q, 0), b: valueAt(q, 1) }),
  'm-square-binomial': (q, options) =>
    says(q, 'Expand')
      ? isEquivalent(q, options)
      : fits((c) => coefficients(q.formula(1), { c }).discriminant === 0),
  'm-sum-and-product': (q) => {
    const [total, product] = [valueAt(q, 0), valueAt(q, 1)];
    const a = search((n) => n * (total - n) === product, -20);
    return valueAt(q, 2, { a, b: total - a });
  },
  'm-excluded-value': (q) => fits((x) => !Number.isFinite(valueAt(q, 1, { x }))),
  ...shared(chosenRoot, 'incomplete-quadratic solve-quadratic'),
  'm-discriminant': (q) =>
    says(q, 'equal roots')
      ? fits((k) => coefficients(q.formula(1), { k }).discriminant === 0)
      : coefficients(q.formula(0)).discriminant,
  'm-vieta': (q) => {
    const [x1, x2] = rootsOf(q.formula(0));
    return valueAt(q, 3, { x1, x2 });
  },
  'm-other-root': (q) => {
    const x = Number(/ is ([−\d]+)\./.exec(q.text)?.[1]?.replace('−', '-'));
    const k = search((n) => balances(q.formula(0), { x, k: n }), -90);
    return says(q, 'other root')
      ? (rootsOf(q.formula(0), { k }).find((root) => root !== x) ?? NaN)
      : k;
  },
  'm-linear-system': (q) => {
    const solves = (variables: { x: number; y: number }) =>
      q.formulas.slice(1).every((source) => balances(source, variables));
    if (says(q, 'pair')) return (option) => solves(pointOf(option));
    const [x, y] = pairsOf(span(-8, 8)).find(([a, b]) => solves({ x: a, y: b })) ?? [];
    return valueAt(q, 0, { x, y });
  },
  'm-linear-inequality': (q) => (option) =>
    span(-20, 20).every(
      (half) => holds(q.formula(0), { x: half / 2 }) === holds(option.formula(0), { x: half / 2 }),
    ),
  'm-function-value': (q) =>
    says(q, 'For which')
      ? fits((x) => valueAt(q, 1, { x }) === valueAt(q, 2))
      : valueAt(q, 0, { x: valueAt(q, 1) }),
  'm-point-on-line': (q) => (option) => balances(q.formula(0), pointOf(option)),
  'm-line-through-points': (q) => {
    const [x1, y1, x2, y2] = numbersOf(q);
    const [k, b] =
      pairsOf(span(-9, 9)).find(([m, n]) => m * x1 + n === y1 && m * x2 + n === y2) ?? [];
    return valueAt(q, -1, { k, b });
  },
  'm-quadrant': (q) =>
    ['III', 'IV', 'I', 'II'][
      Math.floor(Math.atan2(q.number(1), q.number(0)) / (Math.PI / 2)) + 2
    ] ?? '',
  'm-move-point': (q) => (option) => {
    const [[a, b, c, d], { x, y }] = [numbersOf(q), pointOf(option)];
    if (says(q, 'moves'))
      return x - a === (says(q, 'left') ? -c : c) && y - b === (says(q, 'down') ? -d : d);
    if (says(q, 'reflection'))
      return says(q, 'Ox') ? x === a && y + b === 0 : y === b && x + a === 0;
    if (says(q, 'Find the midpoint')) return x - a === c - x && y - b === d - y;
    return isClose((c + x) / 2, a) && isClose((d + y) / 2, b);
  },
};
