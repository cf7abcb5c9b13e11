export { changesFrom } from './fields';
export * from './routeForm';
export * from './stopForm';
