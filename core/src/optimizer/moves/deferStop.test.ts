import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streetProblem, workspaceOf } from '../testing';
import { deferStop } from './deferStop';
import { keepsItsWord } from './testing';

test('puts off a long job that makes a later stop late', () => {
  const service = [0, 600, 0, 0, 0];
  const latest = [Infinity, Infinity, Infinity, 100, Infinity];
  const workspace = workspaceOf(streetProblem([0, 10, 20, 30], { service, latest }));
  workspace.setWarpRate(Infinity);
  expect(deferStop(workspace, 3)).toBe(true);
  expect(workspace.timetable.missedPositions()).toEqual([]);
});

test('lowers the score whenever it moves', () => {
  fc.assert(keepsItsWord(deferStop), { seed: 1 });
});
