import type { Database } from '../database';

/** Small enough that the database works on one group while the server gathers the next. */
const MOST_IN_GROUP = 16;

interface Waiting<Call, Row> {
  call: Call;
  resolve(row: Row | undefined): void;
  reject(error: unknown): void;
}

interface GroupedSql<Call> {
  name: string;
  /** The SQL type of each of a call's fields. */
  fields: Record<keyof Call & string, string>;
  /** Follows `with calls as (…)`, and gives at most one row a call, with that call's `turn`. */
  text: string;
}

/**
 * A statement that serves every call made in one turn of the event loop, so that a busy server
 * pays for one round trip and one commit between them. No call is answered before that commit,
 * and a lone call waits for nobody.
 */
export function groupedStatement<Call extends object, Row>({
  name,
  fields,
  text,
}: GroupedSql<Call>) {
  const shape = Object.entries<string>(fields).map(([field, type]) => `"${field}" ${type}`);
  // The limit cuts nothing off: it tells the planner how few rows to expect.
  const statement = {
    name,
    text: `
      with calls as (
        select *, ordinality::int - 1 as turn
        from rows from (json_to_recordset($1::text::json) as (${shape.join(', ')})) with ordinality
        limit ${MOST_IN_GROUP}
      ) ${text}`,
  };
  const gathering = new WeakMap<Database, Waiting<Call, Row>[]>();

  async function send(database: Database) {
    const group = gathering.get(database);
    if (!group) return;
    gathering.delete(database);
    try {
      const calls = JSON.stringify(group.map(({ call }) => call));
      const rows = await database.run<Row & { turn: number }>(statement, [calls]);
      group.forEach(({ resolve }, turn) => resolve(rows.find((row) => row.turn === turn)));
    } catch (error) {
      group.forEach(({ reject }) => reject(error));
    }
  }

  return (database: Database, call: Call) =>
    new Promise<Row | undefined>((resolve, reject) => {
      const group = gathering.get(database) ?? [];
      gathering.set(database, group);
      group.push({ call, resolve, reject });
      if (group.length === 1) setImmediate(send, database);
      if (group.length === MOST_IN_GROUP) void send(database);
    });
}
