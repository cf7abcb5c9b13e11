import { boolean, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { House, Street } from './street';

export const maps = pgTable('maps', {
  id: text('id').primaryKey(),
  loaded: boolean('loaded').notNull().default(false),
});

export const streets = pgTable(
  'streets',
  {
    mapId: text('map_id').notNull(),
    id: integer('id').notNull(),
    street: json('street').$type<Street>().notNull(),
    houses: json('houses').$type<House[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.mapId, table.id] })],
);
