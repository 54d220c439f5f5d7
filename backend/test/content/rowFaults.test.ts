import { expect, test } from 'vitest';
import { MOST_FAULTS } from '../../src/rules/questionFile/faults';
import { ALL_COLUMNS } from '../../src/rules/questionFile/sheetRows';
import { packRows, questionRow, topicRows } from '../support/bank';
import { checked, csvOf, refusalOf, tableOf } from './files';

const faultsIn = async (table) => (await refusalOf(checked(csvOf(table)))).split('\n');
const [PACK_ROW] = packRows('olympiad', 1);

test.each([
  [{ question_ru: ' ' }, 'question_ru: the Russian text is missing.'],
  [{ topic_az: '' }, 'topic_az: the Azerbaijani text is missing.'],
  [{ c_en: ' right en' }, 'c_en: this option is equal to the one in a_en.'],
  [{ c_en: 'right\u00a0en' }, 'c_en: this option is equal to the one in a_en.'],
  [{ a_az: '$x+1$', d_az: '$x + 1$' }, 'd_az: this option is equal to the one in a_az.'],
  [{ subject: 'history' }, 'subject: "history" is an unknown subject. Use one of: math,'],
  [{ id: 'first' }, 'id: the id "first" is repeated: row 2 has it too.'],
  [{ id: '' }, 'id: this cell is empty.'],
  [{ b_en: '$\\binom{4}{2}$' }, 'b_en: the maths cannot be drawn: \\binom is not a command'],
  [{ question_en: 'It costs $5' }, 'question_en: the maths cannot be drawn: a $ has no partner'],
  [{ grade: '12' }, 'grade: "12" is not a whole number from 1 to 11.'],
  [{ term: '0' }, 'term: "0" is not a whole number from 1 to 4.'],
  [{ difficulty: '2,5' }, 'difficulty: "2,5" is not a whole number from 1 to 5.'],
  [{ answer: 'E' }, 'answer: "E" is not A, B, C or D.'],
  [{ answer: 'В' }, 'answer: "В" is not A, B, C or D. It is a Cyrillic letter'],
  [{ retired: 'maybe' }, 'retired: write yes, or leave it empty, in place of "maybe".'],
  [{ a_en: 'x'.repeat(1001) }, 'a_en: the text is longer than 1000 characters.'],
  [{ a_en: 'one\u001ftwo' }, 'a_en: the text has a damaged or invisible control character.'],
  [{ term: '2' }, 'term: row 2 gives this topic "1" here. All its rows must agree.'],
  [{ pack_en: 'Olympiad' }, "pack: the pack's key is missing."],
  [{ ...PACK_ROW, pack_grade_to: '4' }, 'pack_grade_to: the last grade is below the first.'],
])('fault %# is named once, by its row and column', async (cells, message) => {
  const table = tableOf([questionRow('first'), questionRow('second', cells)]);
  expect(await faultsIn(table)).toEqual([expect.stringContaining(`Row 3, column ${message}`)]);
});

test('one run lists every fault, with rows numbered as a spreadsheet shows them', async () => {
  const [header, ...rows] = tableOf([
    questionRow('a', { question_en: 'two\nlines', answer: '' }),
    questionRow('a'),
    questionRow('b', { a_ru: '', b_ru: '' }),
  ]);
  expect(
    await faultsIn([['Autumn'], [], header, rows[0], [], rows[1], rows[2], ['Total', '3']]),
  ).toEqual([
    'Row 4, column answer: this cell is empty.',
    'Row 6, column id: the id "a" is repeated: row 4 has it too.',
    'Row 7, column a_ru: the Russian text is missing.',
    'Row 7, column b_ru: the Russian text is missing.',
    expect.stringContaining('Row 8: it is nearly empty.'),
  ]);
});

test('a fault in every row gives a list that ends', async () => {
  const faults = await faultsIn(tableOf(topicRows('sums', 1000, { answer: '?' })));
  expect(faults.slice(MOST_FAULTS)).toEqual(['Later rows were not checked.']);
});

test('a missing or doubled column is a fault of the header', async () => {
  const columns = [...ALL_COLUMNS.filter((column) => column !== 'answer'), 'grade'];
  expect(await faultsIn(tableOf([questionRow('a')], columns))).toEqual([
    'Row 1, column answer: the header lacks this column.',
    'Row 1, column grade: the header has this column twice.',
  ]);
});

test.each([
  ['an empty cell', ALL_COLUMNS],
  ['text', [...ALL_COLUMNS.filter((column) => column !== 'explanation_en'), 'explanation_en']],
])('an unquoted comma that pushes %s past the header is refused', async (_, columns) => {
  const table = tableOf([questionRow('a'), questionRow('b')], columns);
  const csv = csvOf(table).replace('because b en', 'so, b');
  expect(await refusalOf(checked(csv))).toBe(
    'Row 3: it has 38 cells and the header has 37. Put quotation marks around any cell whose text has a comma.',
  );
});

test('a quotation mark that never closes is named by its row', async () => {
  const csv = csvOf(tableOf(topicRows('sums', 3))).replace('because sums-1 en', '"so');
  expect(await refusalOf(checked(csv))).toMatch(/^Row 3: a quotation mark opens a cell/);
});
