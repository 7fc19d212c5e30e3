import { useMemo, type ComponentType, type ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { createVehicleGuide, type VehicleGuide } from '../../guidance/vehicleGuide';
import { useRouteVehicle } from '../../hooks/useRouteVehicle';
import { getGuidance, getManuals } from '../../services/catalog';
import { FuelQuestionScreen } from './FuelQuestionScreen';
import { UnknownModelScreen } from './UnknownModelScreen';

export interface GuideProps {
  guide: VehicleGuide;
}

interface Props {
  screen: ComponentType<GuideProps>;
  fuelQuestionFooter?: ReactNode;
}

/** Renders `screen` with the guide for the route's vehicle, once the route names a valid one. */
export function VehicleGuard({ screen: Screen, fuelQuestionFooter }: Props): ReactNode {
  const { language } = useDisplay();
  const { model, fuelType, year, isModelUnknown } = useRouteVehicle();
  const guide = useMemo(
    () =>
      fuelType &&
      createVehicleGuide(getGuidance(language), getManuals(), { model, fuelType, year }),
    [language, model, fuelType, year],
  );

  if (isModelUnknown) {
    return <UnknownModelScreen />;
  }
  return guide ? <Screen guide={guide} /> : <FuelQuestionScreen footer={fuelQuestionFooter} />;
}
