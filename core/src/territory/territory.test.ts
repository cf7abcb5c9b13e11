import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addCorner, containsPoint, outlineProblem } from '.';

const outline = (text) => text.split(' ').map((corner) => corner.split(',').map(Number));
const L_SHAPE = outline('0,0 4,0 4,2 2,2 2,4 0,4');

it('counts edges and corners as inside, and a notch as outside', () => {
  const halves = fc.integer({ min: -2, max: 10 }).map((n) => n / 2);
  fc.assert(
    fc.property(halves, halves, (lon, lat) => {
      const inSquare = lon >= 0 && lon <= 4 && lat >= 0 && lat <= 4;
      const inside = inSquare && (lon <= 2 || lat <= 2);
      expect(containsPoint({ polygon: L_SHAPE }, { lat, lon })).toBe(inside);
    }),
    { seed: 3, numRuns: 400 },
  );
});

it('refuses too few corners and crossing edges', () => {
  expect(outlineProblem(L_SHAPE)).toBeNull();
  expect(outlineProblem(outline('0,0 1,1'))).toMatch(/at least 3/);
  expect(outlineProblem(outline('0,0 2,2 2,0 0,2'))).toMatch(/cross/);
});

it('ignores a repeated tap, and corners past 200', () => {
  const full = Array.from({ length: 200 }, (_, n) => [n / 10, n % 2]);
  expect(addCorner(L_SHAPE, [0, 4])).toBe(L_SHAPE);
  expect(addCorner(full, [50, 50])).toBe(full);
  expect(addCorner(full.slice(1), [50, 50])).toHaveLength(200);
});
