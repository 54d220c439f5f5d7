import { STARTER_BANK } from '../builtFiles';
import { openDatabase } from '../db/openDatabase';
import { loadStarterBank } from '../services/content/starterBank';
import { createContext, type Context, type ContextChoices } from '../services/context';
import { readSettings } from '../settings';

/** Opens and migrates the database that the settings name, and closes it after the work. */
export async function withContext<Result>(
  work: (context: Context) => Promise<Result>,
  choices: ContextChoices = {},
): Promise<Result> {
  const settings = readSettings();
  const database = await openDatabase(settings);
  try {
    return await work(
      await createContext(database, { termStarts: settings.termStarts, ...choices }),
    );
  } finally {
    await database.close();
  }
}

export const ensureStarterBank = ({ database }: Pick<Context, 'database'>): Promise<void> =>
  loadStarterBank(database, STARTER_BANK, () => console.error('Loading the starter bank…'));
