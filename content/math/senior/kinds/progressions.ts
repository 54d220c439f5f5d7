import type { Localized } from '../../../../contract/curriculum';
import {
  anyNumber,
  bracketed,
  cancelled,
  givenFind,
  math,
  plus,
  positive,
  positiveFraction,
  reduced,
  say,
  sentences,
  span,
  template,
  worked,
} from '../writing';

const ARITHMETIC = say(
  '$(a_{n})$ ədədi silsilədir.',
  '$(a_{n})$ is an arithmetic progression.',
  '$(a_{n})$ — арифметическая прогрессия.',
);
const GEOMETRIC = say(
  '$(b_{n})$ həndəsi silsilədir.',
  '$(b_{n})$ is a geometric progression.',
  '$(b_{n})$ — геометрическая прогрессия.',
);
const asked = (opening: Localized, givens: string[], wanted: string) =>
  sentences(opening, givenFind(givens, `$${wanted}$`));
const bySum = (...steps: string[]) =>
  worked(
    'Birinci və sonuncu həddin ədədi ortasını hədlərin sayına vururuq',
    'Multiply the mean of the first and last terms by the number of terms',
    'Умножаем полусумму первого и последнего членов на их количество',
    ...steps,
  );

const arithmeticTerm = template('s-arithmetic-term', [1, 3], (dice, level) => {
  const [first, d, n] = [
    dice.signed(1, 15),
    level === 1 ? dice.int(2, 7) : dice.signed(2, 7),
    dice.int(9, 25),
  ];
  const [i, j] = level === 3 ? [dice.int(2, 4), dice.int(6, 8)] : [1, 2];
  const at = (place: number) => first + (place - 1) * d;
  return {
    question: asked(
      ARITHMETIC,
      [math`a_{${i}} = ${at(i)}`, level === 1 ? math`d = ${d}` : math`a_{${j}} = ${at(j)}`],
      `a_{${n}}`,
    ),
    ...anyNumber(at(n), [at(n + 1), at(n - 1), n * d, at(n + i)]),
    explanation: worked(
      'Hər addımda silsilə fərqi əlavə olunur',
      'Each step adds the common difference',
      'На каждом шаге прибавляется разность прогрессии',
      ...(level > 1 ? [math`d = ${level === 2 ? d : cancelled(at(j) - at(i), j - i)}`] : []),
      math`a_{${n}} = ${at(i)} + ${n - i} \cdot ${bracketed(d)} = ${at(n)}`,
    ),
  };
});

const theatre = template('s-theatre-rows', [2, 3], (dice, level) => {
  const [first, d, n] = [dice.int(12, 30), dice.int(2, 4), dice.int(8, 20)];
  const last = first + (n - 1) * d;
  const total = ((first + last) * n) / 2;
  const hall = say(
    `Zalın birinci sırasında ${first} yer var, hər növbəti sırada isə əvvəlkindən ${d} yer çoxdur.`,
    `The first row of a hall has ${first} seats, and each row has ${d} more than the one before.`,
    `Число мест в первом ряду зала равно ${first}, а в каждом следующем на ${d} больше.`,
  );
  return level === 2
    ? {
        question: sentences(
          hall,
          say(
            `Neçənci sırada ${last} yer var?`,
            `Which row has ${last} seats?`,
            `В каком ряду число мест равно ${last}?`,
          ),
        ),
        ...positive(n, [n - 1, n + 1, last / d]),
        explanation: worked(
          'Birinci sıradan sonrakı addımları sayıb həmin sıranı da əlavə edirik',
          'Count the steps after the first row, then add that row',
          'Считаем шаги после первого ряда и прибавляем сам первый ряд',
          math`\frac{${last} - ${first}}{${d}} + 1 = ${n}`,
        ),
      }
    : {
        question: sentences(
          hall,
          say(
            `Zalda ${n} sıra olarsa, cəmi neçə yer var?`,
            `How many seats are there in all ${n} rows?`,
            `Сколько всего мест в ${n} рядах?`,
          ),
        ),
        ...positive(total, [first * n, last * n, total + (n * d) / 2, total - last]),
        explanation: bySum(
          math`a_{${n}} = ${first} + ${n - 1} \cdot ${d} = ${last}`,
          math`\frac{${first} + ${last}}{2} \cdot ${n} = ${total}`,
        ),
      };
});

const multiplesSum = template('s-multiples-sum', [4, 4], (dice) => {
  const [k, limit] = [dice.int(3, 13), 10 * dice.int(6, 20)];
  const n = Math.floor(limit / k);
  const total = (k * n * (n + 1)) / 2;
  return {
    question: say(
      `${limit} ədədini aşmayan və ${k} ədədinə bölünən bütün natural ədədlərin cəmini tap.`,
      `Find the sum of all natural numbers up to and including ${limit} that are divisible by ${k}.`,
      `Найди сумму всех натуральных чисел, не превосходящих ${limit} и кратных ${k}.`,
    ),
    ...positive(total, [total - k * n, total + k * (n + 1), total - k, total + k]),
    explanation: bySum(math`n = ${n}`, math`\frac{${k} + ${k * n}}{2} \cdot ${n} = ${total}`),
  };
});

const symmetricTerms = template('s-symmetric-terms', [4, 5], (dice, level) => {
  const [n, i, pair] = [dice.int(9, 24), dice.int(2, 4), 2 * dice.int(4, 20)];
  const d = dice.int(2, 7);
  if (level === 4) {
    return {
      question: asked(ARITHMETIC, [math`a_{${i}} + a_{${n + 1 - i}} = ${pair}`], `S_{${n}}`),
      ...positive((pair * n) / 2, [pair * n, (pair * (n - 1)) / 2, (pair * (n + 1)) / 2]),
      explanation: worked(
        'Uclardan eyni uzaqlıqdakı hədlərin cəmləri bərabərdir',
        'Terms equally far from the two ends have the same sum',
        'Суммы членов, равноудалённых от концов, равны',
        math`a_{1} + a_{${n}} = ${pair}`,
        math`S_{${n}} = \frac{${pair} \cdot ${n}}{2} = ${(pair * n) / 2}`,
      ),
    };
  }
  const count = Math.ceil(pair / d);
  const last = pair - (count - 1) * d;
  const total = ((pair + last) * count) / 2;
  if (count < 4) return null;
  return {
    question: sentences(
      ARITHMETIC,
      say(
        `$a_{1} = ${pair}$ və $d = ${-d}$ olarsa, $S_{n}$ cəminin ən böyük qiymətini tap.`,
        `Given $a_{1} = ${pair}$ and $d = ${-d}$, find the greatest possible $S_{n}$.`,
        `Найди наибольшее значение суммы $S_{n}$, если $a_{1} = ${pair}$ и $d = ${-d}$.`,
      ),
    ),
    ...positive(total, [total - last, total + last - d, total + pair, total + d]),
    explanation: worked(
      'Hədlər müsbət olduqca cəm artır. Sonuncu müsbət həddə dayanırıq',
      'The sum grows while the terms are positive, so stop at the last positive term',
      'Сумма растёт, пока члены положительны. Останавливаемся на последнем положительном',
      math`a_{${count}} = ${last}`,
      math`S_{${count}} = \frac{${pair} + ${last}}{2} \cdot ${count} = ${total}`,
    ),
  };
});

const termFromSums = template('s-term-from-sums', [5, 5], (dice) => {
  const [a, b, n] = [dice.int(2, 5), dice.signed(1, 7), dice.int(5, 12)];
  const upTo = (count: number) => a * count * count + b * count;
  const term = upTo(n) - upTo(n - 1);
  return {
    question: asked(ARITHMETIC, [math`S_{n} = ${a}n^{2}${plus(b, 'n')}`], `a_{${n}}`),
    ...anyNumber(term, [upTo(n), term + 2 * a, term - 2 * a, a * n + b]),
    explanation: worked(
      'Hədd iki qonşu cəmin fərqidir',
      'A term is the difference of two neighbouring sums',
      'Член прогрессии равен разности двух соседних сумм',
      math`S_{${n}} - S_{${n - 1}} = ${upTo(n)} - ${upTo(n - 1)} = ${term}`,
    ),
  };
});

const geometricTerm = template('s-geometric-term', [1, 3], (dice, level) => {
  const [first, q, n] = [
    dice.int(1, 9),
    level === 1 ? dice.int(2, 4) : dice.signed(2, 4),
    dice.int(level + 2, level + 4),
  ];
  const at = (place: number) => first * q ** (place - 1);
  if (Math.abs(at(n)) > 2000 || (level === 3 && n === 5)) return null;
  const [i, j] = level === 3 ? [2, 5] : [1, 2];
  return {
    question: asked(
      GEOMETRIC,
      [math`b_{${i}} = ${at(i)}`, level === 1 ? math`q = ${q}` : math`b_{${j}} = ${at(j)}`],
      `b_{${n}}`,
    ),
    ...anyNumber(at(n), [
      at(n + 1),
      at(n - 1),
      q < 0 ? -at(n) : first + (n - 1) * q,
      first * q * (n - 1),
    ]),
    explanation: worked(
      'Hər addımda hədd silsilə vuruğuna vurulur',
      'Each step multiplies by the common ratio',
      'На каждом шаге член умножается на знаменатель прогрессии',
      ...(level === 3 ? [math`q^{3} = ${q ** 3}`] : []),
      math`q = ${q}`,
      math`b_{${n}} = ${at(i)} \cdot ${bracketed(q)}^{${n - i}} = ${at(n)}`,
    ),
  };
});

const geometricSum = template('s-geometric-sum', [3, 4], (dice, level) => {
  const [first, q, n] = [dice.int(1, 9), dice.int(2, 3) * (level === 3 ? 1 : -1), dice.int(4, 7)];
  const upTo = (count: number) => (first * (q ** count - 1)) / (q - 1);
  if (Math.abs(upTo(n)) > 1500) return null;
  return {
    question: asked(GEOMETRIC, [math`b_{1} = ${first}`, math`q = ${q}`], `S_{${n}}`),
    ...anyNumber(upTo(n), [upTo(n - 1), upTo(n + 1), first * q ** (n - 1), first * q ** n]),
    explanation: worked(
      'Həndəsi silsilənin cəm düsturuna görə',
      'By the formula for a geometric sum',
      'По формуле суммы геометрической прогрессии',
      math`\frac{b_{1}(q^{n} - 1)}{q - 1} = \frac{${first} \cdot ${bracketed(q ** n - 1)}}{${q - 1}} = ${upTo(n)}`,
    ),
  };
});

const infiniteSum = template('s-infinite-sum', [4, 4], (dice) => {
  const [top, bottom, k] = [dice.signed(1, 3), dice.int(2, 5), dice.int(1, 4)];
  if (Math.abs(top) >= bottom) return null;
  const [first = 0, ...rest] = span(0, 2).map((place) => k * top ** place * bottom ** (2 - place));
  const series = math`${first}${rest.map((term) => plus(term)).join('')} ${top > 0 ? '+' : '-'} \ldots`;
  return {
    question: say(
      `Sonsuz həndəsi silsilənin cəmini tap: ${series}`,
      `Find the sum of the infinite geometric series: ${series}`,
      `Найди сумму бесконечной геометрической прогрессии: ${series}`,
    ),
    ...positiveFraction(
      [first * bottom, bottom - top],
      [
        [first * bottom, bottom + top],
        [first * (bottom - top), bottom],
        [first * bottom, Math.abs(top)],
        [2 * first, 1],
      ],
    ),
    explanation: worked(
      'Silsilə vuruğunun modulu vahiddən kiçikdir',
      'The common ratio is less than one in size',
      'Знаменатель прогрессии по модулю меньше единицы',
      math`q = ${reduced(top, bottom)}`,
      math`S = \frac{b_{1}}{1 - q} = ${first} \div ${reduced(bottom - top, bottom)} = ${reduced(first * bottom, bottom - top)}`,
    ),
  };
});

const bouncingBall = template('s-bouncing-ball', [5, 5], (dice) => {
  const [[top, bottom], h] = [
    dice.pick([
      [1, 2],
      [1, 3],
      [2, 3],
      [3, 4],
      [3, 5],
      [2, 5],
      [1, 4],
      [4, 5],
    ] as const),
    dice.int(2, 18),
  ];
  const rises = (h * top) / (bottom - top);
  if (!Number.isInteger(rises)) return null;
  const part = math`\frac{${top}}{${bottom}}`;
  return {
    question: say(
      `Top ${h} m hündürlükdən düşür və hər dəfə əvvəlki hündürlüyün ${part} hissəsinə qalxır. Dayanana qədər cəmi neçə metr yol gedir?`,
      `A ball drops from ${h} m and each time bounces to ${part} of its previous height. How many metres does it travel in all?`,
      `Мяч падает с высоты ${h} м и каждый раз подскакивает на ${part} прежней высоты. Сколько всего метров он пролетит до остановки?`,
    ),
    ...positive(h + 2 * rises, [h + rises, 2 * (h + rises), 2 * rises, h + 3 * rises]),
    explanation: worked(
      'Qalxmalar sonsuz həndəsi silsilədir və hər biri iki dəfə keçilir',
      'The bounces form an infinite geometric series, and each is travelled twice',
      'Высоты подскоков образуют бесконечную геометрическую прогрессию, и каждая проходится дважды',
      math`${reduced(h * top, bottom)} \div ${reduced(bottom - top, bottom)} = ${rises}`,
      math`${h} + 2 \cdot ${rises} = ${h + 2 * rises}`,
    ),
  };
});

const threeTerms = template('s-three-geometric-terms', [5, 5], (dice) => {
  const [first, q, x] = [dice.int(1, 5), dice.int(2, 4), dice.int(2, 14)];
  const [a, b, c] = [first - x, first * q - x, first * q * q - x];
  const [p, m, r] = [a, b, c].map((shift) => `x${plus(shift)}`);
  return {
    question: say(
      `$x$ ədədinin hansı qiymətində $${p}$, $${m}$, $${r}$ həndəsi silsilənin ardıcıl hədləridir?`,
      `For what $x$ are $${p}$, $${m}$, $${r}$ consecutive terms of a geometric progression?`,
      `При каком $x$ числа $${p}$, $${m}$, $${r}$ — последовательные члены геометрической прогрессии?`,
    ),
    ...anyNumber(x, [-x, q, first]),
    explanation: worked(
      'Orta həddin kvadratı qonşularının hasilinə bərabərdir',
      'The square of the middle term is the product of its neighbours',
      'Квадрат среднего члена равен произведению соседних',
      math`(${m ?? ''})^{2} = (${p ?? ''})(${r ?? ''})`,
      math`x = ${x}`,
    ),
  };
});

export const ARITHMETIC_KINDS = [
  arithmeticTerm,
  theatre,
  multiplesSum,
  symmetricTerms,
  termFromSums,
];
export const GEOMETRIC_KINDS = [geometricTerm, geometricSum, infiniteSum, bouncingBall, threeTerms];
