import type { ReactNode } from 'react';

import { BrokenLinkScreen } from '../components/ui/BrokenLinkScreen';
import { useDisplay } from '../contexts/DisplayContext';

export function UnknownRoutePage(): ReactNode {
  const { errors } = useDisplay().strings;
  return <BrokenLinkScreen title={errors.routeTitle} body={errors.routeBody} />;
}
