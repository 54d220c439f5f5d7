import {
  anyNumber,
  calculate,
  countWholeSolutions,
  expressions,
  givenFind,
  interval,
  linear,
  logarithm,
  math,
  over,
  plus,
  polynomial,
  positive,
  positiveFraction,
  power,
  reduced,
  say,
  solveEquation,
  solveInequality,
  sumOfRoots,
  template,
  terms,
  tex,
  times,
  worked,
  type Dice,
} from '../writing';

/** A base and an exponent whose power a pupil knows by heart. */
function knownPower(dice: Dice) {
  const [base, most] = dice.pick([
    [2, 7],
    [3, 5],
    [4, 3],
    [5, 4],
    [6, 3],
    [7, 2],
    [10, 4],
  ] as const);
  const exponent = dice.int(2, most);
  return { base, exponent, value: base ** exponent };
}

const sameBase = template('s-exponential-equation', [1, 3], (dice, level) => {
  const { base, exponent, value } = knownPower(dice);
  const [x, k] = [dice.signed(1, 8), level === 1 ? 1 : dice.int(2, 3)];
  const target = level === 2 ? -exponent : exponent;
  const b = level === 3 ? dice.signed(1, 5) : target - k * x;
  if (b === 0 || (level === 3 && (k === exponent || base > 5))) return null;
  const left = linear(k, level === 3 ? exponent * (x + b) - k * x : b);
  const [right, rightExponent] =
    level === 3
      ? [power(value, linear(1, b)), linear(exponent, exponent * b)]
      : [level === 2 ? over(1, value) : value, target];
  return {
    question: solveEquation(math`${base}^{${left}} = ${right}`),
    ...anyNumber(x, [-x, (target + b) / k, (-target - b) / k, target]),
    explanation: worked(
      `Hər iki tərəfi ${base} əsaslı qüvvət kimi yazıb üstləri bərabərləşdiririk`,
      `Write both sides as powers of ${base} and equate the exponents`,
      `Записываем обе части как степени числа ${base} и приравниваем показатели`,
      math`${left} = ${rightExponent}`,
      math`x = ${x}`,
    ),
  };
});

const commonFactor = template('s-exponential-factor', [3, 4], (dice, level) => {
  const [base, x, step] = [dice.pick([2, 3, 5]), dice.int(1, 5), dice.int(1, 3)];
  const k = level === 3 ? dice.signed(1, 1) : dice.signed(2, 6);
  const scale = base ** step + k;
  const total = scale * base ** x;
  if (scale < 2 || total > 1000) return null;
  const second = Math.abs(k) === 1 ? `${base}^{x}` : tex` \cdot ${base}^{x}`;
  return {
    question: solveEquation(math`${base}^{x + ${step}}${plus(k, second)} = ${total}`),
    ...anyNumber(x, [x + step, base ** x, x - step]),
    explanation: worked(
      'Ortaq vuruğu mötərizə xaricinə çıxarırıq',
      'Take out the common factor',
      'Выносим общий множитель за скобки',
      math`${base}^{x}(${base ** step}${plus(k)}) = ${total}`,
      math`${base}^{x} = ${base ** x}`,
      math`x = ${x}`,
    ),
  };
});

const hiddenQuadratic = template('s-exponential-quadratic', [5, 5], (dice) => {
  const [base, m, n, hasFalseRoot] = [
    dice.pick([2, 2, 3, 5]),
    dice.int(0, 3),
    dice.int(1, 5),
    dice.chance(),
  ];
  const [s, t] = [hasFalseRoot ? -dice.int(1, 7) : base ** m, base ** n];
  if (t > 32 || (!hasFalseRoot && m >= n) || Math.abs(s + t) < 2) return null;
  const total = hasFalseRoot ? n : m + n;
  return {
    question: sumOfRoots(
      math`${base * base}^{x}${plus(-s - t, tex` \cdot ${base}^{x}`)}${plus(s * t)} = 0`,
    ),
    ...anyNumber(total, [s + t, t, total - 1]),
    explanation: worked(
      `$t = ${base}^{x}$ əvəzləməsindən sonra köklər ${s} və ${t} olur. Yalnız müsbət $t$ yararlıdır`,
      `With $t = ${base}^{x}$ the roots are ${s} and ${t}. Only a positive $t$ gives a solution`,
      `После замены $t = ${base}^{x}$ получаем корни ${s} и ${t}. Подходят только положительные $t$`,
      ...(hasFalseRoot ? [math`x = ${n}`] : [math`x_{1} + x_{2} = ${m} + ${n} = ${total}`]),
    ),
  };
});

const exponentialInequality = template('s-exponential-inequality', [3, 4], (dice, level) => {
  const { base, exponent, value } = knownPower(dice);
  const [b, isGreater] = [dice.signed(1, 7), dice.chance()];
  const target = level === 3 ? exponent : -exponent;
  const [edge, goesUp] = [target - b, isGreater === (level === 3)];
  const ray = (end: number, up: boolean) =>
    up ? interval(end, Infinity) : interval(-Infinity, end);
  return {
    question: solveInequality(
      math`${level === 3 ? base : `(${over(1, base)})`}^{${linear(1, b)}} ${isGreater ? '>' : '<'} ${value}`,
    ),
    ...expressions(
      ray(edge, goesUp),
      ray(edge, !goesUp),
      ...[-target - b, target + b, target].flatMap((end) => [ray(end, goesUp), ray(end, !goesUp)]),
    ),
    explanation: worked(
      level === 3
        ? 'Əsas vahiddən böyükdür, işarə saxlanılır'
        : 'Əsas vahiddən kiçikdir, işarə əksinə dəyişir',
      level === 3
        ? 'The base is above one, so the sign stays'
        : 'The base is below one, so the sign flips',
      level === 3
        ? 'Основание больше единицы, знак сохраняется'
        : 'Основание меньше единицы, знак меняется',
      math`${linear(1, b)} ${goesUp ? '>' : '<'} ${target}`,
      math`x ${goesUp ? '>' : '<'} ${edge}`,
    ),
  };
});

const halfLife = template('s-half-life', [2, 5], (dice, level) => {
  const [hours, halvings, left] = [dice.int(2, 9), dice.int(2, 5), dice.pick([3, 5, 6, 7, 10, 15])];
  const [start, time] = [left * 2 ** halvings, hours * halvings];
  const [az, en, ru] = [
    `Maddənin kütləsi hər ${hours} saatda iki dəfə azalır.`,
    `The mass of a substance halves every ${hours} hours.`,
    `Масса вещества уменьшается вдвое каждые ${hours} ч.`,
  ];
  const halved = (...steps: string[]) =>
    worked(
      'Kütlənin neçə dəfə yarıya bölündüyünü sayırıq',
      'Count how many times the mass halves',
      'Считаем, сколько раз масса уменьшилась вдвое',
      ...steps,
    );
  if (level === 2) {
    return {
      question: say(
        `${az} Başlanğıc kütlə ${start} q olarsa, ${time} saatdan sonra neçə qram qalar?`,
        `${en} How many grams of ${start} g are left after ${time} hours?`,
        `${ru} Сколько граммов останется от ${start} г через ${time} ч?`,
      ),
      ...positive(left, [2 * left, start / (2 * halvings), start / halvings, left / 2]),
      explanation: halved(
        math`${time} \div ${hours} = ${halvings}`,
        math`${start} \div 2^{${halvings}} = ${left}`,
      ),
    };
  }
  if (level < 5) {
    const [lost, asksLoss] = [start - left, level === 4];
    return {
      question: say(
        `${az} Başlanğıc kütlə ${start} q olarsa, neçə saatdan sonra ${asksLoss ? `${lost} q parçalanmış olar` : `${left} q qalar`}?`,
        `${en} Starting from ${start} g, after how many hours ${asksLoss ? `will ${lost} g have decayed` : `will ${left} g be left`}?`,
        `${ru} Через сколько часов из ${start} г ${asksLoss ? `распадётся ${lost} г` : `останется ${left} г`}?`,
      ),
      ...positive(time, [time + hours, time - hours, hours * 2 ** halvings, halvings]),
      explanation: halved(
        math`${start} \div ${asksLoss ? `(${start} - ${lost})` : left} = 2^{${halvings}}`,
        math`${halvings} \cdot ${hours} = ${time}`,
      ),
    };
  }
  const meeting = 2 * time;
  return {
    question: say(
      `${start} q maddə hər ${hours} saatda, ${left} q başqa maddə isə hər ${2 * hours} saatda iki dəfə azalır. Neçə saatdan sonra onların kütlələri bərabər olar?`,
      `A sample of ${start} g halves every ${hours} hours, and one of ${left} g halves every ${2 * hours} hours. After how many hours are their masses equal?`,
      `Образец массой ${start} г уменьшается вдвое каждые ${hours} ч, а образец массой ${left} г — каждые ${2 * hours} ч. Через сколько часов их массы сравняются?`,
    ),
    ...positive(meeting, [time, 3 * time, meeting + 2 * hours, meeting - 2 * hours]),
    explanation: worked(
      `Hər ${2 * hours} saatda birinci kütlə dörd, ikinci isə iki dəfə azalır, deməli, nisbətləri yarıya enir`,
      `Every ${2 * hours} hours the first halves twice and the second once, so their ratio halves`,
      `За каждые ${2 * hours} ч первая масса уменьшается вчетверо, а вторая вдвое, поэтому их отношение уменьшается вдвое`,
      math`${start} \div ${left} = 2^{${halvings}}`,
      math`${halvings} \cdot ${2 * hours} = ${meeting}`,
    ),
  };
});

const logValue = template('s-log-value', [1, 2], (dice, level) => {
  const [a, b] = [knownPower(dice), knownPower(dice)];
  if (a.base === b.base) return null;
  const [second, q] =
    level === 1
      ? [logarithm(b.base, b.value), b.exponent]
      : [logarithm(b.base, over(1, b.value)), -b.exponent];
  const first = logarithm(a.base, a.value);
  return {
    question: calculate(math`${first} + ${second}`),
    ...anyNumber(a.exponent + q, [a.exponent - q, a.exponent * q, a.value / a.base + q]),
    explanation: worked(
      'Loqarifm əsasın yüksəldildiyi qüvvətin üstüdür',
      'A logarithm is the exponent to which the base is raised',
      'Логарифм — это показатель степени, в которую возводят основание',
      math`${a.base}^{${a.exponent}} = ${a.value}`,
      math`${b.base}^{${q}} = ${level === 1 ? b.value : over(1, b.value)}`,
      math`${a.exponent}${plus(q)} = ${a.exponent + q}`,
    ),
  };
});

const logLaws = template('s-log-laws', [2, 3], (dice, level) => {
  const [{ base, exponent, value }, k] = [knownPower(dice), dice.pick([3, 5, 6, 7, 11])];
  if (k === base || value > 130) return null;
  const log = (argument: number | string) => logarithm(base, argument);
  const taken = level === 2 ? k : k * k;
  return {
    question: calculate(math`${log(value * taken)} - ${level === 2 ? '' : 2}${log(k)}`),
    ...positive(exponent, [value, base, 2 * exponent]),
    explanation: worked(
      `${level === 3 ? 'Əmsal qüvvətin üstünə keçir. ' : ''}Loqarifmlərin fərqi nisbətin loqarifmidir`,
      `${level === 3 ? 'The coefficient becomes an exponent. ' : ''}A difference of logarithms is the logarithm of the quotient`,
      `${level === 3 ? 'Коэффициент становится показателем степени. ' : ''}Разность логарифмов равна логарифму частного`,
      math`${log(over(value * taken, taken))} = ${log(value)} = ${exponent}`,
    ),
  };
});

const changeOfBase = template('s-log-change-of-base', [3, 4], (dice, level) => {
  const [base, m, n, k] = [
    dice.pick([2, 3, 5]),
    dice.int(2, 5),
    dice.int(1, 7),
    dice.pick([7, 11, 13]),
  ];
  if (m === n || Math.max(base ** m, base ** n) > 250) return null;
  const direct = logarithm(base ** m, base ** n);
  return {
    question: calculate(
      math`${level === 3 ? direct : tex`${logarithm(base ** m, k)} \cdot ${logarithm(k, base ** n)}`}`,
    ),
    ...positiveFraction(
      [n, m],
      [
        [m, n],
        [base ** n, base ** m],
        [n - m, 1],
        [n * m, 1],
      ],
    ),
    explanation: worked(
      `Loqarifmləri ${base} əsasına keçiririk`,
      `Change to base ${base}`,
      `Переходим к основанию ${base}`,
      math`${level === 4 ? tex`\frac{${logarithm(base, k)}}{${m}} \cdot \frac{${n}}{${logarithm(base, k)}}` : over(logarithm(base, base ** n), logarithm(base, base ** m))} = ${reduced(n, m)}`,
    ),
  };
});

const logInLetters = template('s-log-in-letters', [4, 4], (dice) => {
  const [m, n] = [dice.int(1, 4), dice.signed(1, 3)];
  if (m === n) return null;
  const mixed = (p: number, q: number) =>
    terms([
      [p, 'a'],
      [q, 'b'],
    ]);
  return {
    question: givenFind(
      [tex`$\lg 2 = a$`, tex`$\lg 3 = b$`],
      math`\lg ${n > 0 ? 2 ** m * 3 ** n : over(2 ** m, 3 ** -n)}`,
    ),
    ...expressions(
      mixed(m, n),
      mixed(n, m),
      mixed(m, -n),
      times(m * n, 'ab'),
      mixed(m + 1, n),
      mixed(2 * m, 3 * n),
      mixed(m, n + Math.sign(n)),
    ),
    explanation: worked(
      'Ədədi sadə vuruqların qüvvətləri ilə yazırıq',
      'Write the number with powers of primes',
      'Записываем число через степени простых чисел',
      math`\lg(${power(2, m)} \cdot ${power(3, n)}) = ${mixed(m, n)}`,
    ),
  };
});

const logEquation = template('s-log-equation', [1, 3], (dice, level) => {
  const { base, exponent, value } = knownPower(dice);
  const [k, b] = [level === 1 ? 1 : dice.int(2, 5), dice.signed(1, 9)];
  const x = (value - b) / k;
  if (!Number.isInteger(x) || value > 130) return null;
  return {
    question: solveEquation(
      math`${logarithm(level === 3 ? over(1, base) : base, `(${linear(k, b)})`)} = ${level === 3 ? -exponent : exponent}`,
    ),
    ...anyNumber(x, [
      (value + b) / k,
      (base * exponent - b) / k,
      (exponent ** base - b) / k,
      value,
    ]),
    explanation: worked(
      'Loqarifmin tərifinə görə',
      'By the definition of a logarithm',
      'По определению логарифма',
      math`${linear(k, b)} = ${level === 3 ? `(${over(1, base)})^{${-exponent}}` : power(base, exponent)} = ${value}`,
      math`x = ${x}`,
    ),
  };
});

const logSumEquation = template('s-log-sum-equation', [5, 5], (dice) => {
  const [base, m, n, x] = [
    dice.pick([2, 2, 3, 5]),
    dice.int(0, 2),
    dice.int(1, 4),
    dice.int(2, 12),
  ];
  const [p, q] = [base ** m - x, base ** n - x];
  if (m >= n || base ** n > 27 || p === 0 || q === 0) return null;
  const stray = -p - q - x;
  return {
    question: sumOfRoots(
      math`${logarithm(base, `(${linear(1, p)})`)} + ${logarithm(base, `(${linear(1, q)})`)} = ${m + n}`,
    ),
    ...anyNumber(x, [x + stray, stray, -stray]),
    explanation: worked(
      `Arqumentlərin hasili ${base ** (m + n)} olmalıdır. $x = ${stray}$ kənar kökdür, çünki arqumentlər mənfi alınır`,
      `The arguments must multiply to ${base ** (m + n)}. The root $x = ${stray}$ is false, as it makes them negative`,
      `Произведение аргументов равно ${base ** (m + n)}. Корень $x = ${stray}$ посторонний, так как аргументы при нём отрицательны`,
      math`${polynomial([1, p + q, x * stray])} = 0`,
      math`x = ${x}`,
    ),
  };
});

const logInequality = template('s-log-inequality', [4, 5], (dice, level) => {
  const { base, exponent, value } = knownPower(dice);
  const [b, k] = [dice.signed(1, 9), level === 4 ? 1 : 2];
  if (value > 64) return null;
  const [from, to] = [-b / k, (value - b) / k];
  const count = Math.ceil(to) - Math.floor(from) - 1;
  const inner = linear(k, b);
  return {
    question: countWholeSolutions(
      level === 4
        ? math`${logarithm(base, `(${inner})`)} < ${exponent}`
        : math`${logarithm(over(1, base), `(${inner})`)} > ${-exponent}`,
    ),
    ...positive(count, [count + 1, Math.ceil(to) - 1, count + 2, value]),
    explanation: worked(
      `${level === 5 ? 'Əsas vahiddən kiçikdir, işarə dəyişir. ' : ''}Arqument həm də müsbət olmalıdır`,
      `${level === 5 ? 'The base is below one, so the sign flips. ' : ''}The argument must also be positive`,
      `${level === 5 ? 'Основание меньше единицы, знак меняется. ' : ''}Аргумент к тому же должен быть положительным`,
      math`0 < ${inner} < ${value}`,
      math`${from} < x < ${to}`,
      math`n = ${count}`,
    ),
  };
});

export const EXPONENTIAL_KINDS = [
  sameBase,
  commonFactor,
  hiddenQuadratic,
  exponentialInequality,
  halfLife,
];
export const LOGARITHM_KINDS = [
  logValue,
  logLaws,
  changeOfBase,
  logInLetters,
  logEquation,
  logSumEquation,
  logInequality,
];
