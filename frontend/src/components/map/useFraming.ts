import type { Bounds, Point } from '@multistop/core/model';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import type { MapProps } from './types';
import { boundsAround } from './viewport';

/** Calls `show` when the map should move. `ready` is false until the map can. */
export function useFraming(
  { framed, frameKey, ref }: MapProps,
  ready: boolean,
  show: (bounds: Bounds) => void,
) {
  const region = useAppSelector((state) => state.session.region?.bounds);
  const frame = (points: Point[]) => {
    const bounds = boundsAround(points) ?? region;
    if (bounds) show(bounds);
  };
  useImperativeHandle(ref, () => ({ frame }));

  const frameNow = useEffectEvent(() => frame(framed));
  const knowsRegion = region !== undefined;
  useEffect(() => {
    if (ready) frameNow();
  }, [ready, frameKey, knowsRegion]);
}
