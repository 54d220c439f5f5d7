import {
  anyFraction,
  anyNumber,
  bracketed,
  cancelled,
  differentiated,
  expressions,
  factor,
  givenFind,
  interval,
  inUnit,
  linear,
  math,
  outside,
  over,
  plus,
  polynomial,
  positive,
  power,
  say,
  sentences,
  template,
  termsAt,
  tex,
  times,
  UNITS,
  valueAt,
  withRoots,
  worked,
  type Dice,
} from '../writing';

const functionOf = (body: string) => math`f(x) = ${body}`;
const derivativeIs = (p: readonly number[]) => math`f'(x) = ${polynomial(differentiated(p))}`;
const findDerivative = (body: string) =>
  say(
    `${functionOf(body)} funksiyasının törəməsini tap.`,
    `Find the derivative of ${functionOf(body)}.`,
    `Найди производную функции ${functionOf(body)}.`,
  );
const anyPolynomial = (dice: Dice, degree: number) => [
  dice.int(1, 4),
  ...Array.from({ length: degree }, () => dice.signed(1, 7)),
];

const powerRule = template('s-derivative-power', [1, 2], (dice, level) => {
  const [a, n, b, c] = [dice.int(2, 7), dice.int(3, 7), dice.signed(2, 9), dice.signed(1, 9)];
  const [tail, tailSlope] =
    level === 1 ? [plus(b, 'x'), plus(b)] : [plus(b, 'x^{2}'), plus(2 * b, 'x')];
  const [lead, unlowered, unscaled] = [
    times(a * n, power('x', n - 1)),
    times(a * n, power('x', n)),
    times(a, power('x', n - 1)),
  ];
  return {
    question: findDerivative(`${a}x^{${n}}${tail}${plus(c)}`),
    ...expressions(
      lead + tailSlope,
      lead + tailSlope + plus(c),
      unlowered + tailSlope,
      unscaled + tailSlope,
      lead + tail,
      times(a * (n - 1), power('x', n - 1)) + tailSlope,
      lead + plus(c),
    ),
    explanation: worked(
      "$(x^{n})' = nx^{n - 1}$, sabitin törəməsi isə sıfırdır",
      "$(x^{n})' = nx^{n - 1}$, and the derivative of a constant is zero",
      "$(x^{n})' = nx^{n - 1}$, а производная постоянной равна нулю",
      math`${a} \cdot ${n}x^{${n - 1}}${tailSlope} = ${lead}${tailSlope}`,
    ),
  };
});

const atPoint = template('s-derivative-at-point', [1, 3], (dice, level) => {
  const [p, a] = [anyPolynomial(dice, level + 1), dice.signed(1, level === 3 ? 2 : 3)];
  const slope = differentiated(p);
  return {
    question: givenFind([functionOf(polynomial(p))], math`f'(${a})`),
    ...anyNumber(valueAt(slope, a), [
      valueAt(p, a),
      valueAt(slope, -a),
      valueAt(slope, a) + valueAt(p, 0),
    ]),
    explanation: worked(
      'Əvvəlcə törəməni tapır, sonra nöqtəni yerinə yazırıq',
      'Differentiate first, then substitute',
      'Сначала находим производную, затем подставляем точку',
      derivativeIs(p),
      math`f'(${a}) = ${termsAt(slope, a)} = ${valueAt(slope, a)}`,
    ),
  };
});

const chainRule = template('s-chain-rule', [3, 4], (dice, level) => {
  const [a, k, b, n] = [dice.int(2, 6), dice.int(2, 7), dice.signed(1, 7), dice.int(3, 6)];
  const inner = level === 3 ? `${k}x` : linear(k, b);
  const [sine, cosine, exponential] = [tex`\sin ${inner}`, tex`\cos ${inner}`, `e^{${inner}}`];
  const [body, scale, outer, confused] = dice.pick<[string, number, string, string]>(
    level === 3
      ? [
          [times(a, sine), a, cosine, sine],
          [times(a, cosine), -a, sine, cosine],
          [times(a, exponential), a, exponential, `e^{${k}x - 1}`],
        ]
      : [
          [`(${inner})^{${n}}`, n, `(${inner})^{${n - 1}}`, `(${inner})^{${n}}`],
          [times(a, exponential), a, exponential, `e^{${k}x}`],
        ],
  );
  return {
    question: findDerivative(body),
    ...expressions(
      times(scale * k, outer),
      times(scale, outer),
      times(-scale * k, outer),
      times(scale * k, confused),
      times(scale, confused),
      times(k, outer),
      times(-scale * k, confused),
    ),
    explanation: worked(
      'Xarici funksiyanın törəməsini daxili funksiyanın törəməsinə vururuq',
      'Multiply the derivative of the outer function by that of the inner one',
      'Производную внешней функции умножаем на производную внутренней',
      math`${times(scale, outer)} \cdot (${inner})' = ${times(scale * k, outer)}`,
    ),
  };
});

const quotientRule = template('s-quotient-rule', [4, 4], (dice) => {
  const [a, b, d, x] = [dice.int(1, 5), dice.signed(1, 7), dice.signed(1, 5), dice.int(0, 4)];
  const [u, v, top] = [a * x + b, x + d, a * d - b];
  if (v === 0 || top === 0 || Math.abs(v) > 5) return null;
  return {
    question: givenFind([functionOf(over(linear(a, b), linear(1, d)))], math`f'(${x})`),
    ...anyFraction(
      [top, v * v],
      [
        [-top, v * v],
        [a, 1],
        [a * v + u, v * v],
        [top, v],
      ],
    ),
    explanation: worked(
      'Nisbətin törəməsi düsturuna görə',
      'By the quotient rule',
      'По правилу дифференцирования частного',
      math`\frac{u'v - uv'}{v^{2}} = \frac{${a} \cdot ${bracketed(v)} - ${bracketed(u)} \cdot 1}{${bracketed(v)}^{2}} = ${cancelled(top, v * v)}`,
    ),
  };
});

const productRule = template('s-product-rule', [5, 5], (dice) => {
  const [a, b, k] = [dice.int(2, 6), dice.signed(1, 6), dice.int(2, 5)];
  const [second, x, v, slope] = dice.pick<[string, number, number, number]>([
    [`e^{${k}x}`, 0, 1, k],
    [tex`\sqrt{${2 * k}x + 1}`, 0, 1, k],
    [tex`\ln(${linear(k, 1 - k)})`, 1, 0, k],
    [`(${linear(k, 1 - k)})^{3}`, 1, 1, 3 * k],
  ]);
  const u = a * x + b;
  return {
    question: givenFind([functionOf(`(${linear(a, b)})${second}`)], math`f'(${x})`),
    ...anyNumber(a * v + u * slope, [a * slope, a * v + (u * slope) / k, a * v - u * slope, u * v]),
    explanation: worked(
      `$x = ${x}$ nöqtəsində ikinci vuruq ${v}, onun törəməsi isə ${slope} olur. Hasilin törəməsi`,
      `At $x = ${x}$ the second factor is ${v} and its derivative is ${slope}. By the product rule`,
      `При $x = ${x}$ второй множитель равен ${v}, а его производная равна ${slope}. Производная произведения`,
      math`u'v + uv' = ${a} \cdot ${v} + ${bracketed(u)} \cdot ${slope} = ${a * v + u * slope}`,
    ),
  };
});

const derivativeParameter = template('s-derivative-parameter', [5, 5], (dice) => {
  const [k, b, x] = [dice.signed(1, 6), dice.int(1, 5), dice.int(2, 3)];
  const slope = 2 * k * x - b;
  return {
    question: givenFind(
      [functionOf(`kx^{2} + ${over(b * x * x, 'x')}`), math`f'(${x}) = ${slope}`],
      '$k$',
    ),
    ...anyNumber(k, [(slope - b) / (2 * x), -k, 2 * k, (slope - b * x) / (x * x)]),
    explanation: worked(
      'Törəməni tapıb tənlik qururuq',
      'Differentiate and form an equation',
      'Находим производную и составляем уравнение',
      math`f'(x) = 2kx - \frac{${b * x * x}}{x^{2}}`,
      math`${2 * x}k - ${b} = ${slope}`,
      math`k = ${k}`,
    ),
  };
});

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

export const DERIVATIVE_KINDS = [
  powerRule,
  atPoint,
  chainRule,
  quotientRule,
  productRule,
  derivativeParameter,
];
export const TANGENT_KINDS = [tangentSlope, tangentLine, motion, touchingLine, tangentTriangle];
export const EXTREMUM_KINDS = [
  criticalPoint,
  extremum,
  decreasing,
  greatestOnSegment,
  optimisation,
];
