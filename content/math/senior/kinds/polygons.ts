import { inCm, inDegrees, math, positive, rightTriangle, say, template, worked } from '../writing';

const polygonAngles = template('s-polygon-angles', [1, 4], (dice, level) => {
  const n = level === 1 ? dice.int(5, 24) : dice.pick([5, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36]);
  const [total, outer] = [180 * (n - 2), 360 / n];
  const [inner, diagonals] = [180 - outer, (n * (n - 3)) / 2];
  const byOuter = (...steps: string[]) =>
    worked(
      'Xarici bucaqların cəmi 360°-dir',
      'The exterior angles add up to 360°',
      'Сумма внешних углов равна 360°',
      ...steps,
    );
  if (level === 1) {
    return {
      question: say(
        `Qabarıq çoxbucaqlının ${n} tərəfi var. Daxili bucaqlarının cəmini tap.`,
        `A convex polygon has ${n} sides. Find the sum of its interior angles.`,
        `Найди сумму углов выпуклого ${n}-угольника.`,
      ),
      ...positive(total, [total + 360, total - 180, total + 180, total - 360], inDegrees),
      explanation: worked(
        `Bir təpədən çıxan diaqonallar onu ${n - 2} üçbucağa bölür`,
        `The diagonals from one vertex cut it into ${n - 2} triangles`,
        `Диагонали из одной вершины делят его на треугольники, их ${n - 2}`,
        math`${n - 2} \cdot 180° = ${total}°`,
      ),
    };
  }
  if (level === 2) {
    return {
      question: say(
        `Düzgün çoxbucaqlının ${n} tərəfi var. Daxili bucağını tap.`,
        `A regular polygon has ${n} sides. Find its interior angle.`,
        `Найди угол правильного ${n}-угольника.`,
      ),
      ...positive(inner, [outer, 180 - outer / 2, 180 - 2 * outer], inDegrees),
      explanation: byOuter(math`180° - \frac{360°}{${n}} = ${inner}°`),
    };
  }
  const sides = math`n = \frac{360°}{180° - ${inner}°} = ${n}`;
  return {
    question: say(
      `Düzgün çoxbucaqlının daxili bucağı ${inner}°-dir. Onun neçə ${level === 3 ? 'tərəfi' : 'diaqonalı'} var?`,
      `Each interior angle of a regular polygon is ${inner}°. How many ${level === 3 ? 'sides' : 'diagonals'} does it have?`,
      `Угол правильного многоугольника равен ${inner}°. Сколько у него ${level === 3 ? 'сторон' : 'диагоналей'}?`,
    ),
    ...(level === 3
      ? positive(n, [n / 2, outer, n + 2, n - 2])
      : positive(diagonals, [2 * diagonals, diagonals + n, n, n - 3])),
    explanation:
      level === 3 ? byOuter(sides) : byOuter(sides, math`\frac{n(n - 3)}{2} = ${diagonals}`),
  };
});

const cyclicQuadrilateral = template('s-cyclic-quadrilateral', [1, 3], (dice, level) => {
  const [a, b] = [dice.int(50, 130), dice.int(50, 130)];
  const opposite = (...steps: string[]) =>
    worked(
      'Daxilə çəkilmiş dördbucaqlının qarşı bucaqlarının cəmi 180°-dir',
      'Opposite angles of a cyclic quadrilateral add up to 180°',
      'Сумма противоположных углов вписанного четырёхугольника равна 180°',
      ...steps,
    );
  if (a === b || a + b === 180 || (level === 3 && a <= 92)) return null;
  const given =
    level === 3
      ? math`\angle A - \angle C = ${2 * a - 180}°`
      : `${math`\angle A = ${a}°`}, ${math`\angle B = ${b}°`}`;
  const [wanted, known] = level === 2 ? ['D', b] : ['C', a];
  return {
    question: say(
      `$ABCD$ dördbucaqlısı çevrə daxilinə çəkilib. ${given} olarsa, $${wanted}$ bucağını tap.`,
      `The quadrilateral $ABCD$ is inscribed in a circle. Given ${given}, find angle $${wanted}$.`,
      `Четырёхугольник $ABCD$ вписан в окружность. Найди угол $${wanted}$, если ${given}.`,
    ),
    ...positive(
      180 - known,
      level === 3 ? [a, 360 - 2 * a, a - 90] : [180 - (a + b - known), a, b],
      inDegrees,
    ),
    explanation: opposite(
      level === 3
        ? math`\frac{180° - ${2 * a - 180}°}{2} = ${180 - a}°`
        : math`180° - ${known}° = ${180 - known}°`,
    ),
  };
});

const inscribedCircle = template('s-inscribed-circle', [4, 5], (dice, level) => {
  const [a, b, c] = rightTriangle(dice);
  const r = (a + b - c) / 2;
  if (level === 4) {
    return {
      question: say(
        `Katetləri ${a} sm və ${b} sm olan düzbucaqlı üçbucağın daxilinə çəkilmiş çevrənin radiusunu tap.`,
        `Find the radius of the circle inscribed in a right triangle with legs ${a} cm and ${b} cm.`,
        `Найди радиус окружности, вписанной в прямоугольный треугольник с катетами ${a} см и ${b} см.`,
      ),
      ...positive(r, [2 * r, c / 2, Math.abs(a - b)], inCm),
      explanation: worked(
        `Hipotenuz ${c} sm-dir. Bir nöqtədən çəkilmiş toxunanlar bərabər olduğundan`,
        `The hypotenuse is ${c} cm. As tangents from one point are equal`,
        `Гипотенуза равна ${c} см. Отрезки касательных из одной точки равны, поэтому`,
        math`r = \frac{${a} + ${b} - ${c}}{2} = ${r}`,
      ),
    };
  }
  return {
    question: say(
      `Oturacaqları ${c - a} və ${c + a} olan bərabəryanlı trapesiyanın daxilinə çevrə çəkilib. Trapesiyanın sahəsini tap.`,
      `A circle is inscribed in an isosceles trapezium with bases ${c - a} and ${c + a}. Find the area of the trapezium.`,
      `В равнобедренную трапецию с основаниями ${c - a} и ${c + a} вписана окружность. Найди площадь трапеции.`,
    ),
    ...positive(b * c, [c * c, 2 * b * c, (b * c) / 2, b * b]),
    explanation: worked(
      `Qarşı tərəflərin cəmləri bərabərdir, ona görə yan tərəf ${c} olur`,
      `Opposite sides have equal sums, so each slanting side is ${c}`,
      `Суммы противоположных сторон равны, поэтому боковая сторона равна ${c}`,
      math`h = \sqrt{${c}^{2} - ${a}^{2}} = ${b}`,
      math`S = ${c} \cdot ${b} = ${b * c}`,
    ),
  };
});

const regularPolygonChords = template('s-polygon-chords', [5, 5], (dice) => {
  const n = dice.pick([9, 10, 12, 15, 18, 20]);
  const [p, q] = [dice.int(2, 4), dice.int(5, n - 1)];
  const angle = (180 * (n - q + 1)) / n;
  const [polygon, wanted] = [math`A_{1}A_{2}\ldots A_{${n}}`, math`A_{1}A_{${p}}A_{${q}}`];
  return {
    question: say(
      `${polygon} düzgün çoxbucaqlıdır. ${wanted} bucağını tap.`,
      `${polygon} is a regular polygon. Find the angle ${wanted}.`,
      `${polygon} — правильный многоугольник. Найди угол ${wanted}.`,
    ),
    ...positive(angle, [180 - angle, angle - 180 / n, angle + 180 / n, angle / 2], inDegrees),
    explanation: worked(
      `Təpələr çevrəni hər biri ${360 / n}° olan qövslərə bölür. Bucaq ${n - q + 1} belə qövsə söykənir`,
      `The vertices cut the circumcircle into arcs of ${360 / n}°, and the angle stands on ${n - q + 1} of them`,
      `Вершины делят окружность на дуги по ${360 / n}°, и угол опирается на ${n - q + 1} из них`,
      math`\frac{${n - q + 1} \cdot ${360 / n}°}{2} = ${angle}°`,
    ),
  };
});

export const POLYGON_KINDS = [
  polygonAngles,
  cyclicQuadrilateral,
  inscribedCircle,
  regularPolygonChords,
];
