import {
  anyNumber,
  differentiated,
  expressions,
  factor,
  interval,
  inUnit,
  math,
  outside,
  polynomial,
  positive,
  say,
  template,
  UNITS,
  valueAt,
  withRoots,
  worked,
  type Dice,
} from '../writing';
import { functionOf } from './derivatives';

/** A cubic that peaks at `peak` and dips at `dip`, with whole coefficients. */
function cubicWithTurns(dice: Dice, most: number) {
  const peak = dice.int(-most, most - 1);
  const dip = dice.int(peak + 1, most);
  const lead = (peak + dip) % 2 === 0 ? 1 : 2;
  const [, b = 0, c = 0] = withRoots([peak, dip], 3 * lead);
  const p = [lead, b / 2, c, dice.signed(1, 9)];
  const factors = dip === 0 ? factor(dip) + factor(peak) : factor(peak) + factor(dip);
  return {
    peak,
    dip,
    p,
    curve: functionOf(polynomial(p)),
    slope: math`f'(x) = ${3 * lead}${factors}`,
  };
}

const criticalPoint = template('s-critical-point', [1, 1], (dice) => {
  const [a, x] = [dice.signed(1, 4), dice.signed(1, 7)];
  const p = [a, -2 * a * x, dice.signed(1, 9)];
  const curve = functionOf(polynomial(p));
  return {
    question: say(
      `${curve} funksiyasının böhran nöqtəsini tap.`,
      `Find the critical point of ${curve}.`,
      `Найди критическую точку функции ${curve}.`,
    ),
    ...anyNumber(x, [-x, 2 * x, -2 * x, a * x]),
    explanation: worked(
      'Törəməni sıfra bərabər edirik',
      'Set the derivative to zero',
      'Приравниваем производную к нулю',
      math`${polynomial(differentiated(p))} = 0`,
      math`x = ${x}`,
    ),
  };
});

const extremum = template('s-extremum-point', [2, 3], (dice, level) => {
  const { peak, dip, curve, slope } = cubicWithTurns(dice, 5);
  const isPeak = dice.chance();
  const [az, en, ru] = isPeak
    ? ['maksimum', 'maximum', 'максимума']
    : ['minimum', 'minimum', 'минимума'];
  const [right, other] = isPeak ? [peak, dip] : [dip, peak];
  return {
    question:
      level === 2
        ? say(
            `Funksiyanın törəməsi verilib: ${slope}. Funksiyanın ${az} nöqtəsini tap.`,
            `A function has the derivative ${slope}. At what $x$ is its local ${en}?`,
            `Дана производная функции: ${slope}. Найди точку ${ru} функции.`,
          )
        : say(
            `${curve} funksiyasının ${az} nöqtəsini tap.`,
            `At what $x$ does ${curve} have its local ${en}?`,
            `Найди точку ${ru} функции ${curve}.`,
          ),
    ...anyNumber(right, [other, -right, -other]),
    explanation: worked(
      `${slope} işarəsini bu nöqtədə ${isPeak ? 'müsbətdən mənfiyə' : 'mənfidən müsbətə'} dəyişir`,
      `${slope} changes from ${isPeak ? 'positive to negative' : 'negative to positive'} here`,
      `${slope} меняет знак с ${isPeak ? 'плюса на минус' : 'минуса на плюс'} в точке`,
      math`x = ${right}`,
    ),
  };
});

const decreasing = template('s-decreasing-interval', [3, 4], (dice, level) => {
  const { peak, dip, curve, slope } = cubicWithTurns(dice, level === 3 ? 3 : 6);
  const closed = (from: number, to: number) => interval(from, to, true);
  return {
    question: say(
      `${curve} funksiyası hansı çoxluqda azalır?`,
      `On which set is ${curve} decreasing?`,
      `На каком множестве функция ${curve} убывает?`,
    ),
    ...expressions(
      closed(peak, dip),
      closed(-dip, -peak),
      closed(dip, Infinity),
      closed(peak - 1, dip + 1),
      closed(-Infinity, peak),
      closed(peak, dip + 2),
      outside(peak, dip, true),
    ),
    explanation: worked(
      'Funksiya törəmənin mənfi olduğu yerdə, yəni onun kökləri arasında azalır',
      'The function decreases where its derivative is negative, between the roots',
      'Функция убывает там, где производная отрицательна, то есть между её корнями',
      slope,
      math`x \in ${closed(peak, dip)}`,
    ),
  };
});

const greatestOnSegment = template('s-greatest-on-segment', [4, 5], (dice, level) => {
  const { peak, dip, p, curve, slope } = cubicWithTurns(dice, 3);
  const [from, to] = [peak - dice.int(1, 2), level === 4 ? dip : dip + dice.int(1, 2)];
  const places = [...new Set([from, peak, dip, to])];
  const [values, segment] = [places.map((x) => valueAt(p, x)), math`${interval(from, to, true)}`];
  return {
    question: say(
      `${curve} funksiyasının ${segment} parçasında ən böyük qiymətini tap.`,
      `Find the greatest value of ${curve} on ${segment}.`,
      `Найди наибольшее значение функции ${curve} на отрезке ${segment}.`,
    ),
    ...anyNumber(Math.max(...values), [...values, peak]),
    explanation: worked(
      `${slope}. Böhran nöqtələrində və uclarda qiymətləri müqayisə edirik`,
      `${slope}. Compare the values at the critical points and at the ends`,
      `${slope}. Сравниваем значения в критических точках и на концах`,
      ...places.map((x) => math`f(${x}) = ${valueAt(p, x)}`),
    ),
  };
});

const optimisation = template('s-optimisation', [5, 5], (dice) => {
  const x = dice.int(2, 25);
  if (x <= 10 && dice.chance()) {
    return {
      question: say(
        `Tərəfi ${6 * x} sm olan kvadrat kartonun künclərindən bərabər kvadratlar kəsilir və üstüaçıq qutu düzəldilir. Qutunun həcmi ən çox nə qədər ola bilər?`,
        `Equal squares are cut from the corners of a square card of side ${6 * x} cm, and it is folded into an open box. What is the greatest possible volume?`,
        `Из углов квадратного листа картона со стороной ${6 * x} см вырезают равные квадраты и складывают открытую коробку. Каков её наибольший возможный объём?`,
      ),
      ...positive(
        16 * x ** 3,
        [8 * x ** 3, 18 * x ** 3, 27 * x ** 3, 12 * x ** 3],
        inUnit(UNITS.cm3),
      ),
      explanation: worked(
        'Kəsilən kvadratın tərəfi $x$ olsun',
        'Let the cut squares have side $x$',
        'Пусть сторона вырезанного квадрата равна $x$',
        math`V = x(${6 * x} - 2x)^{2}`,
        math`V' = (${6 * x} - 2x)(${6 * x} - 6x) = 0`,
        math`x = ${x}`,
        math`V = ${16 * x ** 3}`,
      ),
    };
  }
  return {
    question: say(
      `Divara bitişik düzbucaqlı sahə üç tərəfdən ${4 * x} m uzunluqda hasarla əhatə olunur. Onun sahəsi ən çox nə qədər ola bilər?`,
      `A rectangular plot beside a wall is fenced on three sides with ${4 * x} m of fence. What is its greatest possible area?`,
      `Прямоугольный участок у стены огораживают с трёх сторон забором длиной ${4 * x} м. Какова его наибольшая возможная площадь?`,
    ),
    ...positive(2 * x * x, [x * x, 4 * x * x, 3 * x * x, 2 * x * x - 2], inUnit(UNITS.m2)),
    explanation: worked(
      'Divara perpendikulyar tərəf $x$ olsun',
      'Let the sides that meet the wall be $x$',
      'Пусть сторона, перпендикулярная стене, равна $x$',
      math`S = x(${4 * x} - 2x)`,
      math`S' = ${4 * x} - 4x = 0`,
      math`x = ${x}`,
      math`S = ${2 * x * x}`,
    ),
  };
});

export const EXTREMUM_KINDS = [
  criticalPoint,
  extremum,
  decreasing,
  greatestOnSegment,
  optimisation,
];
