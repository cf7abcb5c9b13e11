/** A phone runs one copy of the app. */
export const claimStorage = (_handOver: () => Promise<void>) => Promise.resolve();
