import { expect, test } from 'vitest';
import { descend } from './descend';
import { seededRandom } from './random';
import { planeProblem, streetProblem, workspaceOf } from './testing';

test('ends as soon as the moves have led back to a settled score', () => {
  const workspace = workspaceOf(streetProblem([0, 10, 20, 30, 40, 50]), [3, 4, 1, 2, 5]);
  workspace.queue.addAll();
  expect(descend(workspace, 100)).toBe(false);
  expect(workspace.score()).toBe(100);
  expect(workspace.queue.length).toBeGreaterThan(0);
});

test('does bounded work in a step, although hundreds of windows conflict', () => {
  const random = seededRandom(1);
  const problem = planeProblem(
    Array.from({ length: 301 }, () => [random() * 3000, random() * 3000]),
  );
  for (let stop = 1; stop <= 300; stop++) {
    problem.earliest[stop] = 200 * stop;
    problem.latest[stop] = 200 * stop + 7200;
  }
  const workspace = workspaceOf(problem);
  workspace.setWarpRate(Infinity);
  const { timetable } = workspace;
  const price = timetable.penaltyAfter.bind(timetable);
  let visits = 0;
  timetable.penaltyAfter = (move, limit) => {
    const penalty = price(move, limit);
    visits += timetable.visits;
    return penalty;
  };

  let most = 0;
  workspace.queue.addAll();
  for (let step = 0; step < 3000 && descend(workspace); step++) {
    most = Math.max(most, visits);
    visits = 0;
  }
  expect(most).toBeGreaterThan(0);
  expect(most).toBeLessThan(30_000);
});
