import { bracketed, gcd, over, polynomial, say, terms } from '../../kit';
import { amount, formulas, signedAmount } from './answers';
import {
  calculate,
  differentRolls,
  expand,
  factorise,
  kind,
  math,
  nth,
  part,
  signedRolls,
  simplify,
  worked,
} from './drafting';
import { raised } from './powers';

const poly = (...coefficients: number[]) => polynomial(coefficients);
const polys = (right: number[], wrong: number[][]) =>
  formulas(
    poly(...right),
    wrong.map((row) => poly(...row)),
  );
const factor = (k: number, b: number) => `(${poly(k, b)})`;

export const addPolynomials = kind('add-polynomials', [1, 3], (dice, level) => {
  const [[a, d], [b, c, e, f]] = [differentRolls(dice, 1, 7), signedRolls(dice, 1, 9)];
  const k = nth([1, -1, -2], level - 1);
  const right = [a + k * d, b + k * e, c + k * f];
  return {
    question: simplify(
      `(${poly(a, b, c)}) ${nth(['+ ', '- ', '- 2'], level - 1)}(${poly(d, e, f)})`,
    ),
    ...polys(right, [
      [a + k * d, b - k * e, c - k * f],
      [a + k * d, b + k * e, c - k * f],
      [a + k * d, b - k * e, c + k * f],
      [a - k * d, b + k * e, c + k * f],
      [a - k * d, b - k * e, c + k * f],
    ]),
    explanation: worked(
      k > 0
        ? 'Eyni dərəcəli hədləri topla'
        : 'Mötərizədən əvvəlki minus hər həddin işarəsini dəyişir',
      k > 0
        ? 'Add the terms of the same degree'
        : 'The minus before the bracket changes the sign of every term',
      k > 0 ? 'Сложи члены одинаковой степени' : 'Минус перед скобкой меняет знак каждого члена',
      math`${terms([
        [a, 'x^2'],
        [k * d, 'x^2'],
        [b, 'x'],
        [k * e, 'x'],
        [c, ''],
        [k * f, ''],
      ])} = ${poly(...right)}`,
    ),
  };
});

export const multiplyPolynomials = kind('multiply-polynomials', [1, 5], (dice, level) => {
  const [b, d, e] = signedRolls(dice, 1, 8);
  const [a, c] =
    level === 1 || level === 4 ? differentRolls(dice, 2, 6) : [level === 3 ? dice.int(2, 5) : 1, 1];
  const rule = [
    'Hər həddi mötərizədəki hər həddə vur',
    'Multiply each term by each term in the bracket',
    'Умножь каждый член на каждый член в скобках',
  ] as const;
  if (level === 1) {
    return {
      question: expand(`${a}x${factor(c, d)}`),
      ...polys(
        [a * c, a * d, 0],
        [
          [a * c, d, 0],
          [a * c, 0, a * d],
          [a + c, a * d, 0],
          [a * c, -a * d, 0],
          [a + c, d, 0],
        ],
      ),
      explanation: worked(
        ...rule,
        math`${a}x \times ${c}x + ${a}x \times ${bracketed(d)} = ${poly(a * c, a * d, 0)}`,
      ),
    };
  }
  const [top, middle, last] = [a * c, a * d + b * c, b * d];
  const opened: [number, string][] = [
    [top, 'x^2'],
    [a * d, 'x'],
    [b * c, 'x'],
    [last, ''],
  ];
  if (level === 5) {
    return {
      question: simplify(`${factor(1, b)}${factor(1, d)} - x${factor(1, e)}`),
      ...polys(
        [middle - e, last],
        [
          [middle + e, last],
          [middle - e, -last],
          [middle + e, -last],
          [-e, last],
          [b - d - e, last],
        ],
      ),
      explanation: worked(
        ...rule,
        math`${terms([...opened, [-1, 'x^2'], [-e, 'x']])} = ${poly(middle - e, last)}`,
      ),
    };
  }
  const crossed = a * d - b * c;
  return {
    question: expand(factor(a, b) + factor(c, d)),
    ...polys(
      [top, middle, last],
      [
        [top, crossed, last],
        [top, middle, -last],
        [top, crossed, -last],
        [top, 0, last],
        [top, -middle, last],
      ],
    ),
    explanation: worked(...rule, math`${terms(opened)} = ${poly(top, middle, last)}`),
  };
});

export const commonFactor = kind('common-factor', [2, 5], (dice, level) => {
  const [k, a] = differentRolls(dice, 2, 7);
  const b = dice.signed(2, 9);
  if (gcd(a, b) > 1) return null;
  if (level >= 4) {
    const c = level === 5 ? -k : k;
    const pair = (p: number, q: number) =>
      `${factor(1, p)}(${terms([
        [1, 'y'],
        [q, ''],
      ])})`;
    if (Math.abs(b) === k) return null;
    return {
      question: factorise(
        terms([
          [1, 'xy'],
          [c, 'x'],
          [b, 'y'],
          [b * c, ''],
        ]),
      ),
      ...formulas(pair(b, c), [pair(c, b), pair(-b, c), pair(b, -c), pair(-b, -c), pair(-c, b)]),
      explanation: worked(
        'Hədləri iki-iki qruplaşdır və ortaq mötərizəni ayır',
        'Group the terms in pairs and take out the common bracket',
        'Сгруппируй члены по два и вынеси общую скобку',
        math`${terms([
          [
            1,
            `x(${terms([
              [1, 'y'],
              [c, ''],
            ])})`,
          ],
          [
            b,
            `(${terms([
              [1, 'y'],
              [c, ''],
            ])})`,
          ],
        ])} = ${pair(b, c)}`,
      ),
    };
  }
  const n = level === 2 ? 1 : dice.int(2, 4);
  const out = (power: number, p: number, q: number) => `${k}${raised('x', power)}${factor(p, q)}`;
  return {
    question: factorise(
      terms([
        [k * a, raised('x', n + 1)],
        [k * b, raised('x', n)],
      ]),
    ),
    ...formulas(out(n, a, b), [
      out(n, a, -b),
      out(n, a, k * b),
      out(n + 1, a, b),
      out(n, k * a, b),
      out(n + 1, a, -b),
      out(n - 1, a, b),
    ]),
    explanation: worked(
      `Hər iki həddin ortaq vuruğu $${k}${raised('x', n)}$ olur`,
      `Both terms have the factor $${k}${raised('x', n)}$`,
      `У обоих членов есть множитель $${k}${raised('x', n)}$`,
      `$${out(n, a, b)}$`,
    ),
  };
});

export const squareBinomial = kind('square-binomial', [1, 4], (dice, level) => {
  const [a, b] = [
    level <= 2 ? 1 : dice.int(2, 6),
    level === 1 ? dice.int(1, 15) : level === 2 ? -dice.int(1, 15) : dice.signed(1, 9),
  ];
  const identity = b > 0 ? '$(a + b)^2 = a^2 + 2ab + b^2$' : '$(a - b)^2 = a^2 - 2ab + b^2$';
  const [top, middle, last] = [a * a, 2 * a * b, b * b];
  const explanation = worked(
    `${identity} düsturuna görə`,
    `By the formula ${identity}`,
    `По формуле ${identity}`,
    math`${factor(a, b)}^2 = ${poly(top, middle, last)}`,
  );
  if (level === 4) {
    const source = `$${terms([
      [top, 'x^2'],
      [middle, 'x'],
    ])} + c$`;
    return {
      question: say(
        `$c$ ədədinin hansı qiymətində ${source} ifadəsi ikihədlinin kvadratıdır?`,
        `For which $c$ is ${source} the square of a binomial?`,
        `При каком $c$ выражение ${source} является квадратом двучлена?`,
      ),
      ...amount(last, [Math.abs(b), 4 * last, top * last, 2 * Math.abs(b)]),
      explanation,
    };
  }
  return {
    question: expand(`${factor(a, b)}^2`),
    ...polys(
      [top, middle, last],
      [
        [top, 0, last],
        [top, middle / 2, last],
        [top, -middle, last],
        [top, middle, -last],
        [top, middle / 2, -last],
        [a, middle, 2 * Math.abs(b)],
      ],
    ),
    explanation,
  };
});

export const differenceOfSquares = kind('difference-of-squares', [1, 3], (dice, level) => {
  const [a, b] = [dice.int(1, level === 1 ? 3 : 9), dice.int(2, 12)];
  if (gcd(a, b) > 1) return null;
  const [product, difference] = [factor(a, -b) + factor(a, b), poly(a * a, 0, -b * b)];
  const identity = '$a^2 - b^2 = (a - b)(a + b)$';
  const explanation = worked(
    `${identity} düsturuna görə`,
    `By the formula ${identity}`,
    `По формуле ${identity}`,
    math`${difference} = ${product}`,
  );
  if (level === 1) {
    return {
      question: expand(product),
      ...polys(
        [a * a, 0, -b * b],
        [
          [a * a, 0, b * b],
          [a * a, 0, -2 * b],
          [a * a, -2 * a * b, -b * b],
          [a * a, 0, -b],
          [a * a, 0, 2 * b],
        ],
      ),
      explanation,
    };
  }
  return {
    question: factorise(difference),
    ...formulas(product, [
      `${factor(a, -b)}^2`,
      factor(a * a, -b) + factor(a * a, b),
      factor(b, -a) + factor(b, a),
      factor(a, -b * b) + factor(a, b * b),
      `${factor(a, b)}^2`,
    ]),
    explanation,
  };
});

export const quickSquares = kind('quick-squares', [2, 5], (dice, level) => {
  const [round, step, a] = [10 * dice.int(3, 12), dice.int(1, 4), dice.int(52, 94)];
  const b = a - dice.pick([10, 20, 30]);
  const [source, working, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [
        part`${round - step} \times ${round + step}`,
        `${round}^2 - ${step}^2`,
        round ** 2 - step ** 2,
        [
          round ** 2 + step ** 2,
          round ** 2 - 2 * step,
          round ** 2 - step ** 2 - 10,
          round ** 2 - step ** 2 + 10,
        ],
      ],
      [
        `${a}^2 - ${100 - a}^2`,
        part`(${a} - ${100 - a})(${a} + ${100 - a}) = ${2 * a - 100} \times 100`,
        100 * (2 * a - 100),
        [(2 * a - 100) ** 2, 10 * (2 * a - 100)],
      ],
      [
        part`${a}^2 - 2 \times ${a} \times ${b} + ${b}^2`,
        `(${a} - ${b})^2`,
        (a - b) ** 2,
        [a - b, 2 * (a - b), a * a - b * b, 2 * (a - b) ** 2],
      ],
      [
        part`${a + 200}^2 - ${a + 200 - step - 2} \times ${a + 200 + step + 2}`,
        `${a + 200}^2 - (${a + 200}^2 - ${step + 2}^2)`,
        (step + 2) ** 2,
        [-((step + 2) ** 2), 2 * (step + 2), (2 * step + 4) ** 2, a + 200],
      ],
    ],
    level - 2,
  );
  return {
    question: calculate(source),
    ...signedAmount(right, mistakes),
    explanation: worked(
      'Müxtəsər vurma düsturundan istifadə et',
      `Use the formula for ${level === 4 ? 'the square of a difference' : 'a difference of squares'}`,
      'Примени формулу сокращённого умножения',
      math`${working} = ${right}`,
    ),
  };
});

export const sumAndProduct = kind('sum-and-product', [4, 5], (dice, level) => {
  const [a, b] = signedRolls(dice, 1, 9);
  const [total, product, times] = [a + b, a * b, level === 4 ? 2 : 4];
  const [asked, right] = [level === 4 ? 'a^2 + b^2' : '(a - b)^2', total ** 2 - times * product];
  if (right === 0) return null;
  return {
    question: say(
      `$a + b = ${total}$ və $ab = ${product}$ olarsa, $${asked}$ ifadəsinin qiymətini tap.`,
      `If $a + b = ${total}$ and $ab = ${product}$, find $${asked}$.`,
      `Найди $${asked}$, если $a + b = ${total}$ и $ab = ${product}$.`,
    ),
    ...amount(right, [
      total ** 2,
      total ** 2 + times * product,
      total ** 2 - (times / 2) * product,
    ]),
    explanation: worked(
      'Cəmin kvadratı ilə ifadə et',
      'Express it through the square of the sum',
      'Вырази через квадрат суммы',
      math`(a + b)^2 - ${times}ab = ${total ** 2} - ${bracketed(times * product)} = ${right}`,
    ),
  };
});

export const reduceAlgebraic = kind('reduce-algebraic', [1, 5], (dice, level) => {
  const [a, b] = signedRolls(dice, 2, 9);
  const [k, m, n] = differentRolls(dice, 2, 7);
  if (Math.abs(a) === Math.abs(b)) return null;
  const quotient = (p: number, q: number) => over(poly(1, p), poly(1, q));
  const term = (c: number, power: number) => terms([[c, raised('x', power)]]);
  const [source, factored, right, wrong] = nth<[string, string, string, string[]]>(
    [
      [
        over(term(k * m, n + m), term(m, m)),
        over(part`${term(m, m)} \times ${term(k, n)}`, term(m, m)),
        term(k, n),
        [
          term(k * m - m, n),
          term(k, n + 2 * m),
          term(k * m - m, n + 2 * m),
          term(k, n + 1),
          term(k, n - 1),
        ],
      ],
      [
        over(poly(k, k * a, 0), `${k}x`),
        over(`${k}x${factor(1, a)}`, `${k}x`),
        poly(1, a),
        [poly(1, k * a), poly(k, a), poly(1, -a), poly(1, a, 0), poly(k, k * a)],
      ],
      [
        over(poly(1, 0, -a * a), poly(1, a)),
        over(factor(1, -a) + factor(1, a), poly(1, a)),
        poly(1, -a),
        [poly(1, a), poly(1, -a * a), poly(1, a * a), poly(-1, a)],
      ],
      [
        over(poly(1, 2 * a, a * a), poly(1, 0, -a * a)),
        over(`${factor(1, a)}^2`, factor(1, a) + factor(1, -a)),
        quotient(a, -a),
        [quotient(-a, a), quotient(2 * a, -a), quotient(a, -a * a), quotient(-2 * a, a)],
      ],
      [
        over(poly(1, a + b, a * b), poly(1, 0, -a * a)),
        over(factor(1, a) + factor(1, b), factor(1, a) + factor(1, -a)),
        quotient(b, -a),
        [quotient(b, a), quotient(-b, -a), quotient(-b, a)],
      ],
    ],
    level - 1,
  );
  return {
    question: say(
      `Kəsri ixtisar et: $${source}$`,
      `Reduce the fraction: $${source}$`,
      `Сократи дробь: $${source}$`,
    ),
    ...formulas(right, wrong),
    explanation: worked(
      'Vuruqlara ayır və yalnız ortaq vuruğu ixtisar et',
      'Factorise, and cancel only a common factor',
      'Разложи на множители и сократи только общий множитель',
      math`${factored} = ${right}`,
    ),
  };
});

export const excludedValue = kind('excluded-value', [1, 2], (dice, level) => {
  const [a, b] = signedRolls(dice, 1, 9);
  const k = level === 1 ? 1 : dice.int(2, 6);
  if (a === b) return null;
  const source = `$${over(poly(1, -a), poly(k, -k * b))}$`;
  return {
    question: say(
      `Dəyişənin hansı qiymətində ${source} ifadəsinin mənası yoxdur?`,
      `For which $x$ does ${source} have no value?`,
      `При каком $x$ выражение ${source} не имеет смысла?`,
    ),
    ...signedAmount(b, [-b, a, -a, k * b]),
    explanation: worked(
      'Məxrəc sıfır ola bilməz',
      'A denominator cannot be zero',
      'Знаменатель не может быть равен нулю',
      math`${poly(k, -k * b)} = 0`,
      `$x = ${b}$`,
    ),
  };
});

export const addAlgebraic = kind('add-algebraic', [3, 5], (dice, level) => {
  const [a, b] = differentRolls(dice, 1, 7);
  const [p, q] = [level === 3 ? 0 : dice.signed(1, 5), dice.signed(1, 6)];
  if (p === q) return null;
  const c = level === 5 ? -b : b;
  const [first, second] = [p ? factor(1, p) : 'x', factor(1, q)];
  const under = (k: number, n: number) => over(poly(k, n), first + second);
  const right = under(a + c, a * q + c * p);
  return {
    question: simplify(`${over(a, poly(1, p))} ${c < 0 ? '-' : '+'} ${over(b, poly(1, q))}`),
    ...formulas(right, [
      under(a + c, a * p + c * q),
      under(a + c, a * q - c * p),
      under(a + c, p + q),
      under(a - c, a * q + c * p),
      under(a + c, -a * q - c * p),
      under(a - c, a * p + c * q),
    ]),
    explanation: worked(
      'Ortaq məxrəc məxrəclərin hasilidir. Surət belə alınır',
      'The common denominator is the product of the two. The numerator is',
      'Общий знаменатель равен произведению знаменателей. В числителе получаем',
      math`${terms([
        [a, second],
        [c, first],
      ])} = ${poly(a + c, a * q + c * p)}`,
    ),
  };
});
