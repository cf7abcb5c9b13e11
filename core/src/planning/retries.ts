import type { Clock } from '../legs';

const FIRST_DELAY_MS = 2000;
const LONGEST_DELAY_MS = 60_000;

export function openRetries(clock: Clock) {
  const sleepers = new Set<() => void>();

  const sleep = (ms: number) =>
    new Promise<void>((resolve) => {
      const cancel = clock.after(ms, wake);
      function wake() {
        cancel();
        sleepers.delete(wake);
        resolve();
      }
      sleepers.add(wake);
    });

  return {
    /** Repeats `attempt`, ever more slowly, until it succeeds or is no longer `wanted`. */
    async keepTrying(attempt: () => Promise<boolean>, wanted: () => boolean): Promise<void> {
      let delay = FIRST_DELAY_MS;
      while (wanted() && !(await attempt()) && wanted()) {
        await sleep(delay);
        delay = Math.min(2 * delay, LONGEST_DELAY_MS);
      }
    },
    /** Ends every wait now. */
    wake: () => [...sleepers].forEach((wake) => wake()),
  };
}

export type Retries = ReturnType<typeof openRetries>;
