export * from './edits';
export * from './records';
export { emptyReplica, unsyncedCount, type Replica } from './replica';
