import type { ReactNode } from 'react';

import { CarEditorScreen } from '../components/cars/CarEditorScreen';

export function AddCarPage(): ReactNode {
  return <CarEditorScreen car={null} />;
}
