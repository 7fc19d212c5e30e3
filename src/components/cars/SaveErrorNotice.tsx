import type { ReactNode } from 'react';

import type { SaveError } from '../../contexts/CarsContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { MAX_CAR_COUNT } from '../../services/carRules';
import { Notice } from '../ui/Notice';

export function SaveErrorNotice({ error }: { error: SaveError }): ReactNode {
  const { carForm, home } = useDisplay().strings;
  const messages: Record<SaveError, string> = {
    duplicate: carForm.duplicate,
    'limit-reached': carForm.limitReached(MAX_CAR_COUNT),
    'read-failed': home.readFailed,
    'write-failed': carForm.saveFailed,
  };
  return (
    <Notice isAlert isDanger glyph="alert-circle" lead={messages[error]}>
      {error === 'duplicate' ? `\n${carForm.duplicateHint}` : undefined}
    </Notice>
  );
}
