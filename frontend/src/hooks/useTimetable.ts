import type { RouteDoc } from '@multistop/core/model';
import { timetableOf } from '@multistop/core/schedule';
import { useMemo } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { selectTerritoryOf } from '@/src/store/routes';
import { useLegs } from './useLegs';
import { useNow } from './useNow';

export function useTimetable(doc: RouteDoc) {
  const territory = useAppSelector((state) => selectTerritoryOf(state, doc.route.id));
  const legs = useLegs(doc.route.id);
  const now = useNow(doc.drive !== null);
  const table = useMemo(() => timetableOf(doc, territory, legs, now), [doc, territory, legs, now]);
  return { table, territory };
}
