export { cheapestGap } from './cheapestGap';
export { costOf, isBetter, type Cost } from './cost';
export { nearestFinder } from './nearest';
export { ALL_PAIRS_LIMIT, NEAREST_PRICED } from './neighbours';
export type { Points, Problem, Travel } from './problem';
export { DEFAULT_LIMIT_MS, SLICE_MS, startSearch, type Search, type SearchOptions } from './search';
