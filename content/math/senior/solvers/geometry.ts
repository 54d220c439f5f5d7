import {
  about,
  bisect,
  DEGREE,
  evaluate,
  givenValue,
  has,
  holds,
  integrate,
  isAt,
  leftOf,
  near,
  numbersIn,
  rightOf,
  six,
  steps,
  total,
  where,
  type Shown,
  type Solvers,
} from './tools';

type Point = readonly number[];

const PI = Math.PI;
const pointsOf = (q: Shown): Point[] =>
  q.formulas.filter((source) => source.includes(',')).map(numbersIn);
const three = (q: Shown) => {
  const [a = [], b = [], c = []] = pointsOf(q);
  return [a, b, c] as const;
};
const minus = (a: Point, b: Point) =>
  (a.length > b.length ? a : b).map((_, axis) => (a[axis] ?? 0) - (b[axis] ?? 0));
const apart = (a: Point, b: Point = []) => Math.hypot(...minus(a, b));
const polar = (degrees: number, r = 1): Point => [
  r * Math.cos(degrees * DEGREE),
  r * Math.sin(degrees * DEGREE),
];
/** From distances alone, so that no dot product of the templates is repeated. */
const cosineAt = (corner: Point, a: Point, b: Point) =>
  (apart(a, corner) ** 2 + apart(b, corner) ** 2 - apart(a, b) ** 2) /
  (2 * apart(a, corner) * apart(b, corner));
const angleAt = (corner: Point, a: Point, b: Point) => Math.acos(cosineAt(corner, a, b)) / DEGREE;
const leg = (hypotenuse: number, other: number) =>
  bisect((x) => Math.hypot(x, other) - hypotenuse, 0, 200);
/** The angle between sides a and b that makes the third side c. */
const hinge = (a: number, b: number, c: number) =>
  bisect((angle) => apart([a, 0], polar(angle, b)) - c, 0, 180);
const areaOf = (a: number, b: number, c: number) => (a * b * Math.sin(hinge(a, b, c) * DEGREE)) / 2;

/** A cylinder, cone or frustum, as the solid that a sloping line sweeps out. */
function swept(top: number, bottom: number, h: number) {
  const radius = (z: number) => bottom + ((top - bottom) * z) / h;
  const side = integrate((z) => 2 * PI * radius(z) * Math.hypot(1, (top - bottom) / h), 0, h);
  return {
    side,
    whole: side + PI * (top ** 2 + bottom ** 2),
    volume: integrate((z) => PI * radius(z) ** 2, 0, h),
  };
}
const measure = (q: Shown, solid: ReturnType<typeof swept>) =>
  about(solid[has(q, 'lateral') ? 'side' : has(q, 'total') ? 'whole' : 'volume']);
const byCone = (q: Shown) =>
  measure(q, swept(0, q.number(0), has(q, 'slant') ? leg(q.number(1), q.number(0)) : q.number(1)));
const byCylinder = (q: Shown) => measure(q, swept(q.number(0), q.number(0), q.number(1)));
const byFrustum = (q: Shown) => measure(q, swept(q.number(0), q.number(1), q.number(2)));
const circleGap = (q: Shown) => (x: number, y: number) =>
  evaluate(leftOf(q.formula(0)), { x, y }) - evaluate(rightOf(q.formula(0)));

export const GEOMETRY_SOLVERS: Solvers = {
  's-vector-coordinates': (q) => isAt(minus(three(q)[1], three(q)[0])),
  's-point-distance': (q) => apart(three(q)[0], three(q)[1]),
  's-segment-midpoint':
    (q) =>
    ({ numbers }) => {
      const [p, r] = three(q);
      const [a, m, b] = has(q, 'with ends') ? [p, numbers, r] : [r, p, numbers];
      return near(apart(minus(m, a), minus(b, m)), 0);
    },
  's-vector-combination': (q) =>
    isAt(
      three(q)[0].map((a, axis) =>
        evaluate(q.formula(2).replace(/\\vec/g, ''), { a, b: three(q)[1][axis] ?? NaN }),
      ),
    ),
  's-dot-product': (q) => {
    const [a, b] = three(q);
    return about(cosineAt([], a, b) * apart(a) * apart(b));
  },
  's-vector-unknown': (q) =>
    where((m) =>
      near(
        Math.abs(cosineAt([], three(q)[0], [m, ...three(q)[1]])),
        has(q, 'collinear') ? 1 : 0,
        1e-9,
      ),
    ),
  's-vector-cosine': (q) =>
    about(has(q, 'triangle') ? cosineAt(...three(q)) : cosineAt([], three(q)[0], three(q)[1])),
  's-fourth-vertex':
    (q) =>
    ({ numbers }) =>
      near(apart(minus(three(q)[1], three(q)[0]), minus(three(q)[2], numbers)), 0),
  's-vector-sum-length': (q) => {
    const body = q.formula(2).replace(/\\vec/g, '');
    return about(
      total(
        polar(q.number(2), q.number(1)).map((b, axis) =>
          evaluate(body, { a: axis ? 0 : q.number(0), b }),
        ),
      ),
    );
  },

  's-cylinder-surface': byCylinder,
  's-cone-surface': byCone,
  's-axial-section': (q) =>
    2 * Math.sqrt(evaluate(q.formula(0)) / PI) * q.number(1) * (has(q, 'cone') ? 0.5 : 1),
  's-sphere-section': (q) =>
    about(
      has(q, 'surface')
        ? 4 * (PI * q.number(0) ** 2 + evaluate(q.formula(0)))
        : PI * leg(q.number(0), q.number(1)) ** 2,
    ),
  's-cone-net': (q) => {
    const r = (q.number(0) * q.number(1) * DEGREE) / (2 * PI);
    return has(q, 'total') ? measure(q, swept(0, r, leg(q.number(0), r))) : r;
  },
  's-frustum-surface': byFrustum,
  's-cylinder-volume': byCylinder,
  's-cone-volume': byCone,
  's-frustum-volume': byFrustum,
  's-cylinder-scaling': (q) =>
    about(swept(q.number(0), q.number(0), q.number(1) ** (has(q, 'divided') ? -1 : 1)).volume / PI),
  's-pouring': (q) =>
    where((h) =>
      near(
        swept(q.number(2), q.number(2), h).volume,
        swept(q.number(1), q.number(1), q.number(0)).volume,
      ),
    ),
  's-melting': (q) => {
    const [r, h, ball] = six(q.numbers);
    return about(
      swept(has(q, 'cone') ? 0 : r, r, h).volume /
        integrate((z) => PI * (ball * ball - z * z), -ball, ball),
    );
  },
  's-conical-glass': (q) => {
    const part = evaluate(q.formula(0));
    return about((q.number(0) * swept(1, part, 1 - part).volume) / swept(part, 0, part).volume);
  },

  's-area-by-sine': (q) =>
    about(
      q.number(0) * (polar(q.number(2), q.number(1))[1] ?? NaN) * (has(q, 'triangle') ? 0.5 : 1),
    ),
  's-circumradius': (q) =>
    where((r) => near(apart(polar(0, r), polar(2 * q.number(0), r)), evaluate(q.formula(0)))),
  's-sine-rule': (q) =>
    about(
      (givenValue(q, 3) * apart(polar(0), polar(2 * q.number(1)))) /
        apart(polar(0), polar(2 * q.number(0))),
    ),
  's-cosine-rule': (q) => apart([q.number(0), 0], polar(q.number(2), q.number(1))),
  's-largest-angle': (q) => {
    const [a, b, c] = six(q.numbers);
    return about(Math.cos(Math.max(hinge(a, b, c), hinge(b, c, a), hinge(c, a, b)) * DEGREE));
  },
  's-two-ships': (q) => q.number(3) * apart([q.number(1), 0], polar(q.number(0), q.number(2))),
  's-other-diagonal': (q) => {
    const [a, b, d] = six(q.numbers);
    return about(apart([-a, 0], polar(hinge(a, b, d), b)));
  },
  's-heron': (q) => {
    const [a, b, c] = six(q.numbers);
    if (has(q, 'circumscribed')) return about(c / (2 * Math.sin(hinge(a, b, c) * DEGREE)));
    return about((2 * areaOf(a, b, c)) / (has(q, 'altitude') ? Math.max(a, b, c) : a + b + c));
  },

  's-oblique-line': (q) =>
    about(has(q, 'How far') ? leg(q.number(0), q.number(1)) : apart(q.numbers)),
  's-midpoint-height': (q) =>
    where((x) =>
      has(q, '$AB$')
        ? x - q.number(1) === q.number(1) - q.number(0)
        : q.number(1) - x === x - q.number(0) * (has(q, 'crosses') ? -1 : 1),
    ),
  's-angle-to-plane': (q) => polar(q.number(1), q.number(0))[0] ?? NaN,
  's-above-rectangle': (q) => apart([0, 0, q.number(2)], [q.number(0), q.number(1), 0]),
  's-two-obliques': (q) => {
    const [short, long] = [evaluate(q.formula(0)), evaluate(q.formula(1))];
    return has(q, 'differ')
      ? where((h) => h < short && near(leg(long, h) - leg(short, h), q.number(-1)))
      : about(leg(long, leg(short, q.number(-1))));
  },
  's-equidistant-point': (q) => {
    const [a, b] = six(q.numbers);
    return where((h) =>
      [
        [0, 0],
        [a, 0],
        [0, b],
      ].every((vertex) => near(apart([a / 2, b / 2, h], vertex), evaluate(q.formula(1)))),
    );
  },
  's-cuboid': (q) =>
    has(q, 'diagonal') ? apart(q.numbers) : total(q.numbers) ** 2 - apart(q.numbers) ** 2,
  // Euler's formula: vertices and faces make two more than the edges.
  's-edges-and-faces': (q) =>
    where((x) =>
      has(q, 'pyramid') ? 2 * x === q.number(0) + 2 : (2 * x) / 3 + q.number(0) === x + 2,
    ),
  's-triangular-prism': (q) => {
    const [a, b, h] = six(q.numbers);
    const base = areaOf(a, b, Math.hypot(a, b));
    return about(has(q, 'volume') ? base * h : 2 * base + h * (a + b + Math.hypot(a, b)));
  },
  's-square-pyramid': (q) => {
    const a = q.number(0);
    if (has(q, 'volume'))
      return about(
        integrate((z) => (a * z) ** 2, 0, 1) * leg(evaluate(q.formula(0)), a / Math.SQRT2),
      );
    const edge = apart([a / 2, a / 2, q.number(1)]);
    return about(a * a + 4 * areaOf(edge, edge, a));
  },
  's-volume-from-faces': (q) =>
    where((volume) => near((volume / q.number(0)) * (volume / q.number(1)), q.number(2))),

  's-inscribed-angle': (q) => {
    if (has(q, 'central')) return about(angleAt(polar(200), polar(0), polar(q.number(0))));
    const [a, c] = [
      polar(0),
      polar(bisect((at) => angleAt(polar(0), [0, 0], polar(at)) - q.number(0), 1, 179)),
    ];
    return about(angleAt(polar(180), a, c));
  },
  's-tangent-length': (q) =>
    about(has(q, 'chord') ? 2 * leg(q.number(0), q.number(1)) : leg(q.number(1), q.number(0))),
  's-chord-products': (q) => {
    const [a, b, c] = six(q.numbers);
    // One radius must serve both lines. The centre is put on the secant, or above one chord's middle.
    if (has(q, 'secant')) return where((d) => near(Math.hypot(a, d / 2), b + d / 2));
    return where((d) =>
      near(apart([(b - a) / 2, (d - c) / 2], [b, 0]), apart([(b - a) / 2, (d - c) / 2], [0, d])),
    );
  },
  's-angle-by-arcs': (q) => {
    if (has(q, 'secants'))
      return about(
        2 * angleAt([0, 0], [-1, 0], minus(polar(180 - q.number(1) / 2), polar(q.number(0) / 2))),
      );
    const touch = Math.acos(Math.sin((q.number(0) / 2) * DEGREE)) / DEGREE;
    return about(angleAt(polar(3), polar(touch), polar(-touch)));
  },
  's-arch-radius': (q) => where((r) => near(apart([q.number(0) / 2, 0], [0, q.number(1) - r]), r)),
  's-circle-centre': (q) => {
    const f = circleGap(q);
    const [a, b] = [
      bisect((x) => f(x + 1, 0) - f(x - 1, 0), -20, 20),
      bisect((y) => f(0, y + 1) - f(0, y - 1), -20, 20),
    ];
    return has(q, 'centre') ? isAt([a, b]) : where((d) => near(f(a + d / 2, b), 0));
  },
  's-chord-on-axis': (q) => {
    const [from, to] = six(
      steps(-30, 30).filter((x) => holds(q.formula(0), { x, y: q.number(-1) })),
    );
    return to - from;
  },
  's-equidistant-on-axis': (q) =>
    where((x) => near(apart([x, 0], three(q)[0]), apart([x, 0], three(q)[1]))),
  's-polygon-angles': (q) => {
    const corner = (n: number) => angleAt(polar(0), polar(360 / n), polar(-360 / n));
    if (!has(q, 'Each')) return about(corner(q.number(0)) * (has(q, 'sum') ? q.number(0) : 1));
    const n = steps(3, 60).find((sides) => near(corner(sides), q.number(0))) ?? NaN;
    return has(q, 'diagonals') ? total(steps(1, n - 1)) - n : n;
  },
  's-cyclic-quadrilateral': (q) => {
    const facing = (angle: number) => angleAt(polar(0), polar(angle), polar(-angle));
    if (q.numbers.length === 1) return where((c) => near(facing(c) - c, q.number(0)));
    return about(facing(q.number(q.formula(-1) === 'C' ? 0 : 1)));
  },
  's-inscribed-circle': (q) => {
    const [a, b] = six(q.numbers);
    if (has(q, 'trapezium')) return (Math.sqrt(a * b) * (a + b)) / 2;
    return where((r) => near((a * b - r * (a + b)) / Math.hypot(a, b), r));
  },
  's-polygon-chords': (q) => {
    const vertex = (place: number) => polar((360 * q.number(place)) / q.number(2));
    return about(angleAt(vertex(4), vertex(3), vertex(5)));
  },
};
