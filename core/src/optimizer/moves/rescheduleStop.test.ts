import fc from 'fast-check';
import { expect, test } from 'vitest';
import { streetProblem, workspaceOf } from '../testing';
import { rescheduleStop } from './rescheduleStop';
import { keepsItsWord } from './testing';

const service = [0, 100, 100, 100, 0];

test('brings a late stop forward, although that is a detour', () => {
  const latest = [Infinity, Infinity, 25, Infinity, Infinity];
  const workspace = workspaceOf(streetProblem([0, 10, 20, 30], { service, latest }));
  expect(rescheduleStop(workspace, 2)).toBe(true);
  expect(workspace.tour.order()).toEqual([2, 1, 3]);
});

test('serves other stops in place of waiting', () => {
  const earliest = [0, 500, 0, 0, 0];
  const workspace = workspaceOf(streetProblem([0, 10, 20, 30], { service, earliest }));
  expect(rescheduleStop(workspace, 1)).toBe(true);
  expect(workspace.tour.order()).toEqual([2, 3, 1]);
});

test('lowers the score whenever it moves', () => {
  fc.assert(keepsItsWord(rescheduleStop), { seed: 1 });
});
