import {
  anyNumber,
  cancelled,
  differentiated,
  expressions,
  inUnit,
  linear,
  math,
  over,
  plus,
  polynomial,
  positive,
  say,
  sentences,
  template,
  UNITS,
  valueAt,
  worked,
} from '../writing';
import { anyPolynomial, derivativeIs, functionOf } from './derivatives';

const tangentSlope = template('s-tangent-slope', [1, 2], (dice, level) => {
  const [p, a] = [anyPolynomial(dice, level + 1), dice.signed(1, 3)];
  const [curve, place, slope] = [
    functionOf(polynomial(p)),
    math`x_{0} = ${a}`,
    valueAt(differentiated(p), a),
  ];
  return {
    question: say(
      `${curve} funksiyasının qrafikinə absisi ${place} olan nöqtədə çəkilmiş toxunanın bucaq əmsalını tap.`,
      `Find the slope of the tangent to the graph of ${curve} at ${place}.`,
      `Найди угловой коэффициент касательной к графику функции ${curve} в точке с абсциссой ${place}.`,
    ),
    ...anyNumber(slope, [valueAt(p, a), -slope, valueAt(differentiated(p), -a)]),
    explanation: worked(
      'Bucaq əmsalı törəmənin toxunma nöqtəsindəki qiymətidir',
      'The slope is the derivative at the point of contact',
      'Угловой коэффициент равен значению производной в точке касания',
      derivativeIs(p),
      math`f'(${a}) = ${slope}`,
    ),
  };
});

const tangentLine = template('s-tangent-line', [3, 4], (dice, level) => {
  const [p, a] = [anyPolynomial(dice, level - 1), dice.signed(1, 2)];
  const [curve, place, k, y] = [
    functionOf(polynomial(p)),
    math`x_{0} = ${a}`,
    valueAt(differentiated(p), a),
    valueAt(p, a),
  ];
  if (k === 0) return null;
  const line = (slope: number, constant: number) => `y = ${linear(slope, constant)}`;
  return {
    question: say(
      `${curve} funksiyasının qrafikinə absisi ${place} olan nöqtədə çəkilmiş toxunanın tənliyini tap.`,
      `Find the equation of the tangent to the graph of ${curve} at ${place}.`,
      `Найди уравнение касательной к графику функции ${curve} в точке с абсциссой ${place}.`,
    ),
    ...expressions(
      line(k, y - k * a),
      line(k, y),
      line(k, y + k * a),
      line(y, k - y * a),
      line(-k, y + k * a),
      line(k, -k * a),
      line(-k, y - k * a),
    ),
    explanation: worked(
      "Toxunanın tənliyi $y = f(x_{0}) + f'(x_{0})(x - x_{0})$ şəklindədir",
      "The tangent is $y = f(x_{0}) + f'(x_{0})(x - x_{0})$",
      "Уравнение касательной имеет вид $y = f(x_{0}) + f'(x_{0})(x - x_{0})$",
      math`f(${a}) = ${y}`,
      math`f'(${a}) = ${k}`,
      math`${line(k, y - k * a)}`,
    ),
  };
});

const motion = template('s-motion-derivative', [1, 4], (dice, level) => {
  const t = dice.int(2, 6);
  const [a, b, c] = [dice.int(1, 4), dice.int(1, 8), dice.int(1, 9)];
  const p = level === 1 ? [a, b, c] : level === 4 ? [-a, 2 * a * t, c] : [a, b, c, 0];
  const [law, speed] = [math`s(t) = ${polynomial(p, 't')}`, differentiated(p)];
  const moves = say(
    `Nöqtə düz xətt üzrə ${law} qanunu ilə hərəkət edir (metr və saniyə ilə).`,
    `A point moves along a line by the law ${law} (in metres and seconds).`,
    `Точка движется по прямой по закону ${law} (в метрах и секундах).`,
  );
  const velocity = math`v(t) = s'(t) = ${polynomial(speed, 't')}`;
  if (level === 4) {
    return {
      question: sentences(
        moves,
        say(
          'Sürəti sıfır olan anda onun koordinatını tap.',
          'Find its position at the moment its velocity is zero.',
          'Найди её координату в момент, когда скорость равна нулю.',
        ),
      ),
      ...positive(valueAt(p, t), [t, a * t * t, 2 * a * t + c, 3 * a * t * t + c], inUnit(UNITS.m)),
      explanation: worked(
        'Sürəti sıfra bərabər edib anı tapırıq',
        'Set the velocity to zero to find the moment',
        'Приравниваем скорость к нулю и находим момент',
        velocity,
        math`t = ${t}`,
        math`s(${t}) = ${valueAt(p, t)}`,
      ),
    };
  }
  const [v, acceleration] = [valueAt(speed, t), valueAt(differentiated(speed), t)];
  return level === 3
    ? {
        question: sentences(
          moves,
          say(
            `$t = ${t}$ anında təcilini tap.`,
            `Find its acceleration at $t = ${t}$.`,
            `Найди её ускорение в момент $t = ${t}$.`,
          ),
        ),
        ...positive(
          acceleration,
          [v, 6 * a * t, 3 * a * t + 2 * b, acceleration + c],
          inUnit(say('m/san²', 'm/s²', 'м/с²')),
        ),
        explanation: worked(
          'Təcil sürətin törəməsidir',
          'Acceleration is the derivative of velocity',
          'Ускорение — производная скорости',
          velocity,
          math`a(t) = ${polynomial(differentiated(speed), 't')}`,
          math`a(${t}) = ${acceleration}`,
        ),
      }
    : {
        question: sentences(
          moves,
          say(
            `$t = ${t}$ anında sürətini tap.`,
            `Find its velocity at $t = ${t}$.`,
            `Найди её скорость в момент $t = ${t}$.`,
          ),
        ),
        ...positive(
          v,
          [valueAt(p, t), valueAt(p, t) / t, acceleration, v + c],
          inUnit(UNITS.mPerS),
        ),
        explanation: worked(
          'Sürət koordinatın törəməsidir',
          'Velocity is the derivative of position',
          'Скорость — производная координаты',
          velocity,
          math`v(${t}) = ${v}`,
        ),
      };
});

const touchingLine = template('s-touching-line', [4, 5], (dice, level) => {
  const [a, b, c, x, m] = [
    dice.int(1, 3),
    dice.signed(1, 7),
    dice.signed(1, 9),
    dice.signed(1, 4),
    dice.signed(1, 9),
  ];
  const k = 2 * a * x + b;
  if (k === 0 || m === c - a * x * x) return null;
  const [curve, line] = [
    math`y = ${polynomial([a, b, 0])}${level === 4 ? plus(c) : ' + c'}`,
    math`y = ${linear(k, level === 4 ? m : c - a * x * x)}`,
  ];
  const contact = [math`${linear(2 * a, b)} = ${k}`, math`x = ${x}`];
  return level === 4
    ? {
        question: say(
          `${curve} parabolasına çəkilmiş toxunan ${line} düz xəttinə paraleldir. Toxunma nöqtəsinin absisini tap.`,
          `A tangent to ${curve} is parallel to ${line}. Find the x-coordinate of the point of contact.`,
          `Касательная к параболе ${curve} параллельна прямой ${line}. Найди абсциссу точки касания.`,
        ),
        ...anyNumber(x, [-x, 2 * x, (k + b) / (2 * a), k]),
        explanation: worked(
          'Paralel düz xətlərin bucaq əmsalları bərabərdir',
          'Parallel lines have equal slopes',
          'У параллельных прямых равны угловые коэффициенты',
          ...contact,
        ),
      }
    : {
        question: say(
          `${line} düz xətti ${curve} parabolasına toxunur. $c$ ədədini tap.`,
          `The parabola ${curve} touches the line ${line}. Find $c$.`,
          `Прямая ${line} касается параболы ${curve}. Найди $c$.`,
        ),
        ...anyNumber(c, [c - a * x * x, c - 2 * a * x * x, -c, x]),
        explanation: worked(
          'Toxunma nöqtəsində həm törəmələr, həm də qiymətlər bərabərdir',
          'At the point of contact both the slopes and the values agree',
          'В точке касания равны и производные, и значения функций',
          ...contact,
          math`c${plus(valueAt([a, b, 0], x))} = ${valueAt([a, b, c], x)}`,
          math`c = ${c}`,
        ),
      };
});

const tangentTriangle = template('s-tangent-triangle', [5, 5], (dice) => {
  const [x, y] = [dice.int(1, 6), dice.int(1, 7)];
  const [curve, place] = [functionOf(over(x * y, 'x')), math`x_{0} = ${x}`];
  return {
    question: say(
      `${curve} funksiyasının qrafikinə absisi ${place} olan nöqtədə toxunan çəkilib. Bu toxunanın koordinat oxları ilə əmələ gətirdiyi üçbucağın sahəsini tap.`,
      `A tangent to the graph of ${curve} is drawn at ${place}. Find the area of the triangle that it forms with the axes.`,
      `К графику функции ${curve} проведена касательная в точке с абсциссой ${place}. Найди площадь треугольника, который она образует с осями координат.`,
    ),
    ...positive(2 * x * y, [x * y, 4 * x * y, (x * y) / 2, 2 * (x + y)]),
    explanation: worked(
      `$f(${x}) = ${y}$ və $f'(${x}) = ${cancelled(-x * y, x * x)}$ olduğundan toxunan oxları $x = ${2 * x}$ və $y = ${2 * y}$ nöqtələrində kəsir`,
      `As $f(${x}) = ${y}$ and $f'(${x}) = ${cancelled(-x * y, x * x)}$, the tangent meets the axes at $x = ${2 * x}$ and $y = ${2 * y}$`,
      `Так как $f(${x}) = ${y}$ и $f'(${x}) = ${cancelled(-x * y, x * x)}$, касательная пересекает оси при $x = ${2 * x}$ и $y = ${2 * y}$`,
      math`S = \frac{${2 * x} \cdot ${2 * y}}{2} = ${2 * x * y}`,
    ),
  };
});

export const TANGENT_KINDS = [tangentSlope, tangentLine, motion, touchingLine, tangentTriangle];
