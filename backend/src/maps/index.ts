export { matrixRoutes } from '../matrix/routes';
export { placeRoutes } from '../places/routes';
export type { Geography } from './geography';
export { ensureMap, importMap } from './importMap';
export { openGeography } from './openGeography';
export { mapRoutes } from './routes';
export { standInGeography } from './standInGeography';
