import { isDateFormat, isValidFormat } from 'numfmt';
import type { NumberCell } from '../../sheet';
import { findElements } from './xml';

export type NumberFormat = Omit<NumberCell, 'number'>;

/** The formats that a workbook names by number alone (ECMA-376, 18.8.30) and that affect a stop. */
const BUILT_IN: Record<string, string> = {
  2: '0.00',
  9: '0%',
  10: '0.00%',
  14: 'yyyy-mm-dd',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'yyyy-mm-dd h:mm',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
};

/** Each cell style's number format, by the style's index. */
export function readNumberFormats(stylesXml: string): NumberFormat[] {
  const codes = { ...BUILT_IN };
  for (const { numFmtId = '', formatCode = '' } of findElements(stylesXml, 'numFmt', 'numFmts')) {
    codes[Number(numFmtId)] = formatCode;
  }
  return findElements(stylesXml, 'xf', 'cellXfs').map(({ numFmtId }) => {
    const format = codes[Number(numFmtId)];
    // General would show a long phone number as 1.7E+10.
    if (!format || /^(general|@)$/i.test(format) || !isValidFormat(format)) return {};
    return { format, isTime: isDateFormat(format) };
  });
}
