import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArtworkCatalog } from '../../services/catalog';
import { RADIUS, SPACE } from '../../theme/metrics';
import { LAMP_COLORS, TILE_COLORS } from '../../theme/palette';
import type { LitColor } from '../../types/guidance';
import { ArtworkImage } from '../ui/ArtworkImage';

const SYMBOL_ROWS: Record<string, LitColor>[] = [
  { 'oil-pressure': 'red', 'check-engine': 'amber', 'coolant-hot': 'red' },
  {
    'high-beam': 'blue',
    abs: 'amber',
    'battery-charge': 'red',
    'tyre-pressure': 'amber',
    'front-fog': 'green',
  },
];

/** A decorative instrument cluster. */
export function DashboardIllustration(): ReactNode {
  const { symbols } = getArtworkCatalog();
  return (
    <View aria-hidden style={styles.cluster}>
      {SYMBOL_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Object.entries(row).map(([id, color]) => (
            <ArtworkImage
              key={id}
              artwork={symbols[id]}
              color={LAMP_COLORS[color]}
              size={rowIndex === 0 ? 52 : 34}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: 12,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.lg,
    borderWidth: 2,
    borderRadius: RADIUS.xl,
    borderTopLeftRadius: 96,
    borderTopRightRadius: 96,
    borderColor: TILE_COLORS.border,
    backgroundColor: TILE_COLORS.background,
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.md },
});
