import { useEffect, useState } from 'react';
import { showCount, showMinutes } from '@/src/services/device/locale';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { selectOptimizing } from '@/src/store/optimizing';
import { undoOptimize } from '@/src/store/planRoute';
import { Toast } from '../ui';

const SHOWN_MS = 10_000;

/** What a new order gained, with Undo. */
export function OptimizeToast({ routeId }: { routeId: string }) {
  const dispatch = useAppDispatch();
  const result = useAppSelector((state) => selectOptimizing(state, routeId).result);
  const [dismissed, setDismissed] = useState(result);
  useEffect(() => {
    const timer = setTimeout(() => setDismissed(result), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [result]);
  if (!result || result === dismissed) return null;

  const minutes = Math.round(result.savedSeconds / 60);
  const rescued = result.lateBefore - result.lateAfter;
  const gains = [
    minutes > 0 && `saves ${showMinutes(minutes)}`,
    rescued > 0 && `${showCount(rescued, 'more stop')} on time`,
  ].filter(Boolean);
  if (!result.reordered) return <Toast text="No faster order found" />;
  return (
    <Toast
      text={`New order: ${gains.join(', ') || 'slightly shorter'}`}
      action={{ title: 'Undo', onPress: () => dispatch(undoOptimize(routeId)) }}
    />
  );
}
