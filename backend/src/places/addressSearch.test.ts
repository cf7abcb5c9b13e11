import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { standInGeography } from '../maps';

/** Rows of `[street, numbers, town, postcode]`, a street every kilometre. */
function townOf(rows) {
  let id = 0;
  const nodes = rows.flatMap(([street, numbers, town, postcode], row) =>
    numbers.map((number, i) => ({
      type: 'node',
      id: ++id,
      lat: 47 + row * 0.01,
      lon: 9 + i * 0.002,
      tags: {
        'addr:street': street,
        'addr:housenumber': number,
        'addr:city': town,
        'addr:postcode': postcode,
      },
    })),
  );
  const road = { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'residential' } };
  return standInGeography(() => [...nodes, road]);
}

const american = townOf([
  ['199th Street', ['100-33', '89-91', '115-3', '104-05A'], 'Hollis', '11423'],
  ['115th Road', ['12'], 'Hollis', '11423'],
  ['West 10th Avenue', ['388', '#101-1401', '20-24', '7 1/2'], 'Hollis', '11423'],
  ['Saint Marks Place', ['5'], 'Hollis', '11423'],
  ['Francis Lewis Boulevard', ['40', '41'], 'Hollis', '11423'],
  ['McLaughlin Avenue', ['9'], 'Hollis', '11423'],
  ['Vine Street', ['3'], 'Hollis', '11423'],
  ['Park Road', ['1'], 'Hollis', '11423'],
  ['Park Road North', ['2'], 'Hollis', '11423'],
  ['Main Street', ['12', '14'], 'Hollis', '11423'],
  ['Main St', ['12', '16'], 'Elmont', '11003'],
]);

const german = townOf([
  ['Fürst-Franz-Josef-Straße', ['11'], 'Vaduz', '9490'],
  ['Im Rösle', ['12', '12a', '36;38', '39A/B'], 'Vaduz', '9490'],
  ['Dorfstrasse', ['3', '41'], 'Vaduz', '9490'],
  ['Landstrasse', ['10'], 'Vaduz', '9490'],
  ['Landstrasse', ['20'], 'Schaan', '9494'],
  ['Schaanerstrasse', ['10'], 'Vaduz', '9490'],
]);

const cases = (map, table) =>
  Object.entries(table).flatMap(([want, queries]) => queries.map((q) => [q, want, map]));

describe('search', () => {
  it.each([
    ...cases(american, {
      '100-33 199th Street': [
        '100-33 19',
        '100-33 199t',
        '10033 199 st',
        '100 33 199TH ST.',
        '199th Street 100-33',
        '100–33 199th St Apt 4B, Hollis, NY 11423-1234, USA',
        'Jo Bloggs, 100-33 199th St, 2nd floor',
      ],
      '115-3 199th Street': ['115-03 199th St', '11503 199th St'],
      '104-05A 199th Street': ['104-5a 199th St'],
      '388 West 10th Avenue': [
        '388 W. Tenth Ave',
        '388 10th Ave W',
        '388 10th',
        '388 West 10th Aveune',
        '12-388 W 10th Ave',
        '#388 W 10th Ave',
      ],
      '1401 West 10th Avenue': ['1401 w 10 av'],
      '22 West 10th Avenue': ['22 W 10th Ave'],
      '7 1/2 West 10th Avenue': ['7½ W 10th Ave'],
      '5 Saint Marks Place': ["5 St. Mark's Pl"],
      '40 Francis Lewis Boulevard': ['40 fr', '40 Franics Lewis Blvd', '40 lewis'],
      '9 McLaughlin Avenue': ['9 Mc Laughlin Ave'],
    }),
    ...cases(german, {
      'Fürst-Franz-Josef-Straße 11': ['Fuerst Franz Josef Strasse 11', 'FURST-FRANZ-JOSEF-STR.11'],
      'Dorfstrasse 3': [
        'Dorf Str. 3',
        '3 Dorfstraße',
        'Dorfstrsase 3',
        'Dorfstrasse 3/2',
        'Dorfstr Nr. 3',
      ],
      'Im Rösle 12a': ['Im Roesle 12 A', '9490 Vaduz, Im Rösle 12a'],
      'Im Rösle 38': ['Im Rösle 38'],
      'Im Rösle 39b': ['Im Rösle 39 b'],
    }),
  ])('reads "%s" as %s', async (query, want, map) => {
    const [first] = await map.search(query);
    expect([first?.address.split(',')[0], first?.precision]).toEqual([want, 'address']);
  });

  it.each([
    ...cases(american, { no: ['89 199th St', '12 115th Drive', '388 East 10th Avenue'] }),
    ...cases(american, { no: ['7 W 10th Ave', '3 Vine Avenue', '12 Harbor Main Loop'] }),
    ...cases(german, { no: ['Dorfstrasse 4', 'Im Rösle 12b', 'Im Rösle 37', 'Okapiring 12'] }),
  ])('offers no house for "%s"', async (query, _, map) => {
    const places = await map.search(query);
    expect(places.filter(({ precision }) => precision === 'address')).toEqual([]);
  });

  it('puts a missing house by its nearest number, under the street name alone', async () => {
    const [[missing], [neighbour]] = [
      await german.search('Dorfstrasse 43'),
      await german.search('Dorfstrasse 41'),
    ];
    expect(missing).toEqual({ ...neighbour, address: 'Dorfstrasse, Vaduz', precision: 'street' });
  });

  it('puts a missing house on the part of a long street whose numbers come closest', async () => {
    const boulevard = townOf([
      ['Springfield Boulevard', ['93-04', '94-50'], 'Queens Village', '11428'],
      ['Springfield Boulevard', ['115-08', '116-31'], 'Cambria Heights', '11411'],
    ]);
    const townFor = async (query, near) => (await boulevard.search(query, near))[0].address;
    expect(await townFor('115-20 Springfield Blvd', { lat: 47, lon: 9 })).toContain('Cambria');
    expect(await townFor('93-20 Springfield Blvd', { lat: 47.01, lon: 9 })).toContain('Village');
  });

  it('puts the nearer of two equal matches first', async () => {
    const [hollis, elmont] = await american.search('12 Main St', { lat: 47, lon: 9 });
    expect(await american.search('12 Main St', { lat: 47.11, lon: 9 })).toEqual([elmont, hollis]);
    expect(hollis.address).toBe('12 Main Street, Hollis 11423');
  });

  it('answers any text, and only with numbers that were typed', async () => {
    const words = fc.constantFrom(
      ...'12 3 a - , # / Im Rösle Dorfstr Apt th 9490 \0 % 😀'.split(' '),
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(words).map((w) => w.join(' ')),
    );
    const property = fc.asyncProperty(text, async (query) => {
      for (const { address, precision } of await german.search(query)) {
        if (precision === 'address') expect(query).toContain(/\d+/.exec(address)[0]);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('geocode', () => {
  it.each([
    ['12 Main St, Elmont', '12 Main St, Elmont 11003'],
    ['12 Main St 11423', '12 Main Street, Hollis 11423'],
    ['12 Main Street, Elmnot', '12 Main St, Elmont 11003'],
    ['16 Main Street', '16 Main St, Elmont 11003'],
    ['40 Francis Lweis Blvd, Jamaica, NY 11423', '40 Francis Lewis Boulevard, Hollis 11423'],
  ])('is sure of "%s"', async (query, address) => {
    const [place] = await american.geocode([query]);
    expect(place).toMatchObject({ address, precision: 'address' });
    expect(place.ambiguous).toBeUndefined();
  });

  it.each([
    ['12 Main Street', 'is in two towns'],
    ['3 Pine Street', 'is one letter from another short name'],
    ['2 Park Road', 'is only on a street with a longer name'],
    ['40 Fran', 'is barely begun'],
    ['3 Vine Street, Boston', 'names a town off the map'],
    ['3 Vine Street 90210', 'has a postcode off the map'],
    ['3 Vine Street, Elmont', 'names the wrong town'],
  ])('flags "%s", which %s', async (query) => {
    expect((await american.geocode([query]))[0].ambiguous).toBe(true);
  });

  it('stays in the named town when only another has the number', async () => {
    const places = await german.geocode(['Landstrasse 10, Schaan', 'Landstrasse 10, 9494', '']);
    const street = { address: 'Landstrasse, Schaan', precision: 'street' };
    expect(places).toMatchObject([street, street, null]);
  });
});
