import { mapInSlices } from '@multistop/core/legs';
import type { FoundPlace } from '@multistop/core/model';
import { openPastSearch } from '@multistop/core/route';
import { clock } from '@/src/services/optimizing/clock';
import { selectRoutes } from './routes';
import type { AppThunk } from './types';

/** Latest route first, and between frames. */
export const searchPastPlaces =
  (query: string, signal: AbortSignal): AppThunk<Promise<FoundPlace[]>> =>
  async (_dispatch, getState) => {
    const { wantsMore, lookIn, places } = openPastSearch(query);
    await mapInSlices(
      clock,
      () => wantsMore() && !signal.aborted,
      selectRoutes(getState()),
      lookIn,
    );
    return places();
  };
