import { formula, localize, over, polynomial, say, tex, UNITS } from '../../kit';
import { amount, formulas, signedAmount } from './answers';
import {
  calculate,
  differentRolls,
  kind,
  math,
  nth,
  part,
  simplify,
  solveEquation,
  whichIsExtreme,
  worked,
} from './drafting';

const SQUARE_FREE = [2, 3, 5, 6, 7, 10, 11];
const root = (n: number | string) => part`\sqrt{${n}}`;
const surd = (k: number, n: number) => `${k === 1 ? '' : k}${root(n)}`;

export const rootValue = kind('root-value', [1, 5], (dice, level) => {
  const [a, b, k] = differentRolls(dice, 2, 13);
  const [m, n] = [dice.int(3, 7), dice.int(1, 2)];
  const [side, leg, other] = [k * (m * m + n * n), 2 * k * m * n, k * (m * m - n * n)];
  if (level === 5 && (side > 150 || other === leg)) return null;
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [`${root(a * a)} + ${root(b * b)}`, `${a} + ${b}`, a + b, [(a * a + b * b) / 2, a * b]],
      [
        `${k}${root(a * a)} - ${root(b * b)}`,
        part`${k} \times ${a} - ${b}`,
        k * a - b,
        [k * (a - b), k + a - b, k * a + b],
      ],
      [
        part`${root((a * a) / 100)} \times ${root(b * b)}`,
        part`${a / 10} \times ${b}`,
        (a * b) / 10,
        [(a * b) / 100, a * b, a / 10 + b],
      ],
      [
        `${root(`(-${a})^2`)} - (${n + 1}${root(m)})^2`,
        part`${a} - ${(n + 1) ** 2} \times ${m}`,
        a - (n + 1) ** 2 * m,
        [-a - (n + 1) ** 2 * m, a - (n + 1) * m, -a - (n + 1) * m],
      ],
      [
        root(`${side}^2 - ${other}^2`),
        `${root(part`${side - other} \times ${side + other}`)} = ${root(leg * leg)}`,
        leg,
        [side - other, side + other, leg / 2],
      ],
    ],
    level - 1,
  );
  return {
    question: calculate(source),
    ...(level === 2 || level === 4 ? signedAmount(right, mistakes) : amount(right, mistakes)),
    explanation:
      level === 5
        ? worked(
            'Kvadratlar fərqini vuruqlara ayır',
            'Factorise the difference of squares',
            'Разложи разность квадратов на множители',
            math`${step} = ${right}`,
          )
        : worked(
            'Hesabi kvadrat kök mənfi olmur, onun kvadratı isə kökaltı ədədə bərabərdir',
            'A square root is the non-negative number whose square is under the sign',
            'Арифметический квадратный корень — это неотрицательное число, квадрат которого стоит под корнем',
            math`${step} = ${right}`,
          ),
  };
});

export const estimateRoot = kind('estimate-root', [1, 4], (dice, level) => {
  const k = level === 4 ? dice.int(2, 7) : 1;
  const n =
    level === 4
      ? dice.pick(SQUARE_FREE)
      : dice.int(
          ...nth<[number, number]>(
            [
              [5, 50],
              [51, 140],
              [141, 400],
            ],
            level - 1,
          ),
        );
  const [square, source] = [k * k * n, surd(k, n)];
  const low = Math.floor(Math.sqrt(square));
  if (low * low === square) return null;
  return {
    question: say(
      `$${source}$ ədədindən kiçik olan ən böyük tam ədədi tap.`,
      `What is the greatest integer less than $${source}$?`,
      `Найди наибольшее целое число, меньшее $${source}$.`,
    ),
    ...amount(low, [low + 1, k * Math.floor(Math.sqrt(n))]),
    explanation: worked(
      'Onun kvadratını qonşu tam kvadratlarla müqayisə et',
      'Compare its square with the nearest perfect squares',
      'Сравни его квадрат с соседними точными квадратами',
      math`${low * low} < ${square} < ${(low + 1) ** 2}`,
      math`${low} < ${source} < ${low + 1}`,
    ),
  };
});

export const rootEquation = kind('root-equation', [3, 5], (dice, level) => {
  const [value, k, c] = [dice.int(2, 9), level === 3 ? 1 : dice.int(2, 5), dice.int(2, 5)];
  const x = level === 3 ? value * value + dice.signed(1, 12) : dice.int(2, 30);
  const b = value * value - k * x;
  if (b === 0 || Math.abs(b) > 20) return null;
  const inside = polynomial([k, b]);
  return {
    question: solveEquation(
      level === 5 ? `${c * value + k} - ${c}${root(inside)} = ${k}` : `${root(inside)} = ${value}`,
    ),
    ...signedAmount(x, [
      (value - b) / k,
      (value * value + b) / k,
      (2 * value - b) / k,
      value * value,
    ]),
    explanation: worked(
      `Kök ${value} olduğundan kökaltı ifadə onun kvadratına bərabərdir`,
      `The root equals ${value}, so what is under it equals its square`,
      `Корень равен ${value}, значит, подкоренное выражение равно его квадрату`,
      math`${inside} = ${value * value}`,
      `$x = ${x}$`,
    ),
  };
});

export const squareGarden = kind('square-garden', [2, 4], (dice, level) => {
  if (level <= 3) {
    const side = dice.int(6, 30);
    return {
      question: say(
        `Kvadrat formalı bağın sahəsi ${side * side} m² olarsa, onu əhatə edən hasarın uzunluğunu tap.`,
        `A square orchard has area ${side * side} m². How long is the fence around it?`,
        `Площадь квадратного сада ${side * side} м². Какова длина забора вокруг него?`,
      ),
      ...amount(4 * side, [side, 2 * side, 4 * side + 4, 4 * side + 8], UNITS.m),
      explanation: worked(
        'Kvadratın tərəfi sahəsinin kvadrat köküdür',
        'The side of a square is the root of its area',
        'Сторона квадрата равна корню из площади',
        math`4 \times ${root(side * side)} = ${4 * side}`,
      ),
    };
  }
  const [[p, q], k] = [differentRolls(dice, 1, 6), dice.int(2, 9)];
  const [a, b, side] = [k * p * p, k * q * q, k * p * q];
  if (Math.max(a, b) > 130) return null;
  return {
    question: say(
      `Kvadrat formalı bağın sahəsi ölçüləri ${a} m və ${b} m olan düzbucaqlı bağın sahəsinə bərabərdir. Kvadratın tərəfini tap.`,
      `A square orchard has the same area as a rectangular one ${a} m by ${b} m. Find the side of the square.`,
      `Квадратный сад равен по площади прямоугольному размером ${a} м на ${b} м. Найди сторону квадрата.`,
    ),
    ...amount(side, [(a + b) / 2, (a * b) / 4, Math.abs(a - b)], UNITS.m),
    explanation: worked(
      'Sahəni tap və kvadrat kök al',
      'Find the area and take its square root',
      'Найди площадь и извлеки корень',
      math`${root(part`${a} \times ${b}`)} = ${root(a * b)} = ${side}`,
    ),
  };
});

export const simplifyRoot = kind('simplify-root', [1, 3], (dice, level) => {
  const [k, n] = [
    dice.int(
      ...nth<[number, number]>(
        [
          [2, 5],
          [4, 9],
          [2, 7],
        ],
        level - 1,
      ),
    ),
    dice.pick(SQUARE_FREE),
  ];
  const c = level === 3 ? dice.int(2, 5) : 1;
  const source = surd(c, k * k * n);
  return {
    question: say(
      `Vuruğu kök işarəsi altından çıxar: $${source}$`,
      `Take the factor out of the root: $${source}$`,
      `Вынеси множитель из-под знака корня: $${source}$`,
    ),
    ...formulas(surd(c * k, n), [
      surd(c * k * k, n),
      surd(c * n, k),
      surd(c + k, n),
      surd(c * k - 1, n),
      surd(c * k, 2 * n),
      surd(c * k - 1, n + 1),
      surd(c * k - 2 || 7, n),
    ]),
    explanation: worked(
      'Kökaltı ədəddə tam kvadrat olan vuruğu ayır',
      'Split off a factor that is a perfect square',
      'Выдели под корнем множитель, который является точным квадратом',
      math`${c > 1 ? c : ''}${root(part`${k * k} \times ${n}`)} = ${surd(c * k, n)}`,
    ),
  };
});

export const addRoots = kind('add-roots', [1, 4], (dice, level) => {
  const [[a, b, c], n] = [
    differentRolls(dice, 2, level === 1 ? 9 : 6),
    dice.pick(SQUARE_FREE.slice(0, 5)),
  ];
  const hidden = (k: number) => root(k * k * n);
  const [source, step, k] = nth<[string, string, number]>(
    [
      [`${surd(a, n)} + ${surd(b, n)}`, `(${a} + ${b})${root(n)}`, a + b],
      [`${hidden(a)} + ${surd(b, n)}`, `${surd(a, n)} + ${surd(b, n)}`, a + b],
      [
        `${hidden(a)} + ${hidden(b)} - ${root(n)}`,
        `${surd(a, n)} + ${surd(b, n)} - ${root(n)}`,
        a + b - 1,
      ],
      [`${c}${hidden(a)} - ${hidden(b)}`, `${surd(c * a, n)} - ${surd(b, n)}`, c * a - b],
    ],
    level - 1,
  );
  if (k < 2) return null;
  const takenOut = math`${hidden(a)} = ${root(`${a * a} \\times ${n}`)} = ${surd(a, n)}`;
  const first =
    level === 1
      ? say('', '', '')
      : say(
          `Əvvəlcə vuruğu kök altından çıxar: ${takenOut}. `,
          `First take square factors out of the roots: ${takenOut}. `,
          `Сначала вынеси множитель из-под корня: ${takenOut}. `,
        );
  return {
    question: simplify(source),
    ...formulas(surd(k, n), [
      surd(k, 2 * n),
      surd(a * b, n),
      surd(Math.abs(a - b), n),
      surd(k - 1, n),
      surd(k + 1, n),
      root((a * a + b * b) * n),
      surd(k + 2, n),
    ]),
    explanation: worked(
      `${first.az}Kökaltı ədədlər eyni olduqda yalnız əmsallar toplanır və ya çıxılır`,
      `${first.en}When the roots are the same, only their coefficients are added or subtracted`,
      `${first.ru}Когда корни одинаковы, складывают и вычитают только коэффициенты`,
      math`${step} = ${surd(k, n)}`,
    ),
  };
});

export const multiplyRoots = kind('multiply-roots', [1, 5], (dice, level) => {
  const [[a, b], [n, m]] = [
    differentRolls(dice, 1, 6),
    dice.sample(SQUARE_FREE, 2) as [number, number],
  ];
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [
        part`${root(n)} \times ${root(a * a * n)}`,
        root(a * a * n * n),
        a * n,
        [a * a * n, a + n, (a * n) ** 2],
      ],
      [
        over(root((a + 1) ** 2 * b * n), root(b * n)),
        root((a + 1) ** 2),
        a + 1,
        [(a + 1) ** 2, b * n],
      ],
      [
        `${root(n)}(${root(a * a * n)} + ${root(b * b * n)})`,
        `${root((a * n) ** 2)} + ${root((b * n) ** 2)}`,
        (a + b) * n,
        [a + b, a * b * n, (a + b + 1) * n, (a + b - 1) * n],
      ],
      [
        `(${surd(a, n)} - ${root(m)})(${surd(a, n)} + ${root(m)})`,
        `${a * a * n} - ${m}`,
        a * a * n - m,
        [a * a * n + m, a * n - m, a * a * n - m * m],
      ],
      [
        `(${surd(a, n)} + ${root(m)})^2 - ${surd(2 * a, n * m)}`,
        `${a * a * n} + ${surd(2 * a, n * m)} + ${m} - ${surd(2 * a, n * m)}`,
        a * a * n + m,
        [a * a * n - m, a * n + m, a * a * n + m * m],
      ],
    ],
    level - 1,
  );
  const rule =
    level <= 3
      ? tex`$\sqrt{a} \times \sqrt{b} = \sqrt{ab}$`
      : level === 4
        ? '$(a - b)(a + b) = a^2 - b^2$'
        : '$(a + b)^2 = a^2 + 2ab + b^2$';
  const identity = level === 2 ? tex`$\frac{\sqrt{a}}{\sqrt{b}} = \sqrt{\frac{a}{b}}$` : rule;
  return {
    question: calculate(source),
    ...(level === 4 ? signedAmount(right, mistakes) : amount(right, mistakes)),
    explanation: worked(
      `${identity} düsturuna görə`,
      `By the formula ${identity}`,
      `По формуле ${identity}`,
      math`${step} = ${right}`,
    ),
  };
});

export const rationalise = kind('rationalise', [3, 5], (dice, level) => {
  const [k, [n, m]] = [dice.int(2, 9), dice.sample(SQUARE_FREE, 2) as [number, number]];
  const ask = (source: string) =>
    say(
      `Məxrəci irrasionallıqdan azad et: $${source}$`,
      `Rationalise the denominator: $${source}$`,
      `Избавься от иррациональности в знаменателе: $${source}$`,
    );
  const rule = (by: string) =>
    [
      `Surəti və məxrəci $${by}$ ifadəsinə vur`,
      `Multiply the top and the bottom by $${by}$`,
      `Умножь числитель и знаменатель на $${by}$`,
    ] as const;
  if (level === 3) {
    return {
      question: ask(over(k * n, root(n))),
      ...formulas(surd(k, n), [
        surd(k * n, n),
        over(root(n), k),
        surd(n, k),
        surd(k + 1, n),
        surd(k - 1, n),
        `${k}`,
      ]),
      explanation: worked(...rule(root(n)), math`${over(surd(k * n, n), n)} = ${surd(k, n)}`),
    };
  }
  const whole = dice.int(1, 3);
  const [second, gap] = level === 4 ? [`${whole}`, n - whole * whole] : [root(m), n - m];
  if (gap < 2) return null;
  const [sign, opposite] = dice.shuffle(['+', '-']) as [string, string];
  const times = (c: number, op: string) => `${c}(${root(n)} ${op} ${second})`;
  return {
    question: ask(over(k * gap, `${root(n)} ${sign} ${second}`)),
    ...formulas(times(k, opposite), [
      times(k, sign),
      times(k * gap, opposite),
      times(k * gap, sign),
      times(k + 1, opposite),
      times(k > 2 ? k - 1 : 5, sign),
      times(k > 2 ? k - 1 : 5, opposite),
    ]),
    explanation: worked(
      ...rule(`${root(n)} ${opposite} ${second}`),
      math`${over(times(k * gap, opposite), `${n} - ${n - gap}`)} = ${times(k, opposite)}`,
    ),
  };
});

export const compareRoots = kind('compare-roots', [4, 5], (dice, level) => {
  const target = dice.int(40, 60 * level);
  const surds = differentRolls(dice, 2, 7).map((k) => [k, Math.round(target / (k * k))] as const);
  const squares = surds.map(([k, n]) => k * k * n);
  if (new Set(squares).size < 4 || surds.some(([, n]) => Number.isInteger(Math.sqrt(n))))
    return null;
  const [wantsGreatest, shown] = [dice.chance(), surds.map(([k, n]) => surd(k, n))];
  const place = squares.indexOf(wantsGreatest ? Math.max(...squares) : Math.min(...squares));
  return {
    question: whichIsExtreme(wantsGreatest, localize(shown.map(formula).join(', '))),
    ...formulas(nth(shown, place), shown),
    explanation: worked(
      'Vuruqları kök işarəsi altına sal və müqayisə et',
      'Bring each factor under its root, then compare',
      'Внеси множители под знак корня и сравни',
      ...shown.map((source, at) => math`${source} = ${root(nth(squares, at))}`),
    ),
  };
});
