export { RouteMap } from './RouteMap';
export { routePins } from './routePins';
export type { MapHandle, MapPin } from './types';
