import { sql } from 'drizzle-orm';
import { failureCode, rowsOf, type Database, type Orm } from '../../db/database';
import { parents } from '../../db/schema';
import { OperatorError } from '../../operatorError';
import { batchesIn, damagedFile, type RowCounts } from './format';
import { ALL_TABLES, nameList, SAVED_COLUMNS } from './tables';

const EVERY_TABLE = sql.join(ALL_TABLES, sql`, `);
/** SQLSTATE classes 22 and 23 are bad values and broken constraints. */
const BAD_DATA = /^2[23]/;

async function refuseUsedDatabase(orm: Orm) {
  if ((await orm.$count(parents)) > 0)
    throw new OperatorError('This database already has accounts. Restore into an empty one.');
  // A running server would go on with the signing secret and the bank that it has read.
  const others = await rowsOf(
    orm,
    sql`select pid from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and pid <> pg_backend_pid()`,
  );
  if (others.length > 0)
    throw new OperatorError(
      'A server or another program is connected to this database. Stop it and try again.',
    );
}

async function insertRows(orm: Orm, file: string): Promise<RowCounts> {
  const counts: RowCounts = {};
  for await (const { table, rows, line } of batchesIn(file)) {
    // Only the file's own columns, so that one added since then takes its default.
    const columns = Object.keys(rows[0] ?? {});
    const isKnown = (column: string) => SAVED_COLUMNS.get(table)?.includes(column);
    if (columns.length === 0 || !columns.every(isKnown)) throw damagedFile(file);
    const [target, names] = [sql.identifier(table), nameList(columns)];
    await orm.execute(sql`
      insert into ${target} (${names})
      select ${names} from json_populate_recordset(null::${target}, ${line}::text::json -> 'rows')`);
    counts[table] = (counts[table] ?? 0) + rows.length;
  }
  return counts;
}

/** Replaces all that a database without accounts holds, or changes nothing. */
export async function restoreBackup(database: Database, file: string): Promise<RowCounts> {
  // Once before the lock, so that a mistake does not hold up a live service.
  await refuseUsedDatabase(database.orm);
  const counts = await database.transaction(async (orm) => {
    await orm.execute(sql`lock table ${EVERY_TABLE}`);
    await refuseUsedDatabase(orm);
    await orm.execute(sql`truncate ${EVERY_TABLE}`);
    return insertRows(orm, file).catch((error: unknown) => {
      throw BAD_DATA.test(failureCode(error) ?? '') ? damagedFile(file) : error;
    });
  });
  await database.orm.execute(sql`analyze ${EVERY_TABLE}`);
  return counts;
}
