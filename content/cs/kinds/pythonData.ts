import { gcd, say, span, sum } from '../../kit';
import { at, chain, counting, differentNumbers, many, trail } from '../drafting';
import { traced } from './tracing';

const WORDS =
  'algorithm keyboard computer network monitor python caspian novruz folder browser digital program compiler backup'.split(
    ' ',
  );
const listOf = (values: readonly number[]) => `[${values.join(', ')}]`;

export const stringSlices = traced('py-strings', (dice, level) => {
  const word = dice.pick(WORDS);
  const from = dice.int(1, word.length - 4);
  const to = dice.int(from + 2, Math.min(from + 4, word.length - 1));
  const back = word.length - to + 1;
  const everyOther = (start: number) =>
    [...word.slice(start)].filter((_, place) => place % 2 === 0).join('');
  const backwards = (text: string) => [...text].reverse().join('');
  const [source, take] = at<[string, (left: number, right: number) => string]>(
    [
      [`s[${from}]`, (left, right) => word.charAt(from + left + right)],
      [`s[${from}:${to}]`, (left, right) => word.slice(from + left, to + right)],
      [
        `s[-${back}] + s[${from}]`,
        (left, right) => word.charAt(to - 1 + right) + word.charAt(from + left),
      ],
      [
        `s[${from}::2]`,
        (left, right) =>
          right > 0
            ? word.slice(from + left, from + left + everyOther(from).length)
            : right < 0
              ? everyOther(from + left).slice(0, -1)
              : everyOther(from + left),
      ],
      [
        `s[${to}:${from - 1}:-1]`,
        (left, right) => backwards(word.slice(from + left, to + 1 + right)),
      ],
    ],
    level - 1,
  );
  const indexed = [...word].map((letter, place) => `${place}:${letter}`).join(' ');
  const rule =
    level === 1
      ? say('', '', '')
      : level === 3
        ? say(
            ' Mənfi indeks sondan sayılır.',
            ' A negative index counts from the end.',
            ' Отрицательный индекс отсчитывают с конца.',
          )
        : say(
            ' [başlanğıc:son:addım] kəsiyinə son daxil deyil.',
            ' A slice [start:end:step] leaves out the end.',
            ' Срез [начало:конец:шаг] не включает конец.',
          );
  return {
    code: [`s = '${word}'`, `print(${source})`],
    right: take(0, 0),
    // Counting from one, or taking the end of a slice in.
    wrong: [
      take(-1, -1),
      take(0, 1),
      take(-1, 0),
      take(1, 1),
      take(0, -1),
      take(1, 0),
      take(-1, 1),
    ].filter(Boolean),
    explanation: say(
      `İndekslər sıfırdan başlayır: ${indexed}.${rule.az} Nəticə: ${take(0, 0)}.`,
      `Indexes start at zero: ${indexed}.${rule.en} The result is ${take(0, 0)}.`,
      `Индексы идут с нуля: ${indexed}.${rule.ru} Результат: ${take(0, 0)}.`,
    ),
  };
});

export const listIndexes = traced('py-list-index', (dice, level) => {
  const a = level === 4 ? dice.shuffle(span(0, 5)) : differentNumbers(dice, 6, 1, 15);
  const [i = 0, j = 0] = differentNumbers(dice, 2, 1, 4).sort((x, y) => x - y);
  const [first, second] = [at(a, i), at(a, j)];
  const part = a.slice(i, j + 1);
  const [body, right, slip, working] = at<[string[], number, number, string]>(
    [
      [
        [`print(a[${i}] + a[${j}])`],
        first + second,
        at(a, i - 1) + at(a, j - 1),
        `${first} + ${second}`,
      ],
      [
        [`print(a[-${i}] * a[${j}])`],
        at(a, -i) * second,
        at(a, -i - 1) * second,
        `${at(a, -i)} × ${second}`,
      ],
      [[`print(sum(a[${i}:${j + 1}]))`], sum(part), sum(a.slice(i, j + 2)), part.join(' + ')],
      [
        [`print(a[a[${i}]] + a[a[${j}]])`],
        (a[first] ?? 0) + (a[second] ?? 0),
        first + second,
        `a[${first}] + a[${second}] = ${a[first]} + ${a[second]}`,
      ],
      [
        ['b = a', `b[${i}] = a[${j}] * 2`, `print(a[${i}] + b[${j}])`],
        second * 3,
        first + second,
        `${second * 2} + ${second}`,
      ],
    ],
    level - 1,
  );
  const rule =
    level === 5
      ? say(
          'b = a siyahını köçürmür: hər iki ad eyni siyahını göstərir',
          'b = a makes no copy, so both names mean one list',
          'b = a не копирует список: оба имени означают один список',
        )
      : level === 2
        ? say(
            'İndekslər sıfırdan başlayır, a[-1] isə sonuncu elementdir',
            'Indexes start at zero, and a[-1] is the last item',
            'Индексы идут с нуля, а a[-1] — последний элемент',
          )
        : level === 3
          ? say(
              'İndekslər sıfırdan başlayır, kəsiyə son hədd daxil deyil',
              'Indexes start at zero, and a slice leaves out its end',
              'Индексы идут с нуля, а срез не включает конец',
            )
          : say('İndekslər sıfırdan başlayır', 'Indexes start at zero', 'Индексы идут с нуля');
  if (listOf(a).length > 26) return null;
  return {
    code: [`a = ${listOf(a)}`, ...body],
    ...counting(right, slip),
    explanation: say(
      `${rule.az}: ${working} = ${right}.`,
      `${rule.en}: ${working} = ${right}.`,
      `${rule.ru}: ${working} = ${right}.`,
    ),
  };
});

export const listLoop = traced('py-list-loop', (dice, level) => {
  const a = many(level === 1 ? 5 : 6, () => dice.int(1, 9));
  const limit = dice.int(3, 6);
  const [head, test, action, step] = at<
    [string, string, string, (k: number, x: number, place: number) => number]
  >(
    [
      ['x in a', `x > ${limit}`, 'k = k + 1', (k, x) => k + Number(x > limit)],
      ['x in a', 'x % 2 == 1', 'k = k + x', (k, x) => k + (x % 2) * x],
      [
        'i in range(1, 6)',
        'a[i] > a[i - 1]',
        'k = k + a[i]',
        (k, x, place) => k + (place > 0 && x > at(a, place - 1) ? x : 0),
      ],
      ['i in range(6)', 'a[i] >= a[k]', 'k = i', (k, x, place) => (x >= at(a, k) ? place : k)],
      ['x in a', 'x > k', 'k = x - k', (k, x) => (x > k ? x - k : k)],
    ],
    level - 1,
  );
  const values = trail(0, [...a.keys()], (k, place) => step(k, at(a, place), place));
  const changes = values.filter((value, place) => value !== values[place - 1]);
  if (changes.length < 3) return null;
  return {
    code: [
      `a = ${listOf(a)}`,
      'k = 0',
      `for ${head}:`,
      `    if ${test}:`,
      `        ${action}`,
      'print(k)',
    ],
    ...counting(at(values, -1), at(changes, -2), Math.max(...a)),
    explanation: say(
      `k yalnız ${test} doğru olanda dəyişir: ${chain(changes)}.`,
      `k changes only when ${test} is true: ${chain(changes)}.`,
      `k меняется, только когда верно ${test}: ${chain(changes)}.`,
    ),
  };
});

export const listRewrite = traced(
  'py-list-rewrite',
  (dice, level) => {
    const a = differentNumbers(dice, 4, 1, 9);
    const [range, places, body, step] = at<
      [string, number[], string[], (now: number[], i: number) => number[]]
    >(
      [
        [
          '3',
          [0, 1, 2],
          ['a[i] = a[i + 1]'],
          (now, i) => now.map((x, place) => (place === i ? at(now, i + 1) : x)),
        ],
        [
          '1, 4',
          [1, 2, 3],
          ['a[i] = a[i] + a[i - 1]'],
          (now, i) => now.map((x, place) => (place === i ? x + at(now, i - 1) : x)),
        ],
        [
          '3',
          [0, 1, 2],
          ['t = a[i]', 'a[i] = a[3 - i]', 'a[3 - i] = t'],
          (now, i) =>
            now.map((x, place) => (place === i || place === 3 - i ? at(now, 3 - place) : x)),
        ],
      ],
      level - 3,
    );
    const states = trail(a, places, step);
    const backwards = at(trail(a, [...places].reverse(), step), -1);
    const history = states.slice(1).map(listOf).join(' → ');
    return {
      code: [
        `a = ${listOf(a)}`,
        `for i in range(${range}):`,
        ...body.map((line) => `    ${line}`),
        'print(a)',
      ],
      right: listOf(at(states, -1)),
      wrong: [
        backwards,
        at(states, -2),
        [...a.slice(1), at(a, 0)],
        at(states, 1),
        a,
        [...at(states, -1)].reverse(),
        [...backwards].reverse(),
      ].map(listOf),
      explanation: say(
        `Hər addım artıq dəyişmiş siyahı ilə işləyir: ${history}.`,
        `Each round works on the list as already changed: ${history}.`,
        `Каждый шаг работает с уже изменённым списком: ${history}.`,
      ),
    };
  },
  [3, 4, 5],
);

export const functionCalls = traced('py-functions', (dice, level) => {
  const [factor, extra] = [dice.int(2, 4), dice.int(1, 7)];
  const [p = 0, q = 0] = differentNumbers(dice, 2, 2, 8);
  const f = (x: number) => x * factor + extra;
  const g = (x: number, y: number) => x * factor - y;
  const unary = ['def f(x):', `    return x * ${factor} + ${extra}`];
  const [code, right, slip, working] = at<[string[], number, number, string]>(
    [
      [
        [...unary, `print(f(${p}))`],
        f(p),
        p * (factor + extra),
        `f(${p}) = ${p} × ${factor} + ${extra} = ${f(p)}`,
      ],
      [
        [...unary, `print(f(${p}) + f(${q}))`],
        f(p) + f(q),
        f(p + q),
        `f(${p}) = ${f(p)}, f(${q}) = ${f(q)}, ${f(p)} + ${f(q)} = ${f(p) + f(q)}`,
      ],
      [
        [...unary, `print(f(f(${p})))`],
        f(f(p)),
        f(p) * 2,
        `f(${p}) = ${f(p)}, f(${f(p)}) = ${f(f(p))}`,
      ],
      [
        [
          'def f(a, b):',
          `    return a * ${factor} - b`,
          `a = ${p}`,
          `b = ${q}`,
          'print(f(f(b, a), b))',
        ],
        g(g(q, p), q),
        g(g(p, q), q),
        `f(${q}, ${p}) = ${g(q, p)}, f(${g(q, p)}, ${q}) = ${g(g(q, p), q)}`,
      ],
      [
        [
          'def f(x):',
          `    x = x * ${factor}`,
          `    return x + ${extra}`,
          `x = ${p}`,
          'y = f(x)',
          'print(x + y + f(x))',
        ],
        p + 2 * f(p),
        p * factor + f(p) + f(p * factor),
        `y = f(${p}) = ${f(p)}, ${p} + ${f(p)} + ${f(p)} = ${p + 2 * f(p)}`,
      ],
    ],
    level - 1,
  );
  if (right < 1 || (level === 4 && g(q, p) < 0)) return null;
  const rule =
    level === 5
      ? say(
          'Funksiyanın daxilindəki x lokaldır, xaricdəki x dəyişmir',
          'The x inside the function is local, so the outer x does not change',
          'Переменная x внутри функции локальная, внешняя x не меняется',
        )
      : say(
          'Arqumentləri sıra ilə parametrlərin yerinə qoy',
          'Put the arguments in place of the parameters, in order',
          'Подставь аргументы вместо параметров по порядку',
        );
  return {
    code,
    ...counting(right, slip),
    explanation: say(
      `${rule.az}: ${working}.`,
      `${rule.en}: ${working}.`,
      `${rule.ru}: ${working}.`,
    ),
  };
});

export const recursion = traced('py-recursion', (dice, level) => {
  const [seed, amount, n] = [
    dice.int(1, 5),
    dice.int(2, 4),
    level === 5 ? dice.int(7, 14) : dice.int(3, level === 1 ? 5 : 6),
  ];
  const [source, next] = at<[string, (k: number, f: (k: number) => number) => number]>(
    [
      [`f(n - 1) + ${amount}`, (k, f) => f(k - 1) + amount],
      [`f(n - 1) + n * ${amount}`, (k, f) => f(k - 1) + k * amount],
      [`${amount} * f(n - 1) - 1`, (k, f) => amount * f(k - 1) - 1],
      [`f(n - 1) + ${amount} * f(n - 2)`, (k, f) => f(k - 1) + amount * f(k - 2)],
      [`f(n // 2) + f(n - ${amount + 1})`, (k, f) => f(Math.floor(k / 2)) + f(k - amount - 1)],
    ],
    level - 1,
  );
  const needed = new Set<number>();
  const f = (k: number): number => {
    if (k < 2) return seed;
    needed.add(k);
    return next(k, f);
  };
  const right = f(n);
  if (right > 200 || right === seed || needed.size > 7) return null;
  const table = [...needed]
    .sort((a, b) => a - b)
    .map((k) => `f(${k}) = ${f(k)}`)
    .join(', ');
  return {
    code: [
      'def f(n):',
      '    if n < 2:',
      `        return ${seed}`,
      `    return ${source}`,
      `print(f(${n}))`,
    ].map((line) => line.replaceAll('    ', '  ')),
    ...counting(right, f(n - 1), f(n + 1)),
    explanation: say(
      `n < 2 olduqda f(n) = ${seed}. Kiçikdən böyüyə hesabla: ${table}.`,
      `f(n) = ${seed} for n < 2. Work upwards: ${table}.`,
      `При n < 2 f(n) = ${seed}. Считай снизу вверх: ${table}.`,
    ),
  };
});

export const euclid = traced(
  'py-euclid',
  (dice, level) => {
    const common = dice.int(2, 9);
    const [a = 0, b = 0] = differentNumbers(dice, 2, 2, level * 3)
      .map((part) => part * common)
      .sort((x, y) => y - x);
    const pairs: [number, number][] = [[a, b]];
    for (let [x, y] = [a, b]; y > 0; pairs.push([x, y])) [x, y] = [y, x % y];
    if (pairs.length < level) return null;
    const history = chain(pairs.map(([x, y]) => `(${x}, ${y})`));
    return {
      code: [`a = ${a}`, `b = ${b}`, 'while b > 0:', '    a, b = b, a % b', 'print(a)'],
      ...counting(gcd(a, b), a % b, at(pairs, -2)[0], 0),
      explanation: say(
        `Bu, ƏBOB-u tapan Evklid alqoritmidir: ${history}.`,
        `This is Euclid's algorithm for the greatest common divisor: ${history}.`,
        `Это алгоритм Евклида для поиска НОД: ${history}.`,
      ),
    };
  },
  [3, 4, 5],
);
