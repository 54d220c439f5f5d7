import type { Database } from '../../db/database';
import type { FileQuestion } from '../../rules/questionFile/rowReader';
import type { LoadReport } from './bankWriter';
import { storeQuestions, type LoadChoices } from './loadQuestions';

interface ImportChoices extends Pick<LoadChoices, 'onProgress'> {
  dryRun?: boolean;
  ensureStarterBank(within: Pick<Database, 'orm'>): Promise<void>;
}

/** Carries a dry run's report out of the transaction that it undoes. */
class DryRunOver extends Error {
  constructor(readonly report: LoadReport) {
    super('A dry run keeps nothing');
  }
}

/**
 * The starter bank goes in first, so the report compares the file with what pupils would get, and
 * a row that only repeats a starter question does not count as an editor's revision of it.
 */
export async function importQuestions(
  database: Database,
  questions: readonly FileQuestion[],
  { dryRun, ensureStarterBank, onProgress }: ImportChoices,
): Promise<LoadReport> {
  try {
    return await database.orm.transaction(async (orm) => {
      await ensureStarterBank({ orm });
      const report = await storeQuestions({ orm }, questions, { onProgress });
      if (dryRun) throw new DryRunOver(report);
      return report;
    });
  } catch (error) {
    if (error instanceof DryRunOver) return error.report;
    throw error;
  }
}
