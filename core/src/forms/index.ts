export { changesFrom, typedTime } from './fields';
export * from './routeForm';
export * from './stopForm';
