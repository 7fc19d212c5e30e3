import { useState, type ReactNode } from 'react';

import { CarEditorScreen } from '../components/cars/CarEditorScreen';
import { BrokenLinkScreen } from '../components/ui/BrokenLinkScreen';
import { useCars } from '../contexts/CarsContext';
import { useDisplay } from '../contexts/DisplayContext';
import { useRouteParam } from '../hooks/useRouteParam';

function EditCar({ carId }: { carId: string }): ReactNode {
  const { carForm } = useDisplay().strings;
  const { cars } = useCars();
  // Looked up once, so that the form stays on screen during the transition after a delete.
  const [car] = useState(() => cars.find(({ id }) => id === carId));
  return car ? (
    <CarEditorScreen car={car} />
  ) : (
    <BrokenLinkScreen title={carForm.notFoundTitle} body={carForm.notFoundBody} />
  );
}

export function EditCarPage(): ReactNode {
  const carId = useRouteParam('carId');
  return <EditCar key={carId} carId={carId} />;
}
