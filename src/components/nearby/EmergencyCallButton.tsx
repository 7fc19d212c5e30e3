import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { EMERGENCY_NUMBER, getCallUrl } from '../../services/externalLinks';
import { ActionButton } from '../ui/ActionButton';

export function EmergencyCallButton(): ReactNode {
  const { strings } = useDisplay();
  return (
    <ActionButton
      isDanger
      glyph="call"
      label={strings.call.call(EMERGENCY_NUMBER)}
      url={getCallUrl(EMERGENCY_NUMBER)}
    />
  );
}
