import { Drive } from '@/src/components/drive/Drive';
import { WithRoute } from '@/src/components/routes/WithRoute';
import type { ScreenProps } from './screens';

export function DriveScreen({ route: { params } }: ScreenProps<'Drive'>) {
  return (
    <WithRoute routeId={params.routeId}>
      {(doc) => <Drive key={doc.route.id} doc={doc} />}
    </WithRoute>
  );
}
