export * from './columns/roles';
export { readSheet } from './file/readSheet';
export { FileRefusal, requireSmallFile } from './limits';
export * from './readRows';
export { columnLetters, isNumberCell, shownText, type Cell, type Sheet } from './sheet';
export * from './table';
