import { useMemo, useState } from 'react';

const PAGE_SIZE = 100;

/** The first pages of a list. `reveal` loads pages up to an index. */
export function usePages<Item>(items: Item[]) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const shown = useMemo(() => items.slice(0, limit), [items, limit]);
  const reveal = (index: number) =>
    setLimit((current) => Math.max(current, Math.ceil((index + 1) / PAGE_SIZE) * PAGE_SIZE));
  const remaining = items.length - shown.length;
  return { shown, remaining, reveal, showMore: () => remaining > 0 && reveal(limit) };
}
