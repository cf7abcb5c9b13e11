import { ProTool } from '@/src/components/routes/ProTool';
import { TerritoryEditor } from '@/src/components/territory/TerritoryEditor';
import type { ScreenProps } from './screens';

export function TerritoryScreen({ route: { params } }: ScreenProps<'Territory'>) {
  return (
    <ProTool title="Territory" routeId={params.routeId}>
      {(doc) => <TerritoryEditor doc={doc} />}
    </ProTool>
  );
}
