import {
  about,
  bisect,
  byValue,
  curve,
  DEGREE,
  evaluate,
  gap,
  givenValue,
  greatest,
  has,
  isSetOf,
  near,
  SAMPLES,
  sameAs,
  steps,
  where,
  type Shown,
  type Solver,
  type Solvers,
} from './tools';

const TURN = 2 * Math.PI;
const first = (q: Shown) => curve(q.formula(0));
const extreme = (q: Shown, sign: number) =>
  sign * Math.round(greatest((x) => sign * first(q)(x), 0, TURN, 0.02));
const rootsInDegrees = (q: Shown) =>
  steps(1, 360).filter((x) => near(gap(q.formula(0))(x * DEGREE), 0));

/** The angle in the range at which the given holds, put into the last formula. */
const byAngleBetween =
  (range: (q: Shown) => [number, number]): Solver =>
  (q) =>
    about(evaluate(q.formula(-1), { α: bisect(gap(q.formula(0), 'α'), ...range(q)) }));

export const TRIGONOMETRY_SOLVERS: Solvers = {
  's-degrees-to-radians': (q) => q.number(0) * DEGREE,
  's-radians-to-degrees': (q) => evaluate(q.formula(0)) / DEGREE,
  's-coterminal-angle': (q) =>
    steps(1, 360).find((angle) => (angle - q.number(0)) % 360 === 0) ?? NaN,
  's-arc-and-sector': (q) => {
    const angle = q.number(0) * DEGREE;
    return has(q, 'sector') ? evaluate(q.formula(0)) ** 2 / (2 * angle) : angle * q.number(1);
  },
  's-wheel-speed': (q) => ((has(q, 'radius') ? q.number(0) : 1) * q.number(-1) * TURN) / 60,
  's-clock-hands': (q) => {
    const hours = q.number(0) + q.number(1) / 60;
    return about(Math.acos(Math.cos(TURN * (hours - hours / 12))) / DEGREE);
  },
  's-sector-perimeter': (q) => {
    const r = bisect((radius) => 2 * radius + radius * q.number(1) - q.number(0), 0, 100);
    return about((Math.PI * r * r * q.number(1)) / TURN);
  },

  's-trig-table-sum': byValue,
  's-trig-from-point': (q) => evaluate(q.formula(2), { α: Math.atan2(q.number(1), q.number(0)) }),
  's-trig-any-angle': byValue,
  's-trig-other-ratio': byAngleBetween((q) => [q.number(-2) * DEGREE, q.number(-1) * DEGREE]),
  's-trig-by-tangent': byAngleBetween(() => [-1.5, 1.5]),
  's-trig-from-sum': byAngleBetween((q) =>
    has(q, '+') ? [-Math.PI / 4, Math.PI / 4] : [Math.PI / 4, 0.75 * Math.PI],
  ),
  's-trig-identity': byValue,
  's-trig-reduction': (q) => sameAs(curve(q.formula(0), 'α'), 'α'),
  's-trig-addition': byValue,
  's-double-angle': (q, options) =>
    has(q, 'Given')
      ? byAngleBetween(() => (has(q, 'sin') ? [-1.57, 1.57] : [0, 3.14]))(q, options)
      : byValue(q),
  's-tangent-of-sum': (q) => {
    const [α, angle] = [Math.atan(givenValue(q, 0)), Math.atan(givenValue(q, 1))];
    return about(evaluate(q.formula(2), { α, β: q.formula(1).includes('+') ? angle - α : angle }));
  },

  's-trig-range': (q) => {
    const [low, high] = [extreme(q, -1), extreme(q, 1)];
    return has(q, 'range') ? isSetOf((y) => y >= low && y <= high) : high;
  },
  's-trig-period': (q) => {
    const repeats = (period: number) =>
      SAMPLES.every((x) => near(first(q)(x + period), first(q)(x)));
    return where(
      (period) => repeats(period) && !steps(2, 90).some((parts) => repeats(period / parts)),
    );
  },
  's-trig-amplitude': (q) => extreme(q, 1),
  's-ferris-wheel': (q) => {
    const height = curve(q.formula(1), 't');
    if (!has(q, 'each turn')) return about(height(q.number(-1)));
    const turn = steps(1, 60).find((t) => near(height(t), height(0))) ?? NaN;
    return steps(0.5, turn).filter((t) => height(t) > q.number(-1)).length;
  },
  's-inverse-trig': byValue,
  's-trig-smallest-root': (q) => Math.min(...rootsInDegrees(q)),
  's-trig-root-count': (q) => {
    const signs = steps(0, q.number(-1) * Math.PI, Math.PI / 101).map(
      (x) => gap(q.formula(0))(x) > 0,
    );
    return signs.filter((sign, at) => at > 0 && sign !== signs[at - 1]).length;
  },
  's-trig-quadratic': (q) => Math.max(...rootsInDegrees(q)),
};
