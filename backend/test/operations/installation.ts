import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, vi } from 'vitest';
import { createDatabaseOn } from '../../../scripts/temporaryPostgres';
import { STARTER_BANK } from '../../src/builtFiles';
import { rowsOf } from '../../src/db/database';
import { openDatabase } from '../../src/db/openDatabase';
import { bankState } from '../../src/db/schema';
import { readSettings } from '../../src/settings';
import { loadRows, SMALL_BANK } from '../support/bank';
import { scratchFolder } from '../support/cli';
import { POSTGRES_URL } from '../support/database';
import { startTestServer } from '../support/server';

// These tests start several processes each, which is slow on a busy machine.
vi.setConfig({ testTimeout: 300_000 });

export const NO_LIMITS = { ADDRESS_LIMIT: '1000000', ACCOUNT_LIMIT: '1000000' };

export async function inDatabase(settings, work) {
  const database = await openDatabase(readSettings(settings));
  return work(database).finally(database.close);
}

export const query = ({ orm }, text) => rowsOf(orm, sql.raw(text));

/** Drives the real handlers in this process, at the real time, to set a database up or read it. */
export const withApi = (settings, work) =>
  inDatabase(settings, async (database) => {
    const api = await startTestServer({ database, bank: [] });
    api.clock.set(new Date().toISOString());
    return work(api).finally(() => api.app.close());
  });

/** The small bank, marked as the starter bank so that `serve` does not load the real one. */
export async function stock(database) {
  await loadRows(database, SMALL_BANK);
  const starterVersion = readFileSync(STARTER_BANK.version, 'utf8').trim();
  await database.orm.update(bankState).set({ starterVersion });
}

const template = { DATA_DIR: mkdtempSync(join(tmpdir(), 'olympiad-template-')) };
let templateMade;
afterAll(() => rmSync(template.DATA_DIR, { recursive: true, force: true }));

/** Copied, since making an embedded database takes seconds. */
export async function embeddedInstallation() {
  await (templateMade ??= inDatabase(template, stock));
  const DATA_DIR = scratchFolder();
  cpSync(template.DATA_DIR, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

export async function postgresInstallation(serverUrl = POSTGRES_URL) {
  const settings = { DATABASE_URL: await createDatabaseOn(serverUrl) };
  await inDatabase(settings, stock);
  return settings;
}

/** Settings for a database of the kind under test, with the small bank and no accounts. */
export const newInstallation = () =>
  POSTGRES_URL ? postgresInstallation() : embeddedInstallation();

/** Every row of every table that the database itself lists. */
export async function contentsOf(database) {
  const contents = {};
  const tables = `select tablename from pg_tables where schemaname = 'public'`;
  for (const { tablename } of await query(database, tables)) {
    const rows = await database.transaction(async (orm) => {
      await query({ orm }, `set local time zone 'UTC'`);
      // A band that has emptied keeps its row, which means nothing.
      const filter = tablename === 'board_bands' ? 'where pupils <> 0' : '';
      return query({ orm }, `select to_jsonb(t)::text as row from ${tablename} t ${filter}`);
    });
    contents[tablename] = rows.map(({ row }) => row).sort();
  }
  return contents;
}
