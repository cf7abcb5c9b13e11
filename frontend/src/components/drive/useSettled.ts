import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap. */
const SETTLE_MS = 400;

/** False for a moment after `subject` appears or changes, so that a double tap counts once. */
export function useSettled(subject: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settled === subject;
}
