import { sql } from 'drizzle-orm';
import { theRow, type Database } from '../../db/database';
import { bankState } from '../../db/schema';
import { checkRows } from '../../rules/questionFile/checkRows';
import type { NumberedRow } from '../../rules/questionFile/rowReader';
import { BankWriter, type LoadReport } from './bankWriter';

export interface LoadChoices {
  /** Given for the starter bank, which is loaded once for each of its versions. */
  starterVersion?: string;
  dryRun?: boolean;
  onProgress?(rowsDone: number): void;
}

/** Carries a dry run's report out of the transaction that it undoes. */
class DryRunOver extends Error {
  constructor(readonly report: LoadReport) {
    super('A dry run keeps nothing');
  }
}

/** Checks and loads rows, all or nothing. Imports take turns, also across servers. */
export async function loadQuestions(
  database: Database,
  rows: AsyncIterable<NumberedRow> | Iterable<NumberedRow>,
  { starterVersion, dryRun, onProgress }: LoadChoices = {},
): Promise<LoadReport> {
  try {
    // Not `database.transaction`: rows can be read only once, so this must never be run again.
    return await database.orm.transaction(async (orm) => {
      const state = theRow(await orm.select().from(bankState).for('update'));
      const revision = state.revision + 1;
      const writer = await BankWriter.open(orm, starterVersion ? 'starter' : 'editor', revision);
      if (starterVersion === state.starterVersion) return writer.finish();

      let rowsDone = 0;
      for await (const question of checkRows(rows)) {
        await writer.write(question);
        onProgress?.((rowsDone += 1));
      }
      if (starterVersion) writer.retireDropped();
      const report = await writer.finish();
      if (dryRun) throw new DryRunOver(report);
      await orm.update(bankState).set({ revision, starterVersion });
      await orm.execute(sql`analyze questions, question_versions`);
      return report;
    });
  } catch (error) {
    if (error instanceof DryRunOver) return error.report;
    throw error;
  }
}
