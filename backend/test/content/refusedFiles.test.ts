import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { constants, deflateRawSync } from 'node:zlib';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { MEGABYTE, MOST_FILE_BYTES, MOST_ROWS } from '../../src/rules/questionFile/limits';
import { ALL_COLUMNS } from '../../src/rules/questionFile/sheetRows';
import { readQuestionFile } from '../../src/services/content/questionFile';
import { questionRow } from '../support/bank';
import { scratchFolder } from '../support/cli';
import {
  checked,
  csvOf,
  questionsIn,
  refusalOf,
  saved,
  SHEET,
  tableOf,
  withSheetXml,
  xlsxOf,
} from './files';

const TABLE = tableOf([questionRow('a')]);
const WORKBOOK = await xlsxOf(TABLE);
const refusalOfFile = (path) => refusalOf(readQuestionFile(path));

test.each([
  ['bank.csv', Buffer.from(`${csvOf(TABLE)}\xe7\xf6l`, 'latin1'), 'Save As → "CSV UTF-8"'],
  ['bank.csv', Buffer.from(csvOf(TABLE), 'utf16le'), 'not saved as UTF-8'],
  ['bank.csv', '', 'is empty'],
  ['bank.csv', 'name,age\nAysel,11\n', 'No header row was found'],
  ['bank.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'is an old .xls workbook'],
  ['bank.pdf', '%PDF-1.7', 'is not an .xlsx workbook or a .csv file'],
  ['bank.xlsx', csvOf(TABLE), 'is not an .xlsx workbook'],
  ['bank.ods', zipSync({ 'content.xml': strToU8('<a/>') }), 'not an Excel workbook'],
  ['bank.xlsx', WORKBOOK.subarray(0, 900), 'This workbook is damaged'],
  ['bank.xlsx', withSheetXml(WORKBOOK, (xml) => xml.slice(0, -40)), 'This workbook is damaged'],
])('wrong file %# (%s) is refused with the cause', async (name, content, message) => {
  expect(await refusalOfFile(saved(name, content))).toContain(message);
});

test('a missing file and a folder are told apart', async () => {
  const folder = scratchFolder();
  expect(await refusalOfFile(join(folder, 'bank.xlsx'))).toMatch(/^There is no file .*bank.xlsx/);
  expect(await refusalOfFile(folder)).toContain('is not a file');
});

describe('a damaged workbook', () => {
  test('is refused or gives the same questions, whichever byte changed', async () => {
    const sound = await questionsIn(WORKBOOK);
    for (let place = 0; place < WORKBOOK.length; place += 1) {
      const damaged = Buffer.from(WORKBOOK);
      damaged[place] ^= 1 << (place % 8);
      await questionsIn(damaged).then(
        (questions) => expect(questions, `byte ${place}`).toEqual(sound),
        (error) => expect(error.message, `byte ${place}`).toMatch(/workbook/),
      );
    }
  });

  test('is refused where it has lost the format that marks a date', async () => {
    const date = { value: new Date('2027-01-02'), format: 'dd.mm.yyyy' };
    const whole = await xlsxOf(tableOf([questionRow('a', { a_az: date })]));
    const { 'xl/styles.xml': _styles, ...others } = unzipSync(whole);
    expect(await refusalOf(checked(Buffer.from(zipSync(others))))).toMatch(
      /is damaged.*the format of cell [A-Z]+2 is missing/,
    );
  });
});

describe('a workbook with several sheets', () => {
  test('is read from the one that has the header', async () => {
    const file = await xlsxOf([
      { sheet: 'Notes', data: [['Ask Leyla']] },
      { sheet: 'Autumn', data: TABLE },
      { sheet: 'Unused', data: [[]] },
    ]);
    expect(await checked(file)).toMatchObject({
      questions: [{ key: 'a' }],
      ignoredSheets: ['Notes'],
    });
  });

  test('is refused where two have it', async () => {
    const file = await xlsxOf(['Autumn', 'Spring'].map((sheet) => ({ sheet, data: TABLE })));
    expect(await refusalOf(checked(file))).toContain('"Autumn" and "Spring" both have a header');
  });
});

describe('the limits', () => {
  const withRow = (row) =>
    withSheetXml(WORKBOOK, (xml) => xml.replace('</sheetData>', `${row}</sheetData>`));

  /** A workbook whose sheet is 3 GB of spaces, and says that it is `declaredBytes`. */
  function inflating(declaredBytes) {
    const block = deflateRawSync(Buffer.alloc(MEGABYTE, ' '), {
      finishFlush: constants.Z_FULL_FLUSH,
    });
    const packed = Buffer.concat([...Array(3072).fill(block), deflateRawSync('')]);
    const { [SHEET]: _sheet, ...others } = unzipSync(WORKBOOK);
    const file = Buffer.from(zipSync({ [SHEET]: [packed, { level: 0 }], ...others }));
    const [local, central] = [0, file.lastIndexOf(SHEET) - 46];
    for (const method of [local + 8, central + 10]) {
      file.writeUInt16LE(8, method);
      file.writeUInt32LE(declaredBytes, method + 14);
    }
    return file;
  }

  test.each([
    [3072 * MEGABYTE, 'too large when unpacked: the limit is 500 MB'],
    [2000, 'This workbook is damaged'],
  ])('refuse a small workbook that unpacks to gigabytes and declares %d', async (bytes, why) => {
    expect(await refusalOf(checked(inflating(bytes)))).toContain(why);
  });

  test.each([
    ['<row r="999999999"><c r="A999999999"><v>1</v></c></row>', 'rows: cell A999999999 is filled'],
    ['<row r="999999999"><c><v>1</v></c></row>', 'rows: cell A999999999 is filled'],
    ['<row r="3"><c r="ZZZZZZ3"><v>1</v></c></row>', 'columns: cell ZZZZZZ3 is filled'],
  ])('refuse a far-off cell: %s', async (row, message) => {
    expect(await refusalOf(checked(withRow(row)))).toContain(message);
  });

  test('take no notice of a far-off dimension or of empty cells that only have a format', async () => {
    const file = withSheetXml(withRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>'), (xml) =>
      xml.replace('<sheetData>', '<dimension ref="A1:XFD1048576"/><sheetData>'),
    );
    expect((await checked(file)).questions).toHaveLength(1);
  });

  test('refuse a file of too many bytes', async () => {
    const path = saved('bank.csv', csvOf(TABLE));
    truncateSync(path, MOST_FILE_BYTES + 1);
    expect(await refusalOfFile(path)).toContain('larger than 250 MB');
  });

  test('allow the last row and refuse the next', async () => {
    const row = `a${','.repeat(ALL_COLUMNS.length - 1)}\n`;
    const fileOf = (rows) => saved('bank.csv', csvOf([TABLE[0]]) + row.repeat(rows));
    expect((await readQuestionFile(fileOf(MOST_ROWS))).rows).toHaveLength(MOST_ROWS);
    for (const rows of [MOST_ROWS + 1, 2 * MOST_ROWS])
      expect(await refusalOfFile(fileOf(rows))).toContain('more than 150,000 rows');
  });
});
