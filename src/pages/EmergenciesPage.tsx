import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { LampSymbol } from '../components/lamps/LampSymbol';
import { getTile, openTile } from '../components/lamps/tile';
import { EmergencyCallButton } from '../components/nearby/EmergencyCallButton';
import { EmergencyScreen } from '../components/nearby/EmergencyScreen';
import { ListRow } from '../components/ui/ListRow';
import { useDisplay } from '../contexts/DisplayContext';

function Emergencies({ guide: { emergencies, vehicle } }: GuideProps): ReactNode {
  const { strings } = useDisplay();
  return (
    <EmergencyScreen title={strings.emergency.question} vehicle={vehicle}>
      <View>
        {emergencies.map((emergency) => (
          <ListRow
            key={emergency.id}
            testID={`emergency-${emergency.id}`}
            leading={<LampSymbol symbol={getTile(emergency)} size={64} />}
            title={emergency.name}
            subtitle={emergency.summary}
            onPress={() => openTile(getTile(emergency), vehicle)}
          />
        ))}
      </View>
    </EmergencyScreen>
  );
}

export function EmergenciesPage(): ReactNode {
  return <VehicleGuard screen={Emergencies} fuelQuestionFooter={<EmergencyCallButton />} />;
}
