export { cheapestGap } from './cheapestGap';
export { costOf, isBetter, type Cost } from './cost';
export type { Points, Problem, Travel } from './problem';
export { startSearch, type Search, type SearchOptions } from './search';
