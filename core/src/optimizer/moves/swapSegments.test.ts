import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streetProblem, workspaceOf } from '../testing';
import { swapSegments } from './swapSegments';
import { keepsItsWord } from './testing';

const street = streetProblem([0, 10, 20, 30, 40, 50]);
const loop = { ...street, travel: (from, to) => 10 * ((to - from + 6) % 6) };

test('puts two stretches of a one-way loop in driving order', () => {
  const workspace = workspaceOf(loop, [3, 4, 1, 2, 5]);
  expect(swapSegments(workspace, 0)).toBe(true);
  expect(workspace.tour.order()).toEqual([1, 2, 3, 4, 5]);
});

test('leaves them when the swap would make a stop late', () => {
  const latest = [Infinity, Infinity, Infinity, 50, Infinity, Infinity, Infinity];
  const service = [0, 100, 0, 0, 0, 0, 0];
  const workspace = workspaceOf({ ...loop, latest, service }, [3, 4, 1, 2, 5]);
  workspace.setWarpRate(Infinity);
  expect(swapSegments(workspace, 0)).toBe(false);
});

test('lowers the score whenever it moves', () => {
  fc.assert(keepsItsWord(swapSegments), { seed: 1 });
});
