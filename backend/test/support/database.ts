import { createDatabaseOn } from '../../../scripts/temporaryPostgres';
import { openInMemory } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';

/** Set by `npm run test:postgres`. Without it, tests run on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const openTestDatabase = async () =>
  POSTGRES_URL ? openPostgres(await createDatabaseOn(POSTGRES_URL)) : openInMemory();
