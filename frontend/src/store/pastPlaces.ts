import type { FoundPlace } from '@multistop/core/model';
import { findPastPlaces } from '@multistop/core/route';
import { clock } from '@/src/services/optimizing/clock';
import { selectRoutes } from './routes';
import type { AppThunk } from './types';

/** Latest route first, and between frames. */
export const searchPastPlaces =
  (query: string, signal: AbortSignal): AppThunk<Promise<FoundPlace[]>> =>
  (_dispatch, getState) =>
    findPastPlaces(selectRoutes(getState()), query, () =>
      clock.pause().then(() => !signal.aborted),
    );
