import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operatorError';
import { rowsOf, type Orm } from './database';

/** The build copies the folder to the same place beside the bundled server. */
export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)),
};

/** The time stamp of this release's last migration. */
export const schemaVersion = (): number =>
  Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));

export async function refuseNewerDatabase(orm: Orm) {
  const unknown = sql`select from drizzle.__drizzle_migrations where created_at > ${schemaVersion()}`;
  if ((await rowsOf(orm, unknown)).length > 0) {
    throw new OperatorError('A newer release has migrated this database. Upgrade to use it.');
  }
}
