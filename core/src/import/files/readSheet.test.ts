import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { workbookOf } from '../../../testing/sampleFiles';
import { tableOf } from '../columns/table';
import { readSheet } from './readSheet';
import { NO_RESULT } from './sheet';

const open = async (file, name = 'stops') =>
  tableOf(await readSheet(Buffer.from(await file), name));
const zipped = (zip) => zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });

async function withSheet(rows, after = '') {
  const zip = await JSZip.loadAsync(await workbookOf([]));
  const xml = `<worksheet><sheetData>${rows}</sheetData>${after}</worksheet>`;
  return zipped(zip.file('xl/worksheets/sheet2.xml', xml));
}
const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;

describe('workbooks', () => {
  it('reads the first visible sheet, with its row numbers', async () => {
    const { rows } = await open(workbookOf([['Address'], [], ['12 Elm St']]));
    expect(rows).toEqual([{ number: 3, cells: ['12 Elm St'] }]);
  });

  it.each([
    [text('A &amp; B &#128512;_x000D_'), 'A & B 😀\r'],
    ['<c t="inlineStr"><is><r><t>東</t></r><r><t>京</t></r><rPh><t>x</t></rPh></is></c>', '東京'],
    ['<c><f>A1</f></c>', NO_RESULT],
    ['<c t="str"><f>""</f><v></v></c>', undefined],
  ])('reads the cell %s', async (cell, expected) => {
    const { rows } = await open(withSheet(`<row>${text('12 Elm St')}${cell}</row>`));
    expect(rows[0].cells[1]).toBe(expected);
  });

  it.each([
    ['Exported on Friday', '12 Elm St'],
    ['', '12 Elm St'],
    ['1 Quay Rd', '1 Quay Rd'],
  ])(
    'takes the stops from behind a first sheet of "%s" only if it has none',
    async (cover, stop) => {
      const zip = await JSZip.loadAsync(await workbookOf([['Address'], ['12 Elm St']]));
      const tabs = await zip.file('xl/workbook.xml').async('text');
      zip.file('xl/workbook.xml', tabs.replace('state="hidden"', ''));
      zip.file('xl/worksheets/sheet1.xml', `<worksheet><row>${text(cover)}</row></worksheet>`);
      expect((await open(zipped(zip))).rows.map(({ cells }) => cells)).toEqual([[stop]]);
    },
  );

  it('gives a merged cell to each of its rows', async () => {
    const rows = [text('1 Elm St') + text('9-11'), text('2 Elm St'), text('3 Elm St')];
    const xml = rows.map((cells) => `<row>${cells}</row>`).join('');
    const table = await open(withSheet(xml, '<mergeCells><mergeCell ref="B1:B2"/></mergeCells>'));
    expect(table.rows.map(({ cells }) => cells[1])).toEqual(['9-11', '9-11', undefined]);
  });
});

describe('text', () => {
  it.each(['utf8', 'latin1'])('decodes %s whose first accent comes late', async (encoding) => {
    const list = `Address\n${'12 Elm Street\n'.repeat(1500)}4 Mühle Road`;
    expect((await open(Buffer.from(list, encoding))).rows.at(-1).cells).toEqual(['4 Mühle Road']);
  });

  it('decodes UTF-8 with one accent among English notes', async () => {
    const list = `Address\nCafé\n${'Leave it at the side of the house and ring the bell\n'.repeat(9)}`;
    expect((await open(list)).rows[0].cells).toEqual(['Café']);
  });

  it.each([0, 1, 2])('decodes a long run of UTF-8 symbols (%i)', async (shift) => {
    const cell = `é${'x'.repeat(shift)}${'€'.repeat(500)}`;
    expect((await open(`Address\n${cell}`)).rows[0].cells).toEqual([cell]);
  });

  const savedAs = (encoding, cells) =>
    createSinglebyteEncoder(encoding)(`Name;Address\r\n${cells.join(';')}`);
  const NOT_WESTERN = [
    ['windows-1250', 'Michał Wąsik', 'Długa 4, Łódź'],
    ['windows-1250', 'Jiří Dvořák', 'Náměstí Míru 7'],
    ['windows-1250', 'Szőke Ernő', 'Petőfi utca 3, Győr'],
    ['windows-1251', 'Иван Петров', 'улица Ленина 5'],
    ['windows-1253', 'Νίκος Παππάς', 'Ερμού 12, Αθήνα'],
    ['windows-1254', 'Ayşe Yılmaz', 'Bağdat Caddesi 9'],
    ['windows-1257', 'Jānis Bērziņš', 'Raiņa bulvāris 2'],
  ];

  it.each(NOT_WESTERN)('offers the letters of %s for checking: %s', async (encoding, ...cells) => {
    const { rows, doubtfulWords } = await open(savedAs(encoding, cells));
    expect(doubtfulWords.length).toBeGreaterThan(1);
    for (const word of doubtfulWords) expect(rows[0].cells.join(';')).toContain(word);
  });

  it('has no doubt about plain ASCII', async () =>
    expect((await open('Address\n12 Elm St')).doubtfulWords).toEqual([]));

  it.each(NOT_WESTERN)(
    'reads the same list without doubt in Unicode, not %s',
    async (_, ...cells) => {
      const list = `Name;Address\r\n${cells.join(';')}`;
      for (const file of [list, `\ufeff${list}`, Buffer.from(`\ufeff${list}`, 'utf16le')]) {
        expect(await open(file)).toMatchObject({ rows: [{ cells }], doubtfulWords: [] });
      }
    },
  );

  it.each([
    ['Søren García', '4 Rue François, 2ème'],
    ['Peña Simões', 'Calle Ibáñez 3ºdcha'],
    ['Guðrún Þórsdóttir', 'Mýrargata 2, Reykjavík'],
    ['Tomáš Özçelik', 'Größe Straße 1'],
    ['O’Brien £5, 12 cm³', '9½ Elm St'],
  ])('reads %s in Windows-1252', async (...cells) =>
    expect((await open(savedAs('windows-1252', cells))).rows[0].cells).toEqual(cells),
  );

  it("numbers rows as a spreadsheet does, after sep= and a cell's line break", async () => {
    const { rows } = await open('sep=;\nAddress;Notes\n1 Elm St;"a\nb"\n\n2 Elm St;');
    expect(rows.map(({ number }) => number)).toEqual([2, 4]);
  });

  it('takes 2,000 rows under a header', async () =>
    expect((await open(`Address\n${'1 Elm St\n'.repeat(2000)}`)).rows).toHaveLength(2000));
});

it.each([
  ['2,000 rows', () => open(`Address\n${'1 Elm St\n'.repeat(2001)}`)],
  ['5 MB', () => open(' '.repeat(5 * 1024 * 1024 + 1))],
  ['20 MB', () => open(withSheet(' '.repeat(21 * 1024 * 1024)))],
  ['256 columns', () => open(withSheet('<row><c r="XFD1"><v>1</v></c></row>'))],
  ['.xls', () => open([0xd0, 0xcf, 0x11, 0xe0])],
  ['.numbers', () => open(zipped(new JSZip().file('Index/Document.iwa', '')))],
  ['PDF', () => open('%PDF-1.7')],
  ['not a table', () => open('<html><body>Sign in</body></html>')],
  ['damaged', async () => open((await workbookOf([['1 Elm St']])).slice(0, 500))],
  ['damaged', () => open(withSheet('<row><c></row>'))],
  ['Row 2 has a quotation mark', () => open('Address\n"1 Elm St\n2 Elm St')],
  ['no rows', () => open('Address,Notes\n')],
])('refuses a file, naming "%s"', (cause, attempt) => expect(attempt()).rejects.toThrow(cause));
