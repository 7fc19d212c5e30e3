import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { getBrand } from '../../services/catalog';
import { SPACE } from '../../theme/metrics';
import type { Model } from '../../types/vehicle';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { OpenManualButton } from './OpenManualButton';

export interface ManualEntry {
  title: string;
  subtitle: string;
  model: Model;
  year: number | null;
}

export function ManualCard({ title, subtitle, model, year }: ManualEntry): ReactNode {
  const { strings } = useDisplay();
  const brand = getBrand(model);
  const evPortalUrl = model.fuelTypes.includes('ev') ? brand.evManualPortalUrl : null;
  const portalUrl = evPortalUrl ?? brand.manualPortalUrl;
  return (
    <Panel testID="manual-card" style={{ marginTop: SPACE.md }}>
      <AppText headingLevel={2}>{title}</AppText>
      <AppText size="small" isSecondary>
        {subtitle}
      </AppText>
      <OpenManualButton model={model} year={year} />
      {model.manualLinks.length === 0 && portalUrl !== null && (
        <ActionButton
          variant="outlined"
          glyph="open-outline"
          label={strings.manual.portal(brand.name)}
          url={portalUrl}
        />
      )}
    </Panel>
  );
}
