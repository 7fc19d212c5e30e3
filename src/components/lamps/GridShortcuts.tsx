import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getVehicleHref } from '../../services/navigation';
import { SPACE } from '../../theme/metrics';
import type { Vehicle } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';

export const GridShortcuts = memo(function GridShortcuts({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactNode {
  const { strings } = useDisplay();
  return (
    <View style={styles.row}>
      <ActionButton
        variant="text"
        glyph="flame-outline"
        label={strings.emergency.link}
        onPress={() => router.navigate(getVehicleHref('/emergencies', vehicle))}
      />
      <ActionButton
        variant="text"
        glyph="copy-outline"
        label={strings.several.title}
        onPress={() => router.navigate(getVehicleHref('/several-lights', vehicle))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
