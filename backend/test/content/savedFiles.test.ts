import fc from 'fast-check';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { columnLetters } from '../../src/rules/questionFile/cells';
import { cleanCell } from '../../src/rules/questionFile/rowReader';
import { ALL_COLUMNS } from '../../src/rules/questionFile/sheetRows';
import { questionWorkbook } from '../../src/services/content/workbook/writeWorkbook';
import { packRows, questionRow } from '../support/bank';
import {
  checked,
  csvOf,
  partOf,
  questionsIn,
  refusalOf,
  SHEET,
  tableOf,
  withSheetXml,
  xlsxOf,
} from './files';

const AS_TYPED = ['1/2', '0,5', '3:4', '50%', '0101', '10⁵', '=1+1', '+994', '-x', '@home', '12'];
const AWKWARD = ['_x000D_', '_x005F_x0041_', '_xD_', 'constructor', '__proto__', '<b> & "ə";'];
const ROWS = [
  ...[...AS_TYPED, ...AWKWARD].map((text, n) => questionRow(`q${n}`, { b_az: text })),
  questionRow('code', { question_en: 'if x:\n    print("a, b")', keep_order: 'yes' }),
  ...packRows('olympiad', 2, { retired: 'yes', answer: 'C' }),
];

const savingHabits = fc.record({
  format: fc.constantFrom(',', ';', '\t', 'xlsx'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  bom: fc.constantFrom('', '\ufeff'),
  above: fc.subarray([['sep=;'], ['Questions, autumn; draft'], [], ['', '', 'id']]),
  gap: fc.constantFrom([], [[]], [['', ' ', '']]),
  columns: fc.shuffledSubarray([...ALL_COLUMNS], { minLength: ALL_COLUMNS.length }),
  margin: fc.constantFrom([], ['']),
  padding: fc.constantFrom('', '  ', '\u00a0'),
  shouts: fc.boolean(),
  decomposes: fc.boolean(),
  numbers: fc.boolean(),
});

function savedWith({ format, lineEnd, bom, above, gap, columns, margin, padding, ...habits }) {
  const rows = ROWS.map((row) =>
    habits.shouts ? { ...row, answer: row.answer.toLowerCase() } : row,
  );
  const [header, ...body] = tableOf(rows, columns);
  const typed = (text) => {
    if (format === 'xlsx' && habits.numbers && /^[1-9]\d*$/.test(text)) return Number(text);
    const plain = (habits.decomposes ? text.normalize('NFD') : text).replaceAll('\n', lineEnd);
    if (format !== 'xlsx') return padding + plain + padding;
    return `${padding}${plain.replace(/_(?=x\w{4}_)/g, '_x005F_').replaceAll('\r', '_x000D_')} `;
  };
  const table = [habits.shouts ? header.map((name) => name.toUpperCase()) : header, ...body];
  const sheet = [...above, ...table.flatMap((cells) => [[...margin, ...cells.map(typed)], ...gap])];
  return format === 'xlsx' ? xlsxOf(sheet) : bom + csvOf(sheet, format, lineEnd);
}

test('a file gives the same questions however it was saved', async () => {
  const clean = await questionsIn(csvOf(tableOf(ROWS)));
  expect(clean.slice(0, -3).map(({ wording }) => wording.az.options[1])).toEqual([
    ...AS_TYPED,
    ...AWKWARD,
  ]);
  const property = fc.asyncProperty(savingHabits, async (habits) => {
    expect(await questionsIn(await savedWith(habits))).toEqual(clean);
  });
  await fc.assert(property, { seed: 4, numRuns: 80 });
});

test('columns with other names, or none, are passed over and named', async () => {
  const [header, row] = tableOf([questionRow('a')]);
  const file = await xlsxOf([
    [...header, 'Checked on'],
    [...row, { value: new Date(0), format: 'dd.mm.yyyy' }, 'ask Leyla'],
  ]);
  expect((await checked(file)).ignoredColumns).toEqual(['Checked on', 'AM (it has no name)']);
});

test('a separator at the end of every row shifts nothing', async () => {
  const [header, ...rows] = tableOf(ROWS);
  const csv = csvOf([header, ...rows.map((cells) => [...cells, ''])]);
  expect(await questionsIn(csv)).toEqual(await questionsIn(csvOf(tableOf(ROWS))));
});

describe('a written workbook', () => {
  test('holds text only, as another reader sees it', async () => {
    const workbook = await questionWorkbook(ROWS);
    const [{ data }] = await readExcelFile(workbook);
    expect(data.map((cells) => cells.map((cell) => cell ?? ''))).toEqual(tableOf(ROWS));
    expect(partOf(workbook, SHEET)).not.toContain('<f>');
  });

  test('formats its cells as text, the empty ones and whole columns too', async () => {
    const workbook = await questionWorkbook(ROWS);
    const styles = partOf(workbook, 'xl/styles.xml');
    const textFormat = /numFmtId="(\d+)" formatCode="@"/.exec(styles)[1];
    const byNumber = styles.split('<cellXfs')[1].split('<xf').slice(1);
    const sheet = partOf(workbook, SHEET);
    const tags = sheet.match(/<(c|col) [^>]*>/g);
    for (const style of new Set(tags.map((tag) => / (?:s|style)="(\d+)"/.exec(tag)?.[1])))
      expect(byNumber[style]).toContain(`numFmtId="${textFormat}"`);
    expect(sheet).toContain('<c r="AK500" s=');
    expect(sheet.match(/<col /g)).toHaveLength(ALL_COLUMNS.length);
  });

  test('reads back any text that an import accepts', async () => {
    const piece = fc.oneof(
      fc.constantFrom(...AWKWARD, '_', 'x000A', '\n', '\t', ' ', '\u200b', '\u0306', 'g', ']]>'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    const texts = fc
      .sample(fc.array(piece), { seed: 4, numRuns: 500 })
      .map((pieces) => cleanCell(pieces.join('').replace(/[$\ufffd]/g, '')))
      .filter(Boolean);
    const rows = texts.map((text, n) => questionRow(`q${n}`, { question_az: text }));
    const read = await questionsIn(await questionWorkbook(rows));
    expect(read.map(({ wording }) => wording.az.text)).toEqual(texts);
  });
});

describe('a cell of a workbook', () => {
  const address = `${columnLetters(ALL_COLUMNS.indexOf('b_en'))}2`;

  /** A string is the cell's XML after its address. */
  async function fileWith(cell) {
    const isXml = typeof cell === 'string';
    const workbook = await xlsxOf(tableOf([questionRow('a', { b_en: isXml ? 'x' : cell })]));
    const stored = new RegExp(`(?<=<c r="${address}").*?(?=</c>)`);
    return isXml ? withSheetXml(workbook, (xml) => xml.replace(stored, cell)) : workbook;
  }

  test.each([
    [{ value: new Date('2026-02-01'), format: 'd-mmm' }, 'a date or a time'],
    [{ value: 46054, format: '[$-419]d\\ mmm;@' }, 'a date or a time'],
    [{ value: 1, format: '[h]:mm' }, 'a date or a time'],
    [' t="d"><v>2026-02-01</v>', 'a date or a time'],
    [0.5, 'a fractional number'],
    [{ value: 0.5, format: '0%' }, 'a percentage'],
    [{ value: 1, format: '0%' }, 'a percentage'],
    [{ value: 101, format: '0000' }, 'a number in a special format'],
    [{ value: 100000, format: '0.00E+00' }, 'a number in a special format'],
    [{ value: 5, format: '0 "₼"' }, 'a number in a special format'],
    [{ value: 5, format: '#,##0\\ [$₼-42C]' }, 'a number in a special format'],
    [{ value: 5, format: '\\$#,##0' }, 'a number in a special format'],
    [1234567890123450000, 'a number of over 15 digits'],
    [1e21, 'a number of over 15 digits'],
    [true, 'the logical value TRUE'],
    [' t="e"><f>-x+1</f><v>#NAME?</v>', 'the error #NAME?'],
    ['><f>-2+3</f><v>1</v>', 'the formula =-2+3'],
    ['><f>A1</f>', 'a formula with no result'],
  ])('that was changed (%j) is refused by its address', async (cell, holds) => {
    expect(await refusalOf(checked(await fileWith(cell)))).toBe(
      `Row 2, column b_en: cell ${address} holds ${holds}, not the text that was typed. ` +
        'Format the cell as Text (Format Cells → Text), and type it again.',
    );
  });

  test.each([
    [0, '0'],
    [-7, '-7'],
    [999_999_999_999_999, '999999999999999'],
    [{ value: 1500, format: '#,##0_);[Red](#,##0)' }, '1500'],
    ['><v>1.2E3</v>', '1200'],
    [' t="str"><f>A2&amp;"!"</f><v>a!</v>', 'a!'],
    [' t="inlineStr"><is><r><t>bo</t></r><r><t>ld</t></r><rPh><t>aid</t></rPh></is>', 'bold'],
  ])('that is clear (%j) arrives as text', async (cell, text) => {
    const [{ wording }] = await questionsIn(await fileWith(cell));
    expect(wording.en.options[1]).toBe(text);
  });

  test('may say TRUE or FALSE in a yes-or-no column', async () => {
    const file = await xlsxOf(tableOf([questionRow('a', { retired: true, keep_order: false })]));
    expect(await questionsIn(file)).toMatchObject([{ retired: true, keepOrder: false }]);
  });
});
