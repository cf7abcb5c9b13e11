import { useEffect, useMemo } from 'react';
import { holdReorders } from '@/src/services/optimizing';

/** A list keeps gliding, and a thumb often returns, just after a touch ends. */
const LINGER_MS = 700;
/** In case the end of a touch is never reported. */
const LONGEST_MS = 15_000;

function timedHold(routeId: string) {
  let release: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const end = () => {
    clearTimeout(timer);
    release?.();
    release = undefined;
  };
  const holdFor = (ms: number) => () => {
    clearTimeout(timer);
    release ??= holdReorders(routeId);
    timer = setTimeout(end, ms);
  };
  const touches = {
    onTouchStart: holdFor(LONGEST_MS),
    onTouchEnd: holdFor(LINGER_MS),
    // Scrolling and dragging cancel the touch while the finger is still down.
    onTouchCancel: holdFor(3 * LINGER_MS),
  };
  return { end, touches };
}

/** Props for the list's container, so that a search result never moves rows under a finger. */
export function useReorderHold(routeId: string) {
  const { end, touches } = useMemo(() => timedHold(routeId), [routeId]);
  useEffect(() => end, [end]);
  return touches;
}
