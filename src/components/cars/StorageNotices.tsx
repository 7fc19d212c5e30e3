import type { ReactNode } from 'react';

import { useCars } from '../../contexts/CarsContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

/** Reports a failed read, and stored cars that this release cannot open. */
export function StorageNotices(): ReactNode {
  const { common, home } = useDisplay().strings;
  const { hasReadFailed, unreadableCount, reloadCars } = useCars();
  if (hasReadFailed) {
    return (
      <>
        <Notice isAlert isDanger glyph="alert-circle">
          {home.readFailed}
        </Notice>
        <ActionButton variant="outlined" label={common.retry} onPress={reloadCars} />
      </>
    );
  }
  return unreadableCount > 0 && <Notice>{home.unreadableCars(unreadableCount)}</Notice>;
}
