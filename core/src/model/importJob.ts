import { z } from 'zod';
import { MAX_IMPORT_ROWS } from './place';
import { stampedSchema } from './stamped';

const rowCountSchema = z.number().int().min(0).max(MAX_IMPORT_ROWS);

export const importJobSchema = stampedSchema.extend({
  routeId: z.uuid(),
  fileName: z.string().max(255),
  totalRows: rowCountSchema,
  okRows: rowCountSchema,
  failedRows: z
    .array(z.object({ row: z.number().int().min(1), reason: z.string().max(200) }))
    .max(MAX_IMPORT_ROWS),
  state: z.enum(['parsing', 'geocoding', 'done', 'failed']),
});
export type ImportJob = z.infer<typeof importJobSchema>;
