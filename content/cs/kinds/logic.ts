import { say, span, tex, type Dice } from '../../kit';
import { at, bits, CONNECTIVES, counting, inEachLanguage, kind, lines, many } from '../drafting';

export const numberCondition = kind('number-condition', (dice, level, grade) => {
  const low = dice.int(3, grade * 5);
  const high = low + dice.int(3, 7);
  const even = say('x cütdür', 'x is even', 'x чётное');
  const [write, test] = at<
    [(and: string, or: string, not: string, isEven: string) => string, (x: number) => boolean]
  >(
    [
      [(and) => `(x > ${low}) ${and} (x < ${high})`, (x) => x > low && x < high],
      [
        (and, _, __, isEven) => `(x > ${low}) ${and} (x < ${high}) ${and} (${isEven})`,
        (x) => x > low && x < high && x % 2 === 0,
      ],
      [(and, _, not) => `${not} (x < ${low}) ${and} (x < ${high})`, (x) => x >= low && x < high],
      [(_, or, not) => `${not} ((x < ${low}) ${or} (x > ${high}))`, (x) => x >= low && x <= high],
      [
        (and, or, not, isEven) =>
          `${not} ((x < ${low}) ${or} (${isEven})) ${and} ${not} (x > ${high})`,
        (x) => x >= low && x % 2 === 1 && x <= high,
      ],
    ],
    level - 1,
  );
  const condition = inEachLanguage((language) =>
    write(
      CONNECTIVES.and[language],
      CONNECTIVES.or[language],
      CONNECTIVES.not[language],
      even[language],
    ),
  );
  const found = span(low, high).filter(test);
  const meaning = at(
    [
      `${low} < x < ${high}`,
      `${low} < x < ${high}`,
      `${low} ≤ x < ${high}`,
      `${low} ≤ x ≤ ${high}`,
      `${low} ≤ x ≤ ${high}`,
    ],
    level - 1,
  );
  const parity =
    level === 2
      ? say(' və x cütdür', ' and x is even', ' и x чётное')
      : level === 5
        ? say(' və x təkdir', ' and x is odd', ' и x нечётное')
        : say('', '', '');
  return {
    question: lines(
      say(
        'Bu şərt neçə tam x ədədi üçün doğrudur?',
        'For how many whole numbers x is this true?',
        'Для скольких целых чисел x это верно?',
      ),
      condition,
    ),
    ...counting(found.length),
    explanation: say(
      `Şərt belə oxunur: ${meaning}${parity.az}. Uyğun gəlir: ${found.join(', ')}.`,
      `It means ${meaning}${parity.en}. These fit: ${found.join(', ')}.`,
      `Условие означает: ${meaning}${parity.ru}. Подходят: ${found.join(', ')}.`,
    ),
  };
});

interface Proposition {
  source: string;
  isCompound: boolean;
  value(inputs: string): boolean;
}

const OPERATORS = [
  { sign: tex`\land`, apply: (a: boolean, b: boolean) => a && b },
  { sign: tex`\lor`, apply: (a: boolean, b: boolean) => a || b },
  { sign: tex`\to`, apply: (a: boolean, b: boolean) => !a || b },
];

/** A formula over the given variables, in order. `inputs` holds a 0 or 1 for each of A, B and C. */
function proposition(dice: Dice, variables: readonly number[], operators: number): Proposition {
  const isNegated = dice.chance(variables.length === 1 ? 0.4 : 0.2);
  const not = isNegated ? tex`\neg ` : '';
  if (variables.length === 1) {
    const variable = at(variables, 0);
    return {
      source: not + at('ABC', variable),
      isCompound: false,
      value: (inputs) => (inputs[variable] === '1') !== isNegated,
    };
  }
  const cut = variables.length === 4 ? 2 : dice.int(1, variables.length - 1);
  const [left, right] = [
    proposition(dice, variables.slice(0, cut), operators),
    proposition(dice, variables.slice(cut), operators),
  ];
  const { sign, apply } = dice.pick(OPERATORS.slice(0, operators));
  const source = [left, right]
    .map((side) => (side.isCompound ? `(${side.source})` : side.source))
    .join(` ${sign} `);
  return {
    source: isNegated ? `${not}(${source})` : source,
    isCompound: !isNegated,
    value: (inputs) => apply(left.value(inputs), right.value(inputs)) !== isNegated,
  };
}

function truthTable(dice: Dice, level: number, grade: number, width: number) {
  const variables = level > 3 ? [0, 1, dice.int(0, 1), 2] : span(0, width - 1);
  const formula = proposition(dice, variables, grade > 9 && level > 2 ? 3 : 2);
  const rows = many(2 ** width, (row) => bits(row, width));
  return {
    shown: `$${formula.source}$`,
    names: [...'ABC'.slice(0, width)].join(', '),
    truths: rows.filter(formula.value),
    lies: rows.filter((row) => !formula.value(row)),
  };
}

const tuple = (row: string) => `(${[...row].join(', ')})`;
const signsIn = (formula: string) =>
  formula.includes(tex`\to`)
    ? say(
        'X → Y yalnız X doğru, Y yanlış olanda yanlışdır.',
        'X → Y is false only when X is true and Y is false.',
        'X → Y ложно, только когда X истинно, а Y ложно.',
      )
    : say(
        '∧ «və», ∨ «və ya», ¬ «deyil» deməkdir.',
        '∧ means "and", ∨ "or", and ¬ "not".',
        '∧ означает «и», ∨ — «или», ¬ — «не».',
      );

export const truthRows = kind('truth-rows', (dice, level, grade) => {
  const { shown, names, truths, lies } = truthTable(dice, level, grade, level === 1 ? 2 : 3);
  if (truths.length === 0 || lies.length === 0) return null;
  const total = truths.length + lies.length;
  const [rare, value] = truths.length <= lies.length ? [truths, 1] : [lies, 0];
  const [list, rest] = [
    rare.map(tuple).join(', '),
    value ? '' : ` ${total} − ${lies.length} = ${truths.length}.`,
  ];
  return {
    question: lines(
      say(
        'Doğruluq cədvəlinin neçə sətrində bu ifadə doğrudur?',
        'In how many rows of its truth table is this true?',
        'В скольких строках таблицы истинности это выражение истинно?',
      ),
      shown,
    ),
    right: truths.length,
    wrong: counting(truths.length, lies.length).wrong.filter((count) => count <= total),
    explanation: say(
      `${signsIn(shown).az} İfadə yalnız bu (${names}) dəstlərində ${value} olur: ${list}.${rest}`,
      `${signsIn(shown).en} The value is ${value} only where (${names}) is ${list}.${rest}`,
      `${signsIn(shown).ru} Значение равно ${value} только при таких (${names}): ${list}.${rest}`,
    ),
  };
});

export const truthInputs = kind('truth-inputs', (dice, level, grade) => {
  const { shown, names, truths, lies } = truthTable(dice, level, grade, level === 1 ? 2 : 3);
  const value = lies.length < 3 || (truths.length >= 3 && dice.chance()) ? 0 : 1;
  const [fitting, others] = value ? [truths, lies] : [lies, truths];
  if (fitting.length === 0) return null;
  const row = dice.pick(fitting);
  const filled = shown
    .replace(/[ABC]/g, (name) => at(row, 'ABC'.indexOf(name)))
    .replace(/\$$/, ` = ${value}$`);
  return {
    question: lines(
      say(
        `(${names}) dəstlərindən hansında ifadənin qiyməti ${value} olur?`,
        `Which of these values of (${names}) make this equal ${value}?`,
        `При каком из наборов (${names}) выражение равно ${value}?`,
      ),
      shown,
    ),
    right: tuple(row),
    wrong: dice.shuffle(others).map(tuple),
    explanation: say(
      `${signsIn(shown).az} Qiymətləri yerinə qoy: ${filled}.`,
      `${signsIn(shown).en} Put the values in: ${filled}.`,
      `${signsIn(shown).ru} Подставь значения: ${filled}.`,
    ),
  };
});

const SEARCH_WORDS = [
  [say('çay', 'tea', 'чай'), say('limon', 'lemon', 'лимон')],
  [say('şahmat', 'chess', 'шахматы'), say('futbol', 'football', 'футбол')],
  [say('Bakı', 'Baku', 'Баку'), say('Gəncə', 'Ganja', 'Гянджа')],
];

export const searchResults = kind(
  'search-results',
  (dice, level) => {
    const [both, onlyFirst, onlySecond] = many(3, () => dice.int(1, level * 4 + 3) * 10) as [
      number,
      number,
      number,
    ];
    const [first, second] = [both + onlyFirst, both + onlySecond];
    const either = first + onlySecond;
    const words = at(SEARCH_WORDS, either % SEARCH_WORDS.length);
    const queries = (language: 'az' | 'en' | 'ru') => {
      const [a, b, { and, or, not }] = [
        at(words, 0)[language],
        at(words, 1)[language],
        CONNECTIVES,
      ];
      return [
        a,
        b,
        `${a} ${and[language]} ${b}`,
        `${a} ${or[language]} ${b}`,
        `${a} ${and[language]} ${not[language]} (${b})`,
      ];
    };
    const pages = [first, second, both, either, onlyFirst];
    const [given, asked, working] = at<[number[], number, string]>(
      [
        [[0, 1, 2], 3, `${first} + ${second} − ${both}`],
        [[0, 1, 3], 2, `${first} + ${second} − ${either}`],
        [[0, 2, 3], 1, `${either} − ${first} + ${both}`],
        [[0, 1, 3], 4, `${either} − ${second}`],
      ],
      level - 2,
    );
    const right = at(pages, asked);
    const why =
      level === 5
        ? say(
            'Ən azı bir sözü olan səhifələrdən ikinci sözü olanları çıx',
            'From the pages with either word, take away those with the second',
            'Из страниц хотя бы с одним словом вычти страницы со вторым',
          )
        : say(
            'İki sözün nəticələrini toplayanda ortaq səhifələr iki dəfə sayılır',
            'Adding the results for the two words counts shared pages twice',
            'В сумме результатов по двум словам общие страницы учтены дважды',
          );
    return {
      question: lines(
        say(
          'Axtarışda tapılan səhifələrin sayı:',
          'Pages found by a search engine:',
          'Число страниц, найденных поисковиком:',
        ),
        ...given.map((query) =>
          inEachLanguage((language) => `${at(queries(language), query)}: ${at(pages, query)}`),
        ),
        say(
          'Bu sorğu neçə səhifə tapar?',
          'How many pages does this query find?',
          'Сколько страниц найдёт этот запрос?',
        ),
        inEachLanguage((language) => at(queries(language), asked)),
      ),
      right,
      wrong: [
        right + both,
        right - both,
        onlySecond,
        first + second,
        onlyFirst + onlySecond,
        right - 10,
        right + 10,
        right - 20,
      ].filter((count) => count > 0),
      explanation: inEachLanguage((language) => `${why[language]}: ${working} = ${right}.`),
    };
  },
  [2, 3, 4, 5],
);
