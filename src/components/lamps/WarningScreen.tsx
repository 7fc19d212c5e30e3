import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { useIsJustOpenedByPress } from '../../hooks/useIsJustOpenedByPress';
import { formatVehicle, formatWarning } from '../../i18n/formatters';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Warning } from '../../types/guidance';
import type { Vehicle } from '../../types/vehicle';
import { HelpBar } from '../nearby/HelpBar';
import { AppText } from '../ui/AppText';
import { DeferredMount } from '../ui/DeferredMount';
import { ScreenFrame } from '../ui/ScreenFrame';
import { AnswerActions } from './AnswerActions';

interface Props {
  title: string;
  vehicle: Vehicle;
  warning: Warning;
  children: ReactNode;
}

/** Appears with the later steps, so that they do not push it down. */
function Disclaimer(): ReactNode {
  const { strings } = useDisplay();
  const isJustOpened = useIsJustOpenedByPress();
  return (
    !isJustOpened && (
      <AppText size="caption" isSecondary>
        {strings.detail.disclaimer}
      </AppText>
    )
  );
}

/** The frame of a screen that gives a verdict: speech, sharing, the disclaimer and the help bar. */
export function WarningScreen({ title, vehicle, warning, children }: Props): ReactNode {
  const { strings } = useDisplay();
  return (
    <ScreenFrame
      title={title}
      subtitle={formatVehicle(vehicle, strings)}
      actions={
        <DeferredMount>
          {() => <AnswerActions vehicle={vehicle} answer={formatWarning(warning, strings)} />}
        </DeferredMount>
      }
      footer={
        warning.canDrive !== 'yes' && (
          <DeferredMount reservedHeight={MIN_TOUCH_SIZE}>
            {() => <HelpBar vehicle={vehicle} />}
          </DeferredMount>
        )
      }
    >
      {children}
      <Disclaimer />
    </ScreenFrame>
  );
}
