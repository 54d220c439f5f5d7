import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import {
  databaseOn,
  failureCode,
  ORM_OPTIONS,
  rootCause,
  type Orm,
  type Database,
  type Statement,
} from './database';
import { MIGRATIONS, refuseNewerDatabase } from './migrations';

const MIGRATION_LOCK = 7_110_025;
const SHUTDOWN_CLASS = '57P';
const POOL = {
  max: 20,
  connectionTimeoutMillis: 10_000,
  idleTimeoutMillis: 60_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** Servers that start together take turns, so each migration runs once. */
async function migrateInTurn(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
    await refuseNewerDatabase(drizzle(client));
    await client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]);
  } finally {
    client.release();
  }
}

/** The query builder's own transaction never gives back a connection that dies at BEGIN. */
function ormOn(pool: pg.Pool): Orm {
  const transaction: Orm['transaction'] = async (work, config) => {
    const client = await pool.connect();
    const onClient: Orm = drizzle(client, ORM_OPTIONS);
    let isShutDown = false;
    try {
      return await onClient.transaction(work, config);
    } catch (error) {
      // The server says so before it closes the socket, and the pool would lend it out meanwhile.
      isShutDown = failureCode(error)?.startsWith(SHUTDOWN_CLASS) ?? false;
      throw error;
    } finally {
      client.release(isShutDown);
    }
  };
  return Object.assign(drizzle(pool, ORM_OPTIONS), { transaction });
}

/** The driver's reasons name the host, the user or the database, but never the password. */
function openingFault(error: unknown): OperatorError {
  if (error instanceof OperatorError) return error;
  const cause = rootCause(error);
  const reason = (cause instanceof Error && cause.message) || failureCode(error);
  return new OperatorError(`Cannot open the database that DATABASE_URL names: ${reason}`);
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, ...POOL });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  const carryOn = () => undefined;
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));
  try {
    await migrateInTurn(pool);
  } catch (error) {
    await pool.end();
    throw openingFault(error);
  }
  return databaseOn({
    orm: ormOn(pool),
    run: async <Row>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query({ name, text, values })).rows as Row[],
    tidy: () => Promise.resolve(),
    close: () => pool.end(),
  });
}
