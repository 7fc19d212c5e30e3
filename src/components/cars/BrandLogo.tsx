import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getArtworkCatalog } from '../../services/catalog';
import { RADIUS } from '../../theme/metrics';
import type { Brand } from '../../types/vehicle';
import { AppText, MaxTextScale } from '../ui/AppText';
import { ArtworkImage } from '../ui/ArtworkImage';

export function BrandLogo({ brand }: { brand: Brand }): ReactNode {
  const { palette } = useDisplay();
  const { logos } = getArtworkCatalog();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: palette.field }]}>
      {brand.logoAsset ? (
        <ArtworkImage artwork={logos[brand.logoAsset]} color={palette.text} size={30} />
      ) : (
        <MaxTextScale value={1}>
          <AppText size="heading" isBold>
            {brand.name[0]}
          </AppText>
        </MaxTextScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
  },
});
