import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearestFinder } from './nearest';

test('finds the same distances as sorting every point', () => {
  const coordinate = fc.integer({ min: -50, max: 50 });
  const places = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(places, fc.integer({ min: 1, max: 8 }), (all, count) => {
    const points = { x: all.map(([x]) => x), y: all.map(([, y]) => y) };
    const away = (other) => (all[other][0] - all[0][0]) ** 2 + (all[other][1] - all[0][1]) ** 2;
    const sorted = [...all.keys()]
      .slice(1)
      .map(away)
      .sort((a, b) => a - b);
    expect(nearestFinder(points, all.length)(0, count).map(away)).toEqual(sorted.slice(0, count));
  });
  fc.assert(property, { seed: 1 });
});
