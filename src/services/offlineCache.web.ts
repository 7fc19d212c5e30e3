/** Registers the service worker that `npm run build` generates. The dev server has none. */
export function enableOfflineCache(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) {
    return;
  }
  window.addEventListener('load', () => {
    // Registration is refused when site data is blocked; the app then works online only.
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  });
}
