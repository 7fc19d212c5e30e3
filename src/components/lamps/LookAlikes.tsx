import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getLookAlikes } from '../../guidance/iconSet';
import type { VehicleGuide } from '../../guidance/vehicleGuide';
import { TILE_GAP, useTileLayout } from '../../hooks/useTileLayout';
import { getVehicleHref } from '../../services/navigation';
import type { WarningIcon } from '../../types/guidance';
import { Section } from '../ui/Section';
import { LampTile } from './LampTile';

export function LookAlikes({ guide, icon }: { guide: VehicleGuide; icon: WarningIcon }): ReactNode {
  const { strings } = useDisplay();
  const { tileWidth } = useTileLayout();
  const lookAlikes = getLookAlikes(guide.icons, icon);
  if (lookAlikes.length === 0) {
    return null;
  }
  return (
    <Section title={strings.detail.lookAlikes}>
      <View style={styles.tiles}>
        {lookAlikes.map((lookAlike) => (
          <LampTile
            key={lookAlike.id}
            testID={`look-alike-${lookAlike.id}`}
            tile={lookAlike}
            width={tileWidth}
            onPress={({ id }) => router.replace(getVehicleHref(`/lights/${id}`, guide.vehicle))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
