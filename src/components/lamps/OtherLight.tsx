import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import type { VehicleGuide } from '../../guidance/vehicleGuide';
import { resolveWarning } from '../../guidance/warning';
import { joinParts } from '../../i18n/formatters';
import type { WarningIcon } from '../../types/guidance';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { LampIdentity } from './LampIdentity';
import { openTile } from './tile';
import { NeverNotice, StopIfNotice } from './VerdictSummary';

interface Props {
  guide: VehicleGuide;
  icon: WarningIcon;
  onStateSelect?: (iconId: string) => void;
}

/** A lamp below the worst one. Its summary is left out: "drive on" could contradict the verdict. */
export function OtherLight({ guide, icon, onStateSelect }: Props): ReactNode {
  const { strings } = useDisplay();
  const { stopIf, never } = resolveWarning(guide, icon);
  return (
    <Panel>
      <LampIdentity guide={guide} icon={icon} onStateSelect={onStateSelect} />
      {stopIf !== null && <StopIfNotice stopIf={stopIf} />}
      {never !== null && <NeverNotice never={never} />}
      <ActionButton
        variant="text"
        glyph="arrow-forward"
        label={joinParts([icon.name, strings.detail.steps])}
        onPress={() => openTile(icon, guide.vehicle)}
      />
    </Panel>
  );
}
