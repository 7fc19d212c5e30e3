import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSettled } from '../../hooks/useIsSettled';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** Content that mounts within this time of a press is treated as opened by that press. */
const MAX_RENDER_DELAY_MS = 2000;

let lastPressTime = 0;

export function recordPress(): void {
  lastPressTime = Date.now();
}

/**
 * Briefly covers content that a press has just opened. Without it, the second tap of a double tap
 * on a Stop tile can land on a milder answer and change the verdict.
 */
export function DoubleTapGuard(): ReactNode {
  const [wasOpenedByPress] = useState(() => Date.now() - lastPressTime < MAX_RENDER_DELAY_MS);
  const hasIntervalElapsed = useIsSettled('mounted', DOUBLE_TAP_INTERVAL_MS);
  return (
    wasOpenedByPress &&
    !hasIntervalElapsed && <View aria-hidden collapsable={false} style={styles.overlay} />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', zIndex: 2, width: '100%', height: '100%' },
});
