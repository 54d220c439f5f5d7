import { statSync } from 'node:fs';
import type { Database } from '../db/database';
import { openDatabase } from '../db/openDatabase';
import { OperatorError } from '../operatorError';
import type { RowCounts } from '../services/backup/format';
import { restoreBackup } from '../services/backup/restoreBackup';
import { writeBackup } from '../services/backup/writeBackup';
import { readSettings } from '../settings';

async function summaryOf(work: (database: Database) => Promise<RowCounts>): Promise<string> {
  const database = await openDatabase(readSettings());
  const counts = await work(database).finally(database.close);
  return ['parents', 'children', 'attempts', 'questions']
    .map((table) => `${table}: ${counts[table] ?? 0}`)
    .join(', ');
}

export async function backupCommand(file: string) {
  const summary = await summaryOf((database) => writeBackup(database, file, new Date()));
  console.log(`Wrote ${file} (${summary}).`);
  console.log('It holds personal data and the signing secret. Keep it private.');
}

export async function restoreCommand(file: string) {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${file}.`);
  console.log(
    `Restored ${file} (${await summaryOf((database) => restoreBackup(database, file))}).`,
  );
}
