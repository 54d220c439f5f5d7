import {
  anyNumber,
  expressions,
  factor,
  math,
  plus,
  positive,
  rightTriangle,
  say,
  template,
  tuple,
  worked,
} from '../writing';
import { distance, midpoint } from './vectors';

const circleEquation = (a: number, b: number, square: number) =>
  `${factor(a)}^{2} + ${factor(b, 'y')}^{2} = ${square}`;

const centreAndRadius = template('s-circle-centre', [1, 4], (dice, level) => {
  const [a, b, r] = [dice.signed(1, 7), dice.signed(1, 7), dice.int(2, 9)];
  const standard = math`${circleEquation(a, b, r * r)}`;
  const rest = a * a + b * b - r * r;
  const circle =
    level < 3
      ? standard
      : math`x^{2} + y^{2}${plus(-2 * a, 'x')}${plus(-2 * b, 'y')}${plus(rest)} = 0`;
  const explanation = worked(
    '$(x - a)^{2} + (y - b)^{2} = R^{2}$ tənliyi ilə müqayisə edirik',
    'Compare with $(x - a)^{2} + (y - b)^{2} = R^{2}$',
    'Сравниваем с уравнением $(x - a)^{2} + (y - b)^{2} = R^{2}$',
    standard,
    math`a = ${a}`,
    math`b = ${b}`,
    math`R = ${r}`,
  );
  return level % 2 === 1
    ? {
        question: say(
          `${circle} çevrəsinin mərkəzini tap.`,
          `Find the centre of the circle ${circle}.`,
          `Найди центр окружности ${circle}.`,
        ),
        ...expressions(
          tuple(a, b),
          tuple(-a, -b),
          tuple(a, -b),
          tuple(-a, b),
          tuple(b, a),
          tuple(2 * a, 2 * b),
          tuple(-2 * a, -2 * b),
        ),
        explanation,
      }
    : {
        question: say(
          `${circle} çevrəsinin diametrini tap.`,
          `Find the diameter of the circle ${circle}.`,
          `Найди диаметр окружности ${circle}.`,
        ),
        ...positive(2 * r, [r, r * r, 2 * r * r, Math.abs(rest)]),
        explanation: worked(
          'Standart tənliyin sağ tərəfi radiusun kvadratıdır',
          'In the standard equation the right side is the square of the radius',
          'В стандартном уравнении справа стоит квадрат радиуса',
          standard,
          math`R = ${r}`,
          math`2R = ${2 * r}`,
        ),
      };
});

const chordOnAxis = template('s-chord-on-axis', [4, 5], (dice, level) => {
  const [[half, height, r], a] = [rightTriangle(dice, 17), dice.signed(1, 8)];
  const line = level === 4 ? 0 : dice.signed(1, 6);
  const b = line + height * dice.signed(1, 1);
  const circle = math`${circleEquation(a, b, r * r)}`;
  return {
    question: say(
      `${circle} çevrəsinin $y = ${line}$ düz xəttindən ayırdığı vətərin uzunluğunu tap.`,
      `Find the length of the chord that the circle ${circle} cuts from the line $y = ${line}$.`,
      `Найди длину хорды, которую окружность ${circle} высекает на прямой $y = ${line}$.`,
    ),
    ...positive(2 * half, [half, 2 * r, 2 * height, 2 * (r - height)]),
    explanation: worked(
      `$y = ${line}$ yazıb kəsişmə nöqtələrini tapırıq`,
      `Put $y = ${line}$ to find where they meet`,
      `Подставляем $y = ${line}$ и находим точки пересечения`,
      math`${factor(a)}^{2} = ${r * r} - ${height * height} = ${half * half}`,
      math`x = ${a} \pm ${half}`,
      math`2 \cdot ${half} = ${2 * half}`,
    ),
  };
});

const equidistant = template('s-equidistant-on-axis', [5, 5], (dice) => {
  const [a, b, c, d] = [dice.signed(1, 6), dice.signed(1, 7), dice.int(2, 8), dice.signed(1, 7)];
  const x = (c * c + d * d - a * a - b * b) / (2 * (c - a));
  if (!Number.isInteger(x) || Math.abs(x) > 12 || b * b === d * d) return null;
  const [first, second] = [math`A${tuple(a, b)}`, math`B${tuple(c, d)}`];
  return {
    question: say(
      `Absis oxu üzərindəki nöqtə ${first} və ${second} nöqtələrindən bərabər məsafədədir. Onun absisini tap.`,
      `A point on the x-axis is equally far from ${first} and ${second}. Find its x-coordinate.`,
      `Точка оси абсцисс равноудалена от точек ${first} и ${second}. Найди её абсциссу.`,
    ),
    ...anyNumber(x, [(a + c) / 2, -x, 2 * x]),
    explanation: worked(
      'Məsafələrin kvadratlarını bərabərləşdiririk',
      'Equate the squared distances',
      'Приравниваем квадраты расстояний',
      math`${factor(a)}^{2} + ${b * b} = ${factor(c)}^{2} + ${d * d}`,
      math`x = ${x}`,
    ),
  };
});

export const COORDINATE_KINDS = [distance, midpoint, centreAndRadius, chordOnAxis, equidistant];
