import type { ReactNode } from 'react';
import { BarHeader, Screen, ScrollBody } from '../ui';

const STEPS = ['Choose a file', 'Check the columns', 'Add the stops'];

interface Props {
  step: 1 | 2 | 3;
  footer: ReactNode;
  children: ReactNode;
}

export function ImportFrame({ step, footer, children }: Props) {
  const subtitle = `Step ${step} of ${STEPS.length}: ${STEPS[step - 1]}`;
  return (
    <Screen header={<BarHeader closes title="Import" subtitle={subtitle} />} footer={footer}>
      <ScrollBody tabIndex={0}>{children}</ScrollBody>
    </Screen>
  );
}
