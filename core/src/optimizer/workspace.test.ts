import fc from 'fast-check';
import { expect, test } from 'vitest';
import { costOf } from './cost';
import { doubleReversal, exchange, reversal } from './move';
import { anyOrdered, workspaceOf } from './testing';
import { LATE_STOP_PENALTY } from './timetable';

const shapes = [
  (i, j) => reversal(i, j),
  (i, j, k) => exchange(i, j, k),
  (i, j, k) => ({ ...exchange(i, j, k), flipFirst: true }),
  (i, j, k) => ({ ...exchange(i, j, k), flipSecond: true }),
  doubleReversal,
];

const anyMoves = anyOrdered(2, 12).chain(({ problem, order }) => {
  const cuts = fc.subarray([...Array(order.length + 1).keys()], { minLength: 3, maxLength: 3 });
  const move = fc.tuple(fc.constantFrom(...shapes), cuts).map(([shape, at]) => shape(...at));
  return fc.tuple(fc.constant(problem), fc.constant(order), fc.array(move, { minLength: 1 }));
});

test('a move is priced beforehand as a fresh solution prices its outcome', () => {
  const property = fc.property(
    anyMoves,
    fc.constantFrom(0.5, Infinity),
    ([problem, order, moves], rate) => {
      const workspace = workspaceOf(problem, order);
      workspace.setWarpRate(rate);
      for (const move of moves) {
        const foreseen = workspace.timetable.penaltyAfter(move, Infinity);
        workspace.apply(move);
        const fresh = workspaceOf(problem, workspace.tour.order());
        fresh.setWarpRate(rate);
        expect(foreseen).toBeCloseTo(fresh.timetable.penalty);
        expect(workspace.score()).toBeCloseTo(fresh.score());
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('without warps the score is the true cost, less the jobs', () => {
  const property = fc.property(anyOrdered(0, 12), ({ problem, order }) => {
    const workspace = workspaceOf(problem, order);
    workspace.setWarpRate(Infinity);
    const { lateStops, total, finish, driving } = costOf(problem, order);
    const jobs = problem.service.slice(0, -1).reduce((sum, job) => sum + job);
    const tieBreak = (finish - driving - jobs) / 1024;
    expect(workspace.score()).toBeCloseTo(lateStops * LATE_STOP_PENALTY + total - jobs - tieBreak);
  });
  fc.assert(property, { seed: 1 });
});
