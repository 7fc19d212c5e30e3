import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { LampIdentity } from '../components/lamps/LampIdentity';
import { LookAlikes } from '../components/lamps/LookAlikes';
import { StepList } from '../components/lamps/StepList';
import { UnknownLightScreen } from '../components/lamps/UnknownLightScreen';
import { VerdictSummary } from '../components/lamps/VerdictSummary';
import { WarningScreen } from '../components/lamps/WarningScreen';
import { ManualSection } from '../components/manuals/ManualSection';
import { AppText } from '../components/ui/AppText';
import { DeferredMount } from '../components/ui/DeferredMount';
import { Section } from '../components/ui/Section';
import { useDisplay } from '../contexts/DisplayContext';
import { resolveWarning } from '../guidance/warning';
import { useRouteParam } from '../hooks/useRouteParam';

function WarningDetail({ guide }: GuideProps): ReactNode {
  const { strings } = useDisplay();
  const iconId = useRouteParam('iconId');
  const icon = guide.icons.find(({ id }) => id === iconId);
  if (!icon) {
    return <UnknownLightScreen vehicle={guide.vehicle} />;
  }

  const warning = resolveWarning(guide, icon);
  return (
    <WarningScreen title={icon.name} vehicle={guide.vehicle} warning={warning}>
      <LampIdentity
        guide={guide}
        icon={icon}
        onStateSelect={(stateId) => router.setParams({ iconId: stateId })}
      />
      <VerdictSummary warning={warning} />
      <Section title={strings.detail.meaning}>
        <AppText testID="meaning">{warning.meaning}</AppText>
      </Section>
      <StepList steps={warning.steps} />
      <DeferredMount>
        {() => (
          <>
            <ManualSection vehicle={guide.vehicle} warning={warning} />
            <LookAlikes guide={guide} icon={icon} />
          </>
        )}
      </DeferredMount>
    </WarningScreen>
  );
}

export function WarningDetailPage(): ReactNode {
  return <VehicleGuard screen={WarningDetail} />;
}
