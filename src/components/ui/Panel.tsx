import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';

/** A flat bordered surface. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useDisplay();
  const colors = { backgroundColor: palette.surface, borderColor: palette.divider };
  return <View {...viewProps} style={[styles.panel, colors, style]} />;
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.lg },
});
