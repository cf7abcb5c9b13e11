import type { Clock } from '@multistop/core/legs';
import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

export const clock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  // React's own queue: touches and renders go first, and unlike a timer it adds no idle wait.
  pause: () =>
    new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve())),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
