import { expect, it } from 'vitest';
import { compileAtlas } from './atlas';

const node = (id, lat, lon, tags) => ({ type: 'node', id, lat, lon, tags });
const way = (id, refs, tags) => ({ type: 'way', id, refs, tags });
const relation = (id, type, refs, tags) => {
  return { type: 'relation', id, members: refs.map((ref) => ({ type, ref, role: '' })), tags };
};
const house = (number, more) => ({ 'addr:housenumber': number, 'addr:street': 'Quay', ...more });

const extract = [
  { bbox: { left: 0, right: 1e9, bottom: 51e9, top: 52e9 } },
  ...[node(1, 51, 0), node(2, 51, 0.02), node(3, 51.02, 0.02), node(4, 51.02, 0)],
  node(5, 51.01, 0.03, house('5', { 'addr:country': 'GB' })),
  node(6, 51.01, 0.035, { place: 'village', name: 'Outside' }),
  node(7, 51.01, 0.01, { 'addr:housenumber': '7', 'addr:place': 'Green' }),
  node(8, 51.01, 0.011, { 'addr:housenumber': '8' }),
  node(9, -33, 151, house('9')),
  way(1, [1, 2, 3], { highway: 'primary', name: 'Quay', 'name:cy': 'Cei' }),
  way(2, [3, 4, 1]),
  way(3, [1, 2, 3, 4, 1], house('3')),
  way(4, [1, 2, 3, 4, 1]),
  way(5, [404, 405], house('cut off')),
  relation(1, 'way', [1, 2], { boundary: 'administrative', admin_level: '8', name: 'Inside' }),
  relation(2, 'way', [4], { type: 'multipolygon', ...house('4') }),
  relation(3, 'node', [8], { type: 'associatedStreet', name: 'Quay' }),
];

it('finds houses however they are mapped, each in its town, and leaves out strays', async () => {
  const { records } = await compileAtlas(() => [extract]);
  const found = records.flatMap(({ street, houses }) =>
    houses.map(([number]) => `${number} ${street.names[0]}, ${street.town}`),
  );
  expect(found.sort()).toEqual([
    '3 Quay, Inside',
    '4 Quay, Inside',
    '5 Quay, Outside',
    '7 Green, Inside',
    '8 Quay, Inside',
  ]);
  expect(records.flatMap(({ houses }) => houses)).toContainEqual(['3', 51.01, 0.01, '']);
  expect(records.flatMap(({ street }) => street.names)).toContain('Cei');
});

it('takes the driving side from the country', async () => {
  expect((await compileAtlas(() => [extract])).facts.driveOn).toBe('left');
});

it('draws no road for a misspelt kind, even one that every object has as a property', async () => {
  const { lines } = await compileAtlas(() => [
    extract,
    [way(6, [1, 3], { highway: 'constructor' })],
  ]);
  expect(lines.map(({ kind }) => kind)).toEqual(['major']);
});

it('refuses an extract with no streets, or out of order', async () => {
  await expect(compileAtlas(() => [[node(1, 0, 0)]])).rejects.toThrow('no streets');
  await expect(compileAtlas(() => [[node(2, 0, 0), node(1, 0, 0)]])).rejects.toThrow('order');
});
