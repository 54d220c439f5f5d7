import {
  about,
  agree,
  bisect,
  contains,
  curve,
  evaluate,
  givenValue,
  greatest,
  has,
  integrate,
  leftOf,
  near,
  numbersIn,
  rightOf,
  sameAs,
  six,
  slope,
  steps,
  where,
  type Curve,
  type Shown,
  type Solver,
  type Solvers,
} from './tools';

const first = (q: Shown) => curve(q.formula(0));
const byDerivative: Solver = (q) => sameAs(slope(first(q)));
const bySlopeAtLast: Solver = (q) => about(slope(first(q))(q.number(-1)));
const isPrimitive = (q: Shown, option: Shown) => agree(slope(first(option)), first(q));

const byApproach: Solver = (q) => {
  const [, target = '', body = ''] = /\\to (.*?)\} (.*)/.exec(q.formula(0)) ?? [];
  const f = curve(body);
  return about(
    target.includes('infty') ? f(1e7) : (f(Number(target) + 1e-4) + f(Number(target) - 1e-4)) / 2,
    1e-4,
  );
};

function integralOf(source: string, a = 0): number {
  const [, from = '', to = '', body = ''] =
    /\\int_\{(.*?)\}\^\{(.*?)\} (.*)\\,dx/.exec(source) ?? [];
  return integrate(curve(body), evaluate(from), evaluate(to, { a }), 400);
}
const byIntegral: Solver = (q) => about(integralOf(q.formula(0)), 1e-3);

export const CALCULUS_SOLVERS: Solvers = {
  's-limit-substitution': byApproach,
  's-limit-cancelling': byApproach,
  's-limit-infinity': byApproach,
  's-limit-sine': byApproach,
  's-limit-conjugate': byApproach,
  's-limit-laws': (q) =>
    evaluate(
      q
        .formula(2)
        .replace(/^.*?\} /, '')
        .replaceAll('(x)', ''),
      { f: givenValue(q, 0), g: givenValue(q, 1) },
    ),
  's-continuity': (q) => {
    const x = six(numbersIn(q.formula(1)))[0];
    return where((k) => near(first(q)(x - 1e-6), evaluate(rightOf(q.formula(2)), { k, x }), 1e-4));
  },

  's-derivative-power': byDerivative,
  's-derivative-at-point': bySlopeAtLast,
  's-chain-rule': byDerivative,
  's-quotient-rule': bySlopeAtLast,
  's-product-rule': bySlopeAtLast,
  's-derivative-parameter': (q) =>
    where((k) =>
      near(slope((x) => evaluate(rightOf(q.formula(0)), { k, x }))(q.number(-2)), q.number(-1)),
    ),
  's-tangent-slope': bySlopeAtLast,
  's-tangent-line': (q) => (option) =>
    [0, 1e-5].every((step) =>
      near(first(option)(q.number(-1) + step), first(q)(q.number(-1) + step), 1e-8),
    ) && near(slope(first(option))(0), slope(first(q))(q.number(-1))),
  's-motion-derivative': (q) => {
    const place = curve(q.formula(0), 't');
    if (has(q, 'zero')) return about(place(bisect(slope(place), 0, 20)));
    return about(
      (has(q, 'acceleration') ? slope(slope(place, 0.01), 0.01) : slope(place))(q.number(-1)),
    );
  },
  's-touching-line': (q) => {
    const apart =
      (c: number): Curve =>
      (x) =>
        curve(q.formula(1))(x) - evaluate(rightOf(q.formula(0)), { c, x });
    return where((value) =>
      near(has(q, 'parallel') ? slope(apart(0))(value) : greatest(apart(value), -6, 6), 0),
    );
  },
  's-tangent-triangle': (q) => {
    const [x, k] = [q.number(-1), slope(first(q))(q.number(-1))];
    const height = first(q)(x) - k * x;
    return about((height * height) / (-2 * k));
  },
  's-critical-point': (q) => where((x) => near(slope(first(q))(x), 0)),
  's-extremum-point': (q) => {
    const rate = has(q, 'derivative') ? first(q) : slope(curve(q.formula(1)));
    const sign = has(q, 'maximum') ? 1 : -1;
    return where((x) => sign * rate(x - 0.1) > 0 && sign * rate(x + 0.1) < 0);
  },
  's-decreasing-interval': (q) => (option) =>
    steps(-9.5, 9.5).every((x) => contains(option.formula(0), x) === slope(first(q))(x) < 0),
  's-greatest-on-segment': (q) => greatest(first(q), q.number(-2), q.number(-1), 0.125),
  's-optimisation': (q) => {
    const size = q.number(0);
    return greatest((x) => x * (size - 2 * x) ** (has(q, 'box') ? 2 : 1), 0, size / 2, 0.25);
  },

  's-antiderivative': (q) => (option) => isPrimitive(q, option),
  's-definite-integral': byIntegral,
  's-antiderivative-point': (q) => (option) =>
    isPrimitive(q, option) && near(first(option)(q.number(-2)), q.number(-1)),
  's-integral-special': byIntegral,
  's-integral-limit': (q) => where((a) => near(integralOf(leftOf(q.formula(1)), a), q.number(-1))),
  's-integral-modulus': byIntegral,
  's-area-under-graph': (q) =>
    about(integrate((x) => Math.abs(first(q)(x)), q.number(-2), q.number(-1))),
  's-distance-by-integral': (q) =>
    about(integrate(curve(q.formula(0), 't'), q.number(-2), q.number(-1))),
  's-area-between': (q) =>
    about(integrate((x) => Math.max(0, curve(q.formula(1))(x) - first(q)(x)), -5, 10, 60)),
  's-volume-of-revolution': (q) =>
    about(integrate((x) => Math.PI * first(q)(x) ** 2, 0, q.number(-1))),
};
