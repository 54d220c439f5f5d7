import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { ALL_COLUMNS } from '../../src/rules/questionFile/sheetRows';
import { checkQuestionFile } from '../../src/services/content/questionFile';
import { scratchFolder } from '../support/cli';

export const SHEET = 'xl/worksheets/sheet1.xml';

export const tableOf = (rows, columns = ALL_COLUMNS) => [
  [...columns],
  ...rows.map((row) => columns.map((column) => row[column] ?? '')),
];

/** Quotes only where it must, as spreadsheets do. */
export const csvOf = (table, separator = ',', lineEnd = '\n') =>
  table
    .map((cells) =>
      cells.map((cell) =>
        /["\r\n]/.test(cell) || cell.includes(separator) ? `"${cell.replaceAll('"', '""')}"` : cell,
      ),
    )
    .map((cells) => cells.join(separator) + lineEnd)
    .join('');

export const xlsxOf = (tableOrSheets) => writeExcelFile(tableOrSheets).toBuffer();

export const partOf = (workbook, path) => strFromU8(unzipSync(workbook)[path]);

export const withSheetXml = (workbook, change) =>
  Buffer.from(
    zipSync({ ...unzipSync(workbook), [SHEET]: strToU8(change(partOf(workbook, SHEET))) }),
  );

export function saved(name, content) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  return path;
}

export const checked = (content) =>
  checkQuestionFile(saved(Buffer.isBuffer(content) ? 'bank.xlsx' : 'bank.csv', content));

export const questionsIn = async (content) =>
  (await checked(content)).questions.map(({ row: _row, ...question }) => question);

/** The message that the editor gets. */
export const refusalOf = (reading) =>
  reading.then(
    () => 'accepted',
    (error) => (error.faults ? error.message : Promise.reject(error)),
  );
