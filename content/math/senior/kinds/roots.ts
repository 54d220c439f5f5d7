import {
  anyNumber,
  bracketed,
  calculate,
  expressions,
  givenFind,
  math,
  over,
  plus,
  positive,
  positiveFraction,
  power,
  radical,
  reduced,
  say,
  simplify,
  solveEquation,
  template,
  tex,
  times,
  worked,
  type Dice,
} from '../writing';

/** A root that comes out whole. */
function wholeRoot(dice: Dice, indices: readonly number[] = [3, 3, 4, 5]) {
  const index = dice.pick(indices);
  const root = dice.int(2, Math.floor(1300 ** (1 / index)));
  return { index, root, value: root ** index };
}

const rootValue = template('s-nth-root-value', [1, 2], (dice, level) => {
  const [a, b] = [wholeRoot(dice), wholeRoot(dice, level === 1 ? [2, 3] : [3, 5])];
  if (b.value > 400 || a.value === b.value) return null;
  const [k, root] = level === 1 ? [1, b.root] : [-dice.int(2, 4), -b.root];
  const result = a.root + k * root;
  return {
    question: calculate(
      math`${radical(a.index, a.value)}${plus(k, radical(b.index, root ** b.index))}`,
    ),
    ...anyNumber(result, [a.root - k * root, a.root * root, a.root ** 2 + k * root]),
    explanation: worked(
      'Hər kökü qüvvətə yüksəltməklə yoxlayırıq',
      'Check each root by raising it to the power',
      'Каждый корень проверяем возведением в степень',
      math`${a.root}^{${a.index}} = ${a.value}`,
      math`${bracketed(root)}^{${b.index}} = ${root ** b.index}`,
      math`${a.root} + ${k * root} = ${result}`,
    ),
  };
});

const rootProduct = template('s-nth-root-product', [2, 3], (dice, level) => {
  const [{ index, root, value }, k] = [wholeRoot(dice), dice.int(2, 27)];
  const isProduct = level === 3;
  if (
    isProduct
      ? value % k !== 0 ||
        k >= value / k ||
        Number.isInteger(Math.round(k ** (1 / index) * 1e6) / 1e6)
      : k > 7 || value > 250
  )
    return null;
  const of = (radicand: number | string) => radical(index, radicand);
  return {
    question: calculate(
      math`${isProduct ? tex`${of(k)} \cdot ${of(value / k)}` : over(of(value * k), of(k))}`,
    ),
    ...positive(root, [root * root, 2 * root, index]),
    explanation: worked(
      'Eyni dərəcəli kökləri bir kök altında birləşdiririk',
      'Roots of the same index combine under one root',
      'Корни одной степени объединяем под одним корнем',
      math`${of(isProduct ? tex`${k} \cdot ${value / k}` : over(value * k, k))} = ${of(value)} = ${root}`,
    ),
  };
});

const likeRoots = template('s-like-roots', [3, 4], (dice, level) => {
  const [inside, a, b] = [dice.pick([2, 3, 5, 6, 7]), dice.int(2, 5), dice.int(2, 4)];
  const k = level === 3 ? 1 : -dice.int(2, 4);
  const total = a + k * b;
  if (a === b || total === 0) return null;
  const of = (radicand: number) => radical(3, radicand);
  return {
    question: simplify(math`${of(a ** 3 * inside)}${plus(k, of(b ** 3 * inside))}`),
    ...expressions(
      times(total, of(inside)),
      ...[a - k * b, a * b, total + 1, total - 1, a * a + k * b * b, total - 2]
        .filter(Boolean)
        .map((scale) => times(scale, of(inside))),
      times(total, of(2 * inside)),
    ),
    explanation: worked(
      'Tam kubları kök altından çıxarırıq',
      'Take the perfect cubes out of the roots',
      'Выносим полные кубы из-под корня',
      math`${a}${of(inside)}${plus(k * b, of(inside))} = ${times(total, of(inside))}`,
    ),
  };
});

const rootOfPower = template('s-root-of-power', [3, 4], (dice, level) => {
  const [a, b, even, odd] = [dice.int(2, 9), dice.int(2, 9), dice.pick([4, 6]), dice.pick([3, 5])];
  const m = dice.pick([2, 3, 5, 6, 7]);
  if (level === 4 && (a * a < m || b * b < m)) return null;
  const [first, second] =
    level === 3 ? [`${-a}`, `${-b}`] : [`${radical(2, m)} - ${a}`, `${radical(2, m)} - ${b}`];
  const sizes = level === 3 ? `${a} - ${b}` : `(${a} - ${radical(2, m)}) + (${second})`;
  return {
    question: calculate(
      math`${radical(even, `(${first})^{${even}}`)} + ${radical(odd, `(${second})^{${odd}}`)}`,
    ),
    ...anyNumber(a - b, [-a - b, a + b, b - a]),
    explanation: worked(
      'Cüt dərəcəli kök modulu verir, tək dərəcəli kök isə işarəni saxlayır',
      'An even root gives the absolute value, while an odd root keeps the sign',
      'Корень чётной степени даёт модуль, а корень нечётной степени сохраняет знак',
      math`${sizes} = ${a - b}`,
    ),
  };
});

const rootEquation = template('s-nth-root-equation', [1, 2], (dice, level) => {
  const [{ index, root, value }, b] = [wholeRoot(dice), dice.signed(1, 12)];
  if (value > 220) return null;
  const side = level === 2 && index % 2 === 1 ? -root : root;
  const k = level === 1 ? 1 : 2;
  const x = (side ** index - b) / k;
  if (!Number.isInteger(x)) return null;
  const inner = `${times(k, 'x')}${plus(b)}`;
  return {
    question: solveEquation(math`${radical(index, inner)} = ${side}`),
    ...anyNumber(x, [
      (side ** index + b) / k,
      (side * index - b) / k,
      (side * side - b) / k,
      side ** index,
    ]),
    explanation: worked(
      'Hər iki tərəfi kökün dərəcəsinə bərabər qüvvətə yüksəldirik',
      "Raise both sides to the root's index",
      'Возводим обе части в степень, равную показателю корня',
      math`${inner} = ${side ** index}`,
      math`x = ${x}`,
    ),
  };
});

const conjugateRoots = template('s-conjugate-roots', [4, 5], (dice, level) => {
  const [{ index, root, value }, a] = [wholeRoot(dice), dice.int(3, 14)];
  const m = level === 4 ? a * a - value : dice.pick([2, 3, 5, 6, 7]);
  if (m < 2 || Number.isInteger(Math.sqrt(m))) return null;
  const inner = radical(2, m);
  if (level === 4) {
    return {
      question: calculate(
        math`${radical(index, `${a} - ${inner}`)} \cdot ${radical(index, `${a} + ${inner}`)}`,
      ),
      ...positive(root, [value, a, root * root]),
      explanation: worked(
        'Kök altında kvadratlar fərqi alınır',
        'Under one root this is a difference of squares',
        'Под общим корнем получается разность квадратов',
        math`${radical(index, `${a * a} - ${m}`)} = ${radical(index, value)} = ${root}`,
      ),
    };
  }
  if (a > 9) return null;
  const nested = (sign: number) => radical(2, `${a * a + m}${plus(sign * 2 * a, inner)}`);
  return {
    question: calculate(math`${nested(1)} + ${nested(-1)}`),
    ...positive(2 * a, [a, 2 * m, a * a, a * a - m]),
    explanation: worked(
      'Kökaltı ifadələr tam kvadratlardır',
      'Each radicand is a perfect square',
      'Подкоренные выражения — полные квадраты',
      math`${a * a + m} \pm ${2 * a}${inner} = (${a} \pm ${inner})^{2}`,
      math`(${a} + ${inner}) + (${a} - ${inner}) = ${2 * a}`,
    ),
  };
});

const wholeNumbersBetween = template('s-between-roots', [5, 5], (dice) => {
  const [low, high] = [dice.int(9, 200), dice.int(20, 700)];
  const [below, top] = [Math.floor(Math.cbrt(low)), Math.floor(high ** 0.25)];
  if (below ** 3 === low || top ** 4 === high) return null;
  const [from, to] = [math`${radical(3, -low)}`, math`${radical(4, high)}`];
  return {
    question: say(
      `${from} və ${to} ədədləri arasında neçə tam ədəd var?`,
      `How many integers lie between ${from} and ${to}?`,
      `Сколько целых чисел лежит между ${from} и ${to}?`,
    ),
    ...positive(below + top + 1, [
      below + top,
      below + top + 2,
      Math.abs(top - below),
      below + top + 3,
    ]),
    explanation: worked(
      'Kökləri qonşu tam ədədlərlə müqayisə edir, sıfrı da sayırıq',
      'Place each root between neighbouring integers, and count zero too',
      'Оцениваем корни соседними целыми числами и не забываем про нуль',
      math`${below}^{3} < ${low} < ${below + 1}^{3}`,
      math`${top}^{4} < ${high} < ${top + 1}^{4}`,
      math`${below} + 1 + ${top} = ${below + top + 1}`,
    ),
  };
});

const fractionalPower = template('s-fractional-power', [1, 3], (dice, level) => {
  const [{ index, root, value }, top] = [
    wholeRoot(dice, [2, 3, 4, 5]),
    level === 1 ? 1 : dice.int(2, 4),
  ];
  const [result, other] = [root ** top, dice.int(1, 5)];
  if (top % index === 0 || result > 350 || (level === 3 && (other >= root || other ** index > 130)))
    return null;
  const rule = (...steps: string[]) =>
    worked(
      `Üstün məxrəci kökü, surəti qüvvəti göstərir${level === 3 ? ', mənfi işarə isə kəsri çevirir' : ''}`,
      `The exponent's denominator is a root and its numerator a power${level === 3 ? ', and the minus turns the fraction over' : ''}`,
      `Знаменатель показателя задаёт корень, числитель — степень${level === 3 ? ', а минус переворачивает дробь' : ''}`,
      ...steps,
    );
  if (level === 3) {
    const small = other ** top;
    return {
      question: calculate(math`(${over(value, other ** index)})^{-${over(top, index)}}`),
      ...positiveFraction(
        [small, result],
        [
          [result, small],
          [other, root],
          [root, other],
          [small, result * root],
        ],
      ),
      explanation: rule(math`(${over(other, root)})^{${top}} = ${reduced(small, result)}`),
    };
  }
  return {
    question: calculate(math`${value}^{${over(top, index)}}`),
    ...positive(result, [(value * top) / index, root * top, root ** (top + 1), root]),
    explanation: rule(
      math`${top === 1 ? radical(index, value) : `(${radical(index, value)})^{${top}} = ${root}^{${top}}`} = ${result}`,
    ),
  };
});

const ofA = (top: number, bottom: number) => (top === bottom ? 'a' : `a^{${reduced(top, bottom)}}`);
const asPower = (shown: string) =>
  say(
    `${shown} ifadəsini qüvvət şəklində yaz ($a > 0$).`,
    `Write ${shown} as a single power ($a > 0$).`,
    `Запиши ${shown} в виде степени ($a > 0$).`,
  );

const rootAsPower = template('s-root-as-power', [1, 1], (dice) => {
  const [n, m] = [dice.int(3, 9), dice.int(2, 11)];
  if (m % n === 0) return null;
  return {
    question: asPower(math`${radical(n, power('a', m))}`),
    ...expressions(
      ofA(m, n),
      ofA(n, m),
      ofA(m * n, 1),
      ofA(m - n, 1),
      ofA(-m, n),
      ofA(1, m * n),
      ofA(m + 1, n),
    ),
    explanation: worked(
      'Kökün dərəcəsi üstün məxrəcinə yazılır',
      "The root's index becomes the exponent's denominator",
      'Показатель корня становится знаменателем показателя степени',
      math`${radical(n, power('a', m))} = ${ofA(m, n)}`,
    ),
  };
});

const exponentLaws = template('s-exponent-laws', [2, 4], (dice, level) => {
  const [p, q, r, s] = [dice.int(1, 5), dice.int(2, 6), dice.int(1, 5), dice.int(2, 6)];
  if (p % q === 0 || r % s === 0 || q === s) return null;
  const [first, second] = [reduced(p, q), reduced(r, s)];
  const [body, working, top] =
    level === 2
      ? [tex`${ofA(p, q)} \cdot ${ofA(r, s)}`, `${first} + ${second}`, p * s + r * q]
      : level === 3
        ? [
            tex`${radical(q, power('a', p))} \div ${radical(s, power('a', r))}`,
            `${first} - ${second}`,
            p * s - r * q,
          ]
        : [
            radical(q, power('a', p) + radical(s, power('a', r))),
            tex`(${p} + ${second}) \div ${q}`,
            p * s + r,
          ];
  if (top === 0) return null;
  return {
    question: asPower(math`${body}`),
    ...expressions(
      ofA(top, q * s),
      ofA(p * r, q * s),
      ofA(p + r, q + s),
      ofA(p * s + r * q, q * s),
      ofA(p + r, q * s),
      ofA(p * s, q * r),
      ofA(-top, q * s),
      ofA(top, q + s),
    ),
    explanation: worked(
      'Vurmada üstlər toplanır, bölmədə çıxılır, kök alanda isə kökün dərəcəsinə bölünür',
      'Exponents add in a product, subtract in a quotient, and are divided by the index of a root',
      'При умножении показатели складываются, при делении вычитаются, а при извлечении корня делятся',
      math`${working} = ${reduced(top, q * s)}`,
    ),
  };
});

const commonBase = template('s-common-base', [4, 5], (dice, level) => {
  const [base, m, n, top] = [dice.pick([2, 3, 5]), dice.int(2, 4), dice.int(2, 5), dice.int(1, 7)];
  const [bottom, exponent] = [dice.pick([3, 4, 5, 6]), dice.int(1, 4)];
  const rest = exponent * bottom - m * top;
  if (
    m === n ||
    base ** Math.max(m, n) > 130 ||
    (m * top) % bottom === 0 ||
    rest === 0 ||
    rest > 0 !== (level === 4)
  )
    return null;
  const [first, second] = [
    `${base ** m}^{${reduced(top, bottom)}}`,
    `${base ** n}^{${reduced(Math.abs(rest), bottom * n)}}`,
  ];
  return {
    question: calculate(math`${first} ${rest > 0 ? '\\cdot' : '\\div'} ${second}`),
    ...positive(base ** exponent, [
      base ** (exponent + 1),
      base ** (exponent - 1),
      base * exponent,
      exponent,
    ]),
    explanation: worked(
      `Hər ikisini ${base} əsaslı qüvvət kimi yazırıq`,
      `Write both as powers of ${base}`,
      `Записываем оба числа как степени числа ${base}`,
      math`${base}^{${reduced(m * top, bottom)} ${rest > 0 ? '+' : '-'} ${reduced(Math.abs(rest), bottom)}} = ${base}^{${exponent}} = ${base ** exponent}`,
    ),
  };
});

const reciprocalPowers = template('s-reciprocal-powers', [5, 5], (dice) => {
  const [k, sign, index] = [dice.int(3, 12), dice.signed(1, 1), dice.pick([2, 3])];
  const result = k ** index - sign * (index === 2 ? 2 : 3 * k);
  const wanted = `a${plus(index === 2 ? 1 : sign, 'a^{-1}')}`;
  return {
    question: givenFind(
      [math`${ofA(1, index)}${plus(sign, ofA(-1, index))} = ${k}`],
      math`${wanted}`,
    ),
    ...positive(result, [k ** index, 2 * k ** index - result, k * index, k ** index - sign]),
    explanation: worked(
      `Bərabərliyi ${index === 2 ? 'kvadrata' : 'kuba'} yüksəldirik. İki qüvvətin hasili vahiddir`,
      `${index === 2 ? 'Square' : 'Cube'} both sides. The two powers multiply to one`,
      `Возводим равенство в ${index === 2 ? 'квадрат' : 'куб'}. Произведение двух степеней равно единице`,
      math`${wanted}${plus(sign * index)}${index === 3 ? tex` \cdot ${k}` : ''} = ${k ** index}`,
      math`${wanted} = ${result}`,
    ),
  };
});

export const ROOT_KINDS = [
  rootValue,
  rootProduct,
  likeRoots,
  rootOfPower,
  rootEquation,
  conjugateRoots,
  wholeNumbersBetween,
];
export const EXPONENT_KINDS = [
  fractionalPower,
  rootAsPower,
  exponentLaws,
  commonBase,
  reciprocalPowers,
];
