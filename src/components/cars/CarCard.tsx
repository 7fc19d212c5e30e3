import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCars } from '../../contexts/CarsContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { formatCarSubtitle, formatCarTitle } from '../../i18n/formatters';
import { getBrand } from '../../services/catalog';
import { getCarGridHref } from '../../services/navigation';
import { SPACE } from '../../theme/metrics';
import type { SavedCar } from '../../types/car';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { GlyphButton } from '../ui/GlyphButton';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';
import { BrandLogo } from './BrandLogo';

export function CarCard({ car }: { car: SavedCar }): ReactNode {
  const { palette, strings, isStackedLayout } = useDisplay();
  const { markCarUsed } = useCars();
  const title = formatCarTitle(car);

  function openGrid(): void {
    router.navigate(getCarGridHref(car));
    markCarUsed(car);
  }

  function openEditor(): void {
    router.navigate(`/cars/${car.id}`);
  }

  return (
    <Panel style={styles.card}>
      <Touchable
        testID="car-card"
        onPress={openGrid}
        onLongPress={openEditor}
        style={[styles.main, !isStackedLayout && styles.mainRow]}
      >
        <BrandLogo brand={getBrand(car.model)} />
        <View style={styles.text}>
          <AppText size="heading" isBold>
            {title}
          </AppText>
          <AppText size="small" isSecondary>
            {formatCarSubtitle(car, strings)}
          </AppText>
          <View style={styles.callToAction}>
            <AppText size="small" isBold color={palette.primary}>
              {strings.home.seeLights}
            </AppText>
            <Glyph name="arrow-forward" size={16} color={palette.primary} />
          </View>
        </View>
      </Touchable>
      <GlyphButton
        glyph="create-outline"
        label={strings.home.editCar(title)}
        onPress={openEditor}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: SPACE.xs,
    marginBottom: SPACE.sm,
  },
  main: { flex: 1, gap: 12, padding: 12, paddingRight: 0 },
  mainRow: { flexDirection: 'row' },
  text: { flexShrink: 1 },
  callToAction: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: SPACE.sm },
});
