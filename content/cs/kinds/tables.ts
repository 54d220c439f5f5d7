import { azOrdinal, say, span, sum, type Dice } from '../../kit';
import {
  ascending,
  at,
  CONNECTIVES,
  counting,
  differentNumbers,
  inEachLanguage,
  kind,
  lines,
  many,
} from '../drafting';

const COLUMNS = 'ABCDEFGHIJKLMNOP';
const cellsLine = (names: string[], values: number[]) =>
  names.map((name, place) => `${name} = ${at(values, place)}`).join(', ');
const IN_A_SHEET = say('Elektron cədvəldə:', 'In a spreadsheet:', 'В электронной таблице:');
const valueOf = (formula: string) =>
  say(
    `Bu düsturun qiyməti neçədir?\n${formula}`,
    `What does this formula give?\n${formula}`,
    `Чему равно значение формулы?\n${formula}`,
  );

export const cellFormula = kind(
  'cell-formula',
  (dice, level) => {
    const [a = 0, b = 0, c = 0] = differentNumbers(dice, 3, 2, 9 + level);
    const [formula, right, slip] = dice.pick(
      at<[string, number, number][]>(
        [
          [
            ['A1+C1', a + c, a + b + c],
            ['B1*C1', b * c, b + c],
            ['A1+B1-C1', a + b - c, a + b + c],
          ],
          [
            ['A1+B1*C1', a + b * c, (a + b) * c],
            ['A1*B1-C1', a * b - c, a * (b - c)],
          ],
          [
            ['(A1+C1)*B1-A1', (a + c) * b - a, c * b],
            ['A1*C1-B1*2', a * c - b * 2, (a * c - b) * 2],
          ],
          [
            ['A1^2+B1*C1', a * a + b * c, a * 2 + b * c],
            ['(A1+B1)/C1+B1^2', (a + b) / c + b * b, (a + b) / c + b * 2],
          ],
        ],
        level - 1,
      ),
    );
    if (right < 1 || !Number.isInteger(right)) return null;
    const filled = `${formula.replace(/([ABC])1/g, (_, column: string) => `${at([a, b, c], COLUMNS.indexOf(column))}`)} = ${right}`;
    return {
      question: lines(IN_A_SHEET, cellsLine(['A1', 'B1', 'C1'], [a, b, c]), valueOf(`=${formula}`)),
      ...counting(right, slip),
      explanation: say(
        `Ünvanların yerinə xanalardakı ədədləri qoy və əməllər sırasını gözlə: ${filled}.`,
        `Put each cell's number in place of its address, and keep the order of operations: ${filled}.`,
        `Подставь вместо адресов числа из ячеек и соблюдай порядок действий: ${filled}.`,
      ),
    };
  },
  [1, 2, 3, 4],
);

export const recalculation = kind(
  'recalculation',
  (dice, level) => {
    const [before = 0, after = 0] = differentNumbers(dice, 2, 2, 9);
    const [factor, extra] = [dice.int(2, 4), dice.int(1, 9)];
    const second = (first: number) => first * factor + extra;
    const third = (first: number, middle = second(first)) =>
      level === 5 ? middle * 2 - first : middle + first;
    const sheet = lines(
      IN_A_SHEET,
      `A1 = ${before}`,
      `B1: =A1*${factor}+${extra}`,
      `C1: =${level === 5 ? 'B1*2-A1' : 'B1+A1'}`,
    );
    const working = `A1 = ${after}, B1 = ${second(after)}, C1 = ${third(after)}`;
    if (level === 5) {
      const rule = `C1 = ${factor * 2 - 1} × A1 + ${extra * 2}`;
      return {
        question: lines(
          sheet,
          say(
            `C1 xanasında ${third(after)} alınması üçün A1 xanasına hansı ədəd yazılmalıdır?`,
            `What must be typed into A1 to make C1 show ${third(after)}?`,
            `Какое число ввести в A1, чтобы в C1 получилось ${third(after)}?`,
          ),
        ),
        ...counting(after),
        explanation: say(
          `Düsturları birləşdir: ${rule}. Buradan ${working}.`,
          `Join the formulas: ${rule}. So ${working}.`,
          `Объедини формулы: ${rule}. Отсюда ${working}.`,
        ),
      };
    }
    return {
      question: lines(
        sheet,
        say(
          `A1 xanasına ${after} yazıldı. İndi C1 xanasında nə görünür?`,
          `${after} is typed into A1. What does C1 show now?`,
          `В A1 ввели ${after}. Что теперь покажет C1?`,
        ),
      ),
      ...counting(third(after), third(before), third(after, second(before)), second(after)),
      explanation: say(
        `Asılı xanaların hamısı yenidən hesablanır: ${working}.`,
        `Every cell that depends on it is worked out again: ${working}.`,
        `Все зависимые ячейки пересчитываются: ${working}.`,
      ),
    };
  },
  [3, 4, 5],
);

function someRange(dice: Dice, most: number) {
  const [left, top, width, height] = [
    dice.int(0, 3),
    dice.int(1, 5),
    dice.int(2, most),
    dice.int(2, most + 1),
  ];
  return { columns: span(left, left + width - 1), rows: span(top, top + height - 1) };
}
const rangeName = ({ columns, rows }: ReturnType<typeof someRange>) =>
  `${at(COLUMNS, at(columns, 0))}${at(rows, 0)}:${at(COLUMNS, at(columns, -1))}${at(rows, -1)}`;

export const rangeSize = kind('range-size', (dice, level) => {
  const [first, second] = [someRange(dice, Math.min(level + 2, 5)), someRange(dice, 5)];
  const shared = {
    columns: first.columns.filter((column) => second.columns.includes(column)),
    rows: first.rows.filter((row) => second.rows.includes(row)),
  };
  const cells = ({ columns, rows }: typeof first) => columns.length * rows.length;
  const product = (range: typeof first) =>
    `${range.columns.length} × ${range.rows.length} = ${cells(range)}`;
  const [a, b] = [rangeName(first), rangeName(second)];
  if (level < 4) {
    return {
      question: say(
        `Elektron cədvəlin ${a} diapazonunda neçə xana var?`,
        `How many cells are in the spreadsheet range ${a}?`,
        `Сколько ячеек в диапазоне ${a} электронной таблицы?`,
      ),
      ...counting(
        cells(first),
        (first.columns.length - 1) * (first.rows.length - 1),
        cells(first) + first.columns.length,
        cells(first) - first.columns.length,
      ),
      explanation: say(
        `Hər iki kənar diapazona daxildir. Sütunların sayını sətirlərin sayına vur: ${product(first)}.`,
        `Both ends belong to the range. Multiply columns by rows: ${product(first)}.`,
        `Обе границы входят в диапазон. Умножь число столбцов на число строк: ${product(first)}.`,
      ),
    };
  }
  if (cells(shared) < 2 || cells(shared) >= Math.min(cells(first), cells(second))) return null;
  const union = cells(first) + cells(second) - cells(shared);
  const rest =
    level === 5 ? ` ${cells(first)} + ${cells(second)} − ${cells(shared)} = ${union}.` : '';
  return {
    question:
      level === 4
        ? say(
            `${a} və ${b} diapazonlarının neçə ortaq xanası var?`,
            `How many cells lie in both ${a} and ${b}?`,
            `Сколько общих ячеек у диапазонов ${a} и ${b}?`,
          )
        : say(
            `${a} və ${b} diapazonları rəngləndi. Cəmi neçə xana rəngləndi?`,
            `The ranges ${a} and ${b} are coloured. How many cells are coloured in all?`,
            `Закрасили диапазоны ${a} и ${b}. Сколько всего ячеек закрашено?`,
          ),
    ...(level === 4
      ? counting(cells(shared))
      : counting(union, union + cells(shared), union - cells(shared))),
    explanation: say(
      `Ortaq hissə ${rangeName(shared)} diapazonudur: ${product(shared)}.${rest}`,
      `They share ${rangeName(shared)}: ${product(shared)}.${rest}`,
      `Общая часть — ${rangeName(shared)}: ${product(shared)}.${rest}`,
    ),
  };
});

const FUNCTIONS: Record<string, (values: number[]) => number> = {
  SUM: sum,
  MAX: (values) => Math.max(...values),
  MIN: (values) => Math.min(...values),
  AVERAGE: (values) => sum(values) / values.length,
};

export const rangeFunction = kind('range-function', (dice, level) => {
  const values = differentNumbers(dice, 6, 1, 15);
  const names = ['A1', 'B1', 'C1', 'A2', 'B2', 'C2'];
  const ranges = Object.entries({
    'A1:C1': [0, 1, 2],
    'A2:C2': [3, 4, 5],
    ...(level > 1 && { 'A1:B2': [0, 1, 3, 4], 'B1:C2': [1, 2, 4, 5] }),
  });
  const calls = dice
    .sample(Object.entries(FUNCTIONS).slice(0, level < 3 ? 3 : 4), level > 3 ? 2 : 1)
    .map(([name, apply]) => {
      const [range, places] = dice.pick(ranges);
      const inside = places.map((place) => at(values, place));
      return {
        text: `${name}(${range})`,
        value: apply(inside),
        ends: apply([at(inside, 0), at(inside, -1)]),
        working: `${name}(${inside.join('; ')}) = ${apply(inside)}`,
      };
    });
  if (calls.some(({ value }) => !Number.isInteger(value))) return null;
  const combine = (parts: number[]) => parts.reduce((a, b) => (level === 5 ? a * b : a + b));
  const [sign, right] = [level === 5 ? '*' : '+', combine(calls.map(({ value }) => value))];
  const working = [
    ...calls.map((call) => call.working),
    ...(level > 3 ? [`${calls.map(({ value }) => value).join(sign)} = ${right}`] : []),
  ].join(', ');
  return {
    question: lines(
      IN_A_SHEET,
      cellsLine(names.slice(0, 3), values),
      cellsLine(names.slice(3), values.slice(3)),
      valueOf(`=${calls.map(({ text }) => text).join(sign)}`),
    ),
    // The colon is read as naming only the two corner cells.
    ...counting(right, combine(calls.map(({ ends }) => ends))),
    explanation: say(
      `Diapazon iki künc arasındakı bütün xanaları əhatə edir: ${working}.`,
      `A range takes in every cell between its corners: ${working}.`,
      `Диапазон включает все ячейки между его углами: ${working}.`,
    ),
  };
});

export const copiedFormula = kind('copied-formula', (dice, level) => {
  const [across, down] =
    level === 1
      ? (dice.shuffle([0, dice.int(1, 3)]) as [number, number])
      : [dice.int(1, 3), dice.int(1, 3)];
  const locks = dice.shuffle(
    at(
      [
        ['', ''],
        ['', ''],
        ['cr', ''],
        ['c', ''],
        ['c', 'r'],
      ],
      level - 1,
    ),
  );
  const references = differentNumbers(dice, 2, 0, 3).map((column, place) => ({
    column,
    row: dice.int(1, 6),
    lock: at(locks, place),
  }));
  const sign = dice.pick(['+', '*', '-']);
  const write = (
    right: number,
    lower: number,
    holds = (lock: string, part: string) => lock.includes(part),
  ) =>
    `=${references.map(({ column, row, lock }) => `${lock.includes('c') ? '\\$' : ''}${at(COLUMNS, column + (holds(lock, 'c') ? 0 : right))}${lock.includes('r') ? '\\$' : ''}${row + (holds(lock, 'r') ? 0 : lower)}`).join(sign)}`;
  const row = dice.int(1, 4);
  const [from, to, result] = [
    `E${row}`,
    `${at(COLUMNS, 4 + across)}${row + down}`,
    write(across, down),
  ];
  const note =
    level > 2
      ? say(
          ' Qarşısında \\$ olan hissə dəyişmir.',
          ' A part with \\$ before it stays as it is.',
          ' Часть, перед которой стоит \\$, не меняется.',
        )
      : say('', '', '');
  return {
    question: say(
      `${from} xanasındakı düstur ${to} xanasına kopyalandı. O, necə olacaq?\n${write(0, 0)}`,
      `This formula is copied from ${from} to ${to}. What does it become?\n${write(0, 0)}`,
      `Эту формулу скопировали из ${from} в ${to}. Какой она станет?\n${write(0, 0)}`,
    ),
    right: result,
    wrong: [
      write(across, down, () => false),
      write(across, down, (lock) => lock !== ''),
      write(down, across),
      write(across, 0),
      write(0, down),
      write(0, 0),
      write(across + 1, down),
      write(across, down + 1),
    ],
    explanation: say(
      `Ünvanlar da düstur qədər sürüşür: sütun +${across}, sətir +${down}.${note.az} Alınır: ${result}`,
      `Addresses move as far as the formula does: column +${across}, row +${down}.${note.en} That gives ${result}`,
      `Адреса сдвигаются так же, как формула: столбец +${across}, строка +${down}.${note.ru} Получается ${result}`,
    ),
  };
});

const [AGE, SCORE] = [say('yaş', 'age', 'возраст'), say('bal', 'score', 'балл')];
const someRecords = (dice: Dice, count: number) =>
  differentNumbers(dice, count, 10, 19).map((score, place) => ({
    id: place + 1,
    age: dice.int(12, 15),
    score: score * 5,
  }));
type Pupil = ReturnType<typeof someRecords>[number];
const recordLines = (records: Pupil[]) =>
  records.map(({ id, age, score }) => `${id} | ${age} | ${score}`);
const TABLE_HEAD = say(
  'Cədvəl: nömrə | yaş | bal',
  'Table: number | age | score',
  'Таблица: номер | возраст | балл',
);

export const recordFilter = kind('record-filter', (dice, level) => {
  const records = someRecords(dice, Math.min(level + 4, 7));
  const [age, score] = [dice.int(13, 14), dice.int(12, 17) * 5];
  const [isOld, isHigh] = [
    (record: Pupil) => record.age >= age,
    (record: Pupil) => record.score > score,
  ];
  const tests = [
    isHigh,
    (r: Pupil) => isOld(r) && isHigh(r),
    (r: Pupil) => isOld(r) || isHigh(r),
    (r: Pupil) => !isOld(r) && isHigh(r),
    (r: Pupil) => !(isOld(r) && isHigh(r)),
  ];
  const condition = inEachLanguage((language) => {
    const [old, high] = [`${AGE[language]} ≥ ${age}`, `${SCORE[language]} > ${score}`];
    const { and, or, not } = {
      and: CONNECTIVES.and[language],
      or: CONNECTIVES.or[language],
      not: CONNECTIVES.not[language],
    };
    return at(
      [
        high,
        `${old} ${and} ${high}`,
        `${old} ${or} ${high}`,
        `${not} (${old}) ${and} ${high}`,
        `${not} (${old} ${and} ${high})`,
      ],
      level - 1,
    );
  });
  const found = records.filter(at(tests, level - 1)).map(({ id }) => id);
  if (found.length === 0) return null;
  return {
    question: lines(
      TABLE_HEAD,
      ...recordLines(records),
      say(
        'Neçə yazı bu şərti ödəyir?',
        'How many records meet this condition?',
        'Сколько записей подходит под условие?',
      ),
      condition,
    ),
    ...counting(found.length),
    explanation: say(
      `Şərti hər sətirdə yoxla. Uyğun gələn nömrələr: ${found.join(', ')}.`,
      `Check the condition row by row. The record numbers that fit: ${found.join(', ')}.`,
      `Проверь условие для каждой строки. Подходят номера: ${found.join(', ')}.`,
    ),
  };
});

export const recordSort = kind('record-sort', (dice, level) => {
  const records = someRecords(dice, Math.min(level + 3, 7));
  const order = [...records]
    .sort((a, b) => (level > 2 ? a.age - b.age : 0) || b.score - a.score)
    .map(({ id }) => id);
  const place = dice.int(level === 1 ? 1 : 2, records.length - 1);
  const rule =
    level > 2
      ? say(
          'yaşa görə artan, yaş eyni olduqda isə bala görə azalan',
          'by age, youngest first, and within an age by score, highest first',
          'по возрастанию возраста, а при равном возрасте — по убыванию балла',
        )
      : say('bala görə azalan', 'by score, highest first', 'по убыванию балла');
  return {
    question: lines(
      TABLE_HEAD,
      ...recordLines(records),
      say(
        `Yazılar ${rule.az} sıra ilə çeşidlənir. ${azOrdinal(place)} sətrə hansı nömrəli yazı düşəcək?`,
        `The records are sorted ${rule.en}. Which record number lands in row ${place}?`,
        `Записи сортируют ${rule.ru}. Запись с каким номером окажется в строке ${place}?`,
      ),
    ),
    right: at(order, place - 1),
    wrong: [at(order, -place), ...order],
    explanation: say(
      `Çeşidləmədən sonra nömrələrin sırası: ${order.join(', ')}.`,
      `After sorting, the record numbers run ${order.join(', ')}.`,
      `После сортировки номера идут так: ${order.join(', ')}.`,
    ),
  };
});

export const sqlQuery = kind('sql-query', (dice, level) => {
  const records = someRecords(dice, 6);
  const [age, score] = [dice.int(13, 14), dice.int(13, 17) * 5];
  const [where, test] = at<[string, (record: Pupil) => boolean]>(
    [
      [`age = ${age}`, (r) => r.age === age],
      [`age <= ${age}`, (r) => r.age <= age],
      [`age >= ${age}\n  AND score < ${score}`, (r) => r.age >= age && r.score < score],
      [`age <> ${age}\n  AND score <= ${score}`, (r) => r.age !== age && r.score <= score],
      [
        `age = ${age} OR age > 13\n  AND score > ${score}`,
        (r) => r.age === age || (r.age > 13 && r.score > score),
      ],
    ],
    level - 1,
  );
  const scores = ascending(records.filter(test).map((record) => record.score));
  if (scores.length < 2 || scores.length > 4) return null;
  const [select, right] =
    level === 1
      ? (['COUNT(*)', scores.length] as const)
      : level === 2
        ? dice.pick([
            ['MAX(score)', at(scores, -1)],
            ['MIN(score)', at(scores, 0)],
          ] as const)
        : (['SUM(score)', sum(scores)] as const);
  const all = records.map((record) => record.score);
  const wrong =
    level === 1
      ? counting(right).wrong
      : level === 2
        ? all
        : many(6, (place) => right + at(all, place) * (scores.includes(at(all, place)) ? -1 : 1));
  const note =
    level === 5
      ? say(
          'AND əməli OR əməlindən əvvəl icra olunur. ',
          'AND is applied before OR. ',
          'AND выполняется раньше OR. ',
        )
      : say('', '', '');
  const result = `${select} = ${right}`;
  return {
    question: lines(
      'pupils: id | age | score',
      ...recordLines(records),
      say('Sorğunun nəticəsi nədir?', 'What does the query return?', 'Что вернёт запрос?'),
      `SELECT ${select}`,
      'FROM pupils',
      `WHERE ${where}`,
    ),
    right,
    wrong,
    explanation: say(
      `${note.az}Şərti ödəyən sətirlərdə score: ${scores.join(', ')}. ${result}.`,
      `${note.en}The rows that pass have the scores ${scores.join(', ')}. ${result}.`,
      `${note.ru}В подходящих строках score: ${scores.join(', ')}. ${result}.`,
    ),
  };
});
