const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
const backoff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);

/**
 * Runs `job` one at a time: when asked, after a backoff when it resolves false, and otherwise
 * after `restMs()`, unless that is null.
 */
export function createPacer(job: () => Promise<boolean>, restMs: () => number | null) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let failures = 0;
  let running = false;
  let askedAgain = false;
  let stopped = false;

  function schedule(delay: number | null) {
    clearTimeout(timer);
    dueAt = performance.now() + (delay ?? Infinity);
    if (delay !== null) timer = setTimeout(run, delay);
  }

  async function run() {
    if (stopped) return;
    askedAgain = running;
    if (running) return;
    running = true;
    schedule(null);
    failures = (await job()) ? 0 : failures + 1;
    running = false;
    if (stopped) return;
    if (askedAgain) schedule(0);
    else if (failures > 0) schedule(backoff(failures));
    else if (dueAt === Infinity) schedule(restMs());
  }

  return {
    /** Forgets any backoff. */
    now() {
      failures = 0;
      void run();
    },
    /** Brings the next run forward, but never cuts a backoff short. */
    within(delay: number) {
      if (failures === 0 && performance.now() + delay < dueAt) schedule(delay);
    },
    stop() {
      stopped = true;
      schedule(null);
    },
  };
}
