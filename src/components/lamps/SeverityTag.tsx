import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getCanDrive } from '../../guidance/severity';
import type { Strings } from '../../i18n/locales/en';
import { RADIUS, SPACE } from '../../theme/metrics';
import { VERDICT_COLORS } from '../../theme/palette';
import { AppText } from '../ui/AppText';
import type { Tile } from './tile';

export function getSeverityLabel(severity: Tile['severity'], strings: Strings): string {
  return severity === null ? strings.grid.danger : strings.severity[severity];
}

export const SeverityTag = memo(function SeverityTag({
  severity,
}: Pick<Tile, 'severity'>): ReactNode {
  const { strings } = useDisplay();
  return (
    <AppText
      size="caption"
      isBold
      style={[styles.tag, verdictStyles[getCanDrive(severity ?? 'stop')]]}
    >
      {getSeverityLabel(severity, strings)}
    </AppText>
  );
});

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md, overflow: 'hidden' },
});

const verdictStyles = StyleSheet.create(VERDICT_COLORS);
