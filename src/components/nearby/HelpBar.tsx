import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { getBrand } from '../../services/catalog';
import { getCallUrl } from '../../services/externalLinks';
import { getVehicleHref } from '../../services/navigation';
import { SPACE } from '../../theme/metrics';
import type { Vehicle } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';
import { ModalDialog } from '../ui/ModalDialog';
import { HelplineList } from './HelplineList';

/** "Find help nearby" and a call button: the brand's helpline, or else the national numbers. */
export function HelpBar({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { call, detail } = useDisplay().strings;
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  const brand = vehicle.model && getBrand(vehicle.model);
  const helpline = brand?.roadsideHelpline;

  const callTarget = helpline
    ? {
        label:
          helpline.kind === 'roadside'
            ? call.callBrand(brand.serviceSearchTerm)
            : call.callCustomerCare,
        url: getCallUrl(helpline.number),
      }
    : {
        label: call.callForHelp,
        onPress: () => setIsChoosingNumber(true),
      };

  return (
    <View style={styles.row}>
      <ActionButton
        glyph="location"
        label={detail.findHelp}
        onPress={() => router.navigate(getVehicleHref('/help', vehicle))}
        style={styles.findButton}
      />
      <ActionButton variant="outlined" glyph="call" style={styles.callButton} {...callTarget} />
      {isChoosingNumber && (
        <ModalDialog title={call.title} onDismiss={() => setIsChoosingNumber(false)}>
          <HelplineList brand={brand} />
        </ModalDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  findButton: { flex: 1 },
  callButton: { maxWidth: '46%' },
});
