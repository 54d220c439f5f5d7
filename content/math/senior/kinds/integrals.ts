import {
  anyNumber,
  bracketed,
  calculate,
  cancelled,
  differentiated,
  expressions,
  factor,
  inUnit,
  linear,
  math,
  ofPi,
  plus,
  polynomial,
  positive,
  positiveFraction,
  power,
  say,
  template,
  tex,
  times,
  tuple,
  UNITS,
  valueAt,
  withRoots,
  worked,
} from '../writing';

const integral = (from: number | string, to: number | string, body: string) =>
  tex`\int_{${from}}^{${to}} ${body}\,dx`;
const newtonLeibniz = (p: readonly number[], from: number, to: number, variable = 'x') => [
  math`F(${variable}) = ${polynomial(p, variable)}`,
  math`F(${to}) - F(${from}) = ${valueAt(p, to)} - ${bracketed(valueAt(p, from))} = ${valueAt(p, to) - valueAt(p, from)}`,
];
const change = (p: readonly number[], from: number, to: number) =>
  valueAt(p, to) - valueAt(p, from);

const antiderivative = template('s-antiderivative', [1, 3], (dice, level) => {
  const [a, n, b] = [dice.int(1, 6), dice.int(4, 7), dice.signed(2, 9)];
  const ask = (body: string) =>
    say(
      `$f(x) = ${body}$ funksiyasının ibtidai funksiyası hansıdır?`,
      `Which is an antiderivative of $f(x) = ${body}$?`,
      `Какая функция является первообразной для $f(x) = ${body}$?`,
    );
  const check = (right: string, body: string) =>
    worked(
      'İbtidai funksiyanın törəməsi verilmiş funksiyaya bərabər olmalıdır',
      'The derivative of an antiderivative must be the given function',
      'Производная первообразной должна равняться данной функции',
      math`(${right})' = ${body}`,
    );
  if (level === 3) {
    const [sine, cosine, exponential] = [tex`\sin ${n}x`, tex`\cos ${n}x`, `e^{${n}x}`];
    const [given, found, sign] = dice.pick<[string, string, number]>([
      [cosine, sine, 1],
      [sine, cosine, -1],
      [exponential, exponential, 1],
    ]);
    const [body, right] = [times(a * n, given), times(sign * a, found)];
    return {
      question: ask(body),
      ...expressions(
        right,
        ...[-a, a * n, a * n * n, -a * n, -a * n * n].map((scale) => times(sign * scale, found)),
        times(a, given),
      ),
      explanation: check(right, body),
    };
  }
  const [tail, raised] =
    level === 1 ? [plus(b), plus(b, 'x')] : [plus(2 * b, 'x'), plus(b, 'x^{2}')];
  const [lead, given] = [times(a, power('x', n)), times(a * n, power('x', n - 1))];
  const lowered = times(a * n * (n - 1), power('x', n - 2));
  return {
    question: ask(given + tail),
    ...expressions(
      lead + raised,
      times(a * n, power('x', n)) + raised,
      lead + tail,
      lowered + (level === 1 ? '' : plus(2 * b)),
      times(a, power('x', n - 1)) + raised,
      times(a, power('x', n + 1)) + raised,
      lead,
    ),
    explanation: check(lead + raised, given + tail),
  };
});

const definite = template('s-definite-integral', [1, 3], (dice, level) => {
  const from = level === 1 ? 0 : dice.signed(1, 2);
  const to = from + dice.int(1, 3);
  const p = [...(level === 3 ? [dice.int(1, 2)] : []), dice.int(1, 4), dice.signed(1, 7), 0];
  const [body, result] = [differentiated(p), change(p, from, to)];
  return {
    question: calculate(math`${integral(from, to, `(${polynomial(body)})`)}`),
    ...anyNumber(result, [
      change(body, from, to),
      valueAt(p, to),
      valueAt(p, to) + valueAt(p, from),
      change([...body, 0], from, to),
    ]),
    explanation: worked(
      'Nyuton–Leybnis düsturuna görə',
      'Take the change in an antiderivative',
      'По формуле Ньютона — Лейбница',
      ...newtonLeibniz(p, from, to),
    ),
  };
});

const throughPoint = template('s-antiderivative-point', [4, 4], (dice) => {
  const [a, b, c, x] = [dice.int(1, 3), dice.signed(1, 6), dice.signed(1, 9), dice.signed(1, 3)];
  const y = valueAt([a, b, c], x);
  const [given, place] = [math`f(x) = ${linear(2 * a, b)}`, math`M${tuple(x, y)}`];
  return {
    question: say(
      `${given} funksiyasının qrafiki ${place} nöqtəsindən keçən ibtidai funksiyasını tap.`,
      `Find the antiderivative of ${given} whose graph passes through ${place}.`,
      `Найди первообразную функции ${given}, график которой проходит через точку ${place}.`,
    ),
    ...expressions(
      polynomial([a, b, c]),
      ...[
        [a, b, -c],
        [a, b, y],
        [2 * a, b, c - a * x * x],
        [a, b, 2 * y - c],
        [2 * a, b, c],
        [a, b, 0],
      ].map((p) => polynomial(p)),
    ),
    explanation: worked(
      'Sabiti nöqtənin koordinatlarından tapırıq',
      'The point fixes the constant',
      'Постоянную находим по координатам точки',
      math`F(x) = ${polynomial([a, b, 0])} + C`,
      math`${y - c} + C = ${y}`,
      math`C = ${c}`,
    ),
  };
});

const specialIntegral = template('s-integral-special', [4, 4], (dice) => {
  const [a, k, m] = [dice.int(2, 9), dice.int(2, 4), dice.int(1, 3)];
  const [from, to, body, found, upper, lower] = dice.pick<
    [number, number | string, string, string, number, number]
  >([
    [
      m * m,
      (m + k) ** 2,
      tex`\frac{${a}}{\sqrt{x}}`,
      tex`${2 * a}\sqrt{x}`,
      2 * a * (m + k),
      2 * a * m,
    ],
    [1, `e^{${k}}`, tex`\frac{${a}}{x}`, tex`${a}\ln x`, a * k, 0],
    [0, ofPi(1, k), tex`${a * k}\sin ${k}x`, tex`-${a}\cos ${k}x`, a, -a],
    [0, tex`\ln ${k}`, `${a}e^{x}`, `${a}e^{x}`, a * k, a],
  ]);
  const result = upper - lower;
  return {
    question: calculate(math`${integral(from, to, body)}`),
    ...anyNumber(result, [upper, result / 2, upper + lower, result * k]),
    explanation: worked(
      'İbtidai funksiyanın sərhədlərdəki qiymətlərinin fərqini tapırıq',
      'Subtract the values of an antiderivative at the two limits',
      'Находим разность значений первообразной на концах',
      math`F(x) = ${found}`,
      math`${upper} - ${bracketed(lower)} = ${result}`,
    ),
  };
});

const upperLimit = template('s-integral-limit', [5, 5], (dice) => {
  const [from, k, a] = [dice.int(0, 2), dice.int(1, 6), dice.int(3, 9)];
  const total = change([1, k, 0], from, a);
  const equation = math`${integral(from, 'a', `(2x + ${k})`)} = ${total}`;
  return {
    question: say(
      `Hansı müsbət $a$ ədədi üçün ${equation} olur?`,
      `For what positive $a$ is ${equation}?`,
      `При каком положительном $a$ верно равенство ${equation}?`,
    ),
    ...positive(a, [a + k, (total - k) / 2, a - from]),
    explanation: worked(
      'İnteqralı hesablayıb kvadrat tənliyin müsbət kökünü götürürük',
      'Integrate, then take the positive root of the quadratic',
      'Вычисляем интеграл и берём положительный корень квадратного уравнения',
      math`${polynomial([1, k, -valueAt([1, k, 0], from)], 'a')} = ${total}`,
      math`${factor(a, 'a')}${factor(-a - k, 'a')} = 0`,
      math`a = ${a}`,
    ),
  };
});

const ofModulus = template('s-integral-modulus', [5, 5], (dice) => {
  const [root, left, right] = [dice.int(1, 5), dice.int(1, 4), dice.int(1, 5)];
  const total = left * left + right * right;
  return {
    question: calculate(math`${integral(root - left, root + right, `|${linear(2, -2 * root)}|`)}`),
    ...positive(total, [
      Math.abs(right * right - left * left),
      2 * total,
      total / 2,
      (left + right) ** 2,
    ]),
    explanation: worked(
      `Qrafik oxa $x = ${root}$ nöqtəsində toxunur, inteqral isə iki üçbucağın sahələri cəmidir`,
      `The graph meets the axis at $x = ${root}$, so the integral is the area of two triangles`,
      `График доходит до оси при $x = ${root}$, поэтому интеграл равен сумме площадей двух треугольников`,
      math`\frac{${left} \cdot ${2 * left}}{2} + \frac{${right} \cdot ${2 * right}}{2} = ${total}`,
    ),
  };
});

const areaUnder = template('s-area-under-graph', [1, 3], (dice, level) => {
  const from = level === 3 ? dice.signed(1, 2) : 0;
  const to = from + dice.int(1, 4);
  const p =
    level === 1 ? [dice.int(1, 4), dice.int(1, 8), 0] : [dice.int(1, 3), 0, dice.int(1, 8), 0];
  const [body, result] = [differentiated(p), change(p, from, to)];
  const lines = `$y = ${polynomial(body)}$, $y = 0$, $x = ${from}$, $x = ${to}$`;
  return {
    question: say(
      `${lines} xətləri ilə hüdudlanmış fiqurun sahəsini tap.`,
      `Find the area of the region bounded by ${lines}.`,
      `Найди площадь фигуры, ограниченной линиями ${lines}.`,
    ),
    ...positive(result, [
      valueAt(body, to) * (to - from),
      change(body, from, to),
      valueAt(p, to),
      valueAt(body, to),
    ]),
    explanation: worked(
      'Sahə funksiyanın verilmiş parçadakı inteqralına bərabərdir',
      'The area is the integral of the function between the two lines',
      'Площадь равна интегралу функции по данному отрезку',
      ...newtonLeibniz(p, from, to),
    ),
  };
});

const distanceCovered = template('s-distance-by-integral', [2, 4], (dice, level) => {
  const to = dice.int(2, 5);
  const from = level === 4 ? to - 1 : 0;
  const p = [...(level > 2 ? [dice.int(1, 2)] : []), dice.int(1, 4), dice.int(1, 8), 0];
  const [speed, result] = [differentiated(p), change(p, from, to)];
  const law = math`v(t) = ${polynomial(speed, 't')}`;
  return {
    question: say(
      `Cisim ${law} (m/san) sürəti ilə hərəkət edir. O, $t = ${from}$ anından $t = ${to}$ anına qədər neçə metr yol gedir?`,
      `A body moves with velocity ${law} (m/s). How far does it travel from $t = ${from}$ to $t = ${to}$?`,
      `Тело движется со скоростью ${law} (м/с). Какой путь оно пройдёт от момента $t = ${from}$ до момента $t = ${to}$?`,
    ),
    ...positive(
      result,
      [valueAt(speed, to), valueAt(speed, to) * to, valueAt(p, to), change(speed, from, to)],
      inUnit(UNITS.m),
    ),
    explanation: worked(
      'Yol sürətin inteqralıdır',
      'Distance is the integral of velocity',
      'Путь равен интегралу скорости',
      ...newtonLeibniz(p, from, to, 't'),
    ),
  };
});

const areaBetween = template('s-area-between', [4, 5], (dice, level) => {
  const [from, width] = [dice.int(-4, 3), dice.int(1, 6)];
  const [k, m] = level === 4 ? [0, 0] : [dice.signed(1, 3), dice.signed(1, 5)];
  const [, b = 0, c = 0] = withRoots([from, from + width]);
  const [curve, line, cube] = [
    math`y = ${polynomial([1, b + k, c + m])}`,
    math`y = ${linear(k, m)}`,
    width ** 3,
  ];
  return {
    question: say(
      `${curve} parabolası və ${line} düz xətti ilə hüdudlanmış fiqurun sahəsini tap.`,
      `Find the area enclosed by the parabola ${curve} and the line ${line}.`,
      `Найди площадь фигуры, ограниченной параболой ${curve} и прямой ${line}.`,
    ),
    ...positiveFraction(
      [cube, 6],
      [
        [cube, 3],
        [cube, 12],
        [cube, 4],
        [cube, 8],
      ],
    ),
    explanation: worked(
      `Xətlər $x = ${from}$ və $x = ${from + width}$ olduqda kəsişir. Yuxarıdakı funksiyadan aşağıdakını çıxıb inteqrallayırıq`,
      `They meet at $x = ${from}$ and $x = ${from + width}$. Integrate the upper function minus the lower`,
      `Линии пересекаются при $x = ${from}$ и $x = ${from + width}$. Интегрируем разность верхней и нижней функций`,
      math`${integral(from, from + width, `(${polynomial([-1, -b, -c])})`)} = ${cancelled(cube, 6)}`,
    ),
  };
});

const revolution = template('s-volume-of-revolution', [5, 5], (dice) => {
  const [a, b, to] = [dice.int(1, 4), dice.int(1, 7), dice.int(1, 5)];
  const [curve, segment, result] = [
    math`y = \sqrt{${linear(2 * a, b)}}`,
    math`0 \le x \le ${to}`,
    a * to * to + b * to,
  ];
  return {
    question: say(
      `${curve} (${segment}) qrafikinin altındakı fiqur absis oxu ətrafında fırlanır. Alınan cismin həcmini tap.`,
      `The region under ${curve} for ${segment} rotates about the x-axis. Find the volume of the solid.`,
      `Фигура под графиком ${curve} при ${segment} вращается вокруг оси абсцисс. Найди объём тела вращения.`,
    ),
    ...positive(
      result,
      [2 * a * to + b, (2 * a * to + b) * to, 2 * result, a * to * to],
      (value) => math`${ofPi(value)}`,
    ),
    explanation: worked(
      'Hər kəsik radiusu $y$ olan dairədir',
      'Each slice is a disc of radius $y$',
      'Каждое сечение — круг радиуса $y$',
      math`V = \pi${integral(0, to, `(${linear(2 * a, b)})`)} = \pi(${a * to * to} + ${b * to}) = ${result}\pi`,
    ),
  };
});

export const INTEGRAL_KINDS = [
  antiderivative,
  definite,
  throughPoint,
  specialIntegral,
  upperLimit,
  ofModulus,
];
export const AREA_KINDS = [areaUnder, distanceCovered, areaBetween, revolution];
