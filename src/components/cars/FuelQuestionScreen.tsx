import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { useRouteVehicle } from '../../hooks/useRouteVehicle';
import { formatModelName } from '../../i18n/formatters';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ScreenFrame } from '../ui/ScreenFrame';

/** Asks for the fuel type and sets it as the current route's `fuel` parameter. */
export function FuelQuestionScreen({ footer }: { footer: ReactNode }): ReactNode {
  const { fuel, grid, picker, errors } = useDisplay().strings;
  const { model, possibleFuelTypes, isFuelUnknown } = useRouteVehicle();
  return (
    <ScreenFrame title={model ? formatModelName(model) : grid.anyCar} footer={footer}>
      {isFuelUnknown && (
        <Notice isAlert isDanger glyph="alert-circle">
          {errors.fuelUnknown}
        </Notice>
      )}
      <EmptyState glyph="car-outline" title={picker.fuelQuestion} body={picker.fuelHint}>
        {possibleFuelTypes.map((fuelType) => (
          <ActionButton
            key={fuelType}
            variant="outlined"
            label={fuel[fuelType]}
            onPress={() => router.setParams({ fuel: fuelType })}
          />
        ))}
      </EmptyState>
    </ScreenFrame>
  );
}
