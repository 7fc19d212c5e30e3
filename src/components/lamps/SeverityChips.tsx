import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import { useDisplay } from '../../contexts/DisplayContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { createPaperTheme } from '../../theme/paperTheme';
import { SEVERITIES, type Severity } from '../../types/guidance';
import { useFontSize } from '../ui/AppText';

interface Props {
  /** Null selects all severities. */
  selectedSeverity: Severity | null;
  onSelect: (severity: Severity | null) => void;
}

export const SeverityChips = memo(function SeverityChips({
  selectedSeverity,
  onSelect,
}: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const theme = createPaperTheme(palette);
  const fontSize = useFontSize('small');
  // A Chip is as tall as its label, so the line height sets the touch target.
  const labelSize = { fontSize, lineHeight: Math.max(MIN_TOUCH_SIZE, 2 * fontSize) };
  return (
    <View style={styles.row}>
      {[null, ...SEVERITIES].map((severity) => {
        const isSelected = severity === selectedSeverity;
        const label = severity === null ? strings.grid.all : strings.severity[severity];
        return (
          <Chip
            key={label}
            theme={theme}
            selected={isSelected}
            showSelectedCheck={false}
            maxFontSizeMultiplier={1}
            // Paper does not expose `selected` on the web, so the label carries it.
            accessibilityLabel={isSelected ? strings.common.selected(label) : label}
            onPress={() => onSelect(isSelected ? null : severity)}
            style={[styles.chip, { backgroundColor: isSelected ? palette.primary : palette.field }]}
            textStyle={[
              styles.label,
              labelSize,
              { color: isSelected ? palette.onPrimary : palette.text },
            ]}
          >
            {label}
          </Chip>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: { flexGrow: 1, minWidth: 60, borderWidth: 0, borderRadius: RADIUS.round },
  label: {
    flexGrow: 1,
    marginVertical: 0,
    marginLeft: SPACE.sm,
    marginRight: SPACE.sm,
    fontWeight: '700',
    textAlign: 'center',
  },
});
