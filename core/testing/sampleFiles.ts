import JSZip from 'jszip';

/** A number may come with the format that shows it. */
export type SampleCell = string | number | [number, string] | null;

const escape = (text: string) =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');
const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const relations = (targets: [type: string, path: string][]) =>
  `<Relationships>${targets
    .map(
      ([type, path], at) =>
        `<Relationship Id="r${at}" Type="${RELATION}/${type}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

/** An `.xlsx` file laid out as Excel writes it, whose first sheet is hidden. */
export function workbookOf(rows: SampleCell[][]): Promise<Uint8Array> {
  const strings: string[] = [];
  const formats = ['General'];
  const cellXml = (cell: SampleCell, column: number, row: number) => {
    const place = `r="${String.fromCharCode(65 + column)}${row}"`;
    if (cell === null) return '';
    if (typeof cell === 'string') return `<c ${place} t="s"><v>${strings.push(cell) - 1}</v></c>`;
    const [number, format] = typeof cell === 'number' ? [cell, 'General'] : cell;
    if (!formats.includes(format)) formats.push(format);
    return `<c ${place} s="${formats.indexOf(format)}"><v>${number}</v></c>`;
  };
  const rowsXml = rows.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, column, at + 1)).join('')}</row>`,
  );
  const codes = formats.map(
    (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${escape(code)}"/>`,
  );
  const styles = formats.map((_, at) => `<xf numFmtId="${164 + at}"/>`);
  return new JSZip()
    .file('_rels/.rels', relations([['officeDocument', 'xl/workbook.xml']]))
    .file(
      'xl/_rels/workbook.xml.rels',
      relations([
        ['worksheet', 'worksheets/sheet1.xml'],
        ['worksheet', 'worksheets/sheet2.xml'],
        ['sharedStrings', 'sharedStrings.xml'],
        ['styles', 'styles.xml'],
      ]),
    )
    .file(
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATION}"><sheets><sheet state="hidden" r:id="r0"/><sheet r:id="r1"/></sheets></workbook>`,
    )
    .file('xl/worksheets/sheet1.xml', '<worksheet><sheetData/></worksheet>')
    .file(
      'xl/worksheets/sheet2.xml',
      `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
    )
    .file(
      'xl/sharedStrings.xml',
      `<sst>${strings.map((text) => `<si><t>${escape(text)}</t></si>`).join('')}</sst>`,
    )
    .file(
      'xl/styles.xml',
      `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    )
    .generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
