import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { workbookOf } from '../../testing/sampleFiles';
import { stopDetailsSchema } from '../model';
import { FileRefused, readSheet, readStops, suggestMapping, tableOf } from '.';

const SEED = { seed: 5, numRuns: 150 };

async function read(file, startTime = 480) {
  const table = tableOf(await readSheet(Buffer.from(file), 'stops'));
  return readStops(table, suggestMapping(table), { startTime, timeZone: 'UTC' });
}
const outcomes = async (file) => (await read(file)).map((row) => row.problem ?? row.address);

describe('finding the address', () => {
  it.each([
    [
      'a title that gives the depot',
      'Depot,1 Quay Road\n\nName,Address\nAnn,12 Elm St',
      '12 Elm St',
    ],
    ['one column with commas', 'Address\n12 Elm St, Queens, NY', '12 Elm St, Queens, NY'],
    ['no header and no quotes', '12 Elm St, Queens, NY', '12 Elm St, Queens, NY'],
    ['no header under a title', 'Friday\n\n12 Elm St', '12 Elm St'],
    ['no header and several columns', 'Order 1,12 Elm St,Queens,11428', '12 Elm St, Queens, 11428'],
    ['a label that is also a heading', 'Customer,12 Elm St', '12 Elm St'],
    ['headings that we do not know', 'Kto;Gdzie\nAnn;12 Elm St', '12 Elm St'],
    ['a space before a quote', 'Name, Address\nAnn, "12 Elm St, Queens"', '12 Elm St, Queens'],
    ['a number after the street', 'Straße;Nr.;PLZ;Ort\nAuweg;4;9490;Vaduz', 'Auweg 4, 9490, Vaduz'],
    ['a row count before it', 'No.,Address\n1,12 Elm St', '12 Elm St'],
    ['a house number column', 'House No,Street\n12,5th Avenue', '12 5th Avenue'],
    ['a repeated header', 'Name,Address\nAnn,12 Elm St\nName,Address', '12 Elm St'],
    ['a billing address', 'Address (Billing),Address (Shipping)\n1 Quay Rd,12 Elm St', '12 Elm St'],
    [
      'a pickup address',
      'Pickup Address,Pickup Zip,Address\n1 Quay Rd,10001,12 Elm St',
      '12 Elm St',
    ],
    [
      "the customer's own address",
      'Customer Address,Unit,City,Delivery Address,Delivery City\n1 Quay Rd,4,Troy,12 Elm St,Rye',
      '12 Elm St, Rye',
    ],
    ['a town alone', 'Address,City\n,Queens', 'empty address'],
  ])('reads a file with %s', async (_kind, file, address) =>
    expect(await outcomes(file)).toEqual([address]),
  );
});

describe('rows that fail', () => {
  it.each([
    ['Address,Label,Notes\n12 Elm St, Apt 2,Ann,', 'More cells than the header'],
    ['Address,Lat,Lon\n12 Elm St,40.7,', 'Lat (B2): "40.7" has no longitude'],
    ['Address,From,To\n12 Elm St,14:00,09:00', 'To (C2): "09:00" doesn\'t end'],
    ['Address,From,To\n12 Elm St,9-11,12:00', 'To (C2): "12:00" disagrees'],
    ['Address,From,To\n12 Elm St,1/6/27 9:00,1/8/27 12:00', 'on another day'],
    ['Address,Time\n12 Elm St,14:00', 'could be a start or an end'],
    [`Address,Notes\n12 Elm St,${'x'.repeat(501)}`, 'is over 500 characters'],
  ])('names the cause in %j', async (file, cause) =>
    expect(await outcomes(file)).toEqual([expect.stringContaining(cause)]),
  );
});

it.each([
  ['23:45,00:30', 1410, [1425, 1470]],
  ['22:00,00:00', 480, [1320, 1440]],
  ['1/6/27 22:00,1/7/27 02:00', 480, [1320, 1560]],
])('puts the window %s on its day', async (window, start, [windowStart, windowEnd]) => {
  const [row] = await read(`Address,From,To\n12 Elm St,${window}`, start);
  expect(row).toMatchObject({ details: { windowStart, windowEnd } });
  expect(row.problem).toBeUndefined();
});

const LIST = [
  ['Name', 'Address', 'Zip', 'Window start', 'Window end', 'Time per job', 'Notes'],
  ['Café Müller', '12 Elm St, Apt 2', '02134', '9:00', '11:30', '5', 'Ring; say "hi"\nthen wait'],
  ['Bäckerei Süd', 'Mühlestraße 4', '9490', '', '2pm', '', 'Hintertür, bitte läuten'],
];

it('reads a list the same however it was saved', async () => {
  const unnumbered = (rows) => rows.map((row) => ({ ...row, row: 0 }));
  const expected = unnumbered(await read(Papa.unparse(LIST)));
  expect(expected[0].address).toBe('12 Elm St, Apt 2, 02134');
  const ways = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    title: fc.constantFrom([], [['Stops, Friday']], [['Route', '7'], ['']]),
    shout: fc.boolean(),
    encode: fc.constantFrom(
      (text) => Buffer.from(text),
      (text) => Buffer.from(`\ufeff${text}`),
      (text) => Buffer.from(text, 'latin1'),
      (text) => Buffer.from(text, 'utf16le'),
      (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    ),
  });
  await fc.assert(
    fc.asyncProperty(ways, async ({ title, shout, encode, ...dialect }) => {
      const header = LIST[0].map((name) => (shout ? name.toUpperCase() : name));
      const text = Papa.unparse([...title, header, LIST[1], ['', ''], LIST[2]], dialect);
      expect(unnumbered(await read(encode(text)))).toEqual(expected);
    }),
    SEED,
  );
});

describe('fuzzing', () => {
  async function expectSoundOrRefused(file) {
    const rows = await read(file).catch((error) => {
      expect(error).toBeInstanceOf(FileRefused);
      return [];
    });
    for (const { details, problem } of rows) {
      if (!problem) expect(stopDetailsSchema.partial().safeParse(details).error).toBeUndefined();
    }
  }

  it.each([
    ['text file', async () => Buffer.from(Papa.unparse(LIST))],
    ['workbook', () => workbookOf(LIST)],
  ])('reads or refuses a %s with changed bytes', async (_kind, make) => {
    const whole = await make();
    const changes = fc.array(fc.tuple(fc.nat(whole.length - 1), fc.nat(255)), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(changes, (edits) => {
        const bytes = Uint8Array.from(whole);
        for (const [at, byte] of edits) bytes[at] = byte;
        return expectSoundOrRefused(bytes);
      }),
      SEED,
    );
  });

  it('reads or fails any cells', async () => {
    const piece = fc.constantFrom(
      ...'0 1 9 12 24 59 : . , - / am pm h e T Z by 2027-01-06'.split(' '),
      ' ',
    );
    const cell = fc.oneof(
      fc.string({ unit: piece, maxLength: 6 }),
      fc.tuple(fc.double({ noNaN: true }), fc.constantFrom('General', 'h:mm', '0.00', '[h', '?/?')),
    );
    const header = [...LIST[0], 'Window', 'Lat', 'Lon', 'Phone'];
    const row = fc
      .tuple(fc.nat(header.length - 1), cell)
      .map(([column, value]) =>
        header.map((name, at) => (at === column ? value : name === 'Address' ? '12 Elm St' : null)),
      );
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 100, maxLength: 100 }), async (rows) =>
        expectSoundOrRefused(await workbookOf([header, ...rows])),
      ),
      { ...SEED, numRuns: 30 },
    );
  });
});
