import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streetProblem, workspaceOf } from '../testing';
import { flipSegment } from './flipSegment';
import { keepsItsWord } from './testing';

test('moves a segment and turns it round in one step', () => {
  const workspace = workspaceOf(streetProblem([0, 10, 20, 30, 40, 50]), [4, 3, 1, 2, 5]);
  expect(flipSegment(workspace, 0)).toBe(true);
  expect(workspace.tour.driving).toBe(100);
});

test('lowers the score whenever it moves', () => {
  fc.assert(keepsItsWord(flipSegment), { seed: 1 });
});
