/** NetInfo's browser version misses the `online` event where the Network Information API exists. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  const watching = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
