/**
 * Runs a few tasks at a time, taking turns between accounts, so that the wait for a small job is
 * a task or two however much another account has queued.
 */
export class FairQueue {
  /** In turn order: an account moves to the back when it is served. */
  private readonly waiting = new Map<string, (() => void)[]>();

  constructor(private freeSlots: number) {}

  async run<T>(account: string, task: () => Promise<T>): Promise<T> {
    await new Promise<void>((start) => {
      if (!this.waiting.get(account)?.push(start)) this.waiting.set(account, [start]);
      this.startNext();
    });
    try {
      return await task();
    } finally {
      this.freeSlots++;
      this.startNext();
    }
  }

  private startNext() {
    const [turn] = this.waiting;
    if (!turn || this.freeSlots === 0) return;
    const [account, starts] = turn;
    this.freeSlots--;
    this.waiting.delete(account);
    starts.shift()!();
    if (starts.length > 0) this.waiting.set(account, starts);
  }
}
