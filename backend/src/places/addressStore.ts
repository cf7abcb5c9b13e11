import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { AddressSearch } from './addressSearch';
import type { AddressStyle } from './street';
import { maps, streets } from './tables';

const BATCH_BYTES = 500_000;

/**
 * Copies a map's streets from its file, a `{street, houses}` per line, unless they are there.
 * Safe to repeat after a crash, and to run from several backends at once.
 */
export async function storeAddresses(db: Database, mapId: string, file: string): Promise<void> {
  await db.insert(maps).values({ id: mapId }).onConflictDoNothing();
  const [map] = await db.select().from(maps).where(eq(maps.id, mapId));
  if (map?.loaded) return;

  const insert = (lines: string) =>
    db.execute(sql`
      INSERT INTO streets (map_id, id, street, houses)
      SELECT ${mapId}, (street->>'id')::integer, street, houses
      FROM json_to_recordset(${`[${lines.slice(1)}]`}::text::json) AS line (street json, houses json)
      ON CONFLICT DO NOTHING`);
  let batch = '';
  for await (const line of createInterface(createReadStream(file))) {
    batch += `,${line}`;
    if (batch.length < BATCH_BYTES) continue;
    await insert(batch);
    batch = '';
  }
  await insert(batch);
  await db.update(maps).set({ loaded: true }).where(eq(maps.id, mapId));
}

export async function dropAddresses(db: Database, mapId: string): Promise<void> {
  await db.delete(maps).where(eq(maps.id, mapId));
}

export async function openAddressSearch(db: Database, mapId: string, style: AddressStyle) {
  const ofMap = eq(streets.mapId, mapId);
  const rows = await db
    .select({ street: streets.street })
    .from(streets)
    .where(ofMap)
    .orderBy(streets.id);
  return new AddressSearch(
    rows.map(({ street }) => street),
    style,
    async (ids) => {
      const found = await db
        .select({ id: streets.id, houses: streets.houses })
        .from(streets)
        .where(and(ofMap, inArray(streets.id, ids)));
      return new Map(found.map(({ id, houses }) => [id, houses]));
    },
  );
}
