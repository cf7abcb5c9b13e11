import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The part of a raw query's result on which both drivers agree. */
type Rows<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Drizzle over embedded or real PostgreSQL. A transaction is one too. */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  close(): Promise<void>;
}
