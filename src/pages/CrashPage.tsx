import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmergencyCallButton } from '../components/nearby/EmergencyCallButton';
import { ActionButton } from '../components/ui/ActionButton';
import { EmptyState } from '../components/ui/EmptyState';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { useDisplay } from '../contexts/DisplayContext';
import { goHome } from '../services/navigation';

/** The error boundary of every screen. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  const { common, errors } = useDisplay().strings;
  return (
    <ScreenFrame title={common.appName} footer={<EmergencyCallButton />}>
      <EmptyState glyph="construct-outline" title={errors.crashTitle} body={errors.crashBody}>
        <ActionButton label={common.retry} onPress={retry} />
        <ActionButton variant="outlined" label={common.goHome} onPress={goHome} />
      </EmptyState>
    </ScreenFrame>
  );
}
