const NAME = 'multistop-storage';

/**
 * Two tabs would overwrite each other's saves, so the newest asks the one before to hand over.
 * Resolves once this tab has the storage; `handOver` must finish saving and then stop.
 */
export function claimStorage(handOver: () => Promise<void>): Promise<void> {
  // Browsers withhold locks from pages on plain HTTP, other than localhost.
  if (!navigator.locks) return Promise.resolve();
  const tabs = new BroadcastChannel(NAME);
  tabs.postMessage('hand over');
  const asked = new Promise((resolve) => (tabs.onmessage = resolve));
  return new Promise((claimed) => {
    void navigator.locks.request(NAME, () => {
      claimed();
      return asked.then(handOver);
    });
  });
}
