import { RouteSettingsForm } from '@/src/components/routes/RouteSettingsForm';
import { WithRoute } from '@/src/components/routes/WithRoute';
import type { ScreenProps } from './screens';

export function RouteSettingsScreen({ route: { params } }: ScreenProps<'RouteSettings'>) {
  return (
    <WithRoute routeId={params.routeId}>
      {(doc) => <RouteSettingsForm key={doc.route.id} doc={doc} />}
    </WithRoute>
  );
}
