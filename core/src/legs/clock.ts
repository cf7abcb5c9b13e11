import { SLICE_MS } from '../optimizer';

/** Time and scheduling, which the app supplies. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Milliseconds from any origin, never running backwards. */
  elapsed(): number;
  /** Resolves once waiting touches and renders have had their turn. */
  pause(): Promise<void>;
  /** Returns the function that cancels the timer. */
  after(ms: number, callback: () => void): () => void;
}

/** `items.map(work)` without blocking the screen. It stops short once no longer `wanted`. */
export async function mapInSlices<Item, Result>(
  clock: Clock,
  wanted: () => boolean,
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    await clock.pause();
    if (!wanted()) break;
    const until = clock.elapsed() + SLICE_MS;
    do results.push(work(items[results.length]!, results.length));
    while (results.length < items.length && clock.elapsed() < until);
  }
  return results;
}
