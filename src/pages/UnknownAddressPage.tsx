import type { ReactNode } from 'react';

import { BrokenLinkScreen } from '../components/ui/BrokenLinkScreen';
import { useDisplay } from '../contexts/DisplayContext';

export function UnknownAddressPage(): ReactNode {
  const { problem } = useDisplay().strings;
  return <BrokenLinkScreen title={problem.addressTitle} body={problem.addressBody} />;
}
