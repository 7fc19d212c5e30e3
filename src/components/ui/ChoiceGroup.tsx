import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { joinParts } from '../../i18n/formatters';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface ChoiceGroupProps<T> {
  /** The accessible name of the group. */
  label: string;
  choices: Choice<T>[];
  selectedValue: T;
  onSelect: (value: T) => void;
  isVertical?: boolean;
}

/** A segmented single-choice control. */
export function ChoiceGroup<T>({
  label,
  choices,
  selectedValue,
  onSelect,
  isVertical = false,
}: ChoiceGroupProps<T>): ReactNode {
  const { palette, isStackedLayout } = useDisplay();
  const isRow = !isVertical && !isStackedLayout;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isRow && styles.row, { borderColor: palette.primary }]}
    >
      {choices.map((choice, index) => {
        const isSelected = choice.value === selectedValue;
        const color = isSelected ? palette.onPrimary : palette.text;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinParts([choice.label, choice.detail])}
            onPress={() => onSelect(choice.value)}
            style={[
              isRow ? styles.rowChoice : styles.columnChoice,
              index > 0 && (isRow ? styles.leftDivider : styles.topDivider),
              { borderColor: palette.divider },
              isSelected && { backgroundColor: palette.primary },
            ]}
          >
            <AppText size="small" isBold color={color} align={isRow ? 'center' : 'left'}>
              {choice.label}
            </AppText>
            {choice.detail !== undefined && (
              <AppText size="caption" color={color} style={styles.detail}>
                {choice.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  rowChoice: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs },
  columnChoice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
  },
  leftDivider: { borderLeftWidth: 1 },
  topDivider: { borderTopWidth: 1 },
  detail: { flexShrink: 0 },
});
