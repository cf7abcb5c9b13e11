import { z } from 'zod';

/** The body of every HTTP error. Clients branch on `code` and may show `message`. */
export const errorBodySchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
