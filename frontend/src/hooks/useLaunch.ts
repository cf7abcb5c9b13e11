import { useEffect, useState } from 'react';
import { launchApp } from '@/src/services/launch';
import { claimStorage } from '@/src/services/storage/exclusiveUse';
import { NewerStoreError } from '@/src/services/storage/savedState';
import type { AppStore } from '@/src/store/types';

export type LaunchFailure = 'unreadable' | 'newer' | 'elsewhere';

type Launch = { store: AppStore; problem?: never } | { problem: LaunchFailure; store?: never };

export function useLaunch() {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const launching: ReturnType<typeof launchApp> = claimStorage(async () => {
      const app = await launching.catch(() => null);
      await app?.shutDown(() => setLaunch({ problem: 'elsewhere' }));
    }).then(launchApp);
    launching.then(
      ({ store }) => setLaunch({ store }),
      (error) => setLaunch({ problem: error instanceof NewerStoreError ? 'newer' : 'unreadable' }),
    );
  }, [attempt]);

  return { launch, relaunch: () => setAttempt((count) => count + 1) };
}
