import fc from 'fast-check';
import { stopsOf } from '../problem';
import { anyOrdered, workspaceOf } from '../testing';
import type { Workspace } from '../workspace';

/** What every move promises: it lowers the score when it says so, and otherwise changes nothing. */
export const keepsItsWord = (move: (workspace: Workspace, node: number) => boolean) =>
  fc.property(anyOrdered(3, 14), fc.constantFrom(0.3, 20, Infinity), ({ problem, order }, rate) => {
    const scoreOf = (stops: number[]) => {
      const fresh = workspaceOf(problem, stops);
      fresh.setWarpRate(rate);
      return fresh.score();
    };
    const workspace = workspaceOf(problem, order);
    workspace.setWarpRate(rate);
    return [0, ...stopsOf(problem), problem.size - 1].every((node) => {
      const before = workspace.tour.order();
      const moved = move(workspace, node);
      const after = workspace.tour.order();
      if (!moved) return String(after) === String(before);
      return new Set(after).size === order.length && scoreOf(after) < scoreOf(before);
    });
  });
