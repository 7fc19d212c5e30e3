import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { formatVehicle } from '../../i18n/formatters';
import { getBrand } from '../../services/catalog';
import type { Vehicle } from '../../types/vehicle';
import { ScreenFrame } from '../ui/ScreenFrame';
import { Section } from '../ui/Section';
import { EmergencyCallButton } from './EmergencyCallButton';
import { HelplineList } from './HelplineList';

interface Props {
  title: string;
  vehicle: Vehicle;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of an emergency screen: 112 stays in view and every helpline follows the content. */
export function EmergencyScreen({ title, vehicle, actions, children }: Props): ReactNode {
  const { strings } = useDisplay();
  return (
    <ScreenFrame
      title={title}
      subtitle={formatVehicle(vehicle, strings)}
      actions={actions}
      footer={<EmergencyCallButton />}
    >
      {children}
      <Section title={strings.call.title}>
        <HelplineList isEmergency brand={vehicle.model && getBrand(vehicle.model)} />
      </Section>
    </ScreenFrame>
  );
}
