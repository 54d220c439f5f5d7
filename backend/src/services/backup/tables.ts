import { getTableColumns, getTableName, is, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../db/schema';

export const ALL_TABLES = Object.values<unknown>(schema).filter((each) => is(each, PgTable));

/** Each table comes after those that it refers to. */
function inKeyOrder(tables: PgTable[]): PgTable[] {
  const withReferred = (table: PgTable): PgTable[] => [
    ...getTableConfig(table)
      .foreignKeys.map((key) => key.reference().foreignTable)
      .filter((referred) => referred !== table)
      .flatMap(withReferred),
    table,
  ];
  return [...new Set(tables.flatMap(withReferred))];
}

/** Columns by table name. What the database works out itself, such as board bands, is left out. */
export const SAVED_COLUMNS = new Map(
  inKeyOrder(ALL_TABLES.filter((table) => table !== schema.boardBands)).map((table) => [
    getTableName(table),
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.generated)
      .map(([field]) => toSnakeCase(field)),
  ]),
);

export const nameList = (names: readonly string[]): SQL =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
