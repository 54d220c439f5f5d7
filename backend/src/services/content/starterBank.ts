import { readFile } from 'node:fs/promises';
import { theRow, type Database } from '../../db/database';
import { bankState } from '../../db/schema';
import type { NumberedRow } from '../../rules/questionFile/rowReader';
import { gzippedLines } from '../gzippedLines';
import { loadQuestions } from './loadQuestions';

export interface StarterBankFiles {
  /** Gzipped, with one row of the question file on each line, as JSON. */
  rows: string;
  version: string;
}

async function* rowsIn(file: string): AsyncGenerator<NumberedRow> {
  let row = 0;
  for await (const line of gzippedLines(file)) {
    yield { row: (row += 1), cells: JSON.parse(line) as NumberedRow['cells'] };
  }
}

/** Does nothing where the database already has this version of the bank. */
export async function loadStarterBank(
  database: Pick<Database, 'orm'>,
  files: StarterBankFiles,
  onStart?: () => void,
) {
  const starterVersion = (await readFile(files.version, 'utf8')).trim();
  if (theRow(await database.orm.select().from(bankState)).starterVersion === starterVersion) return;
  onStart?.();
  await loadQuestions(database, rowsIn(files.rows), { starterVersion });
}
