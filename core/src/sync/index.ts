export * from './admission';
export * from './chat';
export * from './edits';
export * from './exchange';
export { hasChangesToSend, refusedEntries, retryRefused } from './outbox';
export * from './records';
export { emptyReplica, unsyncedCount, type Replica } from './replica';
export * from './wire';
