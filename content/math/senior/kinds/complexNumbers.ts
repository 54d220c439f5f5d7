import {
  anyNumber,
  bracketed,
  calculate,
  expressions,
  math,
  over,
  plus,
  positive,
  rightTriangle,
  say,
  template,
  terms,
  worked,
  type Dice,
} from '../writing';

type Complex = readonly [real: number, imaginary: number];

const written = ([real, imaginary]: Complex) =>
  terms([
    [real, ''],
    [imaginary, 'i'],
  ]);
const anyComplex = (dice: Dice, most: number): Complex => [
  dice.signed(1, most),
  dice.signed(1, most),
];
const complexChoices = (right: Complex, ...wrong: Complex[]) =>
  expressions(written(right), ...wrong.map(written));
const product = ([a, b]: Complex, [c, d]: Complex): Complex => [a * c - b * d, a * d + b * c];

const difference = template('s-complex-sum', [1, 1], (dice) => {
  const [[a, b], [c, d], sign] = [anyComplex(dice, 9), anyComplex(dice, 9), dice.signed(1, 1)];
  const [x, y] = [a + sign * c, b + sign * d];
  return {
    question: calculate(math`(${written([a, b])})${plus(sign, `(${written([c, d])})`)}`),
    ...complexChoices(
      [x, y],
      [x, b - sign * d],
      [a - sign * c, y],
      [a - sign * c, b - sign * d],
      [x, -y],
      [y, x],
      [-x, y],
    ),
    explanation: worked(
      'Həqiqi və xəyali hissələri ayrılıqda hesablayırıq',
      'Work out the real and imaginary parts separately',
      'Действительные и мнимые части считаем отдельно',
      math`(${a}${plus(sign * c)}) + (${b}${plus(sign * d)})i = ${written([x, y])}`,
    ),
  };
});

const modulus = template('s-complex-modulus', [2, 2], (dice) => {
  const [a, b, r] = rightTriangle(dice, 26);
  const z = math`z = ${written([a * dice.signed(1, 1), b * dice.signed(1, 1)])}`;
  return {
    question: say(
      `${z} kompleks ədədinin modulunu tap.`,
      `Find the modulus of ${z}.`,
      `Найди модуль комплексного числа ${z}.`,
    ),
    ...positive(r, [a + b, Math.abs(a - b), r * r]),
    explanation: worked(
      'Modul kompleks müstəvidə nöqtədən sıfra qədər məsafədir',
      'The modulus is the distance from zero in the complex plane',
      'Модуль — расстояние от точки до нуля на комплексной плоскости',
      math`\sqrt{${a}^{2} + ${b}^{2}} = ${r}`,
    ),
  };
});

const multiplication = template('s-complex-product', [2, 3], (dice, level) => {
  const [a, b] = anyComplex(dice, 6);
  const [c, d] = level === 2 ? [0, dice.int(2, 5)] : anyComplex(dice, 5);
  const [x, y] = product([a, b], [c, d]);
  return {
    question: calculate(
      math`${level === 2 ? `${d}i` : `(${written([c, d])})`}(${written([a, b])})`,
    ),
    ...complexChoices(
      [x, y],
      [a * c + b * d, y],
      [x, -y],
      [a * c, b * d],
      [a * c + b * d, -y],
      [y, x],
      [x, b * c - a * d],
      [-x, y],
    ),
    explanation: worked(
      'Mötərizələri açıb $i^{2} = -1$ olduğunu nəzərə alırıq',
      'Expand, and use $i^{2} = -1$',
      'Раскрываем скобки и учитываем, что $i^{2} = -1$',
      math`${terms([
        [a * c, ''],
        [y, 'i'],
        [b * d, 'i^{2}'],
      ])} = ${written([x, y])}`,
    ),
  };
});

const unitPower = (exponent: number): Complex =>
  exponent % 4 === 0 ? [1, 0] : product([0, 1], unitPower(exponent - 1));

const powersOfUnit = template('s-powers-of-i', [3, 3], (dice) => {
  const [m, n, k] = [2 * dice.int(5, 50), 2 * dice.int(5, 50) + 1, dice.int(2, 5)];
  const [x, y] = [k * unitPower(m)[0], unitPower(n)[1]];
  return {
    question: calculate(math`${k}i^{${m}} + i^{${n}}`),
    ...complexChoices([x, y], [-x, y], [x, -y], [-x, -y], [y, x], [-y, -x]),
    explanation: worked(
      '$i$ ədədinin qüvvətləri hər dörd addımdan bir təkrarlanır',
      'The powers of $i$ repeat every four steps',
      'Степени числа $i$ повторяются через каждые четыре',
      ...[m, n].map(
        (exponent) => math`i^{${exponent}} = i^{${exponent % 4}} = ${written(unitPower(exponent))}`,
      ),
    ),
  };
});

const division = template('s-complex-quotient', [4, 4], (dice) => {
  const [[x, y], c, d] = [anyComplex(dice, 4), dice.int(1, 3), dice.signed(1, 3)];
  const [top, norm] = [written(product([x, y], [c, d])), c * c + d * d];
  return {
    question: calculate(math`${over(top, written([c, d]))}`),
    ...complexChoices([x, y], [x, -y], [-x, y], [y, x], [-x, -y], [-y, x], [x * norm, y * norm]),
    explanation: worked(
      'Surət və məxrəci məxrəcin qoşmasına vururuq',
      "Multiply top and bottom by the denominator's conjugate",
      'Умножаем числитель и знаменатель на число, сопряжённое знаменателю',
      math`\frac{(${top})(${written([c, -d])})}{${c * c} + ${d * d}} = ${over(written([x * norm, y * norm]), norm)} = ${written([x, y])}`,
    ),
  };
});

const complexRoots = template('s-complex-roots', [4, 5], (dice, level) => {
  const [a, b] = [dice.signed(1, 6), dice.int(1, 6)];
  const [p, q] = [-2 * a, a * a + b * b];
  const [equation, root] = [math`z^{2}${plus(p, 'z')} + ${q} = 0`, math`${written([a, b])}`];
  return level === 4
    ? {
        question: say(
          `Hansı ədəd ${equation} tənliyinin köküdür?`,
          `Which number is a root of ${equation}?`,
          `Какое число является корнем уравнения ${equation}?`,
        ),
        ...complexChoices(
          [a, b],
          [-a, b],
          [a, 2 * b],
          [2 * a, 2 * b],
          [-a, -b],
          [2 * a, b],
          [-a, 2 * b],
        ),
        explanation: worked(
          'Tam kvadrat ayırırıq',
          'Complete the square',
          'Выделяем полный квадрат',
          math`(z${plus(-a)})^{2} = ${-b * b}`,
          math`z = ${a} \pm ${written([0, b])}`,
        ),
      }
    : {
        question: say(
          `${root} ədədi həqiqi əmsallı $z^{2} + pz + q = 0$ tənliyinin köküdür. $p + q$ cəmini tap.`,
          `${root} is a root of $z^{2} + pz + q = 0$, where $p$ and $q$ are real. Find $p + q$.`,
          `Число ${root} — корень уравнения $z^{2} + pz + q = 0$ с действительными коэффициентами. Найди $p + q$.`,
        ),
        ...anyNumber(p + q, [q - p, p + a * a - b * b, q, q - a]),
        explanation: worked(
          `İkinci kök qoşma $${written([a, -b])}$ ədədidir. Viyet teoreminə görə`,
          `The other root is the conjugate, $${written([a, -b])}$. By Vieta's formulas`,
          `Второй корень — сопряжённое число $${written([a, -b])}$. По теореме Виета`,
          math`p = ${p}`,
          math`q = ${bracketed(a)}^{2} + ${b}^{2} = ${q}`,
          math`p + q = ${p + q}`,
        ),
      };
});

const highPower = template('s-complex-power', [5, 5], (dice) => {
  const [base, half] = [anyComplex(dice, 1), dice.int(2, 7)];
  const twist = 2 * base[0] * base[1];
  const [re, im] = unitPower(half);
  const [x, y] = [re * twist ** half, im * twist ** half];
  return {
    question: calculate(math`(${written(base)})^{${2 * half}}`),
    ...complexChoices(
      [x, y],
      [-x, -y],
      [y, x],
      [-y, -x],
      [2 * x, 2 * y],
      [x / 2, y / 2],
      [-2 * y, -2 * x],
    ),
    explanation: worked(
      'Əvvəlcə kvadrata yüksəldirik',
      'Square it first',
      'Сначала возводим в квадрат',
      math`(${written(base)})^{2} = ${twist}i`,
      math`(${twist}i)^{${half}} = ${written([x, y])}`,
    ),
  };
});

export const COMPLEX_KINDS = [
  difference,
  modulus,
  multiplication,
  powersOfUnit,
  division,
  complexRoots,
  highPower,
];
