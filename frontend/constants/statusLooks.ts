import type { OutcomeStatus, RouteStatus } from '@multistop/core/model';
import type { Tone } from './theme';

interface StatusLook {
  label: string;
  tone: Tone;
}

export const routeStatusLooks: Record<RouteStatus, StatusLook> = {
  draft: { label: 'Draft', tone: 'quiet' },
  optimized: { label: 'Optimized', tone: 'brand' },
  in_progress: { label: 'In progress', tone: 'current' },
  completed: { label: 'Completed', tone: 'done' },
};

export const outcomeLooks: Record<OutcomeStatus, StatusLook> = {
  pending: { label: 'Pending', tone: 'brand' },
  done: { label: 'Done', tone: 'done' },
  failed: { label: 'Failed', tone: 'failed' },
  skipped: { label: 'Skipped', tone: 'quiet' },
};
