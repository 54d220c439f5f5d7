import { span, sum } from '../../../kit';
import { evaluate, isClose, type Shown, type Solver, type Solvers } from '../../../testing/solver';
import { countWhere, factsOf, fits, numbersOf, pairsOf, says, search } from './tools';

type Point = [x: number, y: number];

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const isTriangle = (...sides: number[]) => sides.every((side) => 2 * side < sum(sides));
const leg = (hypotenuse: number, other: number) =>
  search((n) => isClose(Math.hypot(n, other), hypotenuse));

/** The shoelace formula. */
function areaOf(...corners: Point[]): number {
  const twice = corners.map(([x, y], place) => {
    const [nextX, nextY] = corners[(place + 1) % corners.length] ?? [NaN, NaN];
    return x * nextY - y * nextX;
  });
  return Math.abs(sum(twice)) / 2;
}

const triangle = (base: number, height: number) => areaOf([0, 0], [base, 0], [1, height]);
const trapezium = (a: number, b: number, height: number) =>
  areaOf([0, 0], [b, 0], [a + 1, height], [1, height]);
const rhombus = (p: number, q: number) => areaOf([p / 2, 0], [0, q / 2], [-p / 2, 0], [0, -q / 2]);

/** Tries every place for C and B along a line or an arc, with A at zero and M halfway to C. */
const alongOneLine: Solver = (q) => {
  const fact = factsOf({ ...q, text: q.text.replaceAll('O', '') });
  const lengths = ([c, b]: Point): Record<string, number> => ({
    AC: c,
    CB: b,
    AB: c + b,
    MB: c / 2 + b,
  });
  const found = pairsOf(span(1, 80))
    .map(lengths)
    .find((all) => Object.entries(all).every(([name, size]) => (fact(name) ?? size) === size));
  return found?.[q.formula(-1).replace('O', '')] ?? NaN;
};

function parallelAngles(q: Shown) {
  const [given] = numbersOf(q);
  const agree = (a: number, b: number) => (/[Aa]lternate/.test(q.text) ? a === b : a + b === 180);
  if (q.formulas.length > 0) {
    const angle = (place: number, x: number) => evaluate(q.formula(place).replace('°', ''), { x });
    return angle(
      0,
      search((x) => agree(angle(0, x), angle(1, x))),
    );
  }
  return fits((x) =>
    agree(x, says(q, 'add up') ? given - x : says(q, 'differ') ? x - given : given),
  );
}

export const GEOMETRY_SOLVERS: Solvers = {
  'm-angle-parts': alongOneLine,
  'm-segment-parts': alongOneLine,
  'm-parallel-lines': parallelAngles,
  'm-adjacent-angles': (q) => {
    const [given] = numbersOf(q);
    if (says(q, 'cross')) return fits((x) => x + (180 - x) + x === given);
    return fits(
      (x) => x + (says(q, 'smaller') ? x + given : says(q, 'larger') ? x - given : given) === 180,
    );
  },
  'm-clock-hands': (q) => {
    const [a, minutes] = numbersOf(q);
    if (says(q, 'turn')) return (a / 60) * 360;
    const turns = (60 * a + minutes) * (1 / 60 - 1 / 720);
    return 360 * Math.abs(turns - Math.round(turns));
  },
  'm-rectangle': (q) => {
    const [given, b] = numbersOf(q);
    if (says(q, 'with sides')) return pairsOf(span(1, given), span(1, b)).length;
    const [long = NaN, wide = NaN] =
      pairsOf(span(1, 30)).find(
        ([l, w]) =>
          (says(q, 'has area') ? l * w : l + w + l + w) === given &&
          (says(q, 'more than') ? l - w : w) === b,
      ) ?? [];
    return says(q, 'has area') ? long + wide + long + wide : long * wide;
  },
  'm-floor-tiles': (q) =>
    fits((tiles) => isClose(tiles * (q.number(2) / 100) ** 2, q.number(0) * q.number(1))),
  'm-cuboid': (q) => {
    const [first, a, b] = numbersOf(q);
    const c = says(q, 'has volume') ? search((h) => a * b * h === first) : first;
    if (says(q, 'surface')) return (a + b + c) ** 2 - a * a - b * b - c * c;
    return says(q, 'height') ? c : a * b * c;
  },
  'm-aquarium': (q) => {
    const [a, b, c] = numbersOf(q);
    return fits((x) => (says(q, 'poured') ? a * b * x === 1000 * c : a * b * c === 1000 * x));
  },
  'm-grid-rectangle': (q) => {
    const [ax, ay, bx, by, cx, cy] = numbersOf(q);
    if (says(q, 'perimeter'))
      return 2 * (Math.hypot(ax - bx, ay - by) + Math.hypot(bx - cx, by - cy));
    return areaOf([ax, ay], [bx, by], [cx, cy]) * (says(q, 'triangle') ? 1 : 2);
  },
  'm-circumference': (q) => {
    const [given, pi] = numbersOf(q);
    return fits((x) =>
      says(q, 'its radius')
        ? isClose(given / (2 * x), pi)
        : isClose(x / (says(q, 'radius') ? 2 * given : given), pi),
    );
  },
  'm-circle-area': (q) => {
    const [a, b] = numbersOf(q);
    const disc = (diameter: number) => (q.number(-1) * diameter ** 2) / 4;
    if (says(q, 'fountain')) return disc(2 * (says(q, 'wide') ? a + b : b)) - disc(2 * a);
    return disc(says(q, 'radius') ? 2 * a : a);
  },
  'm-triangle-area': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'its area')) return triangle(a, b);
    return fits((height) => triangle(b, height) === (says(q, 'has area') ? a : triangle(a, c)));
  },
  'm-trapezoid-area': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'other base')) return fits((base) => trapezium(c, base, b) === a);
    return trapezium(a, b, says(q, 'angle') ? ((b - a) / 2) * Math.tan(radians(c)) : c);
  },
  'm-rhombus-area': (q) =>
    says(q, 'other')
      ? fits((d) => rhombus(q.number(1), d) === q.number(0))
      : rhombus(q.number(0), q.number(1)),
  'm-triangle-angles': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'ratio')) return (180 * Math.max(...q.numbers)) / sum(q.numbers);
    // Any split of what angle C leaves will do: here A takes a third of it.
    if (says(q, 'bisectors')) return fits((x) => isClose(x + (180 - a) / 6 + (180 - a) / 3, 180));
    if (says(q, 'differ')) return fits((x) => x + (x + b) + (180 - a) === 180);
    return fits((x) => a + b + (says(q, 'exterior') ? 180 - x : x) === 180);
  },
  'm-isosceles': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, '°')) return fits((x) => a + x + (says(q, 'A base') ? a : x) === 180);
    if (says(q, 'longer')) return fits((base) => base + (base + b) + (base + b) === a);
    return fits((around) => [a, b].includes(around - a - b) && isTriangle(a, b, around - a - b));
  },
  'm-third-side': (q) => {
    const closes = (side: number) => isTriangle(...q.numbers, side);
    return says(q, 'How many') ? countWhere(span(1, 99), closes) : fits(closes);
  },
  'm-pythagoras': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'The legs')) return Math.hypot(a, b);
    if (says(q, 'rhombus')) return fits((d) => isClose(4 * Math.hypot(b / 2, d / 2), a));
    if (says(q, 'isosceles')) return triangle(b, leg(a, b / 2));
    return says(q, 'rectangle') ? 2 * b + 2 * leg(a, b) : leg(a, b);
  },
  'm-root-hypotenuse': (q) => {
    const fact = factsOf(q);
    return fits((x) => isClose(Math.hypot(fact('AC') ?? x, fact('BC') ?? x), fact('AB') ?? x));
  },
  'm-pythagoras-outdoors': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'poles')) return Math.hypot(b - a, c);
    if (says(q, 'mast')) return fits((stump) => isClose(stump + Math.hypot(stump, b), a));
    return says(q, 'shorter') ? a + b - Math.hypot(a, b) : Math.hypot(a, b);
  },
  'm-distance-between-points': (q) => {
    const [a, b, c, d] = numbersOf(q);
    return says(q, 'greatest')
      ? search((y) => isClose(Math.hypot(c - a, y - b), d), b)
      : Math.hypot(c - a, d - b);
  },
  'm-polygon-angles': (q) => {
    const [given] = numbersOf(q);
    const total = (sides: number) => 180 * sides - 360;
    if (says(q, 'quadrilateral')) return fits((x) => x + sum(q.numbers) === total(4));
    if (says(q, 'Find the sum')) return total(given);
    const n = search((sides) => total(sides) === (says(q, 'regular') ? given * sides : given), 3);
    return says(q, 'diagonals')
      ? countWhere(pairsOf(span(1, n)), ([i, j]) => j - i > 1 && j - i < n - 1)
      : n;
  },
  'm-parallelogram': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'obtuse')) return fits((x) => 2 * x + (says(q, 'add up') ? a : 2 * a) === 360);
    if (says(q, 'bisector')) {
      // With A at the origin and a 60° angle there, K must lie on the 30° ray.
      const side = search((s) =>
        isClose(Math.atan2(s * Math.sin(radians(60)), s / 2 + a), radians(30)),
      );
      return 2 * (side + a + b);
    }
    return fits((x) => 2 * x + 2 * (says(q, 'differ') ? x - b : b) === a);
  },
  'm-diagonal-angles': (q) => {
    // Half a rhombus, or the two half-diagonals of a rectangle, seen from the given corner.
    const rise = Math.tan(radians(q.number(0)));
    const acute = (Math.acos((1 - rise ** 2) / (1 + rise ** 2)) * 180) / Math.PI;
    return says(q, 'obtuse') ? 180 - acute : acute;
  },
  'm-midline': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'diagonals')) return Math.abs((1 + a) / 2 - (b + 1) / 2);
    if (says(q, 'its midline')) return trapezium(a, b, 1);
    return fits((x) => trapezium(says(q, 'differ') ? x - b : b, x, 1) === a);
  },
  'm-similar-sides': (q) => {
    const [a, b, c] = numbersOf(q);
    return fits((x) => (says(q, 'parallel') ? x * a === c * (a + b) : x * a === b * c));
  },
  'm-shadow': (q) => {
    const [height, a, b] = numbersOf(q);
    const [own, other] = says(q, 'lamp') ? [b, a + b] : [a, b];
    return fits((x) => isClose(Math.atan2(x, other), Math.atan2(height, own)));
  },
  'm-similar-areas': (q) => {
    const [a, b, c] = numbersOf(q);
    return fits((x) =>
      says(q, 'perimeter') ? isClose(a * (x / c) ** 2, b) : isClose(Math.sqrt(x / c), b / a),
    );
  },
};
