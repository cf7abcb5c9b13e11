import { mergePulled } from './merge';
import { clampOutbox, hasChangesToSend, nextBatch, settleEntries } from './outbox';
import { parseRecord } from './records';
import type { Replica } from './replica';
import type { PullReply, PushReply, PushRequest } from './wire';

/** The replica may be edited whenever a request is under way, so it is read anew after each. */
export interface SyncPort {
  read(): Replica;
  write(replica: Replica): void;
  pull(since: string | undefined): Promise<PullReply>;
  push(request: PushRequest): Promise<PushReply>;
}

const withCursor = (replica: Replica, cursor: string | null) =>
  cursor === null || cursor === replica.cursor ? replica : { ...replica, cursor };

/** True when the server has more. */
async function pullPage(port: SyncPort): Promise<boolean> {
  const page = await port.pull(port.read().cursor ?? undefined);
  const records = page.records.flatMap((sent) => parseRecord(sent).data ?? []);
  const merged = mergePulled(clampOutbox(port.read(), page.serverTime), records);
  port.write(withCursor(merged, page.cursor));
  return page.more;
}

/** True when the server has something that this phone lacks. */
async function pushBatch(port: SyncPort): Promise<boolean> {
  const { entries, records, oversized } = nextBatch(port.read());
  port.write(settleEntries(port.read(), oversized, () => 'It is too large to sync.'));
  if (records.length === 0) return false;

  const reply = await port.push({ since: port.read().cursor ?? undefined, records });
  const reasons = new Map(reply.refused.map(({ index, reason }) => [index, reason]));
  const settled = settleEntries(port.read(), entries, (index) => reasons.get(index));
  port.write(withCursor(clampOutbox(settled, reply.serverTime), reply.cursor));
  return reply.cursor === null;
}

/**
 * Pulls and pushes until phone and server agree. Run one at a time. Whichever request fails, and
 * whichever write was the last to be saved, running it again is safe.
 */
export async function exchangeChanges(port: SyncPort): Promise<void> {
  let behind = true;
  while (behind || hasChangesToSend(port.read())) {
    behind = behind ? await pullPage(port) : await pushBatch(port);
  }
}
