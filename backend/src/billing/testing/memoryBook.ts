import type { PurchaseBook } from '../purchaseBook';
import type { PurchaseRecord } from '../tables';

/** The purchase book without a database, so that thousands of histories play in seconds. */
export function createMemoryBook(userIds: string[]): PurchaseBook {
  const records = new Map<string, PurchaseRecord>();
  return {
    ownedBy: async (userId) => [...records.values()].filter((each) => each.userId === userId),
    ownerOf: async (purchaseId, startedBy) =>
      records.get(purchaseId)?.userId ?? userIds.find((id) => id === startedBy),
    async record(record) {
      const { userId, checkedAt } = records.get(record.id) ?? record;
      if (userId === record.userId && checkedAt <= record.checkedAt) records.set(record.id, record);
    },
    async takeDue(now, retryAt) {
      const due = [...records.values()].filter(({ recheckAt }) => (recheckAt ?? Infinity) <= now);
      for (const record of due) record.recheckAt = retryAt;
      return due.map(({ id }) => id);
    },
  };
}
