import { readStops, suggestMapping, type Mapping, type ReadRow } from '@multistop/core/import';
import type { Route } from '@multistop/core/model';
import { useState } from 'react';
import { newId } from '@/src/services/device/ids';
import type { StopListFile } from '@/src/services/files/pickStopList';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ReviewStep } from './ReviewStep';

export function ImportSteps({ route }: { route: Route }) {
  const [file, setFile] = useState<StopListFile | null>(null);
  // A file stays one job however often its columns change, so it can finish after Pro ends.
  const [jobId, setJobId] = useState('');
  const [mapping, setMapping] = useState<Mapping>([]);
  const [read, setRead] = useState<ReadRow[] | null>(null);

  if (!file) {
    return (
      <FileStep
        onRead={(picked) => {
          setMapping(suggestMapping(picked.table));
          setJobId(newId());
          setFile(picked);
        }}
      />
    );
  }
  if (read) {
    return (
      <ReviewStep
        route={route}
        jobId={jobId}
        file={file}
        mapping={mapping}
        read={read}
        onBack={() => setRead(null)}
      />
    );
  }
  return (
    <ColumnsStep
      file={file}
      route={route}
      mapping={mapping}
      onChange={setMapping}
      onBack={() => setFile(null)}
      onContinue={() => setRead(readStops(file.table, mapping, route))}
    />
  );
}
