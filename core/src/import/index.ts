export { shownText } from './cells/text';
export * from './columns/roles';
export { suggestMapping } from './columns/suggestMapping';
export { columnTitle, tableOf, type Table } from './columns/table';
export { readSheet } from './files/readSheet';
export {
  FileRefused,
  isNumberCell,
  requireFileSize,
  type Sheet,
  type SheetRow,
} from './files/sheet';
export * from './placeRows';
export * from './readStops';
