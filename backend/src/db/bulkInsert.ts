import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Orm } from './database';
import { columnsOf } from './statements/columns';

/** Inserts rows as one JSON parameter, which is several times faster than a parameter a cell. */
export async function bulkInsert<Table extends PgTable>(
  orm: Orm,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const given = columnsOf(table).filter(({ field }) => field in first);
  const names = sql.raw(given.map(({ column }) => `"${column}"`).join(', '));
  const shape = sql.raw(given.map(({ field, type }) => `"${field}" ${type}`).join(', '));
  await orm.execute(sql`
    insert into ${table} (${names})
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (${shape})
    ${onConflict}`);
}
