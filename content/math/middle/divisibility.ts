import { gcd, lcm, ruForm, say, span, sum, UNITS, type Dice } from '../../kit';
import { among, amount } from './answers';
import { differentRolls, kind, math, nth, worked } from './drafting';

function primeFactors(n: number): number[] {
  const least = span(2, Math.floor(Math.sqrt(n))).find((p) => n % p === 0);
  return least ? [least, ...primeFactors(n / least)] : [n];
}

const product = (n: number) => primeFactors(n).join(' \\times ');
const factorised = (n: number) => (primeFactors(n).length > 1 ? `$${n} = ${product(n)}$` : []);
const digitsOf = (n: number) => [...String(n)].map(Number);

export const divisible = kind('divisible', [1, 4], (dice, level) => {
  const [by, nearMiss] = dice.pick(
    nth<(readonly [number, number])[]>(
      [
        [[3, 1]],
        [
          [9, 3],
          [4, 2],
        ],
        [
          [6, 2],
          [6, 3],
          [15, 5],
        ],
        [
          [18, 6],
          [45, 15],
          [12, 6],
        ],
      ],
      level - 1,
    ),
  );
  const right =
    by *
    dice.int(
      Math.ceil((level === 1 ? 150 : 1200) / by),
      Math.floor((level === 1 ? 950 : 9500) / by),
    );
  const wrong = dice
    .shuffle(span(-12, 12))
    .map((step) => right + step * nearMiss)
    .filter((n) => n % by !== 0);
  const digitSum = math`${digitsOf(right).join(' + ')} = ${sum(digitsOf(right))}`;
  const ofSum = by % 9 === 0 ? 9 : 3;
  const tests = [
    by % 3 === 0 &&
      say(
        `rəqəmlərinin cəmi ${ofSum} ədədinə bölünür (${digitSum})`,
        `its digit sum divides by ${ofSum} (${digitSum})`,
        `сумма его цифр делится на ${ofSum} (${digitSum})`,
      ),
    by % 4 === 0 &&
      say(
        'son iki rəqəmindən düzələn ədəd dördə bölünür',
        'its last two digits make a multiple of 4',
        'две последние цифры образуют число, кратное 4',
      ),
    by % 4 === 2 && say('son rəqəmi cütdür', 'it is even', 'оно чётное'),
    by % 5 === 0 &&
      say('son rəqəmi sıfır və ya beşdir', 'it ends in 0 or 5', 'оно оканчивается на 0 или 5'),
  ].filter((test) => test !== false);
  return {
    question: say(
      `Hansı ədəd ${by} ədədinə qalıqsız bölünür?`,
      `Which number is divisible by ${by}?`,
      `Какое число делится на ${by} без остатка?`,
    ),
    ...among(right, wrong),
    explanation: say(
      `${right} uyğundur, çünki ${tests.map(({ az }) => az).join(' və ')}.`,
      `${right} fits, because ${tests.map(({ en }) => en).join(' and ')}.`,
      `Подходит ${right}, потому что ${tests.map(({ ru }) => ru).join(' и ')}.`,
    ),
  };
});

export const missingDigit = kind('missing-digit', [2, 5], (dice, level) => {
  const [a, b, c] = [dice.int(1, 9), dice.int(0, 9), dice.int(0, 9)];
  const by = nth([9, 9, 3, 6], level - 2);
  const isLast = level === 5;
  const [shown, known] = [isLast ? `${a}${b}${c}\\square` : `${a}${b}\\square${c}`, a + b + c];
  const fitting = span(0, 9).filter(
    (d) => (known + d) % (isLast ? 3 : by) === 0 && !(isLast && d % 2),
  );
  if (by === 9 && fitting.length > 1) return null;
  const right = Math.max(...fitting);
  return {
    question: say(
      `$${shown}$ dördrəqəmli ədədi ${by} ədədinə bölünür. Xanada ${by === 9 ? '' : 'ən böyük '}hansı rəqəm ola bilər?`,
      `The four-digit number $${shown}$ is divisible by ${by}. What is the ${by === 9 ? 'missing digit' : 'greatest digit that fits the box'}?`,
      `Четырёхзначное число $${shown}$ делится на ${by}. Какая ${by === 9 ? 'цифра пропущена' : 'наибольшая цифра может стоять в окошке'}?`,
    ),
    ...among(right, [...fitting, ...dice.shuffle(span(0, 9))]),
    explanation: worked(
      `${isLast ? 'Son rəqəm cüt olmalı, rəqəmlərin' : 'Rəqəmlərin'} cəmi ${isLast ? 3 : by} ədədinə bölünməlidir`,
      `${isLast ? 'The last digit must be even, and the' : 'The'} digit sum must divide by ${isLast ? 3 : by}`,
      `${isLast ? 'Последняя цифра должна быть чётной, а сумма цифр' : 'Сумма цифр должна'} делиться на ${isLast ? 3 : by}`,
      math`${a} + ${b} + ${c} + ${right} = ${known + right}`,
    ),
  };
});

export const primeNumber = kind('prime-number', [1, 3], (dice, level) => {
  const right = dice.int(
    ...nth<[number, number]>(
      [
        [11, 50],
        [51, 100],
        [101, 160],
      ],
      level - 1,
    ),
  );
  if (primeFactors(right).length > 1) return null;
  const wrong = span(Math.max(9, right - 24), right + 24).filter(
    (n) => n % 2 && (level === 1 || n % 5) && primeFactors(n).length > 1,
  );
  return {
    question: say(
      'Bu ədədlərdən hansı sadə ədəddir?',
      'Which of these numbers is prime?',
      'Какое из этих чисел простое?',
    ),
    ...among(right, dice.shuffle(wrong)),
    explanation: say(
      `${right} yalnız vahidə və özünə bölünür. Qalan ədədlərin hər biri 3, 5, 7, 11 və ya 13 ədədinə bölünür.`,
      `${right} divides only by 1 and by itself. Each of the others divides by 3, 5, 7, 11 or 13.`,
      `${right} делится только на 1 и на себя. Каждое из остальных чисел делится на 3, 5, 7, 11 или 13.`,
    ),
  };
});

export const countDivisors = kind('count-divisors', [3, 5], (dice, level) => {
  const n = 2 ** dice.int(0, 4) * 3 ** dice.int(0, 3) * 5 ** dice.int(0, 2) * 7 ** dice.int(0, 1);
  const [low, high] = nth<[number, number]>(
    [
      [12, 60],
      [61, 200],
      [201, 1200],
    ],
    level - 3,
  );
  if (n < low || n > high) return null;
  const factors = primeFactors(n);
  const powers = [...new Set(factors)].map(
    (p) => [p, factors.filter((q) => q === p).length] as const,
  );
  const right = powers.reduce((count, [, power]) => count * (power + 1), 1);
  return {
    question: say(
      `${n} ədədinin neçə natural böləni var?`,
      `How many natural divisors has the number ${n}?`,
      `Сколько натуральных делителей у числа ${n}?`,
    ),
    ...amount(right, [right - 2, right + 2, factors.length, right + 4]),
    explanation:
      level === 3
        ? worked(
            'Vahid və ədədin özü də daxil olmaqla bölənlər',
            'Its divisors, including one and the number itself',
            'Его делители, включая единицу и само число',
            span(1, n)
              .filter((d) => n % d === 0)
              .join(', '),
          )
        : worked(
            'Sadə vuruqlara ayır, qüvvət üstlərinin hər birini bir vahid artırıb vur',
            'Split it into primes, add one to each exponent and multiply',
            'Разложи на простые множители, увеличь каждый показатель на один и перемножь',
            math`${n} = ${powers.map(([p, power]) => `${p}^${power}`).join(' \\times ')}`,
            math`${powers.map(([, power]) => `(${power} + 1)`).join(' \\times ')} = ${right}`,
          ),
  };
});

/** Two numbers with a known greatest common divisor. */
function sharingPair(dice: Dice, mostCommon: number, mostRest: number) {
  const [common, [p, q]] = [dice.int(2, mostCommon), differentRolls(dice, 2, mostRest)];
  return { a: common * p, b: common * q, shared: common * gcd(p, q), multiple: common * lcm(p, q) };
}

export const greatestDivisor = kind('greatest-divisor', [1, 3], (dice, level) => {
  const { a, b, shared, multiple } = sharingPair(dice, 2 + 6 * level, 6 + level);
  return {
    question: say(
      `${a} və ${b} ədədlərinin ən böyük ortaq bölənini tap.`,
      `Find the greatest common divisor of ${a} and ${b}.`,
      `Найди наибольший общий делитель чисел ${a} и ${b}.`,
    ),
    ...amount(shared, [shared / 2, 2 * shared, shared / 3, multiple]),
    explanation: worked(
      'Ortaq sadə vuruqları götür',
      'Take the prime factors that they share',
      'Возьми общие простые множители',
      ...[a, b].flatMap(factorised),
      shared === nth(primeFactors(shared), 0) ? `${shared}` : `$${product(shared)} = ${shared}$`,
    ),
  };
});

export const leastMultiple = kind('least-multiple', [1, 5], (dice, level) => {
  const { a, b, shared, multiple } = sharingPair(dice, 1 + 3 * level, 5 + level);
  if (level > 1 && multiple === Math.max(a, b)) return null;
  if (level === 5) {
    return {
      question: say(
        `İki ədədin ən böyük ortaq böləni ${shared}, ən kiçik ortaq bölünəni ${multiple}, ədədlərdən biri isə ${a} olarsa, digərini tap.`,
        `Two numbers have greatest common divisor ${shared} and least common multiple ${multiple}. One is ${a}. Find the other.`,
        `НОД двух чисел равен ${shared}, а НОК равно ${multiple}. Одно из чисел равно ${a}. Найди другое.`,
      ),
      ...amount(b, [multiple / a, multiple / shared, b + shared, b - shared]),
      explanation: worked(
        'ƏBOB ilə ƏKOB-un hasili ədədlərin hasilinə bərabərdir',
        'The GCD times the LCM equals the product of the numbers',
        'Произведение НОД и НОК равно произведению самих чисел',
        math`${shared} \times ${multiple} \div ${a} = ${b}`,
      ),
    };
  }
  return {
    question: say(
      `${a} və ${b} ədədlərinin ən kiçik ortaq bölünənini tap.`,
      `Find the least common multiple of ${a} and ${b}.`,
      `Найди наименьшее общее кратное чисел ${a} и ${b}.`,
    ),
    ...amount(multiple, [a * b, shared, 2 * multiple, multiple - Math.min(a, b)]),
    explanation: worked(
      'Bir ədədin sadə vuruqlarına digərinin çatışmayan vuruqlarını əlavə et',
      "Take one number's prime factors, with those of the other that are missing",
      'К простым множителям одного числа добавь недостающие множители другого',
      ...[a, b].flatMap(factorised),
      `$${product(multiple)} = ${multiple}$`,
    ),
  };
});

export const novruzTrays = kind('novruz-trays', [3, 5], (dice, level) => {
  const { a, b, shared } = sharingPair(dice, 18, 9);
  const each = (a + b) / shared;
  if (shared < 4 || shared === Math.min(a, b)) return null;
  const ask =
    level === 5
      ? say(
          'Xonçaların sayı mümkün qədər çox olsa, hər birində neçə şirniyyat olar?',
          'With as many trays as possible, how many pastries are on each?',
          'Сколько сладостей будет на каждом, если подносов как можно больше?',
        )
      : say(
          'Ən çoxu neçə xonça düzəltmək olar?',
          'What is the greatest possible number of trays?',
          'Какое наибольшее число подносов может получиться?',
        );
  return {
    question: say(
      `${a} şəkərbura və ${b} paxlavanın hamısını eyni tərkibli xonçalara bölürlər. ${ask.az}`,
      `All of ${a} shekerbura and ${b} pakhlava pastries are shared among identical Novruz trays. ${ask.en}`,
      `Всю шекербуру (${a} шт.) и пахлаву (${b} шт.) раскладывают на одинаковые праздничные подносы. ${ask.ru}`,
    ),
    ...(level === 5
      ? amount(each, [shared, a / shared, 2 * each])
      : amount(shared, [shared / 2, each, 2 * shared, Math.min(a, b)])),
    explanation: worked(
      `Xonçaların sayı hər iki ədədin ən böyük ortaq bölənidir: ${shared}. Bir xonçadakı şirniyyatlar`,
      `The number of trays is the greatest common divisor, ${shared}. Each tray holds`,
      `Число подносов равно наибольшему общему делителю, то есть ${shared}. На каждом`,
      math`${a} \div ${shared} + ${b} \div ${shared} = ${each}`,
    ),
  };
});

export const busesMeet = kind('buses-meet', [2, 4], (dice, level) => {
  const { a, b, multiple } = sharingPair(dice, 2 + level, 7);
  if (multiple === Math.max(a, b)) return null;
  const third = level >= 4 ? dice.pick([6, 8, 9, 10, 12, 15, 20]) : 0;
  const right = third ? lcm(multiple, third) : multiple;
  if (third && (right === multiple || right > 360 || right === third)) return null;
  const gaps = third ? [a, b, third] : [a, b];
  const [head, last] = [gaps.slice(0, -1).join(', '), nth(gaps, gaps.length - 1)];
  return {
    question: say(
      `Avtobuslar müxtəlif marşrutlar üzrə hər ${head} və ${last} dəqiqədən bir yola düşür. İndi onlar eyni anda çıxdı. Ən tezi nə qədər vaxtdan sonra yenə birlikdə çıxacaqlar?`,
      `Buses on different routes leave every ${head} and ${last} minutes. They have just left together. How soon will that happen again?`,
      `Автобусы разных маршрутов отправляются каждые ${head} и ${last} ${ruForm(last, 'минуту', 'минуты', 'минут')}. Только что они отправились одновременно. Через какое наименьшее время это повторится?`,
    ),
    ...amount(right, [sum(gaps), 2 * right, right / 2, a * b], UNITS.minute),
    explanation: worked(
      'Bu, intervalların ən kiçik ortaq bölünənidir',
      'This is the least common multiple of the intervals',
      'Это наименьшее общее кратное интервалов',
      math`${right} = ${gaps.map((gap) => `${gap} \\times ${right / gap}`).join(' = ')}`,
    ),
  };
});
