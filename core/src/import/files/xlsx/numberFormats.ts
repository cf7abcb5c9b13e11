import SSF from 'ssf';
import type { NumberCell } from '../sheet';
import { findElements, type Attributes } from './xml';

export type NumberFormat = Omit<NumberCell, 'number'>;

export const GENERAL: NumberFormat = { format: 'General', isTime: false };

/** Each cell style's number format, by the style's index. */
export function readNumberFormats(stylesXml: string): NumberFormat[] {
  const codes: Attributes = { ...SSF.get_table() };
  for (const { numFmtId, formatCode } of findElements(stylesXml, 'numFmt', 'numFmts')) {
    codes[Number(numFmtId)] = formatCode;
  }
  return findElements(stylesXml, 'xf', 'cellXfs').map(({ numFmtId }) => {
    const format = codes[Number(numFmtId)];
    return format ? { format, isTime: SSF.is_date(format) } : GENERAL;
  });
}
