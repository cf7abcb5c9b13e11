interface Backlog {
  starts: (() => void)[];
  unfinished: number;
  spentMs: number;
}

/**
 * Runs a few tasks at a time, always for the account whose backlog has had the least time so far.
 * A small job therefore waits for a task or two, however much another account has queued.
 */
export class FairQueue {
  private readonly backlogs = new Map<string, Backlog>();

  constructor(private freeSlots: number) {}

  async run<T>(account: string, task: () => Promise<T>): Promise<T> {
    const backlog = this.backlogs.get(account) ?? { starts: [], unfinished: 0, spentMs: 0 };
    this.backlogs.set(account, backlog);
    backlog.unfinished++;
    await new Promise<void>((start) => {
      backlog.starts.push(start);
      this.startNext();
    });
    const began = performance.now();
    try {
      return await task();
    } finally {
      backlog.spentMs += performance.now() - began;
      if (--backlog.unfinished === 0) this.backlogs.delete(account);
      this.freeSlots++;
      this.startNext();
    }
  }

  private startNext() {
    if (this.freeSlots === 0) return;
    const waiting = [...this.backlogs.values()].filter(({ starts }) => starts.length > 0);
    const [next] = waiting.sort((a, b) => a.spentMs - b.spentMs);
    if (!next) return;
    this.freeSlots--;
    next.starts.shift()!();
  }
}
