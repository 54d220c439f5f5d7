import {
  anyNumber,
  bracketed,
  expressions,
  factor,
  interval,
  inUnit,
  linear,
  math,
  plus,
  polynomial,
  positive,
  say,
  template,
  termsAt,
  times,
  tuple,
  UNITS,
  valueAt,
  withRoots,
  worked,
} from '../writing';
import { shiftedGraph } from './functions';

const expanded = (a: number, m: number, n: number) => [a, -2 * a * m, a * m * m + n];
const vertexSteps = (a: number, m: number, n: number) => [
  math`x_{0} = -\frac{b}{2a} = ${m}`,
  math`y_{0} = ${termsAt(expanded(a, m, n), m)} = ${n}`,
];

const vertex = template('s-parabola-vertex', [1, 3], (dice, level) => {
  const [a, m, n] = [level === 2 ? 1 : dice.signed(1, 3), dice.signed(1, 6), dice.signed(1, 9)];
  const curve = math`y = ${level === 1 ? times(a, `${factor(m)}^{2}`) + plus(n) : polynomial(expanded(a, m, n))}`;
  return {
    question: say(
      `${curve} parabolasının təpə nöqtəsini tap.`,
      `Find the vertex of the parabola ${curve}.`,
      `Найди вершину параболы ${curve}.`,
    ),
    ...expressions(
      tuple(m, n),
      tuple(-m, n),
      tuple(m, -n),
      tuple(-m, -n),
      tuple(n, m),
      tuple(m, a * m * m + n),
      tuple(-m, 4 * a * m * m + n),
    ),
    explanation:
      level === 1
        ? worked(
            'Təpə nöqtəsində mötərizə sıfra çevrilir',
            'At the vertex the bracket is zero',
            'В вершине скобка обращается в нуль',
            math`x = ${m}`,
            math`y = ${n}`,
          )
        : worked(
            'Əvvəlcə təpənin absisini, sonra ordinatını tapırıq',
            'Find the x-coordinate first, then substitute it',
            'Сначала находим абсциссу вершины, затем ординату',
            ...vertexSteps(a, m, n),
          ),
  };
});

const axis = template('s-parabola-axis', [1, 2], (dice, level) => {
  const [a, m, gap] = [dice.signed(1, 3), dice.signed(1, 6), dice.int(1, 7)];
  if (Math.abs(m) === gap) return null;
  const curve = math`y = ${level === 1 ? polynomial(expanded(a, m, -gap)) : times(a, factor(m - gap) + factor(m + gap))}`;
  return {
    question: say(
      `${curve} parabolasının simmetriya oxunu tap.`,
      `Find the axis of symmetry of the parabola ${curve}.`,
      `Найди ось симметрии параболы ${curve}.`,
    ),
    ...anyNumber(m, [-m, 2 * m, -2 * m, gap], (x) => math`x = ${x}`),
    explanation:
      level === 1
        ? worked(
            'Simmetriya oxu təpədən keçir',
            'The axis passes through the vertex',
            'Ось симметрии проходит через вершину',
            math`x = -\frac{b}{2a} = -\frac{${-2 * a * m}}{${2 * a}} = ${m}`,
          )
        : worked(
            'Simmetriya oxu funksiyanın sıfırlarının tən ortasından keçir',
            'The axis lies halfway between the zeros',
            'Ось симметрии проходит посередине между нулями функции',
            math`x = \frac{${m - gap}${plus(m + gap)}}{2} = ${m}`,
          ),
  };
});

const range = template('s-parabola-range', [3, 4], (dice, level) => {
  const [a, m, n] = [level === 3 ? 1 : -dice.int(1, 3), dice.signed(1, 5), dice.signed(1, 12)];
  const curve = math`y = ${polynomial(expanded(a, m, n))}`;
  const ray = (end: number, goesUp: boolean) =>
    goesUp ? interval(end, Infinity, true) : interval(-Infinity, end, true);
  return {
    question: say(
      `${curve} funksiyasının qiymətlər çoxluğunu tap.`,
      `Find the range of ${curve}.`,
      `Найди множество значений функции ${curve}.`,
    ),
    ...expressions(
      ray(n, a > 0),
      ray(n, a < 0),
      ray(m, a > 0),
      ray(a * m * m + n, a > 0),
      ray(-n, a > 0),
      ray(m, a < 0),
      ray(-n, a < 0),
    ),
    explanation: worked(
      `Qollar ${a > 0 ? 'yuxarı' : 'aşağı'} yönəlib, ona görə ən ${a > 0 ? 'kiçik' : 'böyük'} qiymət təpədədir`,
      `The parabola opens ${a > 0 ? 'upwards' : 'downwards'}, so its ${a > 0 ? 'least' : 'greatest'} value is at the vertex`,
      `Ветви направлены ${a > 0 ? 'вверх' : 'вниз'}, поэтому ${a > 0 ? 'наименьшее' : 'наибольшее'} значение достигается в вершине`,
      ...vertexSteps(a, m, n),
    ),
  };
});

const thrownBall = template('s-thrown-ball', [4, 5], (dice, level) => {
  const [t, start, half] = [dice.int(1, 4), dice.int(1, 12), dice.int(1, 3)];
  const [p, peak] = [[-5, 10 * t, start], 5 * t * t + start];
  if (level === 5 && half >= t) return null;
  const law = math`h(t) = ${polynomial(p, 't')}`;
  const [az, en, ru] = [
    `Yuxarı atılan topun $t$ saniyədən sonra hündürlüyü ${law} metrdir.`,
    `A ball thrown upwards is ${law} metres high after $t$ seconds.`,
    `Высота брошенного вверх мяча через $t$ секунд равна ${law} метров.`,
  ];
  const mark = peak - 5 * half * half;
  return level === 4
    ? {
        question: say(
          `${az} Top ən çox hansı hündürlüyə qalxır?`,
          `${en} What is its greatest height?`,
          `${ru} На какую наибольшую высоту он поднимется?`,
        ),
        ...positive(
          peak,
          [5 * t * t, 10 * t * t + start, 10 * t + start, peak - 5],
          inUnit(UNITS.m),
        ),
        explanation: worked(
          'Ən böyük hündürlük parabolanın təpəsinə uyğundur',
          'The greatest height is at the vertex',
          'Наибольшая высота достигается в вершине параболы',
          math`t = \frac{${10 * t}}{10} = ${t}`,
          math`h = ${termsAt(p, t)} = ${peak}`,
        ),
      }
    : {
        question: say(
          `${az} Top neçə saniyə ərzində ən azı ${mark} m hündürlükdə olur?`,
          `${en} For how many seconds is it at least ${mark} m high?`,
          `${ru} Сколько секунд он находится на высоте не менее ${mark} м?`,
        ),
        ...positive(2 * half, [t + half, t - half, 2 * t, half]),
        explanation: worked(
          `Topun ${mark} m hündürlükdə olduğu iki anı tapırıq`,
          `Find the two moments at which the height is ${mark} m`,
          `Находим два момента, когда высота равна ${mark} м`,
          math`${polynomial(withRoots([t - half, t + half]), 't')} = 0`,
          math`t_{2} - t_{1} = ${t + half} - ${t - half} = ${2 * half}`,
        ),
      };
});

const fromVertex = template('s-parabola-from-vertex', [4, 5], (dice, level) => {
  const [a, m, n, x] = [
    level === 4 ? 1 : dice.signed(2, 3),
    dice.signed(1, 5),
    dice.signed(1, 9),
    dice.signed(1, 5),
  ];
  if (x === m || Math.abs(x - m) > 3) return null;
  const [c, y] = [a * m * m + n, valueAt(expanded(a, m, n), x)];
  const [top, other] = [math`${tuple(m, n)}`, math`${tuple(x, y)}`];
  return {
    question:
      level === 4
        ? say(
            `$y = x^{2} + bx + c$ parabolasının təpəsi ${top} nöqtəsidir. $c$ əmsalını tap.`,
            `The parabola $y = x^{2} + bx + c$ has its vertex at ${top}. Find $c$.`,
            `Вершина параболы $y = x^{2} + bx + c$ — точка ${top}. Найди $c$.`,
          )
        : say(
            `$y = ax^{2} + bx + c$ parabolasının təpəsi ${top} nöqtəsidir və o, ${other} nöqtəsindən keçir. $c$ əmsalını tap.`,
            `The parabola $y = ax^{2} + bx + c$ has its vertex at ${top} and passes through ${other}. Find $c$.`,
            `Парабола $y = ax^{2} + bx + c$ с вершиной ${top} проходит через точку ${other}. Найди $c$.`,
          ),
    ...anyNumber(c, [n, n - a * m * m, m * m + n, a * m * m - n]),
    explanation: worked(
      'Tənliyi təpəyə görə yazıb $x = 0$ götürürük',
      'Write the equation from the vertex, then put $x = 0$',
      'Записываем уравнение через вершину и подставляем $x = 0$',
      ...(level === 5 ? [math`a \cdot ${bracketed(x - m)}^{2}${plus(n)} = ${y}`] : []),
      math`y = ${times(a, `${factor(m)}^{2}`)}${plus(n)}`,
      math`c = ${a * m * m}${plus(n)} = ${c}`,
    ),
  };
});

const oneCommonPoint = template('s-one-common-point', [5, 5], (dice) => {
  const [b, c, half] = [dice.signed(1, 7), dice.signed(1, 9), dice.signed(1, 5)];
  const [k, m] = [b - 2 * half, c - half * half];
  if (k === 0) return null;
  const [curve, line] = [math`y = ${polynomial([1, b, c])}`, math`y = ${linear(k, 0)} + m`];
  return {
    question: say(
      `$m$ ədədinin hansı qiymətində ${curve} parabolası ilə ${line} düz xəttinin yalnız bir ortaq nöqtəsi var?`,
      `For what $m$ do the parabola ${curve} and the line ${line} have exactly one common point?`,
      `При каком $m$ парабола ${curve} и прямая ${line} имеют ровно одну общую точку?`,
    ),
    ...anyNumber(m, [c + half * half, -m, c, c - 4 * half * half]),
    explanation: worked(
      'Sağ tərəfləri bərabərləşdiririk. Diskriminant sıfır olmalıdır',
      'Equate the two. The discriminant must be zero',
      'Приравниваем правые части. Дискриминант должен равняться нулю',
      math`${polynomial([1, 2 * half, c])} - m = 0`,
      math`${4 * half * half} - 4(${c} - m) = 0`,
      math`m = ${m}`,
    ),
  };
});

export const QUADRATIC_KINDS = [
  vertex,
  axis,
  shiftedGraph,
  range,
  thrownBall,
  fromVertex,
  oneCommonPoint,
];
