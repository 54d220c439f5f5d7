import {
  anyFraction,
  anyNumber,
  bracketed,
  cancelled,
  differentiated,
  expressions,
  givenFind,
  linear,
  math,
  over,
  plus,
  polynomial,
  power,
  say,
  template,
  termsAt,
  tex,
  times,
  valueAt,
  worked,
  type Dice,
} from '../writing';

export const functionOf = (body: string) => math`f(x) = ${body}`;
export const derivativeIs = (p: readonly number[]) =>
  math`f'(x) = ${polynomial(differentiated(p))}`;
const findDerivative = (body: string) =>
  say(
    `${functionOf(body)} funksiyasının törəməsini tap.`,
    `Find the derivative of ${functionOf(body)}.`,
    `Найди производную функции ${functionOf(body)}.`,
  );
export const anyPolynomial = (dice: Dice, degree: number) => [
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

export const DERIVATIVE_KINDS = [
  powerRule,
  atPoint,
  chainRule,
  quotientRule,
  productRule,
  derivativeParameter,
];
