import type { Route } from '@multistop/core/model';
import type { Visit } from '@multistop/core/schedule';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/theme';
import { usePages } from '@/src/hooks/usePages';
import { showCount } from '@/src/services/device/locale';
import { Icon, layout, PressRow, Txt } from '../ui';
import { MoreRow } from './MoreRow';
import { VisitRow } from './VisitRow';

interface Props {
  route: Route;
  visits: Visit[];
  onOpen: (stopId: string) => void;
}

/** Stops with an outcome, latest first, folded away so that the next ones stay in view. */
export function FinishedGroup({ route, visits, onOpen }: Props) {
  const [open, setOpen] = useState(false);
  const latestFirst = useMemo(() => (open ? [...visits].reverse() : []), [open, visits]);
  const { shown, remaining, showMore } = usePages(latestFirst);
  if (visits.length === 0) return null;
  return (
    <>
      <PressRow aria-expanded={open} onPress={() => setOpen(!open)} style={styles.heading}>
        <Icon name="checkmark-done" />
        <Txt kind="label" style={layout.fill}>
          {open ? 'Hide' : 'Show'} {showCount(visits.length, 'finished stop')}
        </Txt>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </PressRow>
      {shown.map((visit) => (
        <VisitRow
          key={visit.stop.id}
          visit={visit}
          route={route}
          onPress={() => onOpen(visit.stop.id)}
        />
      ))}
      <MoreRow remaining={remaining} onPress={showMore} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { backgroundColor: palette.recessed } });
