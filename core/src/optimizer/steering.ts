import type { Workspace } from './workspace';

/** In kicks. Quicker steering leaves a tour no time to change its shape at a low rate. */
export const STEERING_PERIOD = 10;
const WANTED_ON_TIME = 0.3;
const FACTOR = { down: 0.85, up: 1.2, urgentUp: 1.7 };
const RATE = { least: 0.02, most: 1000 };

/**
 * Adjusts the warp rate so that a share of the tours tried meets every window. It is `urgent` until
 * some tour has.
 */
export function steerWarpRate(workspace: Workspace, onTimeShare: number, urgent: boolean): void {
  const { timedCount, warpRate } = workspace.timetable;
  if (timedCount === 0 || warpRate === Infinity) return;
  const rise = urgent ? FACTOR.urgentUp : FACTOR.up;
  const factor = onTimeShare > WANTED_ON_TIME ? FACTOR.down : rise;
  workspace.setWarpRate(Math.min(Math.max(warpRate * factor, RATE.least), RATE.most));
  if (workspace.timetable.warp > 0) workspace.queueMissed();
}
