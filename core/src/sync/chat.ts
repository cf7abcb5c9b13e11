import type { ChatMessage } from '../model';
import { ACCOUNT_SCOPE, recordKey } from './records';
import type { Queue, Replica } from './replica';

export type Delivery = 'queued' | 'sent' | 'failed';

export interface ThreadMessage extends ChatMessage {
  delivery: Delivery;
}

export const accountQueue = ({ outbox }: Replica): Queue | undefined => outbox[ACCOUNT_SCOPE];

/**
 * The conversation, oldest first, with the unsent messages last. While the server is answering with
 * errors they show as failed, though they stay queued.
 */
export function threadOf(
  messages: Replica['messages'],
  queue: Queue | undefined,
  serverFailing: boolean,
): ThreadMessage[] {
  function deliveryOf({ id }: ChatMessage): Delivery {
    const unsynced = queue?.[recordKey('message', id)];
    if (!unsynced) return 'sent';
    return unsynced.refusal || serverFailing ? 'failed' : 'queued';
  }
  const unsent = ({ delivery }: ThreadMessage) => Number(delivery !== 'sent');
  return Object.values(messages)
    .map((message) => ({ ...message, delivery: deliveryOf(message) }))
    .sort((a, b) => unsent(a) - unsent(b) || a.sentAt - b.sentAt);
}
