import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { VehicleGuard, type GuideProps } from '../components/cars/VehicleGuard';
import { LampIdentity } from '../components/lamps/LampIdentity';
import { OtherLight } from '../components/lamps/OtherLight';
import { StepList } from '../components/lamps/StepList';
import { UnknownLightScreen } from '../components/lamps/UnknownLightScreen';
import { VerdictSummary } from '../components/lamps/VerdictSummary';
import { WarningScreen } from '../components/lamps/WarningScreen';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { useDisplay } from '../contexts/DisplayContext';
import { getLampStates } from '../guidance/iconSet';
import { assessLights } from '../guidance/severalLights';
import { resolveWarning } from '../guidance/warning';
import { useRouteParam } from '../hooks/useRouteParam';
import type { WarningIcon } from '../types/guidance';

function SeveralLightsAnswer({ guide }: GuideProps): ReactNode {
  const { several } = useDisplay().strings;
  const litIconIds = useRouteParam('icons').split(',');
  const assessment = assessLights(guide, litIconIds);
  if (assessment === null) {
    return <UnknownLightScreen vehicle={guide.vehicle} />;
  }
  const { worstIcon, otherIcons, combinations, suggestsElectricalCause } = assessment;
  const warning = resolveWarning(guide, worstIcon);

  /** Returns undefined for an icon that a known pair produced, since that question is answered. */
  function getStateSelector(icon: WarningIcon): ((stateId: string) => void) | undefined {
    if (!litIconIds.includes(icon.id)) {
      return undefined;
    }
    const stateIds = getLampStates(guide.icons, icon.lampId).map(({ id }) => id);
    const otherIds = litIconIds.filter((id) => !stateIds.includes(id));
    return (stateId) => router.setParams({ icons: [...otherIds, stateId].join(',') });
  }

  return (
    // The key remounts the screen, scrolled to the banner, when an answer changes the worst lamp.
    <WarningScreen
      key={worstIcon.lampId}
      title={several.title}
      vehicle={guide.vehicle}
      warning={warning}
    >
      <LampIdentity guide={guide} icon={worstIcon} onStateSelect={getStateSelector(worstIcon)} />
      <VerdictSummary warning={warning} />
      {combinations.map(({ explanation }) => (
        <Notice key={explanation}>{explanation}</Notice>
      ))}
      {otherIcons.some(({ severity }) => severity === 'stop') && (
        <Notice isDanger glyph="alert-circle">
          {several.otherStops}
        </Notice>
      )}
      <StepList steps={warning.steps} />
      {suggestsElectricalCause && <Notice glyph="flash-outline">{several.electricalCause}</Notice>}
      {otherIcons.length > 0 && (
        <Section title={several.otherLights}>
          {otherIcons.map((icon) => (
            <OtherLight
              key={icon.lampId}
              guide={guide}
              icon={icon}
              onStateSelect={getStateSelector(icon)}
            />
          ))}
        </Section>
      )}
    </WarningScreen>
  );
}

export function SeveralLightsAnswerPage(): ReactNode {
  return <VehicleGuard screen={SeveralLightsAnswer} />;
}
