import type { SyncServer } from '../../core/testing/sync/samples';
import type { TestDriver } from './testApp';

/** A signed-in driver's way to `/sync`, for the core's `exchangeChanges`. */
export function syncServerOf(driver: TestDriver): SyncServer {
  const bodyOf = (reply: Awaited<ReturnType<TestDriver['get']>>) => {
    if (reply.statusCode !== 200) throw new Error(reply.body);
    return reply.json();
  };
  return {
    pull: (since) => driver.get(since ? `/sync?since=${since}` : '/sync').then(bodyOf),
    push: (request) => driver.post('/sync', request).then(bodyOf),
  };
}
