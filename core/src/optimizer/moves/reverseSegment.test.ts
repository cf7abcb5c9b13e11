import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planeProblem, workspaceOf } from '../testing';
import { reverseSegment } from './reverseSegment';
import { keepsItsWord } from './testing';

const square = planeProblem([
  [0, 0],
  [0, 100],
  [100, 100],
  [100, 0],
]);

test('uncrosses two legs', () => {
  const workspace = workspaceOf(square, [2, 1, 3]);
  expect(reverseSegment(workspace, 0)).toBe(true);
  expect(workspace.tour.order()).toEqual([1, 2, 3]);
});

test('does not drive a one-way street backwards', () => {
  const travel = (from, to) => (from === 1 && to === 2 ? 900 : square.travel(from, to));
  const workspace = workspaceOf({ ...square, travel }, [2, 1, 3]);
  reverseSegment(workspace, 0);
  expect(workspace.tour.order()).not.toEqual([1, 2, 3]);
});

test('lowers the score whenever it moves', () => {
  fc.assert(keepsItsWord(reverseSegment), { seed: 1 });
});
