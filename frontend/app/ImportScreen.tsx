import { ProTool } from '@/src/components/routes/ProTool';
import { ImportSteps } from '@/src/components/import/ImportSteps';
import type { ScreenProps } from './screens';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>) {
  return (
    <ProTool title="Import" routeId={params.routeId}>
      {(doc) => <ImportSteps route={doc.route} />}
    </ProTool>
  );
}
