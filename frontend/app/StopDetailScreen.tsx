import { Deleted, WithRoute } from '@/src/components/routes/WithRoute';
import { StopDetail } from '@/src/components/stops/StopDetail';
import type { ScreenProps } from './screens';

export function StopDetailScreen({ route: { params } }: ScreenProps<'StopDetail'>) {
  return (
    <WithRoute routeId={params.routeId}>
      {(doc) => {
        const stop = doc.stops[params.stopId];
        return stop ? <StopDetail key={stop.id} doc={doc} stop={stop} /> : <Deleted what="stop" />;
      }}
    </WithRoute>
  );
}
