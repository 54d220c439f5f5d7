import { formula, ruDid, say } from '../../../kit';
import { calculate, lines, scaledKind, sentences, whole } from '../drafting';
import { addends, factors, type Factors } from '../numbers';
import { children } from '../storyCast';
import { divided, DIVIDED, minus, plus, times, TIMES, WORK_BACKWARDS } from '../working';

const BRACKETS_FIRST = say(
  'Əvvəlcə mötərizənin içini hesabla:',
  'Work out the brackets first:',
  'Сначала выполни действие в скобках:',
);
const STRONG_FIRST = say(
  'Vurma və bölmə toplama və çıxmadan əvvəl edilir:',
  'Multiply and divide before you add and subtract:',
  'Умножение и деление выполняют раньше сложения и вычитания:',
);

export const brackets = scaledKind('p-brackets', [2, 4], (dice, top, level) => {
  const [rest, inner, total] = addends(dice, top, level);
  if (inner < 3) return null;
  const part = dice.int(1, Math.min(inner, rest + 1) - 1);
  const isSum = level === 2 || dice.chance();
  const first = isSum ? inner - part : inner + part;
  return {
    question: calculate(`${total} - (${first} ${isSum ? '+' : '-'} ${part})`),
    ...whole(rest, [rest + (isSum ? 2 : -2) * part, inner]),
    explanation: sentences(
      BRACKETS_FIRST,
      `${(isSum ? plus : minus)(first, part)}; ${minus(total, inner)}.`,
    ),
  };
});

export const operationOrder = scaledKind<Factors>(
  'p-operation-order',
  [1, 4],
  (dice, size, level) => {
    const [a, b, product] = factors(dice, size);
    const [c, d] = [dice.int(2, 9), dice.int(2, 9)];
    const [more, part] = [product + c * d, dice.int(1, a - 1)];
    // Each form: the expression, its value, the value from left to right, and its steps.
    const forms: [string, number, number, string[]][][] = [
      [[`${a} ${TIMES} ${b} + ${c}`, product + c, a * (b + c), [times(a, b), plus(product, c)]]],
      [
        [`${c} + ${a} ${TIMES} ${b}`, c + product, (c + a) * b, [times(a, b), plus(c, product)]],
        [
          `${c * b} + ${product} ${DIVIDED} ${b}`,
          c * b + a,
          c + a,
          [divided(product, b), plus(c * b, a)],
        ],
      ],
      [
        [`${more} - ${a} ${TIMES} ${b}`, c * d, product, [times(a, b), minus(more, product)]],
        [
          `(${part} + ${a - part}) ${TIMES} ${b}`,
          product,
          part + (a - part) * b,
          [plus(part, a - part), times(a, b)],
        ],
      ],
      [
        [
          `${a} ${TIMES} ${b} + ${c * d} ${DIVIDED} ${d}`,
          product + c,
          (product + c * d) / d,
          [times(a, b), divided(c * d, d), plus(product, c)],
        ],
        [
          `${product} ${DIVIDED} (${b + c} - ${c}) + ${d}`,
          a + d,
          a,
          [minus(b + c, c), divided(product, b), plus(a, d)],
        ],
      ],
    ];
    const [source, right, slip, steps] = dice.pick(forms[level - 1] ?? []);
    return {
      question: calculate(source),
      ...whole(right, [slip]),
      explanation: sentences(
        source.includes('(') ? BRACKETS_FIRST : STRONG_FIRST,
        `${steps.join('; ')}.`,
      ),
    };
  },
);

export const placeBrackets = scaledKind<Factors>('p-place-brackets', [5, 5], (dice, size) => {
  const [a, b] = factors(dice, size);
  const d = dice.int(1, b - 1);
  const c = dice.int(2, 9);
  const ways: [string, number, string[]][] = [
    [
      `(${c} + ${a}) ${TIMES} ${b} - ${d}`,
      (c + a) * b - d,
      [plus(c, a), times(c + a, b), minus((c + a) * b, d)],
    ],
    [
      `${c} + ${a} ${TIMES} (${b} - ${d})`,
      c + a * (b - d),
      [minus(b, d), times(a, b - d), plus(c, a * (b - d))],
    ],
    [
      `(${c} + ${a}) ${TIMES} (${b} - ${d})`,
      (c + a) * (b - d),
      [plus(c, a), minus(b, d), times(c + a, b - d)],
    ],
    [
      `${c} + (${a} ${TIMES} ${b}) - ${d}`,
      c + a * b - d,
      [times(a, b), plus(c, a * b), minus(c + a * b, d)],
    ],
  ];
  const [source, value, steps] = dice.pick(ways);
  return {
    question: say(
      `Hansı ifadənin qiyməti ${value} olur?`,
      `Which expression equals ${value}?`,
      `Значение какого выражения равно ${value}?`,
    ),
    right: formula(source),
    wrong: ways.map(([other]) => formula(other)),
    explanation: sentences(BRACKETS_FIRST, `${steps.join('; ')}.`),
  };
});

const solveIt = (source: string) =>
  lines(say('Tənliyi həll et:', 'Solve the equation:', 'Реши уравнение:'), formula(source));
const UNDO = say(
  'Əks əməldən istifadə et:',
  'Use the opposite operation:',
  'Используй обратное действие:',
);

export const sumEquation = scaledKind('p-sum-equation', [1, 3], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  if (level === 1 || (level === 2 && dice.chance())) {
    return {
      question: solveIt(`x + ${b} = ${total}`),
      ...whole(a, [total + b]),
      explanation: sentences(UNDO, `${formula(`x = ${total} - ${b} = ${a}`)}.`),
    };
  }
  if (level === 2 || dice.chance()) {
    return {
      question: solveIt(`x - ${b} = ${a}`),
      ...whole(total, [Math.abs(a - b)]),
      explanation: sentences(UNDO, `${formula(`x = ${a} + ${b} = ${total}`)}.`),
    };
  }
  return {
    question: solveIt(`${total} - x = ${b}`),
    ...whole(a, [total + b]),
    explanation: sentences(
      say(
        'Çıxılanı tapmaq üçün azalandan fərqi çıx:',
        'To find what was taken away, subtract what is left:',
        'Чтобы найти вычитаемое, вычти разность из уменьшаемого:',
      ),
      `${minus(total, b)}.`,
    ),
  };
});

export const productEquation = scaledKind<Factors>(
  'p-product-equation',
  [2, 5],
  (dice, size, level) => {
    const [x, b, product] = factors(dice, size);
    const c = dice.int(1, x - 1);
    if (level === 2) {
      return {
        question: solveIt(`${b} ${TIMES} x = ${product}`),
        ...whole(x, [product - b]),
        explanation: sentences(UNDO, `${formula(`x = ${product} ${DIVIDED} ${b} = ${x}`)}.`),
      };
    }
    if (level === 3) {
      return {
        question: solveIt(`x ${DIVIDED} ${b} = ${x}`),
        ...whole(product, [x / b, x + b, product + b]),
        explanation: sentences(UNDO, `${formula(`x = ${x} ${TIMES} ${b} = ${product}`)}.`),
      };
    }
    if (level === 4) {
      return {
        question: solveIt(`${b} ${TIMES} x + ${c} = ${product + c}`),
        ...whole(x, [product, x + c]),
        explanation: sentences(
          say('Əvvəlcə hasili tap:', 'First find the product:', 'Сначала найди произведение:'),
          `${minus(product + c, c)}; ${formula(`x = ${product} ${DIVIDED} ${b} = ${x}`)}.`,
        ),
      };
    }
    return {
      question: solveIt(`(x - ${c}) ${TIMES} ${b} = ${product}`),
      ...whole(x + c, [x, x - c, product + c]),
      explanation: sentences(
        say(
          'Əvvəlcə mötərizənin qiymətini tap:',
          'First find the value of the brackets:',
          'Сначала найди значение в скобках:',
        ),
        `${divided(product, b)}; ${formula(`x = ${x} + ${c} = ${x + c}`)}.`,
      ),
    };
  },
);

export const letterValue = scaledKind<Factors>('p-letter-value', [1, 3], (dice, size, level) => {
  const [a, b, product] = factors(dice, size);
  const c = dice.int(2, 40);
  const [source, right, steps] =
    level === 1
      ? [`a + ${c}`, a + c, plus(a, c)]
      : level === 2
        ? [`a ${TIMES} ${b} + ${c}`, product + c, `${times(a, b)}; ${plus(product, c)}`]
        : [`${product + c} - ${b} ${TIMES} a`, c, `${times(b, a)}; ${minus(product + c, product)}`];
  const [given, asked] = [formula(`a = ${a}`), formula(source)];
  return {
    question: say(
      `${given} olduqda ${asked} ifadəsinin qiymətini tap.`,
      `If ${given}, what is ${asked}?`,
      `Найди значение выражения ${asked} при ${given}.`,
    ),
    ...whole(right, level === 1 ? [a * c] : [product, a + b + c]),
    explanation: sentences(
      say(
        `Hərfin yerinə ${a} yaz:`,
        `Put ${a} in place of the letter:`,
        `Подставь ${a} вместо буквы:`,
      ),
      `${steps}.`,
    ),
  };
});

export const wordsToValue = scaledKind<Factors>('p-words-to-value', [3, 4], (dice, size) => {
  const [total, b, product] = factors(dice, size);
  const part = dice.int(1, total - 1);
  const isSum = dice.chance();
  const first = isSum ? total - part : total + part;
  const name = isSum
    ? say('cəmini', 'sum of', 'Сумму')
    : say('fərqini', 'difference between', 'Разность');
  return {
    question: say(
      `${first} və ${part} ədədlərinin ${name.az} ${b} ədədinə vur. Nə alınır?`,
      `Multiply the ${name.en} ${first} and ${part} by ${b}. What do you get?`,
      `${name.ru} чисел ${first} и ${part} умножь на ${b}. Что получится?`,
    ),
    ...whole(product, [first + (isSum ? 1 : -1) * part * b, total + b, (2 * first - total) * b]),
    explanation: sentences(
      say('İfadə belə yazılır:', 'As an expression, it is', 'Получается выражение:'),
      `${formula(`(${first} ${isSum ? '+' : '-'} ${part}) ${TIMES} ${b} = ${total} ${TIMES} ${b} = ${product}`)}.`,
    ),
  };
});

export const thoughtNumber = scaledKind<Factors>(
  'p-thought-number',
  [4, 5],
  (dice, size, level) => {
    const [a, b, product] = factors(dice, size);
    const [who] = children(dice);
    const c = dice.int(1, a - 1);

    const ask = say(
      'O, hansı ədədi tutmuşdu?',
      'What was the number?',
      'Какое число было задумано?',
    );
    const did = (verb: string) => ruDid(who, verb);
    if (level === 4) {
      return {
        question: sentences(
          say(
            `${who.az} fikrində ədəd tutdu, onu ${b} ədədinə vurdu, ${c} çıxdı və ${product - c} aldı.`,
            `${who.en} thought of a number, multiplied it by ${b}, subtracted ${c} and got ${product - c}.`,
            `${who.ru} ${did('задумал')} число, ${did('умножил')} его на ${b}, ${ruDid(who, 'вычел', 'вычла')} ${c} и ${did('получил')} ${product - c}.`,
          ),
          ask,
        ),
        ...whole(a, [product, (product - 2 * c) / b]),
        explanation: sentences(WORK_BACKWARDS, `${plus(product - c, c)}; ${divided(product, b)}.`),
      };
    }
    const d = dice.int(1, Math.min(30, product - 1));
    return {
      question: sentences(
        say(
          `${who.az} fikrində tutduğu ədədə ${d} əlavə etdi, cəmi ${b} ədədinə böldü, ${c} çıxdı və ${a - c} aldı.`,
          `${who.en} thought of a number, added ${d}, divided by ${b}, subtracted ${c} and got ${a - c}.`,
          `${who.ru} ${did('прибавил')} к задуманному числу ${d}, ${did('разделил')} сумму на ${b}, ${ruDid(who, 'вычел', 'вычла')} ${c} и ${did('получил')} ${a - c}.`,
        ),
        ask,
      ),
      ...whole(product - d, [product, product + d, (a - c) * b - d]),
      explanation: sentences(
        WORK_BACKWARDS,
        `${plus(a - c, c)}; ${times(a, b)}; ${minus(product, d)}.`,
      ),
    };
  },
);
