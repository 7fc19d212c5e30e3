/** Returns 1: on Android and iOS the system's font scale is applied natively. */
export function getBrowserFontScale(): number {
  return 1;
}
