import { draftsOf, placeRows, tallyOf, isWaiting, type FixedRow } from '@multistop/core/import';
import type { ImportJob } from '@multistop/core/model';
import { saveImportJob } from '@multistop/core/sync';
import { useEffect, useRef, useState } from 'react';
import { toFailure } from '@/src/api/failure';
import { geocode } from '@/src/api/geocode';
import { useAppDispatch } from '@/src/store/hooks';
import { addStopsToRoute } from '@/src/store/planRoute';
import { changeReplica } from '@/src/store/replica';

/** One file, from geocoding to its stops. The route is untouched until `addStops`. */
export function useImportRun(routeId: string, jobId: string, fileName: string, read: FixedRow[]) {
  const dispatch = useAppDispatch();
  const [rows, setRows] = useState(read);
  /** Null while nothing is being looked up. */
  const [progress, setProgress] = useState<number | null>(0);
  /** Why the server last declined, when it wasn't for want of signal. */
  const [refusal, setRefusal] = useState<string | null>(null);
  const leaving = useRef(new AbortController());

  function record(state: ImportJob['state'], tallied: FixedRow[]) {
    dispatch(
      changeReplica((replica, now) => {
        const saved = replica.importJobs[jobId];
        if (saved?.state === 'done') return replica;
        const job = { id: jobId, routeId, fileName: fileName.slice(0, 255), state, updatedAt: 0 };
        return saveImportJob(replica, { ...job, ...tallyOf(tallied) }, now);
      }),
    );
  }

  async function lookUp(waiting: FixedRow[]) {
    const { signal } = leaving.current;
    record('geocoding', waiting);
    const ask = (batch: string[]) =>
      geocode(batch, jobId, signal).catch((error) => {
        const { status, message } = toFailure(error);
        setRefusal(status === 0 ? null : message);
        throw error;
      });
    setRows(await placeRows(waiting, ask, setProgress));
    setProgress(null);
  }

  useEffect(() => {
    const left = leaving.current;
    void lookUp(read);
    return () => {
      left.abort();
      record('failed', read);
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a run lasts as long as its mount
  }, []);

  const withRow = (changed: FixedRow) =>
    rows.map((row) => (row.row === changed.row ? changed : row));

  return {
    rows,
    progress,
    refusal,
    retry() {
      setProgress(0);
      void lookUp(rows);
    },
    /** A row that still has no point is looked up. */
    replaceRow(fixed: FixedRow) {
      if (!isWaiting(fixed)) return setRows(withRow(fixed));
      setProgress(0);
      void lookUp(withRow(fixed));
    },
    /** Returns how many were added, or null if the route refused. */
    addStops(): number | null {
      const result = dispatch(addStopsToRoute(routeId, draftsOf(rows)));
      if ('refused' in result) return null;
      record('done', rows);
      return result.ids.length;
    },
  };
}
