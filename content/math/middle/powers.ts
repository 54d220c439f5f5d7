import { azOrdinal, over, reduced, ruForm, say, terms, tidy } from '../../kit';
import { among, formulas, signedAmount, signedFraction } from './answers';
import { calculate, differentRolls, kind, math, nth, part, simplify, worked } from './drafting';

export const raised = (letter: string, exponent: number): string =>
  exponent === 1 ? letter : exponent === 0 ? '' : `${letter}^{${exponent}}`;

export const powerValue = kind('power-value', [1, 3], (dice, level) => {
  const [a, n] = dice.pick([
    [2, 3],
    [2, 4],
    [2, 5],
    [2, 6],
    [3, 2],
    [3, 3],
    [3, 4],
    [4, 2],
    [4, 3],
    [5, 2],
    [5, 3],
    [6, 2],
    [7, 2],
  ] as const);
  const [b, first] = [dice.int(2, 9), (-a) ** n];
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [`(-${a})^${n} + ${b}`, `${first} + ${b}`, first + b, [b - first, b - a * n, b + a * n]],
      [
        `(-${a})^${n} - ${b}^2`,
        `${first} - ${b * b}`,
        first - b * b,
        [first + b * b, -first - b * b, b * b - first],
      ],
      [
        `-${b}^2 + (-${a})^${n} + ${b}^0`,
        `-${b * b} ${first < 0 ? '-' : '+'} ${a ** n} + 1`,
        first - b * b + 1,
        [first + b * b + 1, first - b * b, 1 - first - b * b, first - b * b + b],
      ],
    ],
    level - 1,
  );
  return {
    question: calculate(source),
    ...signedAmount(right, mistakes),
    explanation: worked(
      'Mənfi ədədin cüt qüvvəti müsbət, tək qüvvəti mənfidir. Mötərizədə olmayan minus qüvvətə yüksəldilmir',
      'An even power of a negative number is positive, and an odd one negative. A minus outside brackets is not raised',
      'Чётная степень отрицательного числа положительна, нечётная отрицательна. Минус вне скобок в степень не возводится',
      ...(level === 3 ? [math`${b}^0 = 1`] : []),
      math`${step} = ${right}`,
    ),
  };
});

export const powerLaws = kind('power-laws', [1, 5], (dice, level, grade) => {
  const [m, size, k] = differentRolls(dice, 2, 9);
  const n = grade >= 8 ? -size : size;
  const N = n < 0 ? `(${n})` : n;
  const rule = [
    'Əsaslar eyni olduqda vurmada üstlər toplanır, bölmədə çıxılır, qüvvətə yüksəltmədə vurulur',
    'With equal bases, add exponents to multiply, subtract them to divide, and multiply them for a power of a power',
    'При равных основаниях показатели при умножении складывают, при делении вычитают, при возведении в степень перемножают',
  ] as const;
  if (level === 5) {
    const [base, j, left] = [dice.pick([2, 3]), dice.int(2, 3), dice.int(1, 4)];
    const under = j * m + n - left;
    if (under < 2) return null;
    return {
      question: calculate(
        over(part`${base ** j}^{${m}} \times ${base}^{${n}}`, `${base}^{${under}}`),
      ),
      ...among(
        base ** left,
        [1, -1, 2, -2, 3, -3]
          .filter((step) => left + step >= 0)
          .map((step) => base ** (left + step)),
      ),
      explanation: worked(
        `Hamısını əsası ${base} olan qüvvət kimi yaz`,
        `Write everything as a power of ${base}`,
        `Запиши всё как степени числа ${base}`,
        math`${base ** j}^{${m}} = ${base}^{${j * m}}`,
        math`${j * m} + ${N} - ${under} = ${left}`,
        math`${base}^{${left}} = ${base ** left}`,
      ),
    };
  }
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [part`a^{${m}} \times a^{${n}}`, `${m} + ${N}`, m + n, [m * n, m - n]],
      dice.chance()
        ? [
            part`a^{${m + size}} \div a^{${n}}`,
            `${m + size} - ${N}`,
            m + size - n,
            [m + size + n, (m + size) * n],
          ]
        : [`(a^{${m}})^{${n}}`, part`${m} \times ${N}`, m * n, [m + n, m - n]],
      [
        part`(a^{${m}})^{${n}} \times a^{${k}}`,
        part`${m} \times ${N} + ${k}`,
        m * n + k,
        [m + n + k, m * n * k, m * n - k],
      ],
      [
        over(part`(a^{${m}} \times a)^{${k}}`, `a^{${n}}`),
        part`(${m} + 1) \times ${k} - ${N}`,
        (m + 1) * k - n,
        [m * k - n, (m + 1) * k + n, m + 1 + k - n],
      ],
    ],
    level - 1,
  );
  if (right === 0 || (grade < 8 && right < 0)) return null;
  const wrong = signedAmount(right, mistakes)
    .wrong.map(Number)
    .filter((e) => e !== 0 && (grade >= 8 || e > 0));
  return {
    question: simplify(source),
    ...formulas(
      raised('a', right),
      wrong.map((exponent) => raised('a', exponent)),
    ),
    explanation: worked(...rule, math`${step} = ${right}`, math`${raised('a', right)}`),
  };
});

const monomial = (k: number, m: number, n: number) => terms([[k, raised('x', m) + raised('y', n)]]);

export const monomials = kind('monomials', [2, 5], (dice, level) => {
  const [a, b] = [dice.signed(2, level >= 4 ? 3 : 7), dice.int(2, 7)];
  const [m, n, p, q] = differentRolls(dice, 1, 5);
  const power = level <= 3 ? 1 : dice.int(2, 3);
  const first = power > 1 ? `(${monomial(a, m, n)})^${power}` : monomial(a, m, n);
  const hasSecond = level !== 4;
  const [c, x, y] = hasSecond ? [b, p, q] : [1, 0, 0];
  const [k, i, j] = [a ** power * c, m * power + x, n * power + y];
  const slip = power > 1 ? a * power * c : a + b;
  const [u, v] = power > 1 ? [m + power + x, n + power + y] : [m * p, n * q];
  return {
    question: simplify(hasSecond ? part`${first} \times ${monomial(b, p, q)}` : first),
    ...formulas(
      monomial(k, i, j),
      [
        monomial(k, u, v),
        monomial(slip, i, j),
        monomial(slip, u, v),
        monomial(-k, i, j),
        monomial(-k, u, v),
      ].filter((text) => text !== '0'),
    ),
    explanation: worked(
      power > 1
        ? 'Hər vuruğu qüvvətə yüksəlt, bu zaman üstlər vurulur'
        : 'Əmsalları vur, eyni hərflərin üstlərini topla',
      power > 1
        ? 'Raise each factor to the power, which multiplies its exponent'
        : 'Multiply the coefficients and add the exponents of each letter',
      power > 1
        ? 'Возведи в степень каждый множитель, при этом показатели перемножаются'
        : 'Перемножь коэффициенты и сложи показатели одинаковых букв',
      math`${level === 4 ? first : part`${monomial(a ** power, m * power, n * power)} \times ${monomial(b, p, q)}`} = ${monomial(k, i, j)}`,
    ),
  };
});

export const lastDigit = kind('last-digit', [4, 5], (dice, level) => {
  const digit = dice.pick([2, 3, 7, 8]);
  const [base, exponent] = [
    digit + (level === 5 ? 10 * dice.int(1, 9) : 0),
    dice.int(13, 30 * level - 70),
  ];
  const cycle = [1, 2, 3, 4].map((n) => digit ** n % 10);
  const place = exponent % 4 || 4;
  const [right, power] = [nth(cycle, place - 1), `$${base}^{${exponent}}$`];
  return {
    question: say(
      `${power} ədədi hansı rəqəmlə qurtarır?`,
      `What is the last digit of ${power}?`,
      `Какой цифрой оканчивается число ${power}?`,
    ),
    ...among(right, cycle),
    explanation: say(
      `Qüvvətlərin son rəqəmləri dörd-dörd təkrarlanır: ${cycle.join(', ')}. Üstü dördə böldükdə qalıq ${exponent % 4} olur, deməli, dövrün ${azOrdinal(place)} rəqəmini götürürük: ${right}.`,
      `The last digits of the powers repeat in fours: ${cycle.join(', ')}. Dividing ${exponent} by 4 leaves ${exponent % 4}, so take digit number ${place} of the cycle: ${right}.`,
      `Последние цифры степеней повторяются по четыре: ${cycle.join(', ')}. Остаток от деления ${exponent} на 4 равен ${exponent % 4}, поэтому берём ${place}-ю цифру цикла: ${right}.`,
    ),
  };
});

export const negativePower = kind('negative-power', [1, 4], (dice, level) => {
  const [[a, b], n] = [
    differentRolls(dice, 2, level === 1 ? 12 : 7),
    dice.int(level === 2 ? 2 : 1, 3),
  ];
  const c = dice.int(2, 9);
  if (Math.max(a, b) ** n > 220 || (level === 2 && reduced(a, b) !== over(a, b))) return null;
  const [source, step, top, bottom, mistake] = nth<
    [string, string, number, number, [number, number]]
  >(
    [
      [`${a}^{-${n}}`, over(1, `${a}^${n}`), 1, a ** n, [-a * n, 1]],
      [`(${over(a, b)})^{-${n}}`, `(${over(b, a)})^${n}`, b ** n, a ** n, [b * n, a * n + 1]],
      [part`${c} \times (-${a})^{-${n}}`, over(c, `(-${a})^${n}`), c, (-a) ** n, [c * a * n, 1]],
      [`(${a}^{-1} + ${b}^{-1})^{-1}`, `(${reduced(a + b, a * b)})^{-1}`, a * b, a + b, [a + b, 1]],
    ],
    level - 1,
  );
  return {
    question: calculate(source),
    ...signedFraction([top, bottom], [[-top, bottom], [bottom, top], [-bottom, top], mistake]),
    explanation: worked(
      'Mənfi üst tərs ədədə keçməyi bildirir, işarəni dəyişmir',
      'A negative exponent means the reciprocal; it does not change the sign',
      'Отрицательный показатель означает переход к обратному числу, а не смену знака',
      math`${step} = ${reduced(top, bottom)}`,
    ),
  };
});

const standard = (lead: number, exponent: number) => part`${lead} \times 10^{${exponent}}`;

export const standardForm = kind('standard-form', [1, 5], (dice, level) => {
  const options = (lead: number, exponent: number) =>
    formulas(
      standard(lead, exponent),
      [exponent + 1, exponent - 1, -exponent, exponent + 2, exponent - 2, 1 - exponent].map((e) =>
        standard(lead, e),
      ),
    );
  const ask = (source: string) =>
    say(
      `Standart şəkildə yaz: $${source}$`,
      `Write in standard form: $${source}$`,
      `Запиши в стандартном виде: $${source}$`,
    );
  if (level <= 2) {
    const [digits, zeros] = [dice.int(11, 99), dice.int(2, 5)];
    if (digits % 10 === 0) return null;
    const [source, exponent] =
      level === 1
        ? [`${digits}${'0'.repeat(zeros)}`, zeros + 1]
        : [`0.${'0'.repeat(zeros)}${digits}`, -zeros - 1];
    return {
      question: ask(source),
      ...options(digits / 10, exponent),
      explanation: worked(
        `Vergül ${zeros + 1} mərtəbə ${level === 1 ? 'sola' : 'sağa'} keçir`,
        `The point moves ${zeros + 1} places to the ${level === 1 ? 'left' : 'right'}`,
        `Запятая сдвигается ${level === 1 ? 'влево' : 'вправо'} на ${zeros + 1} ${ruForm(zeros + 1, 'разряд', 'разряда', 'разрядов')}`,
        math`${source} = ${standard(digits / 10, exponent)}`,
      ),
    };
  }
  const [a, b, m, n] = [dice.int(2, 9), dice.int(2, 9), dice.int(3, 9), -dice.int(2, 12)];
  const divides = level === 5;
  const [lead, exponent] = divides ? [tidy(a / b), m - n] : [a * b, m + n];
  const shift = Math.floor(Math.log10(lead));
  if (
    (level === 3) !== (shift === 0) ||
    !Number.isInteger(tidy(lead * 1000)) ||
    Math.abs(exponent + shift) < 3
  )
    return null;
  const final = standard(lead / 10 ** shift, exponent + shift);
  return {
    question: ask(
      divides
        ? over(standard(a, m), standard(b, n))
        : part`(${standard(a, m)}) \times (${standard(b, n)})`,
    ),
    ...options(lead / 10 ** shift, exponent + shift),
    explanation: worked(
      'Ədədlərlə və 10 ədədinin qüvvətləri ilə ayrıca işlə. Birinci vuruq üçün $1 \\le a < 10$ olmalıdır',
      'Work with the numbers and the powers of ten separately. The first factor must satisfy $1 \\le a < 10$',
      'Действуй отдельно с числами и со степенями десяти. Для первого множителя нужно $1 \\le a < 10$',
      math`${shift ? `${standard(lead, exponent)} = ` : ''}${final}`,
    ),
  };
});
