export * from './containsPoint';
export type { Outline } from './outline';
export * from './outlineProblem';
