import type { OutcomeStatus } from '@multistop/core/model';
import { arriveAt, finishStop, undoArrival, undoOutcome } from '@multistop/core/route';
import type { Visit } from '@multistop/core/schedule';
import { useEffect, useState } from 'react';
import { tick } from '@/src/services/device/haptics';
import { useAppDispatch } from '@/src/store/hooks';
import { editRoute, type RouteEdit } from '@/src/store/routes';

const UNDO_MS = 12_000;

export type Ending = Exclude<OutcomeStatus, 'pending'>;

/** The driver's taps on the current stop, and the way back from the latest. */
export function useDriveActions(routeId: string) {
  const dispatch = useAppDispatch();
  const [latest, setLatest] = useState<{ text: string; revert: RouteEdit } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setLatest(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  function act(edit: RouteEdit, text: string, revert: RouteEdit) {
    dispatch(editRoute(routeId, edit));
    setLatest({ text, revert });
    tick();
  }

  return {
    arrive: ({ stop, number }: Visit) =>
      act(
        (doc, _territory, now) => arriveAt(doc, stop.id, now),
        `Arrived at stop ${number}`,
        (doc) => undoArrival(doc, stop.id),
      ),
    finish: ({ stop, number }: Visit, ending: Ending) =>
      act(
        (doc, territory, now) => finishStop(doc, territory, stop.id, ending, now),
        `Stop ${number} ${ending}`,
        (doc) => undoOutcome(doc, stop.id),
      ),
    undoable: latest && {
      text: latest.text,
      undo() {
        dispatch(editRoute(routeId, latest.revert));
        setLatest(null);
      },
    },
  };
}
