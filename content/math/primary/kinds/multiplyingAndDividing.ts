import { formula, say, span } from '../../../kit';
import { calculate, fillTheBox, kind, lines, scaledKind, sentences, whole } from '../drafting';
import { factors, type Factors } from '../numbers';
import {
  BOTH_SIDES,
  divided,
  DIVIDED,
  explainProduct,
  explainQuotient,
  minus,
  plus,
  times,
  TIMES,
} from '../working';

export const repeatedSum = kind('p-repeated-sum', [1, 2], (dice, level) => {
  const [term, count] = [dice.int(2, level === 1 ? 7 : 12), dice.int(3, 6)];
  const product = (a: number, b: number) => formula(`${a} ${TIMES} ${b}`);
  return {
    question: lines(
      say(
        'Bu cəm hansı hasilə bərabərdir?',
        'Which product equals this sum?',
        'Какому произведению равна эта сумма?',
      ),
      formula(Array<number>(count).fill(term).join(' + ')),
    ),
    right: product(term, count),
    wrong: [
      product(term, term),
      product(term, count - 1),
      product(term, count + 1),
      product(count, count),
      product(term, count + 2),
      product(term, count - 2),
    ],
    explanation: say(
      `${term} ədədi ${count} dəfə götürülüb: ${times(term, count)}.`,
      `${term} is taken ${count} times: ${times(term, count)}.`,
      `Слагаемое ${term} взяли ${count} ${count < 5 ? 'раза' : 'раз'}: ${times(term, count)}.`,
    ),
  };
});

export const multiply = scaledKind<Factors>('p-multiply', [1, 4], (dice, size) => {
  const [a, b, product] = factors(dice, size);
  const lostCarry = product - 10 * Math.floor(((a % 10) * b) / 10);
  return {
    question: calculate(`${a} ${TIMES} ${b}`),
    ...whole(
      product,
      a > 10
        ? [lostCarry, product + a, product - a]
        : [product - a, product + a, a + b, product + b],
    ),
    explanation: explainProduct(a, b),
  };
});

export const divide = scaledKind<Factors>('p-divide', [1, 4], (dice, size) => {
  const [quotient, divisor, dividend] = factors(dice, size);
  const lostZero = Number(String(quotient).replace('0', ''));
  return {
    question: calculate(`${dividend} ${DIVIDED} ${divisor}`),
    ...whole(quotient, quotient > 10 ? [lostZero] : [dividend - divisor]),
    explanation: explainQuotient(dividend, divisor),
  };
});

export const missingFactor = scaledKind<Factors>('p-missing-factor', [2, 4], (dice, size) => {
  const [right, known, product] = factors(dice, size);
  return {
    question: fillTheBox(
      `${dice.chance() ? `□ ${TIMES} ${known}` : `${known} ${TIMES} □`} = ${product}`,
    ),
    ...whole(right, [product - known]),
    explanation: sentences(
      say(
        'Hasili məlum vuruğa böl:',
        'Divide the product by the factor you know:',
        'Раздели произведение на известный множитель:',
      ),
      `${divided(product, known)}.`,
    ),
  };
});

export const missingInQuotient = scaledKind<Factors>(
  'p-missing-in-quotient',
  [3, 5],
  (dice, size, level) => {
    const [a, b, dividend] = factors(dice, size);
    if (level === 3) {
      return {
        question: fillTheBox(`${dividend} ${DIVIDED} □ = ${b}`),
        ...whole(a, [dividend - b]),
        explanation: sentences(
          say(
            'Bölünəni qismətə böl:',
            'Divide the starting number by the result:',
            'Раздели делимое на частное:',
          ),
          `${divided(dividend, b)}.`,
        ),
      };
    }
    const part = level === 5 ? dice.int(1, a - 1) : 0;
    return {
      question: fillTheBox(`□ ${DIVIDED} ${b} = ${part ? `${part} + ${a - part}` : a}`),
      ...whole(dividend, [a + b, part * b, dividend + b, dividend - b]),
      explanation: sentences(
        part ? `${plus(part, a - part)}.` : '',
        say(
          'Qisməti bölənə vur:',
          'Multiply the result by the divisor:',
          'Умножь частное на делитель:',
        ),
        `${times(a, b)}.`,
      ),
    };
  },
);

export const splitProduct = scaledKind<Factors>('p-split-product', [5, 5], (dice, size) => {
  const [a, b] = factors(dice, size);
  const [fewer, sign] = [dice.int(1, 2), dice.pick([1, -1])];
  const near = a - sign * fewer;
  if (near < 2) return null;
  return {
    question: fillTheBox(`${a} ${TIMES} ${b} = ${near} ${TIMES} ${b} ${sign > 0 ? '+' : '-'} □`),
    ...whole(fewer * b, [fewer, a, fewer * a, (fewer + 1) * b]),
    explanation: sentences(
      say(
        `${a} və ${near} vuruqlarının fərqi: ${fewer}. Deməli, hasillərin fərqi:`,
        `The factors ${a} and ${near} differ by ${fewer}, so the products differ by`,
        `Множители ${a} и ${near} отличаются на ${fewer}, значит, разница произведений:`,
      ),
      `${times(fewer, b)}.`,
    ),
  };
});

export const equalProducts = scaledKind<Factors>('p-equal-products', [5, 5], (dice, size) => {
  const [a, b, product] = factors(dice, size);
  const others = span(2, 10).filter(
    (value) =>
      product % value === 0 && value !== a && value !== b && (a > 10 || product / value <= 10),
  );
  if (others.length === 0) return null;
  const known = dice.pick(others);
  return {
    question: fillTheBox(
      `${a} ${TIMES} ${b} = ${dice.chance() ? `□ ${TIMES} ${known}` : `${known} ${TIMES} □`}`,
    ),
    ...whole(product / known, [product, a + b - known]),
    explanation: sentences(BOTH_SIDES, `${times(a, b)}; ${divided(product, known)}.`),
  };
});

export const divisibleBy = scaledKind<Factors>('p-divisible-by', [2, 4], (dice, size) => {
  const [quotient, divisor, right] = factors(dice, size);
  return {
    question: say(
      `Hansı ədəd ${divisor} ədədinə qalıqsız bölünür?`,
      `Which number can be divided by ${divisor} with nothing left over?`,
      `Какое число делится на ${divisor} без остатка?`,
    ),
    right,
    wrong: dice
      .shuffle([-10, -5, -3, -2, -1, 1, 2, 3, 7, 10])
      .map((gap) => right + gap)
      .filter((value) => value > 1 && value % divisor !== 0),
    explanation: say(
      `${times(quotient, divisor)}, deməli, ${divided(right, divisor)}.`,
      `${times(quotient, divisor)}, so ${divided(right, divisor)}.`,
      `${times(quotient, divisor)}, значит, ${divided(right, divisor)}.`,
    ),
  };
});

export const roundFactors = kind('p-round-factors', [1, 3], (dice, level, grade) => {
  const [a, b] = [dice.int(2, level === 1 ? 5 : 9), dice.int(2, 9)];
  const [first, second] = [grade > 3 ? dice.pick([10, 100]) : 10, grade > 3 && level > 1 ? 10 : 1];
  const product = a * b * first * second;
  return {
    question: calculate(`${a * first} ${TIMES} ${b * second}`),
    ...whole(product, [product / 10, product * 10], { step: a * first * second }),
    explanation: sentences(
      say(
        'Sıfırları nəzərə almadan vur, sonra onları sona yaz:',
        'Multiply without the zeros, then put them back:',
        'Умножь без нулей, а потом припиши их:',
      ),
      `${times(a, b)}; ${times(a * first, b * second)}.`,
    ),
  };
});

export const remainder = scaledKind<Factors>('p-remainder', [1, 3], (dice, size) => {
  const [quotient, base] = factors(dice, size);
  const divisor = Math.min(9, base + 2);
  const left = dice.int(1, divisor - 1);
  const dividend = quotient * divisor + left;
  return {
    question: say(
      `${dividend} ədədini ${divisor} ədədinə böldükdə qalıq neçə olar?`,
      `What is the remainder when ${dividend} is divided by ${divisor}?`,
      `Какой остаток получится при делении ${dividend} на ${divisor}?`,
    ),
    ...whole(left, [divisor - left, quotient]),
    explanation: sentences(
      say(
        'Qalıqsız bölünən ən böyük hissəni çıx:',
        'Take away the largest part that divides exactly:',
        'Вычти наибольшую часть, которая делится нацело:',
      ),
      `${times(quotient, divisor)}; ${minus(dividend, dividend - left)}.`,
    ),
  };
});

export const dividendFromRemainder = scaledKind<Factors>(
  'p-dividend-from-remainder',
  [4, 5],
  (dice, size, level) => {
    const [quotient, divisor, product] = factors(dice, size);
    const left = level === 5 ? divisor - 1 : dice.int(1, divisor - 1);
    const rest =
      level === 5
        ? say(
            'qalıq mümkün olan ən böyük ədəd oldu',
            'the largest possible remainder',
            'наибольший возможный остаток',
          )
        : say(`qalıq ${left} oldu`, `a remainder of ${left}`, `остаток ${left}`);
    return {
      question: say(
        `Bir ədədi ${divisor} ədədinə böldükdə qismət ${quotient}, ${rest.az}. Bu ədədi tap.`,
        `A number divided by ${divisor} gives ${quotient} and ${rest.en}. What is the number?`,
        `Число разделили на ${divisor} и получили неполное частное ${quotient} и ${rest.ru}. Найди это число.`,
      ),
      ...whole(product + left, [product, product + divisor, product - left]),
      explanation: sentences(
        level === 5
          ? say(
              `Qalıq böləndən kiçikdir, yəni ən çoxu ${left} olur.`,
              `A remainder is less than the divisor, so it is at most ${left}.`,
              `Остаток меньше делителя, то есть не больше ${left}.`,
            )
          : say(
              'Vur və qalığı əlavə et:',
              'Multiply, then add the remainder:',
              'Умножь и прибавь остаток:',
            ),
        `${times(quotient, divisor)}; ${plus(product, left)}.`,
      ),
    };
  },
);
