import {
  above,
  anyNumber,
  countWholeSolutions,
  expressions,
  factor,
  interval,
  linear,
  math,
  outside,
  over,
  plus,
  polynomial,
  positive,
  radical,
  say,
  solveEquation,
  solveInequality,
  sumOfRoots,
  template,
  withRoots,
  worked,
} from '../writing';
import { cubicByGrouping } from './polynomials';

const zeroProduct = template('s-zero-product', [1, 2], (dice, level) => {
  const [a, b, c] = [dice.signed(1, 7), dice.signed(1, 7), dice.signed(1, 7)];
  if (new Set([a, b, c]).size < 3) return null;
  const roots = level === 1 ? [a, b, c] : [0, a, b];
  const [factors, total] = [
    roots.map((root) => factor(root)).join(''),
    a + b + (level === 1 ? c : 0),
  ];
  return {
    question: sumOfRoots(math`${level === 1 ? factors : polynomial(withRoots(roots))} = 0`),
    ...anyNumber(total, [-total, total - 2 * a, a * b]),
    explanation: worked(
      `$${factors}$ hasili vuruqlardan biri sıfır olduqda sıfırdır`,
      `The product $${factors}$ is zero when one factor is`,
      `Произведение $${factors}$ равно нулю, когда равен нулю один из множителей`,
      math`${roots[0] ?? 0}${roots
        .slice(1)
        .map((root) => plus(root))
        .join('')} = ${total}`,
    ),
  };
});

const biquadratic = template('s-biquadratic', [3, 3], (dice) => {
  const [root, other] = [dice.int(2, 7), dice.signed(1, 9)];
  if (other >= root * root) return null;
  const [, b = 0, c = 0] = withRoots([root * root, other]);
  const equation = math`${polynomial([1, 0, b, 0, c])} = 0`;
  return {
    question: say(
      `${equation} tənliyinin ən kiçik kökünü tap.`,
      `Find the smallest root of ${equation}.`,
      `Найди наименьший корень уравнения ${equation}.`,
    ),
    ...anyNumber(-root, [other, root, -root * root, -Math.abs(other)]),
    explanation: worked(
      `$t = x^{2}$ əvəzləməsindən sonra köklər ${other} və ${root * root} olur. Ən kiçik kökü böyük $t$ verir`,
      `With $t = x^{2}$ the roots are ${other} and ${root * root}. The larger $t$ gives the smallest root`,
      `После замены $t = x^{2}$ получаем корни ${other} и ${root * root}. Наименьший корень даёт большее $t$`,
      math`x = -\sqrt{${root * root}} = ${-root}`,
    ),
  };
});

const falseRoot = template('s-false-root', [3, 4], (dice, level) => {
  const [x, stray] = [dice.signed(1, 9), dice.signed(1, 7)];
  const [, b = 0, c = 0] = withRoots([x, stray]);
  const shift = dice.signed(1, 6);
  if (
    x === stray ||
    b === 0 ||
    (level === 4 && (x + shift <= 0 || stray + shift >= 0 || 2 * shift === b))
  )
    return null;
  const divisor = linear(1, -stray);
  return {
    question: solveEquation(
      level === 3
        ? math`${over(polynomial([1, b, 0]), divisor)} = ${over(-c, divisor)}`
        : math`${radical(2, linear(2 * shift - b, shift * shift - c))} = ${linear(1, shift)}`,
    ),
    ...anyNumber(x, [stray, -x, -stray]),
    explanation:
      level === 3
        ? worked(
            `Surətləri bərabərləşdiririk. $x = ${stray}$ məxrəci sıfra çevirdiyi üçün kök deyil`,
            `Equate the numerators. $x = ${stray}$ is no root, as it makes the denominator zero`,
            `Приравниваем числители. $x = ${stray}$ не подходит, так как обращает знаменатель в нуль`,
            math`${factor(x)}${factor(stray)} = 0`,
            math`x = ${x}`,
          )
        : worked(
            `Kvadrata yüksəldirik. $x = ${stray}$ sağ tərəfi mənfi etdiyi üçün kənar kökdür`,
            `Square both sides. $x = ${stray}$ is a false root, as it makes the right side negative`,
            `Возводим в квадрат. Корень $x = ${stray}$ посторонний, так как правая часть при нём отрицательна`,
            math`${factor(x)}${factor(stray)} = 0`,
            math`x = ${x}`,
          ),
  };
});

const system = template('s-nonlinear-system', [2, 5], (dice, level) => {
  const [x, y] = [dice.int(2, 11), dice.signed(1, 8)];
  if (x <= Math.abs(y)) return null;
  const [s, p, d] = [x + y, x * y, x - y];
  const ask = (wanted: string, ...lines: string[]) =>
    above(
      say(
        `Sistemə görə $${wanted}$ ifadəsinin qiymətini tap:`,
        `Find $${wanted}$ from the system:`,
        `Найди $${wanted}$ из системы:`,
      ),
      ...lines,
    );
  const byIdentity = (...steps: string[]) =>
    worked(
      'Müxtəsər vurma düsturundan istifadə edirik',
      'Use an algebraic identity',
      'Применяем формулу сокращённого умножения',
      ...steps,
    );
  if (level === 2) {
    return {
      question: ask('x', math`x^{2} - y^{2} = ${s * d}`, math`x - y = ${d}`),
      ...anyNumber(x, [y, s, 2 * x]),
      explanation: byIdentity(
        math`x + y = ${s * d} \div ${d} = ${s}`,
        math`2x = ${s} + ${d}`,
        math`x = ${x}`,
      ),
    };
  }
  if (level === 3) {
    return {
      question: ask('x^{2} + y^{2}', math`x + y = ${s}`, math`xy = ${p}`),
      ...positive(s * s - 2 * p, [s * s, s * s + 2 * p, s * s - p]),
      explanation: byIdentity(math`(x + y)^{2} - 2xy = ${s * s}${plus(-2 * p)} = ${s * s - 2 * p}`),
    };
  }
  if (level === 4) {
    return {
      question: ask('|x + y|', math`x^{2} + xy = ${x * s}`, math`y^{2} + xy = ${y * s}`),
      ...positive(s, [s * s, d, x]),
      explanation: worked(
        'Tənlikləri tərəf-tərəfə toplayırıq',
        'Add the two equations',
        'Складываем уравнения',
        math`(x + y)^{2} = ${s * s}`,
        math`|x + y| = ${s}`,
      ),
    };
  }
  if (x > 7) return null;
  return {
    question: ask('xy', math`x + y = ${s}`, math`x^{3} + y^{3} = ${x ** 3 + y ** 3}`),
    ...anyNumber(p, [-p, 3 * p, s * s - 3 * p]),
    explanation: byIdentity(
      math`x^{3} + y^{3} = (x + y)^{3} - 3xy(x + y)`,
      math`${x ** 3 + y ** 3} = ${s ** 3} - ${3 * s}xy`,
      math`xy = ${p}`,
    ),
  };
});

const quadraticInequality = template('s-quadratic-inequality', [1, 3], (dice, level) => {
  const [a, isLess, isClosed] = [dice.signed(1, 7), dice.chance(), dice.chance()];
  const b = a + dice.int(1, 8);
  if (b === 0 || a + b === 0) return null;
  const sign = (less: boolean) => (less ? ['<', '\\le'] : ['>', '\\ge'])[Number(isClosed)] ?? '';
  const factors = factor(a) + factor(b);
  const set = (from: number, to: number, inner: boolean, closed = isClosed) =>
    (inner ? interval : outside)(from, to, closed);
  return {
    question: solveInequality(
      math`${level === 1 ? factors : polynomial(withRoots([a, b], level === 3 ? -1 : 1))} ${sign(isLess !== (level === 3))} 0`,
    ),
    ...expressions(
      set(a, b, isLess),
      set(a, b, !isLess),
      set(-b, -a, isLess),
      set(-b, -a, !isLess),
      set(a, b, isLess, !isClosed),
      set(a, b, !isLess, !isClosed),
      set(-b, -a, isLess, !isClosed),
    ),
    explanation: worked(
      'Belə hasil köklər arasında mənfi, onlardan kənarda müsbətdir',
      'Such a product is negative between its roots and positive outside them',
      'Такое произведение отрицательно между корнями и положительно вне их',
      math`${factors} ${sign(isLess)} 0`,
      math`x \in ${set(a, b, isLess)}`,
    ),
  };
});

const modulusInequality = template('s-modulus-inequality', [2, 3], (dice, level) => {
  const [k, b, r] = [level === 2 ? 1 : 2, dice.signed(1, 9), dice.int(2, 11)];
  const [from, to] = [(-r - b) / k, (r - b) / k];
  const count = Math.floor(to) - Math.ceil(from) + 1;
  return {
    question: countWholeSolutions(math`|${linear(k, b)}| \le ${r}`),
    ...positive(count, [count - 1, count - 2, r, 2 * r + 1]),
    explanation: worked(
      'Modulu ikiqat bərabərsizliklə əvəz edirik',
      'Replace the modulus by a double inequality',
      'Заменяем модуль двойным неравенством',
      math`${-r} \le ${linear(k, b)} \le ${r}`,
      math`${from} \le x \le ${to}`,
      math`n = ${count}`,
    ),
  };
});

const rationalInequality = template('s-rational-inequality', [4, 5], (dice, level) => {
  const [a, width] = [dice.signed(1, 7), dice.int(2, 8)];
  const [b, lone] = [a + width, a - dice.int(1, 4)];
  const fraction = over(
    level === 4 ? linear(1, -a) : `${factor(lone)}^{2}${factor(a)}`,
    linear(1, -b),
  );
  if (level === 4) {
    return {
      question: solveInequality(math`${fraction} \le 0`),
      ...expressions(
        interval(a, b, true, false),
        interval(a, b, true),
        interval(a, b, false, true),
        interval(a, b),
        interval(-b, -a, false, true),
        outside(a, b, true, false),
      ),
      explanation: worked(
        'Kəsr surətin və məxrəcin sıfırları arasında mənfidir. Surətin sıfrı daxildir, məxrəcinki isə yox',
        'The fraction is negative between the zeros of its top and bottom. Only the zero of the top is included',
        'Дробь отрицательна между нулями числителя и знаменателя. Нуль числителя входит в ответ, а нуль знаменателя — нет',
        math`${a} \le x < ${b}`,
      ),
    };
  }
  return {
    question: countWholeSolutions(math`${fraction} \le 0`),
    ...positive(width + 1, [width, width + 2, b - lone, width - 1]),
    explanation: worked(
      `Həllər $${interval(a, b, true, false)}$ aralığı və kəsri sıfra çevirən ayrıca $x = ${lone}$ nöqtəsidir`,
      `The solutions are $${interval(a, b, true, false)}$ and the lone point $x = ${lone}$, where the fraction is zero`,
      `Решения — промежуток $${interval(a, b, true, false)}$ и отдельная точка $x = ${lone}$, в которой дробь равна нулю`,
      math`${width} + 1 = ${width + 1}`,
    ),
  };
});

const alwaysPositive = template('s-always-positive', [5, 5], (dice) => {
  const [a, c] = [dice.int(1, 4), dice.int(1, 16)];
  const most = Math.ceil(Math.sqrt(4 * a * c)) - 1;
  const shown = math`${polynomial([a, 0, 0])} + kx + ${c} > 0`;
  return {
    question: say(
      `$k$ ədədinin neçə tam qiymətində ${shown} bərabərsizliyi bütün $x$ üçün doğrudur?`,
      `For how many integers $k$ is ${shown} true for every $x$?`,
      `При скольких целых $k$ неравенство ${shown} верно для всех $x$?`,
    ),
    ...positive(2 * most + 1, [most, 2 * most, 2 * most + 3, most + 1]),
    explanation: worked(
      'Parabola oxa çatmamalıdır, yəni diskriminant mənfi olmalıdır',
      'The parabola must stay above the axis, so the discriminant is negative',
      'Парабола должна лежать выше оси, то есть дискриминант отрицателен',
      math`k^{2} < ${4 * a * c}`,
      math`${-most} \le k \le ${most}`,
      math`n = ${2 * most + 1}`,
    ),
  };
});

export const EQUATION_KINDS = [zeroProduct, biquadratic, falseRoot, system, cubicByGrouping];
export const INEQUALITY_KINDS = [
  quadraticInequality,
  modulusInequality,
  rationalInequality,
  alwaysPositive,
];
