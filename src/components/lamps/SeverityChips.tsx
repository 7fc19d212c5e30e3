import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SEVERITIES, type Severity } from '../../types/guidance';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  /** Null selects all severities. */
  selectedSeverity: Severity | null;
  onSelect: (severity: Severity | null) => void;
}

/** Paper's Chip is not used: it is 32 dp high and truncates its label at large text sizes. */
export const SeverityChips = memo(function SeverityChips({
  selectedSeverity,
  onSelect,
}: Props): ReactNode {
  const { palette, strings } = useDisplay();
  return (
    <View style={styles.row}>
      {[null, ...SEVERITIES].map((severity) => {
        const isSelected = severity === selectedSeverity;
        const label = severity === null ? strings.grid.all : strings.severity[severity];
        const colors = isSelected
          ? { backgroundColor: palette.primary, borderColor: palette.primary }
          : { backgroundColor: palette.surface, borderColor: palette.divider };
        return (
          <Touchable
            key={label}
            aria-label={isSelected ? strings.common.selected(label) : label}
            onPress={() => onSelect(isSelected ? null : severity)}
            style={styles.target}
          >
            <View style={[styles.chip, colors]}>
              <AppText size="small" isBold color={isSelected ? palette.onPrimary : palette.text}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { flexGrow: 1, paddingVertical: SPACE.xs },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
