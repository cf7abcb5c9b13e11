import type { StoreAccountView } from '@multistop/core/subscription';
import { useCallback, useEffect, useState } from 'react';
import { toFailure } from '@/src/api/failure';
import { simulatorControls } from '@/src/services/billing/simulatedStore';

/** This phone's account at the simulated store. `show` takes a call that changes it. */
export function useStoreAccount() {
  const [view, setView] = useState<StoreAccountView>();
  const [problem, setProblem] = useState<string>();
  const show = useCallback(
    (reply: Promise<StoreAccountView>) =>
      reply.then(
        (next) => {
          setView(next);
          setProblem(undefined);
        },
        (error) => setProblem(toFailure(error).message),
      ),
    [],
  );
  useEffect(() => void show(simulatorControls.view()), [show]);
  return { view, problem, show };
}
