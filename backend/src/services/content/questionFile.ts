import { readFile } from 'node:fs/promises';
import { rowsUnderHeader } from '../../rules/questionFile/sheetRows';
import { readCsvSheet } from './csvSheet';

export async function readQuestionFile(path: string) {
  return rowsUnderHeader(readCsvSheet(await readFile(path)));
}
