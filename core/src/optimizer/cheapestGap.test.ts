import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cheapestGap } from './cheapestGap';
import { costOf, isBetter } from './cost';
import { anyOrdered, streetProblem } from './testing';

test('no other gap costs less', () => {
  const property = fc.property(anyOrdered(1, 15), ({ problem, order: [stop, ...order] }) => {
    const costAt = (gap) => costOf(problem, order.toSpliced(gap, 0, stop));
    const chosen = costAt(cheapestGap(problem, order, stop));
    for (let gap = 0; gap <= order.length; gap++) expect(isBetter(costAt(gap), chosen)).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a second parcel joins the first, although the way back passes the door too', () => {
  const problem = streetProblem([0, 100, 200, 300, 100]);
  expect(cheapestGap(problem, [1, 2, 3], 4)).toBeLessThanOrEqual(1);
});
