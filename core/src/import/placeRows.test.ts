import { expect, it, vi } from 'vitest';
import { draftsOf, fixRow, NOT_CHECKED, placeRows } from './placeRows';

const HOUSE = { address: '12 Elm Street, Rye', lat: 40, lon: -73, precision: 'address' };
const rowAt = (address, more = {}) => ({ row: 2, address, unit: '', details: {}, ...more });

it('accepts only a sure house, and looks up no row that has a point', async () => {
  const answers = [HOUSE, { ...HOUSE, precision: 'street' }, { ...HOUSE, ambiguous: true }, null];
  const geocode = vi.fn(async () => answers);
  const rows = [
    rowAt('Gate', { point: { lat: 1, lon: 2 } }),
    ...answers.map(() => rowAt('12 Elm St #4')),
  ];
  const placed = await placeRows(rows, geocode, () => {});
  expect(geocode.mock.calls).toEqual([[Array(4).fill('12 Elm St #4')]]);
  expect(draftsOf(placed)).toMatchObject([
    { address: 'Gate', lat: 1 },
    { address: '12 Elm St #4', lat: 40 },
  ]);
});

it('keeps what was found when the signal goes, and retries only the rest', async () => {
  const found = async (addresses) => addresses.map(() => HOUSE);
  const geocode = vi.fn(found).mockImplementationOnce(found).mockRejectedValueOnce(new Error());
  const rows = Array.from({ length: 130 }, () => rowAt('12 Elm St'));
  const partly = await placeRows(rows, geocode, () => {});
  expect(partly.filter(({ problem }) => problem === NOT_CHECKED)).toHaveLength(30);
  expect(draftsOf(await placeRows(partly, geocode, () => {}))).toHaveLength(130);
  expect(geocode.mock.lastCall[0]).toHaveLength(30);
});

it('never brings back a row that the driver skipped', async () => {
  const unchecked = { problem: NOT_CHECKED };
  const rows = [rowAt('1 Elm St', { ...unchecked, skipped: true }), rowAt('2 Elm St', unchecked)];
  const placed = await placeRows(
    rows,
    async (addresses) => addresses.map(() => HOUSE),
    () => {},
  );
  expect(draftsOf(placed)).toMatchObject([{ address: '2 Elm St' }]);
});

it.each([
  [rowAt('12 Elk St Apt 4B'), HOUSE, '12 Elm Street, Rye, Apt 4B'],
  [rowAt('12 Elk St, Rear', { unit: 'Rear' }), HOUSE, '12 Elm Street, Rye, Rear'],
  [rowAt('99 Elm St'), { ...HOUSE, address: 'Elm Street', precision: 'street' }, '99 Elm St'],
])('keeps what the map lacks when %j is fixed', (row, place, address) =>
  expect(fixRow(row, place).address).toBe(address),
);
