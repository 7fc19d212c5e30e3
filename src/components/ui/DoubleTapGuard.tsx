import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsJustOpenedByPress } from '../../hooks/useIsJustOpenedByPress';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Briefly covers content that a press has just opened. Without it, the second tap of a double tap
 * on a Stop tile can land on a milder answer and change the verdict.
 */
export function DoubleTapGuard(): ReactNode {
  const isJustOpened = useIsJustOpenedByPress(DOUBLE_TAP_INTERVAL_MS);
  return isJustOpened && <View aria-hidden collapsable={false} style={styles.overlay} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', zIndex: 2, width: '100%', height: '100%' },
});
