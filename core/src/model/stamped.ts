import { z } from 'zod';

/** Milliseconds since 1970, UTC. */
export const instantSchema = z.number().int().min(0);

/** What every synced record has. Only `sync` writes `updatedAt`; a new record starts at 0. */
export const stampedSchema = z.object({ id: z.uuid(), updatedAt: instantSchema });
export type Stamped = z.infer<typeof stampedSchema>;
