import { router, type Href } from 'expo-router';

import type { SavedCar } from '../types/car';
import type { Model, Vehicle } from '../types/vehicle';

type Params = Record<string, string | number | null | undefined>;

function createHref(pathname: string, params: Params): Href {
  const entries = Object.entries(params).filter(([, value]) => Boolean(value));
  return { pathname, params: Object.fromEntries(entries) };
}

/** Returns the href of `pathname` with the parameters that `useRouteVehicle` parses. */
export function getVehicleHref(
  pathname: string,
  { model, fuelType, year }: Partial<Vehicle>,
  extraParams: Params = {},
): Href {
  return createHref(pathname, { model: model?.id, fuel: fuelType, year, ...extraParams });
}

export function getCarGridHref(car: SavedCar): Href {
  return getVehicleHref('/lights', car, { car: car.id });
}

export function getManualViewerHref(model: Model, year: number | null, iconId?: string): Href {
  return getVehicleHref('/manuals/view', { model, year }, { icon: iconId });
}

/** Returns to the previous screen, or to Home when the app was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function goHome(): void {
  router.dismissTo('/');
}
