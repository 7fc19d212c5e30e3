import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SEVERITY_COLORS } from '../../theme/palette';
import type { Severity } from '../../types/guidance';
import { AppText } from '../ui/AppText';

export function SeverityHeading({ severity }: { severity: Severity }): ReactNode {
  const { strings } = useDisplay();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: SEVERITY_COLORS[severity] }]} />
      <AppText headingLevel={2}>{strings.severity[severity]}</AppText>
      <AppText size="small" isSecondary>
        {strings.severityHint[severity]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
