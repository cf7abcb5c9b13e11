import { RouteEditor } from '@/src/components/editor/RouteEditor';
import { WithRoute } from '@/src/components/routes/WithRoute';
import type { ScreenProps } from './screens';

export function RouteEditorScreen({ route: { params } }: ScreenProps<'RouteEditor'>) {
  return (
    <WithRoute routeId={params.routeId}>
      {(doc) => <RouteEditor key={doc.route.id} doc={doc} />}
    </WithRoute>
  );
}
