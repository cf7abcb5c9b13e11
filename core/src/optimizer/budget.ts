/** Counts the time spent inside slices against a limit. */
export class Budget {
  private spentMs = 0;
  private lastReading = 0;

  constructor(
    private readonly limitMs: number,
    private readonly now: () => number,
  ) {}

  /** Starts a slice: the time since the last one was not ours. */
  resume(): void {
    this.lastReading = this.now();
  }

  /** Reads the clock, and returns the milliseconds spent in all. */
  tick(): number {
    const reading = this.now();
    this.spentMs += Math.max(reading - this.lastReading, 0);
    this.lastReading = reading;
    return this.spentMs;
  }

  /** The share of the limit that was used up at the last tick. */
  used(): number {
    return this.limitMs > 0 ? this.spentMs / this.limitMs : 1;
  }
}
