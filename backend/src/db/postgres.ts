import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../config/operatorError';
import type { Connection } from './database';
import { migrate } from './migrate';

const ignore = () => {};

/** A migrated pool on a PostgreSQL server. It reconnects by itself after an outage. */
export async function openPostgres(url: string): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A dropped connection fails its query and leaves the pool; unheard, it would end the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const probe = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`PostgreSQL can't be reached: ${error.message || error.code}`);
  });
  probe.release();
  const db = drizzle({ client: pool });
  // Drizzle never returns a connection whose BEGIN failed, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle({ client })
      .transaction(work, config)
      .finally(() => client.release());
  };
  await migrate(db);
  return { db, close: () => pool.end() };
}
