import { fileURLToPath } from 'node:url';

/** The build copies the folder to the same place beside the bundled server. */
export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)),
};
