import type { Place } from '@multistop/core/model';
import { useState } from 'react';
import { locateDriver } from '@/src/services/device/location';

export function useLocate(onFound: (place: Place) => void, onProblem: (problem: string) => void) {
  const [locating, setLocating] = useState(false);
  async function locate() {
    setLocating(true);
    const result = await locateDriver();
    setLocating(false);
    if ('place' in result) onFound(result.place);
    else onProblem(result.problem);
  }
  return { locating, locate };
}
