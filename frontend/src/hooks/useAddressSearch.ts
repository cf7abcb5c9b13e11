import type { FoundPlace, Point } from '@multistop/core/model';
import { parseCoordinates, placeAt } from '@multistop/core/route';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { searchPlaces } from '@/src/api/geography';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { searchPastPlaces } from '@/src/store/pastPlaces';

const TYPING_PAUSE_MS = 90;
/** On one bar of signal, offer the addresses used before while the search goes on. */
const PATIENCE_MS = 1500;

export interface AddressSearch {
  places: FoundPlace[];
  /** `answered`: `places` are for the text as it is now. `past`: they are addresses used before. */
  state: 'idle' | 'searching' | 'answered' | 'past';
}

const IDLE: AddressSearch = { places: [], state: 'idle' };

export function useAddressSearch(text: string, near: Point | undefined): AddressSearch {
  const query = text.trim();
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.device.online);
  // `places` is null when no reply came in time.
  const [reply, setReply] = useState<{ query: string; places: FoundPlace[] | null } | null>(null);
  const [past, setPast] = useState<FoundPlace[] | null>(null);
  const typedPoint = useMemo(() => parseCoordinates(query), [query]);
  const asks = query !== '' && !typedPoint;
  const unanswered = asks && (!online || reply?.places === null);
  if (!asks && reply) setReply(null);
  if (!unanswered && past) setPast(null);

  const ask = useEffectEvent((signal: AbortSignal) => searchPlaces(query, near, signal));
  useEffect(() => {
    if (!asks || !online) return;
    const asking = new AbortController();
    const settle = (places: FoundPlace[] | null) => {
      clearTimeout(patience);
      if (!asking.signal.aborted) setReply({ query, places });
    };
    const patience = setTimeout(() => settle(null), PATIENCE_MS);
    const pause = setTimeout(
      () => ask(asking.signal).then(settle, () => settle(null)),
      TYPING_PAUSE_MS,
    );
    return () => {
      clearTimeout(pause);
      clearTimeout(patience);
      asking.abort();
    };
  }, [asks, online, query]);

  useEffect(() => {
    if (!unanswered) return;
    const looking = new AbortController();
    void dispatch(searchPastPlaces(query, looking.signal)).then((places) => {
      if (!looking.signal.aborted) setPast(places);
    });
    return () => looking.abort();
  }, [dispatch, query, unanswered]);

  return useMemo(() => {
    if (typedPoint) {
      return { places: [{ ...placeAt(typedPoint), precision: 'address' }], state: 'answered' };
    }
    if (!asks) return IDLE;
    if (past) return { places: past, state: 'past' };
    return {
      places: reply?.places ?? [],
      state: !unanswered && reply?.query === query ? 'answered' : 'searching',
    };
  }, [asks, past, query, reply, typedPoint, unanswered]);
}
