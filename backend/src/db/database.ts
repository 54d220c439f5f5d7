import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The query builder, on the database or inside a transaction. */
export type Orm = PgDatabase<PgQueryResultHKT>;

/** SQL for a hot path. A PostgreSQL server plans it once a connection, under its name. */
export interface Statement {
  name: string;
  text: string;
}

export interface Driver {
  orm: Orm;
  /** Runs one statement, outside any transaction. */
  run<Row>(statement: Statement, values: unknown[]): Promise<Row[]>;
  /** Upkeep that the database does not do by itself. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Driver {
  /** Use only the `Orm` that it passes in: the outer one would hang the embedded database. */
  transaction<Result>(work: (orm: Orm) => Promise<Result>): Promise<Result>;
}

export const ORM_OPTIONS = { casing: 'snake_case' } as const;

/** The SQLSTATE or system code of a failure, which the query builder wraps in its own error. */
export function failureCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : failureCode(error.cause);
}

export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause ? rootCause(error.cause) : error;

export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** PostgreSQL undoes all of a deadlock's loser, so running it again is safe. */
async function pastDeadlocks<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await work();
    } catch (error) {
      if (failureCode(error) !== DEADLOCK || tries === DEADLOCK_TRIES) throw error;
    }
  }
}

export const databaseOn = (driver: Driver): Database => ({
  ...driver,
  run: (statement, values) => pastDeadlocks(() => driver.run(statement, values)),
  transaction: (work) => pastDeadlocks(() => driver.orm.transaction(work)),
});

/** Both drivers give rows this way, which the query builder's common type does not say. */
export const rowsOf = async <Row>(orm: Orm, query: SQL): Promise<Row[]> =>
  ((await orm.execute(query)) as { rows: Row[] }).rows;

/** The row that a query is certain to return. */
export function theRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('A query that always returns a row returned none');
  return row;
}
