import { randomBytes } from 'node:crypto';
import { createWriteStream, existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { rowsOf, type Database, type Orm } from '../../db/database';
import { flushFolder } from '../../db/flush';
import { installation } from '../../db/schema';
import { OperatorError } from '../../operatorError';
import { batchLine, endingLine, headingLine, type RowCounts } from './format';
import { nameList, SAVED_COLUMNS } from './tables';

const NEXT_BATCH = sql`fetch 500 from saved_rows`;
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
const NEW_PRIVATE_FILE = { flags: 'wx', flag: 'wx', mode: 0o600 };

async function* batchesOf(orm: Orm, table: string, columns: string[]) {
  await orm.execute(sql`
    declare saved_rows no scroll cursor for
    select row_to_json(saved)::text as json
    from (select ${nameList(columns)} from ${sql.identifier(table)}) as saved`);
  for (;;) {
    const rows = await rowsOf<{ json: string }>(orm, NEXT_BATCH);
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await orm.execute(sql`close saved_rows`);
}

async function writeSnapshot(orm: Orm, file: string, now: Date): Promise<RowCounts> {
  const counts: RowCounts = {};
  async function* lines() {
    yield headingLine(now);
    for (const [table, columns] of SAVED_COLUMNS) {
      counts[table] = 0;
      for await (const rows of batchesOf(orm, table, columns)) {
        counts[table] += rows.length;
        yield batchLine(table, rows);
      }
    }
    yield endingLine(counts);
  }
  await pipeline(
    lines,
    createGzip(),
    createWriteStream(file, { ...NEW_PRIVATE_FILE, flush: true }),
  );
  return counts;
}

/** Writes the database as it stood at one moment. The file has its name only once it is whole. */
export async function writeBackup(
  { orm }: Pick<Database, 'orm'>,
  file: string,
  now: Date,
): Promise<RowCounts> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  // A mistyped setting must not yield a backup of nothing that looks like a good one.
  if ((await orm.$count(installation)) === 0)
    throw new OperatorError('This database has never been used. Check DATA_DIR and DATABASE_URL.');

  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  try {
    const counts = await orm.transaction((within) => writeSnapshot(within, draft, now), SNAPSHOT);
    // Claiming the name first keeps the rename off a file that has appeared meanwhile.
    writeFileSync(file, '', NEW_PRIVATE_FILE);
    renameSync(draft, file);
    flushFolder(dirname(file));
    return counts;
  } finally {
    rmSync(draft, { force: true });
  }
}
