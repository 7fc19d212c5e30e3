import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../contexts/DisplayContext';
import { EMERGENCY_NUMBER, HIGHWAY_NUMBER } from '../../services/externalLinks';
import { SPACE } from '../../theme/metrics';
import type { Brand } from '../../types/vehicle';
import { AppText } from '../ui/AppText';
import { CallCard } from './CallCard';

interface Props {
  brand: Brand | null;
  /** Puts 112 first; otherwise the brand's helpline is first. */
  isEmergency?: boolean;
}

function BrandHelpline({ brand, isPrimary }: { brand: Brand; isPrimary: boolean }): ReactNode {
  const { call } = useDisplay().strings;
  const helpline = brand.roadsideHelpline;
  if (helpline === null) {
    return (
      <AppText size="small" isSecondary>
        {call.noHelpline(brand.name)}
      </AppText>
    );
  }
  const formatLabel = helpline.kind === 'roadside' ? call.roadside : call.customerCare;
  return <CallCard isFilled={isPrimary} number={helpline.number} label={formatLabel(brand.name)} />;
}

export function HelplineList({ brand, isEmergency = false }: Props): ReactNode {
  const { strings, textScale } = useDisplay();
  const brandCard = brand && <BrandHelpline brand={brand} isPrimary={!isEmergency} />;
  const highwayCard = <CallCard number={HIGHWAY_NUMBER} label={strings.call.highway} />;
  const emergencyCard = <CallCard isDanger number={EMERGENCY_NUMBER} label={strings.call.danger} />;
  const pairStyle = [styles.list, textScale <= 1 && styles.row];

  return isEmergency ? (
    <View style={styles.list}>
      <View style={pairStyle}>
        {emergencyCard}
        {highwayCard}
      </View>
      {brandCard}
    </View>
  ) : (
    <View style={styles.list}>
      {brandCard}
      <View style={pairStyle}>
        {highwayCard}
        {emergencyCard}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
