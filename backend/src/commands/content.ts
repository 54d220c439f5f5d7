import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { OperatorError } from '../operatorError';
import { EXAMPLE_ROW } from '../rules/questionFile/exampleRow';
import { QuestionFileError } from '../rules/questionFile/faults';
import { MOST_ROWS } from '../rules/questionFile/limits';
import { coverageReport } from '../services/content/coverage';
import { exportQuestions } from '../services/content/exportQuestions';
import { importQuestions } from '../services/content/importQuestions';
import { checkQuestionFile } from '../services/content/questionFile';
import { questionWorkbook } from '../services/content/workbook/writeWorkbook';
import { ensureStarterBank, withContext } from './operatorContext';

interface WritingOptions {
  overwrite?: boolean;
}

const PROGRESS_EVERY_ROWS = 5000;

/** A file that is already there may hold an editor's work. */
function checkDestination(file: string, { overwrite }: WritingOptions) {
  if (extname(file).toLowerCase() !== '.xlsx')
    throw new OperatorError(`This command writes a workbook: end the file's name with .xlsx.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  if (existsSync(file) && !overwrite)
    throw new OperatorError(`${file} already exists. Choose another name, or add --overwrite.`);
}

export async function templateCommand(file: string, options: WritingOptions) {
  checkDestination(file, options);
  await writeFile(file, await questionWorkbook([EXAMPLE_ROW]));
  console.log(`Wrote ${file}. Replace its example row with your questions, then import it.`);
}

async function importFile(file: string, dryRun?: boolean) {
  console.error(`Reading ${file}…`);
  const { questions, ignoredColumns, ignoredSheets } = await checkQuestionFile(file);
  if (ignoredSheets.length > 0) console.log(`Ignored sheets: ${ignoredSheets.join(', ')}`);
  if (ignoredColumns.length > 0) console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);

  return withContext(({ database }) =>
    importQuestions(database, questions, {
      dryRun,
      ensureStarterBank: (within) => ensureStarterBank({ database: { ...database, ...within } }),
      onProgress(done) {
        if (done % PROGRESS_EVERY_ROWS === 0 || done === questions.length)
          console.error(`${done} of ${questions.length} rows`);
      },
    }),
  );
}

export async function importCommand(file: string, { dryRun }: { dryRun?: boolean }) {
  try {
    const { added, revised, retired, unchanged, topics, packs } = await importFile(file, dryRun);
    console.log(dryRun ? 'Dry run: nothing was changed. An import would give:' : 'Imported.');
    console.log(
      `Questions: ${added} added, ${revised} revised, ${retired} retired, ${unchanged} unchanged`,
    );
    console.log(`Topics: ${topics} new or changed`);
    console.log(`Packs: ${packs} new or changed`);
  } catch (error) {
    if (!(error instanceof QuestionFileError)) throw error;
    throw new OperatorError(`${error.message}\nNothing was imported.`);
  }
}

export async function exportCommand(file: string, options: WritingOptions) {
  checkDestination(file, options);
  const rows = await withContext(async (context) => {
    await ensureStarterBank(context);
    return exportQuestions(context.database);
  });
  console.error(`Writing ${file}…`);
  await writeFile(file, await questionWorkbook(rows));
  console.log(`Wrote ${rows.length} questions to ${file}.`);
  if (rows.length > MOST_ROWS) console.log(`Import it in parts of at most ${MOST_ROWS} rows.`);
}

export const coverageCommand = () =>
  withContext(async (context) => {
    await ensureStarterBank(context);
    console.log(coverageReport(await context.bank.freshCatalog()));
  });
