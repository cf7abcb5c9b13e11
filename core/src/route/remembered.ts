/**
 * Remembers the latest result for each first argument, while the others stay the same. Records are
 * immutable, so identity says whether anything changed, and a result goes when its record does.
 */
export function remembered<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result,
) {
  const latest = new WeakMap<Key, { rest: Rest; result: Result }>();
  return (key: Key, ...rest: Rest): Result => {
    const known = latest.get(key);
    if (known?.rest.every((argument, at) => argument === rest[at])) return known.result;
    const result = compute(key, ...rest);
    latest.set(key, { rest, result });
    return result;
  };
}
