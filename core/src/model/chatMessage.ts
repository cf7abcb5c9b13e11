import { z } from 'zod';
import { instantSchema, stampedSchema } from './stamped';

/** Whether it is queued, sent or failed is read from the phone's outbox. */
export const chatMessageSchema = stampedSchema.extend({
  fromAgent: z.boolean(),
  body: z.string().trim().min(1, 'Type a message.').max(2000, 'Keep it to 2,000 characters.'),
  sentAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
