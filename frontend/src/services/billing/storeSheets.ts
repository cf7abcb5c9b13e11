import type { Plan } from '@multistop/core/subscription';

export type StoreSheet =
  { kind: 'checkout'; plan: Plan; changesPlan: boolean } | { kind: 'manage' };

/** Resolves when the sheet closes, with whether it was confirmed. */
type Presenter = (sheet: StoreSheet) => Promise<boolean>;

let presenter: Presenter | null = null;

/** A real store draws its own sheets; the simulated one borrows the screen in front. */
export function lendScreen(present: Presenter): () => void {
  presenter = present;
  return () => {
    if (presenter === present) presenter = null;
  };
}

export const presentSheet: Presenter = async (sheet) => presenter?.(sheet) ?? false;
