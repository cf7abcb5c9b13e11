export const onPageClosing = (listener: () => void) =>
  window.addEventListener('pagehide', listener);
