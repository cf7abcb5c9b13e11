import type { Visit } from '@multistop/core/schedule';
import { outcomeLooks } from '@/constants/statusLooks';

const ENDINGS = ['done', 'failed', 'skipped'] as const;

export const tallyEndings = (finished: Visit[]) =>
  ENDINGS.map((ending) => ({
    ending,
    count: finished.filter((visit) => visit.status === ending).length,
    ...outcomeLooks[ending],
  }));
