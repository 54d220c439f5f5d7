import {
  about,
  agree,
  bisect,
  byRootSum,
  bySolutionCount,
  bySolutionSet,
  bySubstitution,
  byValue,
  curve,
  evaluate,
  gap,
  greatest,
  has,
  holds,
  isAt,
  isSetOf,
  leftOf,
  near,
  numbersIn,
  rightOf,
  sameAs,
  six,
  slope,
  steps,
  total,
  where,
  wholeSolutions,
  type Curve,
  type Shown,
  type Solver,
  type Solvers,
} from './tools';

const first = (q: Shown) => curve(q.formula(0));
const zeroOf = (f: Curve) => bisect(f, -300, 300);
const turningPoint = (q: Shown) => zeroOf(slope(first(q), 0.5));
const asPower: Solver = (q) => sameAs(curve(q.formula(0), 'a'), 'a');

/** Options are tried as the progression's term or sum, after finding it by search. */
function progression(q: Shown, next: (term: number, step: number) => number): number[] {
  const givens = q.formulas.slice(1, 3).map((source) => ({
    source,
    at: numbersIn(leftOf(source))[0],
    value: evaluate(rightOf(source)),
  }));
  for (const start of steps(-40, 40)) {
    for (const step of steps(-7, 7)) {
      const terms = [start];
      while (terms.length < 30) terms.push(next(terms.at(-1) ?? 0, step));
      if (givens.every(({ at, value }) => (at ? terms[at - 1] : step) === value)) return terms;
    }
  }
  throw new Error('No progression fits');
}
const added = (term: number, step: number) => term + step;
const multiplied = (term: number, step: number) => term * step;
const termAsked = (q: Shown, terms: number[]) => terms[q.number(-1) - 1] ?? NaN;

/** A formula in i is a polynomial, so its values at the real points below fix it. */
function complexValue(source: string): [number, number] {
  const lowered = source.replace(
    /i\^\{(\d+)\}/g,
    (_, exponent: string) => `(${'i'.repeat(Number(exponent) % 4) || 1})`,
  );
  const [at0, at1, at2, back1, back2] = six([0, 1, 2, -1, -2].map((i) => evaluate(lowered, { i })));
  const [square, odd] = [(at1 + back1) / 2 - at0, (at1 - back1) / 2];
  return [at0 - square, odd - (2 * ((at2 - back2) / 4 - odd)) / 3];
}
const isComplex =
  ([re, im]: readonly [number, number]) =>
  (option: Shown) => {
    const [x, y] = complexValue(option.formula(0));
    return near(x, re) && near(y, im);
  };
const byComplexValue: Solver = (q) => isComplex(complexValue(q.formula(0)));
const isZeroAt = (equation: string, z: string) =>
  complexValue(leftOf(equation).replaceAll('z', `(${z})`)).every((part) => near(part, 0));

export const ALGEBRA_SOLVERS: Solvers = {
  's-polynomial-remainder': (q) => first(q)(Math.round(zeroOf(curve(q.formula(1))))),
  's-polynomial-degree': (q) => Math.round(Math.log2(first(q)(2e4) / first(q)(1e4))),
  's-polynomial-quotient': (q) => sameAs((x) => first(q)(x) / curve(q.formula(1))(x)),
  's-polynomial-coefficient': (q) =>
    where((k) =>
      near(
        evaluate(rightOf(q.formula(0)), { k, x: zeroOf(curve(q.formula(1))) }),
        has(q, 'remainder') ? q.number(-1) : 0,
      ),
    ),
  's-cubic-roots': (q) => {
    const roots = wholeSolutions(q.formula(0));
    return has(q, 'squares') ? total(roots.map((x) => x * x)) : Math.max(...roots);
  },
  's-coefficient-sum': (q) => first(q)(1),
  's-two-remainders': (q) => {
    const remainders = numbersIn(q.text.replace(/\$.*?\$/g, '').replaceAll('−', '-'));
    return (option) =>
      remainders.every((rest, at) => near(first(option)(zeroOf(curve(q.formula(at + 1)))), rest));
  },
  's-cubic-by-grouping': byRootSum,

  's-function-value': (q) => first(q)(q.number(-1)),
  's-function-domain': (q) => isSetOf((x) => Number.isFinite(first(q)(x))),
  's-composite-function': (q) =>
    has(q, 'g(f(x))')
      ? sameAs((x) => curve(q.formula(1))(first(q)(x)))
      : first(q)(curve(q.formula(1))(q.number(-1))),
  's-inverse-function': (q) => (option) =>
    agree(
      (x) => first(option)(first(q)(x)),
      (x) => x,
    ),
  's-shifted-graph': (q) => {
    const [across, up] = [
      q.number(-2) * (has(q, 'right') ? 1 : -1),
      q.number(-1) * (has(q, ' up') ? 1 : -1),
    ];
    const places = steps(-20, 20).filter((x) => Number.isFinite(first(q)(x)));
    return (option) => places.every((x) => near(first(option)(x + across) - up, first(q)(x)));
  },
  's-function-parity': (q) => (option) =>
    agree(
      (x) => first(option)(-x),
      (x) => (has(q, 'even') ? 1 : -1) * first(option)(x),
    ),
  's-shifted-argument': (q) =>
    about(first(q)(zeroOf((x) => evaluate(leftOf(q.formula(0)).slice(1), { x }) - q.number(-1)))),
  's-functional-equation': (q) =>
    where((value) =>
      near(
        (first(q)(q.number(-1)) - value) / q.number(0) + q.number(0) * value,
        first(q)(-q.number(-1)),
      ),
    ),
  's-odd-part': (q) => {
    const f = (a: number, x: number) => evaluate(rightOf(q.formula(0)), { a, b: 1, x });
    return about(
      f(
        zeroOf((a) => f(a, q.number(-3)) - q.number(-2)),
        q.number(-1),
      ),
    );
  },

  's-nth-root-value': byValue,
  's-nth-root-product': byValue,
  's-like-roots': byValue,
  's-root-of-power': byValue,
  's-nth-root-equation': bySubstitution,
  's-conjugate-roots': byValue,
  's-between-roots': (q) => wholeSolutions(`${q.formula(0)} < x < ${q.formula(1)}`).length,
  's-fractional-power': byValue,
  's-root-as-power': asPower,
  's-exponent-laws': asPower,
  's-common-base': byValue,
  's-reciprocal-powers': (q) =>
    about(evaluate(q.formula(1), { a: bisect(gap(q.formula(0), 'a'), 1, 1e4) })),

  's-parabola-vertex': (q) => isAt([turningPoint(q), first(q)(turningPoint(q))]),
  's-parabola-axis': (q) => about(turningPoint(q)),
  's-parabola-range': (q) => {
    const values = steps(-12, 12).map(first(q));
    return isSetOf((y) => y >= Math.min(...values) && y <= Math.max(...values), 30);
  },
  's-thrown-ball': (q) => {
    const height = curve(q.formula(0), 't');
    return has(q, 'greatest')
      ? greatest(height, 0, 10)
      : steps(0.25, 10, 0.5).filter((t) => height(t) >= q.number(-1)).length / 2;
  },
  's-parabola-from-vertex': (q) => {
    const [, m, n, x, y] = six(q.numbers);
    return where((c) => {
      const a = (c - n) / (m * m);
      return has(q, 'passes') ? near(a * x * x - 2 * a * m * x + c, y) : near(a, 1);
    });
  },
  's-one-common-point': (q) =>
    where((m) =>
      near(
        greatest((x) => evaluate(rightOf(q.formula(2)), { x, m }) - curve(q.formula(1))(x), -8, 8),
        0,
      ),
    ),

  's-zero-product': byRootSum,
  's-biquadratic': (q) => Math.min(...wholeSolutions(q.formula(0))),
  's-false-root': bySubstitution,
  's-nonlinear-system': (q) => {
    const pairs = steps(0, 12).flatMap((x) => steps(-9, 9).map((y) => ({ x, y })));
    return evaluate(
      q.formula(0),
      pairs.find((pair) => holds(q.formula(1), pair) && holds(q.formula(2), pair)),
    );
  },
  's-quadratic-inequality': bySolutionSet,
  's-modulus-inequality': bySolutionCount,
  's-rational-inequality': (q) => (has(q, 'How many') ? bySolutionCount(q) : bySolutionSet(q)),
  's-always-positive': (q) => {
    const a = evaluate(q.formula(1).replace('> 0', ''), { x: 1, k: 0 }) - q.number(-2);
    return steps(-20, 20).filter(
      (k) => evaluate(q.formula(1).replace('> 0', ''), { k, x: -k / (2 * a) }) > 1e-9,
    ).length;
  },

  's-arithmetic-term': (q) => termAsked(q, progression(q, added)),
  's-theatre-rows': (q) => {
    const rows = steps(q.number(0), 200, q.number(1));
    return has(q, 'Which row') ? rows.indexOf(q.number(2)) + 1 : total(rows.slice(0, q.number(2)));
  },
  's-multiples-sum': (q) => total(steps(1, q.number(0)).filter((n) => n % q.number(1) === 0)),
  's-symmetric-terms': (q) => {
    if (has(q, 'greatest')) return total(steps(q.number(1), 0, q.number(2)));
    const [i, j, pair, n] = six(q.numbers);
    const start = zeroOf((a) => a + (i - 1) + a + (j - 1) - pair);
    return about(total(steps(0, n - 1).map((step) => start + step)));
  },
  's-term-from-sums': (q) => {
    const upTo = curve(q.formula(1), 'n');
    return upTo(1) + (q.number(-1) - 1) * (upTo(2) - 2 * upTo(1));
  },
  's-geometric-term': (q) => termAsked(q, progression(q, multiplied)),
  's-geometric-sum': (q) => total(progression(q, multiplied).slice(0, q.number(-1))),
  's-infinite-sum': (q) => {
    const [a, b] = six(numbersIn(q.formula(0).replaceAll(' ', '')));
    return about(total(steps(0, 200).map((n) => a * (b / a) ** n)));
  },
  's-bouncing-ball': (q) =>
    about(
      total(
        steps(0, 200).map(
          (n) => q.number(0) * evaluate(q.formula(0)) ** n * (1 + evaluate(q.formula(0))),
        ),
      ),
    ),
  's-three-geometric-terms': (q) =>
    where((x) => {
      const [a, b, c] = six(q.formulas.slice(1).map((term) => evaluate(term, { x })));
      return near(b / a, c / b);
    }),

  's-exponential-equation': bySubstitution,
  's-exponential-factor': bySubstitution,
  's-exponential-quadratic': (q) => total(steps(-3, 6).filter((x) => gap(q.formula(0))(x) === 0)),
  's-exponential-inequality': bySolutionSet,
  's-half-life': (q) => {
    const [a, b, c, d] = six(q.numbers);
    const left = (mass: number, period: number, time: number) => mass * 0.5 ** (time / period);
    if (has(q, 'equal')) return where((time) => near(left(a, b, time), left(c, d, time)));
    if (has(q, 'How many grams')) return left(b, a, c);
    return where((time) => near(left(b, a, time), has(q, 'decayed') ? b - c : c));
  },
  's-log-value': byValue,
  's-log-laws': byValue,
  's-log-change-of-base': byValue,
  's-log-in-letters': (q) => (option) =>
    near(
      evaluate(option.formula(0), { a: Math.log10(2), b: Math.log10(3) }),
      evaluate(q.formula(2)),
    ),
  's-log-equation': bySubstitution,
  's-log-sum-equation': byRootSum,
  's-log-inequality': bySolutionCount,

  's-complex-sum': byComplexValue,
  's-complex-modulus': (q) => Math.hypot(...complexValue(rightOf(q.formula(0)))),
  's-complex-product': byComplexValue,
  's-powers-of-i': byComplexValue,
  's-complex-quotient': (q) => {
    const [, top = '', bottom = ''] = /\{(.*)\}\{(.*)\}/.exec(q.formula(0)) ?? [];
    return (option) => isZeroAt(`z(${bottom}) - (${top})`, option.formula(0));
  },
  's-complex-roots': (q) => {
    if (has(q, 'Which')) return (option) => isZeroAt(q.formula(0), option.formula(0));
    const [[re, im], [squareRe, squareIm]] = [
      complexValue(q.formula(0)),
      complexValue(`(${q.formula(0)})^{2}`),
    ];
    const p = -squareIm / im;
    return about(p - squareRe - p * re);
  },
  's-complex-power': (q) => {
    const [re, im] = complexValue(q.formula(0).replace(/\^.*/, ''));
    const [size, angle] = [Math.hypot(re, im) ** q.number(-1), Math.atan2(im, re) * q.number(-1)];
    return isComplex([size * Math.cos(angle), size * Math.sin(angle)]);
  },
};
