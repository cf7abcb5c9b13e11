import fc from 'fast-check';
import { test } from 'vitest';
import { histories, playHistory } from '../../testing/sync/history';
import { memoryServer } from '../../testing/sync/memoryServer';

test('three phones converge through 1,000 histories, and lose no Done and no delete', async () => {
  const holds = fc.asyncProperty(histories, fc.integer({ min: 1, max: 8 }), (history, pageSize) => {
    const clock = { now: Date.UTC(2026, 2, 2) };
    return playHistory(
      history,
      memoryServer(() => clock.now, pageSize),
      clock,
    );
  });
  await fc.assert(holds, { seed: 6, numRuns: 1000 });
});
