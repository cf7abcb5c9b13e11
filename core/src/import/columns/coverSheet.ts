import { parseCoordinates } from '../../route';
import { shownText } from '../cells/text';
import { MAX_TITLE_ROWS, type Sheet } from '../files/sheet';
import { addressLikeness } from './contents';
import { countHeadings } from './headings';

const topTexts = ({ rows }: Sheet) =>
  rows.slice(0, MAX_TITLE_ROWS + 1).map(({ cells }) => cells.map(shownText).filter(Boolean));

export const mayListStops = (sheet: Sheet) =>
  topTexts(sheet).some(
    (texts) =>
      countHeadings(texts) > 0 ||
      texts.some((text) => addressLikeness(text) > 0 || parseCoordinates(text)),
  );

/** Empty, or a few lines of notes such as an export puts before its data. */
export const isCoverSheet = (sheet: Sheet) =>
  sheet.rows.length <= MAX_TITLE_ROWS &&
  topTexts(sheet).every((texts) => texts.length <= 1) &&
  !mayListStops(sheet);
