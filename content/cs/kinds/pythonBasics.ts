import { say, span, sum } from '../../kit';
import {
  at,
  chain,
  counting,
  differentNumbers,
  joined,
  kind,
  lines,
  many,
  trail,
} from '../drafting';
import { traced } from './tracing';

export const assignments = traced('py-assignments', (dice, level) => {
  const [a = 0, b = 0] = differentNumbers(dice, 2, 2, 9);
  const steps = many(level, (place) => {
    const [target, other] = place % 2 === 0 ? (['a', 'b'] as const) : (['b', 'a'] as const);
    const amount = dice.int(2, 4);
    const [source, apply] = dice.pick<[string, (own: number, rest: number) => number]>([
      [`${target} + ${other}`, (own, rest) => own + rest],
      [`${other} - ${target}`, (own, rest) => rest - own],
      [`${other} * ${amount}`, (_, rest) => rest * amount],
      [`${target} * ${amount} - ${other}`, (own, rest) => own * amount - rest],
    ]);
    return { target, other, source, apply };
  });
  const states = trail({ a, b }, steps, (now, { target, other, apply }) => ({
    ...now,
    [target]: apply(now[target], now[other]),
  }));
  const values = steps.map(({ target }, place) => at(states, place + 1)[target]);
  if (values.some((value) => value < 1 || value > 99)) return null;
  const last = at(steps, -1);
  const history = steps.map(({ target }, place) => `${target} = ${at(values, place)}`).join(', ');
  return {
    code: [
      `a = ${a}`,
      `b = ${b}`,
      ...steps.map(({ target, source }) => `${target} = ${source}`),
      `print(${last.target})`,
    ],
    // The first values are used as if nothing had changed them.
    ...counting(
      at(values, -1),
      last.apply({ a, b }[last.target], { a, b }[last.other]),
      at(states, -1)[last.other],
    ),
    explanation: say(
      `Hər sətir dəyişənlərin ən son qiymətlərini işlədir: ${history}.`,
      `Each line uses the newest values of the variables: ${history}.`,
      `Каждая строка берёт последние значения переменных: ${history}.`,
    ),
  };
});

export const wholeDivision = traced('py-division', (dice, level) => {
  const divisor = level > 3 ? 10 : dice.int(3, 9);
  const n =
    level > 3
      ? dice.int(112, level === 4 ? 989 : 9899)
      : dice.int(divisor * 2 + 1, 30 + level * 20);
  const [quotient, remainder] = [Math.floor(n / divisor), n % divisor];
  if (remainder === 0) return null;
  const [tens, hundreds] = [quotient % 10, Math.floor(n / 100)];
  const [source, right, slip, working] = at<[string, number, number, string]>(
    [
      [`n // ${divisor}`, quotient, remainder, `${n} = ${quotient} × ${divisor} + ${remainder}`],
      [`n % ${divisor}`, remainder, quotient, `${n} = ${quotient} × ${divisor} + ${remainder}`],
      [
        `n // ${divisor} + n % ${divisor} * 2`,
        quotient + remainder * 2,
        (quotient + remainder) * 2,
        `${quotient} + ${remainder} × 2 = ${quotient + remainder * 2}`,
      ],
      [
        'n // 10 % 10 + n % 10',
        tens + remainder,
        hundreds + remainder,
        `${quotient} % 10 + ${remainder} = ${tens + remainder}`,
      ],
      [
        'n % 100 // 10 + n // 100',
        tens + hundreds,
        hundreds + remainder,
        `${n % 100} // 10 + ${hundreds} = ${tens + hundreds}`,
      ],
    ],
    level - 1,
  );
  return {
    code: [`n = ${n}`, `k = ${source}`, 'print(k)'],
    ...counting(right, slip),
    explanation: say(
      `// tam qisməti, % isə qalığı verir: ${working}.`,
      `// gives the whole quotient, and % the remainder: ${working}.`,
      `// даёт целое частное, а % — остаток: ${working}.`,
    ),
  };
});

const verdict = (test: string, isTrue: boolean) => `${test}: ${isTrue ? 'True' : 'False'}`;

export const branches = traced('py-branches', (dice, level) => {
  const [x, limit, up, down] = [dice.int(5, 20), dice.int(6, 18), dice.int(2, 9), dice.int(2, 4)];
  const [second, extra] = [limit + dice.signed(1, 5), dice.pick([2, 3])];
  const [test, passes] =
    level === 5
      ? [`x > ${limit} or x % ${extra} == 0`, x > limit || x % extra === 0]
      : level === 2
        ? [`x > ${limit} and x % ${extra} == 0`, x > limit && x % extra === 0]
        : [`x > ${limit}`, x > limit];
  const checks = [verdict(test.replaceAll('x', `${x}`), passes)];
  const head = [`x = ${x}`, `if ${test}:`, `    x = x - ${down}`];
  let tail = ['else:', `    x = x + ${up}`];
  let right = passes ? x - down : x + up;
  if (level === 3) {
    tail = [`elif x < ${second}:`, '    x = x * 2', ...tail];
    if (!passes) checks.push(verdict(`${x} < ${second}`, x < second));
    if (!passes && x < second) right = x * 2;
  } else if (level > 3) {
    const middle = passes ? x - down : x;
    tail = [`if x <= ${second}:`, '    x = x * 2', ...tail];
    checks.push(verdict(`${middle} <= ${second}`, middle <= second));
    right = middle <= second ? middle * 2 : middle + up;
  }
  const story = checks.join('; ');
  return {
    code: [...head, ...tail, 'print(x)'],
    ...counting(right, x - down, x + up, level > 2 ? x * 2 : x),
    explanation: say(
      `Şərtləri növbə ilə yoxla. ${story}. Sonda x = ${right}.`,
      `Check the conditions in turn. ${story}. At the end x = ${right}.`,
      `Проверь условия по очереди. ${story}. В конце x = ${right}.`,
    ),
  };
});

export const missingInput = kind(
  'py-missing-input',
  (dice, level) => {
    const [x, limit, factor, extra] = [
      dice.int(3, 20),
      dice.int(8, 14),
      dice.int(2, 5),
      dice.int(2, 12),
    ];
    const output = (input: number) =>
      level > 3 && input > limit ? input * 2 - extra : input * factor + extra;
    const body =
      level > 3
        ? [
            `if x > ${limit}:`,
            `    y = x * 2 - ${extra}`,
            'else:',
            `    y = x * ${factor} + ${extra}`,
          ]
        : [`y = x * ${factor}`, `y = y + ${extra}`];
    const y = output(x);
    const working =
      level > 3 && x > limit
        ? `(${y} + ${extra}) ÷ 2 = ${x}`
        : `(${y} − ${extra}) ÷ ${factor} = ${x}`;
    const check = level > 3 ? ` ${verdict(`${x} > ${limit}`, x > limit)}.` : '';
    return {
      question: lines(
        say(
          `Proqram ${y} çap etdi. Bu ədədlərdən hansı daxil edilmişdi?`,
          `The program printed ${y}. Which of these numbers was typed in?`,
          `Программа напечатала ${y}. Какое из этих чисел ввели?`,
        ),
        'x = int(input())',
        ...body,
        'print(y)',
      ),
      right: x,
      wrong: counting(x).wrong.filter((other) => output(other) !== y),
      explanation: say(
        `Əməlləri sondan əvvələ geri qaytar: ${working}.${check}`,
        `Undo the operations from the end: ${working}.${check}`,
        `Отмени действия с конца: ${working}.${check}`,
      ),
    };
  },
  [3, 4, 5],
);

export const forLoop = traced('py-for', (dice, level) => {
  const step = level === 3 ? dice.int(2, 4) : level === 5 ? -dice.int(2, 3) : 1;
  const count = dice.int(3, level === 4 ? 9 : 5);
  const first = level === 1 ? 0 : step < 0 ? dice.int(15, 22) : dice.int(1, 7);
  const stop = first + count * step;
  const [start, amount] = [
    level === 1 ? dice.int(0, 9) : dice.int(0, 2),
    dice.int(2, level === 4 ? 3 : 7),
  ];
  const counters = many(count, (place) => first + place * step);
  const gain = (i: number) => (level === 1 ? amount : level === 4 && i % amount !== 0 ? 0 : i);
  const gains = counters.map(gain).filter(Boolean);
  const right = start + sum(gains);
  if (gains.length < 2) return null;
  const working = `${[start, ...gains].join(' + ')} = ${right}`;
  return {
    code: [
      `s = ${start}`,
      `for i in range(${level === 1 ? stop : [first, stop, ...(step === 1 ? [] : [step])].join(', ')}):`,
      ...(level === 4
        ? [`    if i % ${amount} == 0:`, '        s = s + i']
        : [`    s = s + ${level === 1 ? amount : 'i'}`]),
      'print(s)',
    ],
    // The end of the range is counted in, or a round is lost.
    ...counting(right, right + gain(stop), right - at(gains, -1), right - at(gains, 0)),
    explanation: say(
      `range son həddi daxil etmir: i = ${counters.join(', ')}. s = ${working}.`,
      `range leaves out its end: i = ${counters.join(', ')}. s = ${working}.`,
      `range не включает конец: i = ${counters.join(', ')}. s = ${working}.`,
    ),
  };
});

const stopsAt = (name: string, values: number[]) =>
  say(
    `${name} belə dəyişir: ${chain(values)}. Sonra şərt pozulur; təkrarların sayı: ${values.length - 1}.`,
    `${name} changes like this: ${chain(values)}. Then the condition fails, after ${values.length - 1} rounds.`,
    `${name} меняется так: ${chain(values)}. Затем условие нарушается; число повторов: ${values.length - 1}.`,
  );

export const whileLoop = traced('py-while', (dice, level) => {
  const amount = dice.int(2, 7);
  const [start, limit] =
    level < 4
      ? [dice.int(1, 9), dice.int(12, level * 18)]
      : [dice.int(20, level === 4 ? 200 : 60), dice.int(1, 5)];
  const [body, next] = at<[string[], (n: number) => number]>(
    [
      [[`n = n + ${amount}`], (n) => n + amount],
      [[`n = n + ${amount}`], (n) => n + amount],
      [[`n = n * 2 + ${amount}`], (n) => n * 2 + amount],
      [['n = n // 2'], (n) => Math.floor(n / 2)],
      [
        ['if n % 2 == 0:', '    n = n // 2', 'else:', '    n = n - 3'],
        (n) => (n % 2 === 0 ? n / 2 : n - 3),
      ],
    ],
    level - 1,
  );
  const values = [start];
  while (level < 4 ? at(values, -1) < limit : at(values, -1) > limit)
    values.push(next(at(values, -1)));
  if (values.length < 3 || values.length > 9) return null;
  const isCounting = level !== 1 && level !== 3;
  const loop = [`while n ${level < 4 ? '<' : '>'} ${limit}:`, ...body.map((line) => `    ${line}`)];
  return {
    code: isCounting
      ? [`n = ${start}`, 'k = 0', ...loop, '    k = k + 1', 'print(k)']
      : [`n = ${start}`, ...loop, 'print(n)'],
    ...(isCounting
      ? counting(values.length - 1)
      : counting(at(values, -1), at(values, -2), next(at(values, -1)), limit)),
    explanation: stopsAt('n', values),
  };
});

export const digitLoop = traced(
  'py-digits',
  (dice, level) => {
    const base = level === 5 ? dice.pick([2, 3, 5]) : 10;
    const n = level === 5 ? dice.int(20, 90) : dice.int(10 ** level + 1, 10 ** (level + 1) - 1);
    const digits = [...n.toString(base)].map(Number).reverse();
    const [body, add] =
      level === 3
        ? [['s = s * 10 + n % 10'], (s: number, d: number) => s * 10 + d]
        : level === 4
          ? [
              ['if n % 2 == 0:', '    s = s + n % 10'],
              (s: number, d: number) => s + (d % 2 === 0 ? d : 0),
            ]
          : [[`s = s + n % ${base}`], (s: number, d: number) => s + d];
    const totals = trail(0, digits, add);
    const right = at(totals, -1);
    if (right < 2 || digits[0] === 0) return null;
    return {
      code: [
        `n = ${n}`,
        's = 0',
        'while n > 0:',
        ...body.map((line) => `    ${line}`),
        `    n = n // ${base}`,
        'print(s)',
      ],
      ...(level === 3
        ? {
            right,
            wrong: [n, at(totals, -2), ...many(5, () => Number(dice.shuffle(digits).join('')))],
          }
        : counting(right, at(totals, -2), sum(digits) - right, digits.length)),
      explanation: say(
        `n % ${base} növbə ilə ${digits.join(', ')} olur. s belə dəyişir: ${chain(totals)}.`,
        `n % ${base} is in turn ${digits.join(', ')}. s changes like this: ${chain(totals)}.`,
        `n % ${base} по очереди равно ${digits.join(', ')}. s меняется так: ${chain(totals)}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const nestedLoops = traced(
  'py-nested',
  (dice, level) => {
    const [outer, inner, amount] = [dice.int(3, 6), dice.int(2, 6), dice.int(1, 4)];
    const [range, body, gain] = at<[string, string[], (i: number) => number]>(
      [
        [`${inner}`, [`k = k + ${amount}`], () => inner * amount],
        [`i, ${outer + inner - 2}`, [`k = k + ${amount}`], (i) => (outer + inner - 2 - i) * amount],
        [`i + ${inner - 1}`, ['k = k + j'], (i) => sum(span(0, i + inner - 2))],
        [
          `${inner + 1}`,
          [`if (i + j) % ${amount + 1} == 0:`, '    k = k + 1'],
          (i) => span(i, i + inner).filter((total) => total % (amount + 1) === 0).length,
        ],
      ],
      level - 2,
    );
    const gains = span(0, outer - 1).map(gain);
    const [right, working] = [sum(gains), `${gains.join(' + ')} = ${sum(gains)}`];
    if (right > 80) return null;
    const indent = level === 5 ? '  ' : '    ';
    return {
      code: [
        'k = 0',
        `for i in range(${outer}):`,
        `${indent}for j in range(${range}):`,
        ...body.map((line) => indent + indent + line.replace('    ', indent)),
        'print(k)',
      ],
      ...counting(right, right + gain(outer), right - at(gains, -1)),
      explanation: joined(
        [
          say(
            `i = 0, …, ${outer - 1} üçün daxili dövrün artırdıqlarını topla:`,
            `Add what the inner loop gives for i = 0, …, ${outer - 1}:`,
            `Сложи то, что даёт внутренний цикл при i = 0, …, ${outer - 1}:`,
          ),
          `${working}.`,
        ],
        ' ',
      ),
    };
  },
  [2, 3, 4, 5],
);
