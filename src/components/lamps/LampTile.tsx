import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { joinParts } from '../../i18n/formatters';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { Touchable } from '../ui/Touchable';
import { LampSymbol } from './LampSymbol';
import { getSeverityLabel, SeverityTag } from './SeverityTag';
import type { Tile } from './tile';

const MAX_SYMBOL_SIZE = 96;

interface Props {
  tile: Tile;
  width: number;
  onPress: (tile: Tile) => void;
  showsSeverity?: boolean;
  /** When defined, the tile is a checkbox. */
  isChecked?: boolean;
  testID: string;
}

export const LampTile = memo(function LampTile({
  tile,
  width,
  onPress,
  showsSeverity = false,
  isChecked,
  testID,
}: Props): ReactNode {
  const { palette, strings } = useDisplay();
  const { name, condition, severity, litColor } = tile;
  const isCheckbox = isChecked !== undefined;
  const labelParts = [
    name,
    condition?.badge,
    getSeverityLabel(severity, strings),
    severity && strings.litColor[litColor],
  ];
  return (
    <Touchable
      testID={testID}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={joinParts(labelParts, ', ')}
      onPress={() => onPress(tile)}
      style={[styles.tile, { width }]}
    >
      <LampSymbol
        symbol={tile}
        size={Math.min(width, MAX_SYMBOL_SIZE)}
        badge={condition?.badge}
        style={styles.symbol}
      />
      {showsSeverity && <SeverityTag severity={severity} />}
      <AppText size="caption" isBold align="center" color={isChecked ? palette.primary : undefined}>
        {name}
      </AppText>
      {isCheckbox && (
        <View
          style={[
            styles.checkbox,
            isChecked
              ? { backgroundColor: palette.primary, borderColor: palette.page }
              : { backgroundColor: palette.page, borderColor: palette.outline },
          ]}
        >
          {isChecked && <Glyph name="checkmark-sharp" size={16} color={palette.onPrimary} />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs },
  symbol: { width: '100%' },
  checkbox: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
