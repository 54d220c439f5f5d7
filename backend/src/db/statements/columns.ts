import { getTableColumns, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** A table's columns, with their names in TypeScript and in SQL. */
export const columnsOf = <Of extends Table>(table: Of) =>
  Object.entries(getTableColumns(table)).map(([field, definition]) => ({
    field: field as keyof Of['$inferSelect'] & string,
    column: toSnakeCase(field),
    type: definition.getSQLType(),
  }));

/** SQL for a row as JSON, shaped as the query builder would give it. */
export function rowAsJson(table: Table, alias: string): string {
  const pairs = columnsOf(table).map(({ field, column }) => `'${field}', ${alias}.${column}`);
  return `json_build_object(${pairs.join(', ')})`;
}
