import { expect, test } from 'vitest';
import { streetProblem } from './testing';
import { withoutIdleDeadlines } from './windows';

const deadlinesKept = (latest) => {
  const problem = streetProblem([0, 10, 20, 30], { latest: [Infinity, ...latest, Infinity] });
  return [...withoutIdleDeadlines(problem, [1, 2, 3]).latest].slice(1, -1);
};

test('drops a deadline that leaves time for the whole round', () => {
  expect(deadlinesKept([50, 1000, Infinity])).toEqual([50, Infinity, Infinity]);
});

test('keeps a late deadline when earlier ones can hold the driver up until near it', () => {
  expect(deadlinesKept([240, 80, 160])).toEqual([240, 80, 160]);
});
