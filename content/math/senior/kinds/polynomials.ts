import {
  anyNumber,
  bracketed,
  expressions,
  factor,
  formula,
  linear,
  math,
  plus,
  polynomial,
  positive,
  say,
  sum,
  sumOfRoots,
  template,
  termsAt,
  times,
  valueAt,
  withRoots,
  worked,
} from '../writing';

const remainder = template('s-polynomial-remainder', [1, 3], (dice, level) => {
  const a = level === 1 ? dice.int(1, 4) : dice.signed(1, 3);
  const p = [dice.int(1, level), ...Array.from({ length: level + 1 }, () => dice.signed(1, 6))];
  const [dividend, divisor, rest] = [
    math`P(x) = ${polynomial(p)}`,
    formula(linear(1, -a)),
    valueAt(p, a),
  ];
  return {
    question: say(
      `${dividend} çoxhədlisinin ${divisor} ikihədlisinə bölünməsindən alınan qalığı tap.`,
      `Find the remainder when ${dividend} is divided by ${divisor}.`,
      `Найди остаток от деления многочлена ${dividend} на ${divisor}.`,
    ),
    ...anyNumber(rest, [valueAt(p, -a), valueAt(p, 0), -rest, sum(p)]),
    explanation: worked(
      'Bezu teoreminə görə qalıq çoxhədlinin bölənin kökündəki qiymətinə bərabərdir',
      'By the remainder theorem, take the value of the polynomial at the root of the divisor',
      'По теореме Безу остаток равен значению многочлена в корне делителя',
      math`P(${a}) = ${termsAt(p, a)} = ${rest}`,
    ),
  };
});

const productDegree = template('s-polynomial-degree', [1, 2], (dice, level) => {
  const [m, n, k] = [dice.int(2, 6), dice.int(2, 7), dice.int(2, 4)];
  const [first, second] = [
    `(x^{${m}}${plus(dice.signed(1, 5), 'x')})`,
    `(x^{${n}}${plus(dice.signed(1, 9))})`,
  ];
  const shown = formula(level === 1 ? first + second : `${first}^{${k}}${second}`);
  const degree = (level === 1 ? m : m * k) + n;
  return {
    question: say(
      `${shown} çoxhədlisinin dərəcəsi neçədir?`,
      `What is the degree of the polynomial ${shown}?`,
      `Какова степень многочлена ${shown}?`,
    ),
    ...positive(degree, [m * n, Math.max(m, n), m + k + n, m + n]),
    explanation: worked(
      'Yalnız ən yüksək dərəcəli hədləri vurmaq kifayətdir',
      'It is enough to multiply the leading terms',
      'Достаточно перемножить старшие члены',
      math`${level === 1 ? `x^{${m}}` : `(x^{${m}})^{${k}}`} \cdot x^{${n}} = x^{${degree}}`,
    ),
  };
});

const quotient = template('s-polynomial-quotient', [2, 3], (dice, level) => {
  const [a, b, c] = [dice.signed(1, 4), dice.signed(1, 5), dice.signed(1, 6)];
  const lead = level === 2 ? 1 : dice.int(2, 3);
  const p = [lead, b - a * lead, c - a * b, -a * c];
  const [dividend, divisor] = [formula(polynomial(p)), formula(linear(1, -a))];
  const shown = (middle: number, last: number) => polynomial([lead, middle, last]);
  const wrongSign = b - 2 * a * lead;
  return {
    question: say(
      `${dividend} çoxhədlisini ${divisor} ikihədlisinə böl və qisməti tap.`,
      `Find the quotient when ${dividend} is divided by ${divisor}.`,
      `Найди частное от деления многочлена ${dividend} на ${divisor}.`,
    ),
    ...expressions(
      shown(b, c),
      shown(wrongSign, c),
      shown(b, -c),
      shown(wrongSign, -c),
      shown(-b, c),
      shown(-b, -c),
      shown(b - a * lead, c - a * b),
    ),
    explanation: worked(
      `Horner sxemində baş əmsal (${lead}) saxlanılır, hər növbəti əmsala isə əvvəlki nəticə ilə bölənin kökünün hasili əlavə olunur`,
      `In synthetic division keep the leading ${lead}, then add to each coefficient the last result times the root of the divisor`,
      `По схеме Горнера старший коэффициент ${lead} сохраняется, а к каждому следующему прибавляется предыдущий результат, умноженный на корень делителя`,
      math`${b - a * lead} + ${lead} \cdot ${bracketed(a)} = ${b}`,
      math`${c - a * b} + ${bracketed(b)} \cdot ${bracketed(a)} = ${c}`,
      formula(shown(b, c)),
    ),
  };
});

const missingCoefficient = template('s-polynomial-coefficient', [3, 4], (dice, level) => {
  const [a, k, b] = [dice.signed(1, 3), dice.signed(1, 7), dice.signed(1, 6)];
  const rest = level === 3 ? 0 : dice.int(1, 9);
  const c = rest - valueAt([1, k, b, 0], a);
  const [p, divisor] = [
    math`P(x) = x^{3} + kx^{2}${plus(b, 'x')}${plus(c)}`,
    formula(linear(1, -a)),
  ];
  return {
    question:
      rest === 0
        ? say(
            `${p} çoxhədlisi ${divisor} ikihədlisinə qalıqsız bölünür. $k$ əmsalını tap.`,
            `${p} is divisible by ${divisor}. Find $k$.`,
            `Многочлен ${p} делится на ${divisor} без остатка. Найди $k$.`,
          )
        : say(
            `${p} çoxhədlisini ${divisor} ikihədlisinə böldükdə qalıqda ${rest} alınır. $k$ əmsalını tap.`,
            `Dividing ${p} by ${divisor} leaves the remainder ${rest}. Find $k$.`,
            `При делении многочлена ${p} на ${divisor} получается остаток ${rest}. Найди $k$.`,
          ),
    ...anyNumber(k, [
      -k,
      (rest - valueAt([1, 0, b, c], -a)) / a ** 2,
      k * a * a,
      k - rest / a ** 2,
    ]),
    explanation: worked(
      `Bezu teoreminə görə $P(${a}) = ${rest}$`,
      `By the remainder theorem $P(${a}) = ${rest}$`,
      `По теореме Безу $P(${a}) = ${rest}$`,
      math`${linear(a * a, valueAt([1, 0, b, c], a), 'k')} = ${rest}`,
      math`k = ${k}`,
    ),
  };
});

const cubicRoots = template('s-cubic-roots', [4, 5], (dice, level) => {
  const roots = dice.sample([-5, -4, -3, -2, -1, 1, 2, 3, 4, 5, 6], 3).sort((a, b) => a - b);
  const [, b = 0, c = 0, d = 0] = withRoots(roots);
  const [equation, squares] = [math`${polynomial([1, b, c, d])} = 0`, b * b - 2 * c];
  if (level === 5) {
    return {
      question: say(
        `${equation} tənliyinin köklərinin kvadratları cəmini tap.`,
        `Find the sum of the squares of the roots of ${equation}.`,
        `Найди сумму квадратов корней уравнения ${equation}.`,
      ),
      ...positive(squares, [b * b, b * b + 2 * c, b * b - c, Math.abs(d)]),
      explanation: worked(
        `Viyet teoreminə görə köklərin cəmi ${-b}, cüt-cüt hasillərinin cəmi isə ${c} olur. Kvadratların cəmi`,
        `By Vieta's formulas the roots add up to ${-b} and their products in pairs add up to ${c}. The sum of squares is`,
        `По теореме Виета сумма корней равна ${-b}, а сумма их попарных произведений равна ${c}. Сумма квадратов`,
        math`${bracketed(-b)}^{2} - 2 \cdot ${bracketed(c)} = ${squares}`,
      ),
    };
  }
  const [least = 0, middle = 0, most = 0] = roots;
  return {
    question: say(
      `${equation} tənliyinin ən böyük kökünü tap.`,
      `Find the largest root of ${equation}.`,
      `Найди наибольший корень уравнения ${equation}.`,
    ),
    ...anyNumber(most, [-least, middle, -most, least]),
    explanation: worked(
      'Tam kökləri sərbəst həddin bölənləri arasında axtarıb sol tərəfi vuruqlara ayırırıq',
      'Look for integer roots among the divisors of the constant term, and factorise',
      'Ищем целые корни среди делителей свободного члена и раскладываем на множители',
      math`${roots.map((root) => factor(root)).join('')} = 0`,
      math`x_{\max} = ${most}`,
    ),
  };
});

const coefficientSum = template('s-coefficient-sum', [4, 4], (dice) => {
  const [a, b, base, n, c] = [
    dice.int(2, 5),
    dice.signed(1, 6),
    dice.pick([-2, -1, 2, 3]),
    dice.int(3, 5),
    dice.int(1, 4),
  ];
  const shown = math`P(x) = (${polynomial([a, b, base - a - b])})^{${n}}(x + ${c})`;
  const total = base ** n * (1 + c);
  return {
    question: say(
      `${shown} çoxhədlisi standart şəklə gətirilib. Onun əmsallarının cəmini tap.`,
      `${shown} is expanded. Find the sum of its coefficients.`,
      `В многочлене ${shown} раскрыли скобки. Найди сумму его коэффициентов.`,
    ),
    ...anyNumber(total, [base ** n, base * n * (1 + c), -total, base ** n * c]),
    explanation: worked(
      'Əmsalların cəmi çoxhədlinin $x = 1$ olduqda aldığı qiymətdir',
      'The sum of the coefficients is the value at $x = 1$',
      'Сумма коэффициентов равна значению многочлена при $x = 1$',
      math`P(1) = ${bracketed(base)}^{${n}} \cdot ${1 + c} = ${total}`,
    ),
  };
});

const twoRemainders = template('s-two-remainders', [5, 5], (dice) => {
  const [a, b, k, m] = [dice.int(1, 4), -dice.int(1, 4), dice.signed(1, 4), dice.int(1, 9)];
  const [first, second, both] = [
    formula(linear(1, -a)),
    formula(linear(1, -b)),
    formula(factor(a) + factor(b)),
  ];
  const [r, s] = [k * a + m, k * b + m];
  return {
    question: say(
      `$P(x)$ çoxhədlisini ${first} ikihədlisinə böldükdə qalıq ${r}, ${second} ikihədlisinə böldükdə isə ${s} olur. Onu ${both} hasilinə böldükdə alınan qalığı tap.`,
      `$P(x)$ leaves the remainder ${r} when divided by ${first}, and ${s} when divided by ${second}. Find its remainder when divided by ${both}.`,
      `Многочлен $P(x)$ при делении на ${first} даёт остаток ${r}, а при делении на ${second} даёт остаток ${s}. Найди остаток от его деления на ${both}.`,
    ),
    ...expressions(
      linear(k, m),
      linear(-k, m),
      linear(m, k),
      linear(k, -m),
      linear(-k, -m),
      linear(k, r),
      linear(r, s),
    ),
    explanation: worked(
      'Qalıq $kx + m$ şəklindədir və bölənin köklərində $P(x)$ ilə eyni qiymət alır',
      'The remainder has the form $kx + m$ and agrees with $P(x)$ at the roots of the divisor',
      'Остаток имеет вид $kx + m$ и совпадает с $P(x)$ в корнях делителя',
      math`${times(a, 'k')} + m = ${r}`,
      math`${times(b, 'k')} + m = ${s}`,
      math`k = ${k}`,
      math`m = ${m}`,
    ),
  };
});

export const cubicByGrouping = template('s-cubic-by-grouping', [4, 5], (dice, level) => {
  const [a, b] = [dice.signed(2, 9), dice.int(1, 6)];
  if (Math.abs(a) === b) return null;
  const square = level === 4 ? b * b : -b * b;
  const lead = level === 4 ? 1 : dice.int(2, 3);
  const equation =
    level === 4
      ? math`${polynomial([1, -a, -square, a * square])} = 0`
      : math`${polynomial([lead, -a * lead, 0, 0])} = ${linear(square, -a * square)}`;
  return {
    question: sumOfRoots(equation),
    ...anyNumber(a, [-a, a + b, a - b, a * lead]),
    explanation: worked(
      'Hədləri qruplaşdırıb vuruqlara ayırırıq',
      'Group the terms and factorise',
      'Группируем слагаемые и раскладываем на множители',
      math`${factor(a)}(${polynomial([lead, 0, -square])}) = 0`,
      ...(level === 4
        ? [math`${a} + ${b} - ${b} = ${a}`]
        : [math`${polynomial([lead, 0, -square])} > 0`, math`x = ${a}`]),
    ),
  };
});

export const POLYNOMIAL_KINDS = [
  remainder,
  productDegree,
  quotient,
  missingCoefficient,
  cubicRoots,
  coefficientSum,
  twoRemainders,
];
