/** No-op: the Android and iOS apps contain their own bundle. */
export function enableOfflineCache(): void {}
