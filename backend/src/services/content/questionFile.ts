import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { checkRows } from '../../rules/questionFile/checkRows';
import { QuestionFileError } from '../../rules/questionFile/faults';
import { MEGABYTE, MOST_FILE_BYTES } from '../../rules/questionFile/limits';
import type { FileQuestion } from '../../rules/questionFile/rowReader';
import { rowsUnderHeader } from '../../rules/questionFile/sheetRows';
import { readCsvSheet } from './csvSheet';
import { readWorkbook } from './workbook/readWorkbook';

const ZIP_START = '504b0304';
/** An .xls starts so, and so does an .xlsx that has a password. */
const OLD_OFFICE_START = 'd0cf11e0';
const TEXT_ENDINGS = ['.csv', '.tsv', '.txt'];
const SAVE_AS = 'Save it as "Excel Workbook (.xlsx)" or as "CSV UTF-8".';

function readBytes(path: string): Promise<Buffer> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file) throw QuestionFileError.ofFile(`There is no file ${path}.`);
  if (!file.isFile()) throw QuestionFileError.ofFile(`${path} is not a file.`);
  if (file.size === 0) throw QuestionFileError.ofFile(`${path} is empty.`);
  if (file.size > MOST_FILE_BYTES) {
    throw QuestionFileError.ofFile(
      `The file is larger than ${MOST_FILE_BYTES / MEGABYTE} MB. Split it into several.`,
    );
  }
  return readFile(path);
}

async function readSheetOf(path: string) {
  const bytes = await readBytes(path);
  const start = bytes.toString('hex', 0, 4);
  if (start === ZIP_START) return readWorkbook(bytes);
  if (start === OLD_OFFICE_START) {
    throw QuestionFileError.ofFile(
      `${path} is an old .xls workbook, or has a password. ${SAVE_AS} Set no password.`,
    );
  }
  if (!TEXT_ENDINGS.includes(extname(path).toLowerCase()))
    throw QuestionFileError.ofFile(`${path} is not an .xlsx workbook or a .csv file. ${SAVE_AS}`);
  return { sheet: readCsvSheet(bytes), ignoredSheets: [] };
}

/** The rows of an .xlsx or .csv file, not yet checked. */
export async function readQuestionFile(path: string) {
  const { sheet, ignoredSheets } = await readSheetOf(path);
  return { ...rowsUnderHeader(sheet), ignoredSheets };
}

/** A file's questions, or an error that lists its faults. It needs no database. */
export async function checkQuestionFile(path: string) {
  const { rows, ...ignored } = await readQuestionFile(path);
  const questions: FileQuestion[] = [];
  for await (const question of checkRows(rows)) questions.push(question);
  return { questions, ...ignored };
}
