import {
  anyNumber,
  bracketed,
  expressions,
  factor,
  givenFind,
  interval,
  linear,
  math,
  over,
  plus,
  polynomial,
  power,
  radical,
  say,
  template,
  termsAt,
  valueAt,
  worked,
} from '../writing';

const value = template('s-function-value', [1, 1], (dice) => {
  const [p, x] = [
    [dice.signed(1, 3), dice.signed(1, 6), dice.signed(1, 9)],
    -dice.int(1, 4),
  ] as const;
  const [a, b, c] = p;
  return {
    question: givenFind([math`f(x) = ${polynomial(p)}`], math`f(${x})`),
    ...anyNumber(valueAt(p, x), [valueAt(p, -x), valueAt([-a, b, c], x), 2 * a * x + b * x + c]),
    explanation: worked(
      'Mənfi ədədin kvadratının müsbət olduğunu nəzərə alıb yerinə yazırıq',
      'Substitute, remembering that the square of a negative number is positive',
      'Подставляем, помня, что квадрат отрицательного числа положителен',
      math`f(${x}) = ${termsAt(p, x)} = ${valueAt(p, x)}`,
    ),
  };
});

const domain = template('s-function-domain', [1, 4], (dice, level) => {
  const [a, k] = [dice.signed(1, 7), dice.int(2, 5)];
  const b = a + dice.int(2, 8);
  const ask = (body: string) =>
    say(
      `$y = ${body}$ funksiyasının təyin oblastını tap.`,
      `Find the domain of $y = ${body}$.`,
      `Найди область определения функции $y = ${body}$.`,
    );
  const reason = (...steps: string[]) =>
    worked(
      'Kvadrat kökün altındakı ifadə mənfi, məxrəc isə sıfır ola bilməz',
      'What stands under a square root cannot be negative, and a denominator cannot be zero',
      'Под квадратным корнем не может быть отрицательного числа, а в знаменателе — нуля',
      ...steps,
    );
  if (level === 4) {
    const [first, second] = [linear(1, -a), `${b} - x`];
    if (b === 0) return null;
    return {
      question: ask(`${radical(2, first)} + ${over(k, radical(2, second))}`),
      ...expressions(
        interval(a, b, true, false),
        interval(a, b, true),
        interval(a, b),
        interval(a, b, false, true),
        interval(a, Infinity, true),
        interval(-b, -a, true, false),
      ),
      explanation: reason(math`${first} \ge 0`, math`${second} > 0`, math`${a} \le x < ${b}`),
    };
  }
  const [isRising, hasEnd] = [level === 1 || (level === 3 && dice.chance()), level < 3];
  const radicand = isRising ? linear(k, -k * a) : `${k * a} - ${k}x`;
  const ray = (end: number, goesUp: boolean, closed: boolean) =>
    goesUp ? interval(end, Infinity, closed) : interval(-Infinity, end, closed);
  return {
    question: ask(hasEnd ? radical(2, radicand) : over(1, radical(2, radicand))),
    ...expressions(
      ray(a, isRising, hasEnd),
      ray(a, isRising, !hasEnd),
      ray(a, !isRising, hasEnd),
      ray(-a, isRising, hasEnd),
      ray(-a, !isRising, hasEnd),
      ray(k * a, isRising, hasEnd),
      ray(a, !isRising, !hasEnd),
    ),
    explanation: reason(
      math`${radicand} ${hasEnd ? '\\ge' : '>'} 0`,
      math`x \in ${ray(a, isRising, hasEnd)}`,
    ),
  };
});

const composite = template('s-composite-function', [2, 3], (dice, level) => {
  const [a, b, c, x] = [dice.int(2, 4), dice.signed(1, 6), dice.signed(1, 7), dice.signed(1, 4)];
  const [f, g] = [
    [a, b],
    [1, 0, c],
  ];
  const givens = [math`f(x) = ${polynomial(f)}`, math`g(x) = ${polynomial(g)}`];
  const inside = (...steps: string[]) =>
    worked(
      'Daxili funksiyanın qiymətini xarici funksiyada yerinə yazırıq',
      'Put the value of the inner function into the outer one',
      'Подставляем значение внутренней функции во внешнюю',
      ...steps,
    );
  if (level === 2) {
    const [inner, result] = [valueAt(g, x), valueAt(f, valueAt(g, x))];
    return {
      question: givenFind(givens, math`f(g(${x}))`),
      ...anyNumber(result, [
        valueAt(g, valueAt(f, x)),
        valueAt(f, x) * inner,
        inner,
        valueAt(f, x),
      ]),
      explanation: inside(
        math`g(${x}) = ${inner}`,
        math`f(${inner}) = ${termsAt(f, inner)} = ${result}`,
      ),
    };
  }
  const [right = '', ...wrong] = [
    [a * a, 2 * a * b, b * b + c],
    [a, 0, a * c + b],
    [a * a, 0, b * b + c],
    [a * a, a * b, b * b + c],
    [a, 2 * a * b, b * b + c],
    [a * a, 2 * a * b, b * b],
    [a * a, -2 * a * b, b * b - c],
  ].map((p) => polynomial(p));
  return {
    question: givenFind(givens, '$g(f(x))$'),
    ...expressions(right, ...wrong),
    explanation: inside(math`(${polynomial(f)})^{2}${plus(c)} = ${right}`),
  };
});

const inverse = template('s-inverse-function', [3, 4], (dice, level) => {
  const [a, b, d] = [dice.int(2, 7), dice.signed(1, 9), dice.signed(1, 5)];
  if (a * d === b) return null;
  const body = level === 3 ? linear(a, b) : over(linear(a, b), linear(1, d));
  const [right = '', ...wrong] =
    level === 3
      ? [
          over(linear(1, -b), a),
          over(linear(1, b), a),
          over(1, body),
          `${over('x', a)}${plus(-b)}`,
          linear(a, -b),
          over(linear(-1, b), a),
        ]
      : [
          over(linear(-d, b), linear(1, -a)),
          over(linear(1, d), linear(a, b)),
          over(linear(d, b), linear(1, -a)),
          over(linear(-d, b), linear(1, a)),
          over(linear(d, -b), linear(1, -a)),
          over(linear(a, -b), linear(1, -d)),
          over(linear(-d, -b), linear(1, -a)),
        ];
  return {
    question: say(
      `$y = ${body}$ funksiyasının tərs funksiyasını tap.`,
      `Find the inverse of the function $y = ${body}$.`,
      `Найди функцию, обратную к $y = ${body}$.`,
    ),
    ...expressions(`y = ${right}`, ...wrong.map((option) => `y = ${option}`)),
    explanation: worked(
      '$x$ ilə $y$ dəyişənlərinin yerini dəyişib $y$ dəyişənini ifadə edirik',
      'Swap $x$ and $y$, then solve for $y$',
      'Меняем местами $x$ и $y$ и выражаем $y$',
      math`x = ${body.replaceAll('x', 'y')}`,
      math`y = ${right}`,
    ),
  };
});

export const shiftedGraph = template('s-shifted-graph', [2, 3], (dice, level, grade) => {
  const [across, up] = [dice.signed(1, 7), dice.signed(1, 7)];
  const square = (inner: string) =>
    `${level === 3 ? '-2' : ''}${inner === 'x' ? inner : `(${inner})`}^{2}`;
  const shape =
    grade === 9
      ? square
      : level === 2
        ? (inner: string) => `|${inner}|`
        : (inner: string) => radical(2, inner);
  const moved = (right: number, above: number) => `y = ${shape(linear(1, -right))}${plus(above)}`;
  const [start, h, v] = [math`y = ${shape('x')}`, Math.abs(across), Math.abs(up)];
  return {
    question: say(
      `${start} funksiyasının qrafiki ${h} vahid ${across > 0 ? 'sağa' : 'sola'} və ${v} vahid ${up > 0 ? 'yuxarı' : 'aşağı'} sürüşdürülüb. Hansı funksiyanın qrafiki alınıb?`,
      `The graph of ${start} is shifted ${h} to the ${across > 0 ? 'right' : 'left'} and ${v} ${up > 0 ? 'up' : 'down'}. What is its new equation?`,
      `График функции ${start} сдвинули на ${h} ${across > 0 ? 'вправо' : 'влево'} и на ${v} ${up > 0 ? 'вверх' : 'вниз'}. График какой функции получился?`,
    ),
    ...expressions(
      moved(across, up),
      moved(-across, up),
      moved(across, -up),
      moved(-across, -up),
      moved(up, across),
      moved(-up, across),
    ),
    explanation: worked(
      `Üfüqi sürüşmə $x$ dəyişənini $${factor(across)}$ ilə əvəz edir, şaquli sürüşmə isə bütün qiymətləri dəyişir`,
      `The sideways shift replaces $x$ by $${factor(across)}$, and the vertical shift changes every value`,
      `Сдвиг по горизонтали заменяет $x$ на $${factor(across)}$, а сдвиг по вертикали меняет все значения`,
      math`${moved(across, up)}`,
    ),
  };
});

const parity = template('s-function-parity', [2, 2], (dice) => {
  const [k, n, isEven] = [dice.signed(2, 9), dice.int(1, 3), dice.chance()];
  const two = (first: number, second: number) =>
    `${power('x', first)}${plus(k, second ? power('x', second) : '')}`;
  const [even, odd] = [two(2 * n + 2, 2), two(2 * n + 1, 1)];
  const [right, other] = isEven ? [even, odd] : [odd, even];
  return {
    question: say(
      `Funksiyalardan hansı ${isEven ? 'cüt' : 'tək'} funksiyadır?`,
      `Which of these functions is ${isEven ? 'even' : 'odd'}?`,
      `Какая из функций является ${isEven ? 'чётной' : 'нечётной'}?`,
    ),
    ...expressions(
      `y = ${right}`,
      ...[
        other,
        two(2 * n + 1, 0),
        two(2 * n, 1),
        two(2 * n + 1, 2),
        `${factor(k)}^{${isEven ? 2 : 3}}`,
        two(2 * n + 2, 3),
      ].map((body) => `y = ${body}`),
    ),
    explanation: worked(
      `$y = ${right}$ funksiyasında bütün qüvvətlər ${isEven ? 'cütdür' : 'təkdir'}, ona görə`,
      `Every power in $y = ${right}$ is ${isEven ? 'even' : 'odd'}, so`,
      `В функции $y = ${right}$ все степени ${isEven ? 'чётные' : 'нечётные'}, поэтому`,
      math`f(-x) = ${isEven ? '' : '-'}f(x)`,
    ),
  };
});

const shiftedArgument = template('s-shifted-argument', [4, 4], (dice) => {
  const [a, b, x] = [dice.int(2, 4), dice.signed(1, 5), dice.signed(1, 4)];
  const [p, at] = [[1, dice.signed(1, 5), dice.signed(1, 6)], a * x + b];
  if (at === x) return null;
  return {
    question: givenFind([math`f(${linear(a, b)}) = ${polynomial(p)}`], math`f(${at})`),
    ...anyNumber(valueAt(p, x), [valueAt(p, at), x, valueAt(p, -x)]),
    explanation: worked(
      `Əvvəlcə arqumentin ${at} olduğu $x$ qiymətini tapırıq`,
      `First find the $x$ that makes the argument ${at}`,
      `Сначала находим $x$, при котором аргумент равен ${at}`,
      math`${linear(a, b)} = ${at}`,
      math`x = ${x}`,
      math`${termsAt(p, x)} = ${valueAt(p, x)}`,
    ),
  };
});

const functionalEquation = template('s-functional-equation', [5, 5], (dice) => {
  const [k, a, b, x] = [dice.int(2, 4), dice.signed(1, 4), dice.signed(1, 4), dice.int(1, 4)];
  const side = [a * (1 - k), b * (1 + k)];
  const equation = math`f(x) + ${k}f(-x) = ${polynomial(side)}`;
  return {
    question: say(
      `İstənilən $x$ üçün ${equation} ödənir. $f(${x})$ qiymətini tap.`,
      `${equation} for every $x$. Find $f(${x})$.`,
      `Для любого $x$ верно ${equation}. Найди $f(${x})$.`,
    ),
    ...anyNumber(a * x + b, [b - a * x, valueAt(side, x), -a * x - b, a * x - b]),
    explanation: worked(
      `$x = ${x}$ və $x = ${-x}$ yazıb alınan sistemi həll edirik`,
      `Put in $x = ${x}$ and $x = ${-x}$, and solve the pair of equations`,
      `Подставляем $x = ${x}$ и $x = ${-x}$ и решаем систему`,
      math`f(${x}) + ${k}f(${-x}) = ${valueAt(side, x)}`,
      math`f(${-x}) + ${k}f(${x}) = ${valueAt(side, -x)}`,
      math`f(${x}) = ${a * x + b}`,
    ),
  };
});

const oddPart = template('s-odd-part', [5, 5], (dice) => {
  const [c, x, y] = [dice.signed(1, 9), dice.int(2, 7), dice.signed(3, 20)];
  return {
    question: givenFind(
      [math`f(x) = ax^{5} + bx^{3}${plus(c)}`, math`f(${x}) = ${y}`],
      math`f(${-x})`,
    ),
    ...anyNumber(2 * c - y, [-y, y, c - y, y - 2 * c]),
    explanation: worked(
      '$ax^{5} + bx^{3}$ tək funksiyadır, arqumentlə birlikdə yalnız onun işarəsi dəyişir',
      'The part $ax^{5} + bx^{3}$ is odd, so only it changes sign with the argument',
      'Часть $ax^{5} + bx^{3}$ нечётна, поэтому вместе с аргументом меняет знак только она',
      math`${y} - ${bracketed(c)} = ${y - c}`,
      math`f(${-x}) = ${c - y}${plus(c)} = ${2 * c - y}`,
    ),
  };
});

export const FUNCTION_KINDS = [
  value,
  domain,
  composite,
  inverse,
  shiftedGraph,
  parity,
  shiftedArgument,
  functionalEquation,
  oddPart,
];
