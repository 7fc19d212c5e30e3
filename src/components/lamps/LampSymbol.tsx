import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getArtworkCatalog } from '../../services/catalog';
import { RADIUS } from '../../theme/metrics';
import { LAMP_COLORS, TILE_COLORS } from '../../theme/palette';
import { AppText } from '../ui/AppText';
import { ArtworkImage } from '../ui/ArtworkImage';
import type { Tile } from './tile';

const ARTWORK_SIZE_RATIO = 0.68;

interface Props {
  symbol: Pick<Tile, 'iconAsset' | 'litColor'>;
  size: number;
  badge?: string;
  style?: StyleProp<ViewStyle>;
}

/** A symbol lit in its dashboard color on a dark square. */
export function LampSymbol({ symbol, size, badge, style }: Props): ReactNode {
  const hasBadge = badge !== undefined;
  return (
    <View
      style={[styles.square, { width: size, minHeight: size }, hasBadge && styles.withBadge, style]}
    >
      <ArtworkImage
        artwork={getArtworkCatalog().symbols[symbol.iconAsset]}
        color={LAMP_COLORS[symbol.litColor]}
        size={Math.round(size * ARTWORK_SIZE_RATIO)}
      />
      {hasBadge && (
        <AppText size="caption" align="center" style={styles.badge}>
          {badge}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: TILE_COLORS.border,
    backgroundColor: TILE_COLORS.background,
  },
  withBadge: { justifyContent: 'space-between', paddingTop: 3 },
  badge: {
    alignSelf: 'stretch',
    paddingBottom: 1,
    color: TILE_COLORS.badgeText,
    backgroundColor: TILE_COLORS.badge,
  },
});
