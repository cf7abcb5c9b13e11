import type { RouteDoc } from '../model';

/** An edit that the route's rules forbid. The message is for the driver. */
export class EditRefused extends Error {}

export const LOCKED_MESSAGE = 'Unlock to edit';

export function requireUnlocked(doc: RouteDoc): void {
  if (doc.route.locked) throw new EditRefused(LOCKED_MESSAGE);
}
