/** Registers the service worker that `npm run build` generates. The dev server has none. */
export function enableOfflineCache(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) {
    return;
  }
  window.addEventListener('load', () => {
    // `update` fetches a new release. It rejects when offline, as `register` does when site data
    // is blocked, and the running app needs neither.
    navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  });
}
