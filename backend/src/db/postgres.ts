import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { databaseOn, ORM_OPTIONS, type Database, type Statement } from './database';
import { MIGRATIONS } from './migrations';

const MIGRATION_LOCK = 7_110_025;
const POOL = {
  max: 20,
  connectionTimeoutMillis: 10_000,
  idleTimeoutMillis: 60_000,
  keepAlive: true,
};

/** Servers that start together take turns, so each migration runs once. */
async function migrateInTurn(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, ...POOL });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  const carryOn = () => undefined;
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));
  await migrateInTurn(pool);
  return databaseOn({
    orm: drizzle(pool, ORM_OPTIONS),
    run: async <Row>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    tidy: () => Promise.resolve(),
    close: () => pool.end(),
  });
}
