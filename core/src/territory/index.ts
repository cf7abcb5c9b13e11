export * from './containsPoint';
export { addCorner, type Outline } from './outline';
export * from './outlineProblem';
