import { z } from 'zod';
import { pointSchema } from './place';

const legSchema = z.object({ seconds: z.number().min(0), meters: z.number().min(0) });
export type Leg = z.infer<typeof legSchema>;

export const MAX_MATRIX_PAIRS = 10_000;

export const matrixRequestSchema = z
  .object({
    sources: z.array(pointSchema).max(MAX_MATRIX_PAIRS),
    targets: z.array(pointSchema).max(MAX_MATRIX_PAIRS),
  })
  .refine(({ sources, targets }) => sources.length * targets.length <= MAX_MATRIX_PAIRS, {
    path: ['targets'],
    message: `Ask for at most ${MAX_MATRIX_PAIRS} pairs at a time.`,
  });
export type MatrixRequest = z.infer<typeof matrixRequestSchema>;

/** A row per source; `null` where no road joins the pair. */
export const matrixReplySchema = z.object({ legs: z.array(z.array(legSchema.nullable())) });
export type MatrixReply = z.infer<typeof matrixReplySchema>;
