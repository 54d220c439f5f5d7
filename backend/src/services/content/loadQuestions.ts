import { sql } from 'drizzle-orm';
import { theRow, type Database } from '../../db/database';
import { bankState } from '../../db/schema';
import { checkRows, type AnyIterable } from '../../rules/questionFile/checkRows';
import type { FileQuestion, NumberedRow } from '../../rules/questionFile/rowReader';
import { BankWriter, type LoadReport } from './bankWriter';

export interface LoadChoices {
  /** Given for the starter bank, which is loaded once for each of its versions. */
  starterVersion?: string;
  onProgress?(rowsDone: number): void;
}

/** Stores checked questions, all or nothing. Imports take turns, also across servers. */
export function storeQuestions(
  database: Pick<Database, 'orm'>,
  checked: AnyIterable<FileQuestion>,
  { starterVersion, onProgress }: LoadChoices = {},
): Promise<LoadReport> {
  // Not `database.transaction`: rows can be read only once, so this must never be run again.
  return database.orm.transaction(async (orm) => {
    const state = theRow(await orm.select().from(bankState).for('update'));
    const revision = state.revision + 1;
    const writer = await BankWriter.open(orm, starterVersion ? 'starter' : 'editor', revision);
    if (starterVersion === state.starterVersion) return writer.finish();

    let rowsDone = 0;
    for await (const question of checked) {
      await writer.write(question);
      rowsDone += 1;
      onProgress?.(rowsDone);
    }
    if (starterVersion) writer.retireDropped();
    const report = await writer.finish();
    if (starterVersion || report.unchanged < rowsDone || report.topics + report.packs > 0) {
      await orm.update(bankState).set({ revision, starterVersion });
      await orm.execute(sql`analyze questions, question_versions`);
    }
    return report;
  });
}

/** Checks rows as it stores them. */
export const loadQuestions = (
  database: Pick<Database, 'orm'>,
  rows: AnyIterable<NumberedRow>,
  choices?: LoadChoices,
): Promise<LoadReport> => storeQuestions(database, checkRows(rows), choices);
