import { LANGUAGES, type Localized, type Subject } from '../../contract/curriculum';
import { OPTION_LETTERS, OPTIONAL_COLUMNS, REQUIRED_COLUMNS } from '../../contract/questionFile';

/**
 * The browser tests' own bank, for grade 5. Every question outside Physics holds a sum whose value
 * is its right answer. Physics holds what is hard to draw. Computer Science is empty.
 */
export const GRADE = 5;
export const PACK_TITLE: Localized = {
  az: 'Riyaziyyat olimpiadası',
  en: 'Mathematics olympiad',
  ru: 'Олимпиада по математике',
};

export const TOPICS: Localized[] = [
  { az: 'Natural ədədlər', en: 'Natural numbers', ru: 'Натуральные числа' },
  { az: 'Adi kəsrlər', en: 'Common fractions', ru: 'Обыкновенные дроби' },
  { az: 'Onluq kəsrlər', en: 'Decimals', ru: 'Десятичные дроби' },
  { az: 'Tənliklər', en: 'Equations', ru: 'Уравнения' },
  { az: 'Bucaqlar', en: 'Angles', ru: 'Углы' },
  {
    az: 'Düzbucaqlı paralelepipedin səthinin sahəsi və həcmi',
    en: 'Surface area and volume of a rectangular prism',
    ru: 'Площадь поверхности и объём прямоугольного параллелепипеда',
  },
];

export function rightAnswerTo(question: string): string {
  const [, first, second] = /(\d+)\s*\+\s*(\d+)/.exec(question) ?? [];
  if (!first) throw new Error(`There is no sum in "${question}".`);
  return String(Number(first) + Number(second));
}

interface Item {
  question: Localized;
  options: string[];
  explanation: string;
}

const everywhere = (text: string): Localized => ({ az: text, en: text, ru: text });

function sum(serial: number): Item {
  const [first, second] = [100 + serial, 11 + (serial % 17)];
  const total = first + second;
  const formula = `$${first} + ${second}$`;
  return {
    question: { az: `Hesabla: ${formula}`, en: `Work out ${formula}`, ru: `Вычисли ${formula}` },
    options: [total, total + 1, total - 10, total + 10].map(String),
    explanation: `$${first} + ${second} = ${total}$`,
  };
}

const HARD_TO_DRAW: ((n: number) => Item)[] = [
  (n) => ({
    question: everywhere(
      `$\\left(\\frac{${n}}{4}\\right)^{2} - \\sqrt[3]{x^{2} + 1} = 2\\frac{1}{3}$`,
    ),
    options: ['$\\frac{3}{4}$', '$-\\sqrt{2}$', '$\\frac{\\sqrt{3}}{2}$', '$2^{-10}$'],
    explanation: `$\\log_{2} 8 + C_{5}^{2} + \\overline{abc} + \\vec{a} \\cdot \\vec{b} = \\sin^{2} x + \\sqrt{\\frac{1}{${n}}} - |-3|$`,
  }),
  (n) => ({
    question: {
      az: `Düzbucaqlı paralelepiped formasında olan akvariumun uzunluğu ${n} sm-dir. Onun $\\frac{2}{3}$ hissəsi su ilə doludur. Akvariuma daş salındıqda suyun səviyyəsi 2 sm qalxdı. Hansı fikir doğrudur?`,
      en: `An aquarium shaped as a rectangular prism is ${n} cm long, and $\\frac{2}{3}$ of it is filled with water. A stone is lowered in, and the water rises by 2 cm. Which statement is true?`,
      ru: `Аквариум в форме прямоугольного параллелепипеда длиной ${n} см заполнен водой на $\\frac{2}{3}$. В него опустили камень, и вода поднялась на 2 см. Какое утверждение верно?`,
    },
    options: [
      'Объём камня равен объёму вытесненной им воды',
      'Электропроводность воды уменьшилась вдвое',
      'Daşın kütləsi sıxışdırılmış suyun kütləsinə bərabərdir',
      '$\\frac{x^{2} + 12x + 36}{x^{2} - 36} \\cdot \\frac{x - 6}{x + 6} + \\frac{1}{2} = 10$',
    ],
    explanation: '$V = a \\cdot b \\cdot h$',
  }),
  (n) => ({
    question: everywhere(
      `s = 0\nfor i in range(${n}):\n    if i > 2:\n        s = s + i\nprint(s)`,
    ),
    options: ['● ○ ▲', '△ ■ □', '★ ◆ →', '$\\angle ABC = 30^\\circ$'],
    explanation: `s = ${n}`,
  }),
];

function row(serial: number, subject: Subject, topic: number, item: Item, isPack = false) {
  const cells: Record<string, string | number | undefined> = {
    id: `test-${serial}`,
    subject,
    grade: GRADE,
    term: topic < 4 ? 1 : 2,
    difficulty: 1 + (serial % 5),
    topic: `topic-${topic}`,
    answer: 'A',
    ...(isPack && { pack: 'test-pack', pack_grade_from: 5, pack_grade_to: 6 }),
  };
  for (const language of LANGUAGES) {
    cells[`topic_${language}`] = TOPICS[topic]?.[language];
    cells[`question_${language}`] = item.question[language];
    cells[`explanation_${language}`] = item.explanation;
    if (isPack) cells[`pack_${language}`] = PACK_TITLE[language];
    OPTION_LETTERS.forEach(
      (letter, place) => (cells[`${letter}_${language}`] = item.options[place]),
    );
  }
  return cells;
}

export function bankAsCsv(): string {
  const rows: ReturnType<typeof row>[] = [];
  function add(count: number, make: (serial: number) => ReturnType<typeof row>) {
    for (let made = 0; made < count; made += 1) rows.push(make(rows.length));
  }
  add(360, (serial) => row(serial, 'math', serial % TOPICS.length, sum(serial)));
  add(30, (serial) => row(serial, 'math', 0, sum(serial), true));
  for (const subject of ['science', 'logic', 'english'] as const) {
    add(60, (serial) => row(serial, subject, serial % 2, sum(serial)));
  }
  add(30, (serial) => row(serial, 'physics', serial % 2, HARD_TO_DRAW[serial % 3]!(serial)));

  const columns = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS];
  return [columns, ...rows.map((cells) => columns.map((column) => cells[column] ?? ''))]
    .map((cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(','))
    .join('\n');
}
