import type { Database } from './database';

export interface DatabaseLocation {
  databaseUrl: string | undefined;
  dataDir: string;
}

/** Opens and migrates the database. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}
