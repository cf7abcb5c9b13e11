import { FileRefused } from '@multistop/core/import';
import { useState } from 'react';
import { pickStopList, type StopListFile } from '@/src/services/files/pickStopList';
import { Banner, BlankSlate, Button } from '../ui';
import { ImportFrame } from './ImportFrame';

export function FileStep({ onRead }: { onRead: (file: StopListFile) => void }) {
  const [reading, setReading] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function choose() {
    setProblem(null);
    setReading(true);
    try {
      const file = await pickStopList();
      if (file) onRead(file);
    } catch (error) {
      setProblem(
        error instanceof FileRefused ? error.message : "Couldn't open that file. Try again.",
      );
    }
    setReading(false);
  }

  return (
    <ImportFrame
      step={1}
      footer={
        <>
          {problem && <Banner tone="failed" text={problem} />}
          <Button title="Choose file" icon="document-outline" busy={reading} onPress={choose} />
        </>
      }
    >
      <BlankSlate
        icon="document-text-outline"
        title="A row for each stop"
        message="A .csv or .xlsx file of up to 2,000 rows and 5&nbsp;MB. Each row needs an address or coordinates; labels, notes, phones and time windows come along."
      />
    </ImportFrame>
  );
}
