import type { ReactNode } from 'react';

import { useDisplay } from '../../contexts/DisplayContext';
import { findManualLink } from '../../guidance/manuals';
import { formatCitation, joinParts } from '../../i18n/formatters';
import type { Strings } from '../../i18n/locales/en';
import type { Warning } from '../../types/guidance';
import type { Vehicle } from '../../types/vehicle';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { OpenManualButton } from './OpenManualButton';

interface Props {
  vehicle: Vehicle;
  warning: Warning;
}

function formatNotes({ vehicle, warning }: Props, strings: Strings['manual']): string {
  const { citation, icon } = warning;
  if (citation === null) {
    return icon.manualHint ? strings.lookFor(icon.manualHint) : '';
  }
  const { years, url } = citation.manual;
  const link = vehicle.model && findManualLink(vehicle.model, vehicle.year);
  const notes = [
    vehicle.year === null && strings.coverage(years.from, years.to),
    citation.isStricterThanManual && strings.stricter,
    link !== null && link.url !== url && strings.otherEdition,
  ];
  return joinParts(notes, ' ');
}

/** Says what the guidance rests on, and leads to the manual. */
export function ManualSection({ vehicle, warning }: Props): ReactNode {
  const { language, strings } = useDisplay();
  const { model, year } = vehicle;
  const { citation, icon } = warning;
  const notes = formatNotes({ vehicle, warning }, strings.manual);
  return (
    <Section testID="manual" title={strings.manual.title}>
      <Panel>
        <AppText isBold>
          {citation && model
            ? formatCitation(model, citation.manual, citation.row, language)
            : strings.manual.general}
        </AppText>
        {notes !== '' && (
          <AppText size="small" isSecondary>
            {notes}
          </AppText>
        )}
        <OpenManualButton model={model} year={year} iconId={icon.id} />
      </Panel>
    </Section>
  );
}
