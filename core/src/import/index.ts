export { shownText } from './cells/text';
export * from './columns/roles';
export { suggestMapping } from './columns/suggestMapping';
export { tableOf, type Table } from './columns/table';
export { readSheet } from './files/readSheet';
export { columnLetters, FileRefused, requireFileSize, type Sheet } from './files/sheet';
export * from './placeRows';
export * from './readStops';
