import type { ReactNode } from 'react';

import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { AnswerActions } from '../components/lamps/AnswerActions';
import { StepList } from '../components/lamps/StepList';
import { UnknownLightScreen } from '../components/lamps/UnknownLightScreen';
import { VerdictBanner } from '../components/lamps/VerdictBanner';
import { NeverNotice } from '../components/lamps/VerdictSummary';
import { EmergencyCallButton } from '../components/nearby/EmergencyCallButton';
import { EmergencyScreen } from '../components/nearby/EmergencyScreen';
import { useDisplay } from '../contexts/DisplayContext';
import { useRouteParam } from '../hooks/useRouteParam';
import { formatEmergency } from '../i18n/formatters';

function EmergencyDetail({ guide: { emergencies, vehicle } }: GuideProps): ReactNode {
  const { strings } = useDisplay();
  const emergencyId = useRouteParam('emergencyId');
  const emergency = emergencies.find(({ id }) => id === emergencyId);
  if (!emergency) {
    return <UnknownLightScreen vehicle={vehicle} />;
  }
  return (
    <EmergencyScreen
      title={strings.grid.danger}
      vehicle={vehicle}
      actions={<AnswerActions vehicle={vehicle} answer={formatEmergency(emergency)} />}
    >
      <VerdictBanner canDrive="no" title={emergency.name} summary={emergency.summary} />
      <NeverNotice never={emergency.never} />
      <StepList steps={emergency.steps} />
    </EmergencyScreen>
  );
}

export function EmergencyDetailPage(): ReactNode {
  return <VehicleGuard screen={EmergencyDetail} fuelQuestionFooter={<EmergencyCallButton />} />;
}
