import { expect, test } from 'vitest';
import { costOf, isBetter } from './cost';
import { streetProblem } from './testing';

test('counts driving, jobs, waiting, the end leg and ten times the lateness', () => {
  const problem = streetProblem([0, 100, 300], {
    service: [0, 60, 60, 0],
    earliest: [0, 400, 0, 0],
    latest: [Infinity, Infinity, 600, Infinity],
  });
  expect(costOf(problem, [1, 2])).toMatchObject({
    lateStops: 1,
    driving: 600,
    finish: 1020,
    total: 1620,
  });
});

test('ranks by late stops, then total, then driving, then scatter', () => {
  const cost = (lateStops, total, driving, scatter) => ({ lateStops, total, driving, scatter });
  expect(isBetter(cost(0, 9, 9, 9), cost(1, 1, 1, 1))).toBe(true);
  expect(isBetter(cost(1, 1, 9, 9), cost(1, 2, 1, 1))).toBe(true);
  expect(isBetter(cost(1, 1, 1, 9), cost(1, 1, 2, 1))).toBe(true);
  expect(isBetter(cost(1, 1, 1, 1), cost(1, 1, 1, 2))).toBe(true);
  expect(isBetter(cost(1, 1, 1, 1), cost(1, 1, 1, 1))).toBe(false);
});
