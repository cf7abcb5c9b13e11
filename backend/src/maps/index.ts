export type { Geography } from './geography';
export { ensureMap, importMap } from './importMap';
export { openGeography } from './openGeography';
export { standInGeography } from './standInGeography';
